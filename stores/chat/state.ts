import type { StoreApi } from 'zustand/vanilla';
import type { Person } from '@/types/account';
import type { HeldRoom } from './heldRoom';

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

export const countUnreadRooms = ({ rooms }: ChatState) =>
  Object.values(rooms).filter((room) => room.unreadCount > 0).length;

/** For the badge that calls for attention, so muted rooms are left out. */
export const countUnreadMessages = ({ rooms }: ChatState) =>
  Object.values(rooms).reduce((sum, room) => sum + (room.muted ? 0 : room.unreadCount), 0);
