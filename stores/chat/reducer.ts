import type { Person } from '@/types/account';
import { revisionsOf, type CatchUp, type HistoryPage } from '@/types/chat';
import type { ServerEvent } from '@/types/events';
import {
  heldMessages,
  holding,
  readUpTo,
  withMark,
  withNewMessage,
  withRecentMessages,
  withRevisedMessage,
  type HeldRoom,
} from './heldRoom';
import { emptyChat, type ChatState } from './state';

const MOST_HELD_OUT_OF_VIEW = 300;
const KEPT_ON_EACH_SIDE = 150;

function inRoom(state: ChatState, roomId: string, change: (room: HeldRoom) => HeldRoom): ChatState {
  const held = state.rooms[roomId];
  const room = held && change(held);
  return room && room !== held ? { ...state, rooms: { ...state.rooms, [roomId]: room } } : state;
}

function withPeople(state: ChatState, people: Person[]): ChatState {
  // Someone unchanged keeps their object, so that their rows are not drawn again.
  const changed = people.filter((person) => JSON.stringify(person) !== JSON.stringify(state.people[person.id]));
  if (changed.length === 0) return state;
  return { ...state, people: { ...state.people, ...Object.fromEntries(changed.map((person) => [person.id, person])) } };
}

export const applyRead = (state: ChatState, roomId: string, seq: number) =>
  inRoom(state, roomId, (room) => readUpTo(room, seq, state.userId));

/** For a room that is not on screen, so that an app left open for weeks does not fill up. */
export const shedHistory = (state: ChatState, roomId: string) =>
  inRoom(state, roomId, (room) =>
    room.thread.length + room.apart.length > MOST_HELD_OUT_OF_VIEW ? withRecentMessages(room) : room,
  );

/** For a room that is on screen at this message, or else at its end. */
export const shedAround = (state: ChatState, roomId: string, shownSeq?: number) =>
  inRoom(state, roomId, (room) => {
    const near = heldMessages(room).filter(
      ({ seq }) => Math.abs(seq - (shownSeq ?? room.lastSeq)) <= KEPT_ON_EACH_SIDE,
    );
    return withRecentMessages(room, near);
  });

/** Applies a room's events strictly in `rev` order. A repeat changes nothing, and so does one that comes too early. */
export function applyEvent(state: ChatState, event: ServerEvent): ChatState {
  switch (event.type) {
    case 'message.new':
      return inRoom(state, event.message.roomId, (room) => withNewMessage(room, event.message, state.userId));
    case 'message.updated':
    case 'message.deleted':
      return inRoom(state, event.message.roomId, (room) => withRevisedMessage(room, event.message, state.userId));
    case 'room.marked':
      return inRoom(state, event.mark.id, (room) => withMark(room, event.mark, state.userId));
    case 'person.updated':
      return { ...withPeople(state, [event.person]), peopleVersion: null };
    default:
      return state;
  }
}

/** Whether the state still lacks what this event told of, after it was applied. Only a catch-up can then supply it. */
export function isBehind({ rooms }: ChatState, event: ServerEvent): boolean {
  switch (event.type) {
    case 'message.new':
    case 'message.updated':
    case 'message.deleted':
      return (rooms[event.message.roomId]?.rev ?? 0) < event.message.rev;
    case 'message.refused':
      // The room may have become read-only, or be gone.
      return event.final;
    case 'room.updated':
      return (rooms[event.roomId]?.rev ?? 0) < event.rev;
    case 'room.marked':
      return (rooms[event.mark.id]?.readSeq ?? 0) < event.mark.readSeq;
    case 'person.updated': {
      // Deactivation and reactivation change whether one can write to them.
      const { id, active } = event.person;
      const direct = Object.values(rooms).find(({ type, memberIds }) => type === 'direct' && memberIds.includes(id));
      return direct !== undefined && active === (direct.readOnly === 'partner_gone');
    }
    default:
      return false;
  }
}

/** `asked` is the state that the catch-up's request described. */
export function applyCatchUp(asked: ChatState, reply: CatchUp): ChatState {
  const state = asked.epoch === reply.epoch ? asked : emptyChat(asked.userId);
  const changes = new Map(reply.changes.map((change) => [change.room.id, change]));
  const rooms: ChatState['rooms'] = {};

  for (const mark of reply.marks) {
    const held = state.rooms[mark.id];
    const change = changes.get(mark.id);
    if (change) {
      const kept = held && !change.reload ? heldMessages(held) : [];
      const room = holding(change.room, [...kept, ...change.messages]);
      // What was read here while offline stays read.
      rooms[mark.id] = held ? readUpTo(room, held.readSeq, state.userId) : room;
    } else if (held) {
      rooms[mark.id] = withMark(held, mark, state.userId);
    }
  }
  return { ...withPeople(state, reply.people), epoch: reply.epoch, peopleVersion: reply.peopleVersion, rooms };
}

/** A page that was read before a change that has since been applied may be outdated, and is left out. */
export function applyHistoryPage(state: ChatState, roomId: string, page: HistoryPage): ChatState {
  const room = state.rooms[roomId];
  if (!room || page.revisions < revisionsOf(room)) return state;
  return inRoom(withPeople(state, page.people), roomId, () => holding(room, [...heldMessages(room), ...page.items]));
}
