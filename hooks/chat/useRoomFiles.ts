import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';

/** A room's messages that have a file, newest first. */
export function useRoomFiles(roomId: string) {
  const { trpc } = useServices();
  const { socket } = useWorkspace();
  // Not kept while nothing shows it, since only then do events renew it.
  const query = useInfiniteQuery(
    trpc.messages.files.infiniteQueryOptions({ roomId }, { getNextPageParam: (page) => page.nextCursor, gcTime: 0 }),
  );
  const { refetch } = query;

  useEffect(
    () =>
      socket.events.listen((event) => {
        const mayChangeFiles =
          event.type === 'message.deleted' || (event.type === 'message.new' && event.message.attachment);
        if (mayChangeFiles && event.message.roomId === roomId) void refetch();
      }),
    [refetch, roomId, socket],
  );

  return { query, messages: query.data?.pages.flatMap((page) => page.items) ?? [] };
}
