import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Message } from '@/types/chat';
import { useIsOffline } from '../useIsOffline';
import { useMembers } from './useChat';

/** Fetches how far each member has read, and again after a gap. Events keep it current in between. */
export function useFreshReaders(roomId: string) {
  const { mutate: load } = useMutation({ mutationFn: useWorkspace().chat.presence.loadReaders });
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!isOffline) load(roomId);
  }, [isOffline, load, roomId]);
}

/** The members, other than its sender, who have read a message. */
export function useReaders({ roomId, seq, senderId }: Message) {
  const members = useMembers(roomId);
  return useStore(
    useWorkspace().chat.presence.store,
    useShallow(({ readers }) =>
      members.filter(({ id }) => {
        const reader = readers[roomId]?.[id];
        return id !== senderId && reader && reader.joinedSeq < seq && seq <= reader.readSeq;
      }),
    ),
  );
}
