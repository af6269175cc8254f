import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { messageSchema, roomSchema, type Message, type Room, type RoomMark } from '@/types/chat';

export const heldRoomSchema = roomSchema.extend({
  /** The room's newest messages, oldest first, with no gap and ending at `lastSeq`. */
  thread: z.array(messageSchema),
  /** Older ones that a gap parts from the thread, oldest first: those quoted, and those around one that was jumped to. */
  apart: z.array(messageSchema),
});
export type HeldRoom = z.infer<typeof heldRoomSchema>;

const oldestHeldSeq = (room: HeldRoom) => room.thread[0]?.seq ?? room.lastSeq + 1;

export const heldMessages = (room: HeldRoom) => [...room.apart, ...room.thread];

export function heldMessage(room: HeldRoom, id: string) {
  const isWanted = (message: Message) => message.id === id;
  return room.thread.findLast(isWanted) ?? room.apart.find(isWanted);
}

/** The unbroken run of held messages that has this one in it. It is empty when that one is not held. */
export function runAround({ thread, apart }: Pick<HeldRoom, 'thread' | 'apart'>, seq: number) {
  if (thread[0] && seq >= thread[0].seq) return thread;
  const at = apart.findIndex((message) => message.seq === seq);
  return at < 0 ? [] : apart.filter((message, index) => message.seq - seq === index - at);
}

/** The room with these messages in it. Of two copies of a message, the higher `rev` wins. */
export function holding(room: Room, messages: Message[]): HeldRoom {
  const bySeq = new Map<number, Message>();
  for (const message of messages) {
    const isInView = message.seq > room.sinceSeq && message.seq <= room.lastSeq;
    if (isInView && message.rev > (bySeq.get(message.seq)?.rev ?? 0)) bySeq.set(message.seq, message);
  }
  const sorted = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  const lastApart = sorted.findLastIndex(({ seq }, index) => room.lastSeq - seq > sorted.length - 1 - index);
  return { ...room, apart: sorted.slice(0, lastApart + 1), thread: sorted.slice(lastApart + 1) };
}

/** The last page of the thread, any others that are given, and what they quote. */
export function withRecentMessages(room: HeldRoom, others: Message[] = []) {
  const kept = [...others, ...room.thread.slice(-LIMITS.messagesPerPage)];
  const quotedIds = new Set(kept.map(({ replyToId }) => replyToId));
  return holding(room, [...heldMessages(room).filter(({ id }) => quotedIds.has(id)), ...kept]);
}

export const countsAsUnread = (message: Message, readSeq: number, userId: string) =>
  message.seq > readSeq && message.senderId !== userId && message.status === 'sent' && !message.notice;

/** The mark only moves forward, and only when what stays unread can be counted here. */
export function readUpTo(room: HeldRoom, readSeq: number, userId: string): HeldRoom {
  if (readSeq <= room.readSeq || oldestHeldSeq(room) > readSeq + 1) return room;
  const unreadCount = room.thread.filter((message) => countsAsUnread(message, readSeq, userId)).length;
  return { ...room, readSeq, unreadCount };
}

export function withMark(room: HeldRoom, { readSeq, ...settings }: RoomMark, userId: string): HeldRoom {
  const isSame = (Object.keys(settings) as (keyof typeof settings)[]).every((key) => room[key] === settings[key]);
  return readUpTo(isSame ? room : { ...room, ...settings }, readSeq, userId);
}

export function withNewMessage(room: HeldRoom, message: Message, userId: string): HeldRoom {
  if (message.rev !== room.rev + 1 || message.seq !== room.lastSeq + 1) return room;
  return {
    ...room,
    rev: message.rev,
    lastSeq: message.seq,
    lastMessageAt: message.sentAt,
    unreadCount: room.unreadCount + Number(countsAsUnread(message, room.readSeq, userId)),
    thread: [...room.thread, message],
  };
}

export function withRevisedMessage(room: HeldRoom, message: Message, userId: string): HeldRoom {
  if (message.rev !== room.rev + 1) return room;
  const replace = (held: Message) => (held.id === message.id && held.rev < message.rev ? message : held);
  // Deletion is a message's last change, so until this one it was counted.
  const wasUnread =
    message.status === 'deleted' && countsAsUnread({ ...message, status: 'sent' }, room.readSeq, userId);
  return {
    ...room,
    rev: message.rev,
    unreadCount: Math.max(0, room.unreadCount - Number(wasUnread)),
    thread: room.thread.map(replace),
    apart: room.apart.map(replace),
  };
}
