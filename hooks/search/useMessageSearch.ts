import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';

export function useMessageSearch(query: string, roomId: string | undefined) {
  const { trpc, queryClient } = useServices();
  const { socket } = useWorkspace();
  const search = useInfiniteQuery(
    trpc.messages.search.infiniteQueryOptions(
      { query, roomId },
      { enabled: query !== '', getNextPageParam: (page) => page.nextCursor, staleTime: 0, gcTime: 0 },
    ),
  );

  // The screen stays open under the thread that a hit leads to, and must not go on showing what has changed there.
  useEffect(
    () =>
      socket.events.listen(({ type }) => {
        if (type === 'message.deleted' || type === 'message.updated')
          void queryClient.invalidateQueries(trpc.messages.search.pathFilter());
      }),
    [socket, queryClient, trpc],
  );

  const hits = search.data?.pages.flatMap(({ items, people }) =>
    items.map((message) => ({ message, sender: people.find(({ id }) => id === message.senderId) })),
  );
  return { search, hits };
}
