import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useRefetchOn } from '../useRefetchOn';

export function useMessageSearch(query: string, roomId: string | undefined) {
  const options = useServices().trpc.messages.search.infiniteQueryOptions(
    { query, roomId },
    { enabled: query !== '', getNextPageParam: (page) => page.nextCursor, staleTime: 0, gcTime: 0 },
  );
  const search = useInfiniteQuery(options);

  // The screen stays open under the thread that a hit leads to, and must not go on showing what has changed there.
  useRefetchOn(options.queryKey, ({ type }) => type === 'message.deleted' || type === 'message.updated');

  const hits = search.data?.pages.flatMap(({ items, people }) =>
    items.map((message) => ({ message, sender: people.find(({ id }) => id === message.senderId) })),
  );
  return { search, hits };
}
