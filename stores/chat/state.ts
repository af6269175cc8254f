import * as z from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Person } from '@/types/account';
import { messageSchema, roomSchema } from '@/types/chat';

export const heldRoomSchema = roomSchema.extend({
  /** The room's newest messages, oldest first, with no gap and ending at `lastSeq`. */
  thread: z.array(messageSchema),
});
export type HeldRoom = z.infer<typeof heldRoomSchema>;

export type ChatState = {
  userId: string;
  /** Null until the first catch-up. */
  epoch: string | null;
  rooms: Record<string, HeldRoom>;
  people: Record<string, Person>;
  peopleVersion: string | null;
};

export type ChatStore = StoreApi<ChatState>;

export const emptyChat = (userId: string): ChatState => ({
  userId,
  epoch: null,
  rooms: {},
  people: {},
  peopleVersion: null,
});

export const oldestHeldSeq = (room: HeldRoom) => room.thread[0]?.seq ?? room.lastSeq + 1;

export const hasOlderMessages = (room: HeldRoom) => oldestHeldSeq(room) > room.sinceSeq + 1;

export const countUnreadRooms = ({ rooms }: ChatState) =>
  Object.values(rooms).filter((room) => room.unreadCount > 0).length;

export const countUnreadMessages = ({ rooms }: ChatState) =>
  Object.values(rooms).reduce((sum, room) => sum + room.unreadCount, 0);
