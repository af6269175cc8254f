import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { LIMITS } from '@/constants/limits';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { hasOlderMessages, type HeldRoom } from '@/stores/chat/heldRoom';
import { useIsOffline } from '../useIsOffline';

/** Fills a short thread with its first page, and loads further pages when asked. */
export function useOlderMessages(room: HeldRoom) {
  const { sync } = useWorkspace().chat;
  const isOffline = useIsOffline();
  const { mutate, isPending, isError } = useMutation({ mutationFn: () => sync.loadOlder(room.id) });
  const hasOlder = hasOlderMessages(room);
  const lacksFirstPage = hasOlder && room.thread.length < LIMITS.messagesPerPage;

  useEffect(() => {
    if (lacksFirstPage) mutate();
  }, [lacksFirstPage, isOffline, mutate]);

  return {
    hasOlder,
    hasFailed: isError,
    lacksFirstPage,
    load: () => hasOlder && !isPending && mutate(),
  };
}
