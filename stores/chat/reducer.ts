import type { Person } from '@/types/account';
import { revisionsOf, type CatchUp, type HistoryPage, type Message, type Room, type RoomMark } from '@/types/chat';
import type { ServerEvent } from '@/types/events';
import { emptyChat, oldestHeldSeq, type ChatState, type HeldRoom } from './state';

const withRoom = (state: ChatState, room: HeldRoom): ChatState =>
  state.rooms[room.id] === room ? state : { ...state, rooms: { ...state.rooms, [room.id]: room } };

function withPeople(state: ChatState, people: Person[]): ChatState {
  // Someone unchanged keeps their object, so that their rows are not drawn again.
  const changed = people.filter((person) => JSON.stringify(person) !== JSON.stringify(state.people[person.id]));
  if (changed.length === 0) return state;
  return { ...state, people: { ...state.people, ...Object.fromEntries(changed.map((person) => [person.id, person])) } };
}

const countsAsUnread = (message: Message, readSeq: number, userId: string) =>
  message.seq > readSeq && message.senderId !== userId && message.status === 'sent';

/** The unbroken run of messages that ends at the room's last. Of two copies, the higher `rev` wins. */
function threadOf(room: Room, messages: Message[]) {
  const bySeq = new Map<number, Message>();
  for (const message of messages) {
    if (message.seq > room.sinceSeq && message.rev > (bySeq.get(message.seq)?.rev ?? 0))
      bySeq.set(message.seq, message);
  }
  const thread: Message[] = [];
  for (let next = bySeq.get(room.lastSeq); next; next = bySeq.get(next.seq - 1)) thread.push(next);
  return thread.reverse();
}

const holdsAllAfter = (room: HeldRoom, seq: number) => oldestHeldSeq(room) <= seq + 1;

/** The mark only moves forward, and only when what stays unread can be counted here. */
function withMark(room: HeldRoom, { readSeq }: RoomMark, userId: string): HeldRoom {
  if (readSeq <= room.readSeq || !holdsAllAfter(room, readSeq)) return room;
  const unreadCount = room.thread.filter((message) => countsAsUnread(message, readSeq, userId)).length;
  return { ...room, readSeq, unreadCount };
}

function withNewMessage(room: HeldRoom, message: Message, userId: string): HeldRoom {
  if (message.rev !== room.rev + 1) return room;
  return {
    ...room,
    rev: message.rev,
    lastSeq: message.seq,
    lastMessageAt: message.sentAt,
    unreadCount: room.unreadCount + Number(countsAsUnread(message, room.readSeq, userId)),
    thread: [...room.thread, message],
  };
}

/** Applies a room's events strictly in `rev` order. A repeat changes nothing, and so does one that comes too early. */
export function applyEvent(state: ChatState, event: ServerEvent): ChatState {
  switch (event.type) {
    case 'message.new': {
      const room = state.rooms[event.message.roomId];
      return room ? withRoom(state, withNewMessage(room, event.message, state.userId)) : state;
    }
    case 'room.marked': {
      const room = state.rooms[event.mark.id];
      return room ? withRoom(state, withMark(room, event.mark, state.userId)) : state;
    }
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
      return (rooms[event.message.roomId]?.rev ?? 0) < event.message.rev;
    case 'room.updated':
      return (rooms[event.roomId]?.rev ?? 0) < event.rev;
    case 'room.marked':
      return (rooms[event.mark.id]?.readSeq ?? 0) < event.mark.readSeq;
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
      const kept = held && !change.reload ? held.thread : [];
      const room = { ...change.room, thread: threadOf(change.room, [...kept, ...change.messages]) };
      // What was read here while offline stays read.
      rooms[mark.id] = held ? withMark(room, held, state.userId) : room;
    } else if (held) {
      rooms[mark.id] = held;
    }
  }
  return { ...withPeople(state, reply.people), epoch: reply.epoch, peopleVersion: reply.peopleVersion, rooms };
}

/** A page that was read before a change that has since been applied may be outdated, and is left out. */
export function applyHistoryPage(state: ChatState, roomId: string, page: HistoryPage): ChatState {
  const room = state.rooms[roomId];
  if (!room || page.revisions < revisionsOf(room)) return state;
  const thread = threadOf(room, [...room.thread, ...page.items]);
  return withRoom(withPeople(state, page.people), { ...room, thread });
}
