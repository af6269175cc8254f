import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { ChatState } from '@/stores/chat/state';

/** Redraws only when the selection changes, one level deep. */
export const useChat = <Selection>(select: (state: ChatState) => Selection) =>
  useStore(useWorkspace().chat.store, useShallow(select));

export const useRoom = (roomId: string) =>
  useChat((state) => (Object.hasOwn(state.rooms, roomId) ? state.rooms[roomId] : undefined));

export const useViewpoint = () => useChat(({ userId, people }) => ({ userId, people }));

export const usePerson = (userId: string | undefined) =>
  useChat((state) => (userId && Object.hasOwn(state.people, userId) ? state.people[userId] : undefined));

export const useUnsent = (roomId: string) =>
  useStore(
    useWorkspace().chat.queue.store,
    useShallow(({ messages }) => messages.filter((message) => message.roomId === roomId)),
  );

export const usePeople = (ids: string[]) => useChat(({ people }) => ids.flatMap((id) => people[id] ?? []));

export const useMembers = (roomId: string) => usePeople(useChat(({ rooms }) => rooms[roomId]?.memberIds ?? []));

export const useDraft = (roomId: string) => useStore(useWorkspace().chat.drafts.store, (drafts) => drafts[roomId]);
