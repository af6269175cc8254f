import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useRefetchOn } from '../useRefetchOn';

/** A room's messages that have a file, newest first. */
export function useRoomFiles(roomId: string) {
  // Not kept while nothing shows it, since only then do events renew it.
  const options = useServices().trpc.messages.files.infiniteQueryOptions(
    { roomId },
    { getNextPageParam: (page) => page.nextCursor, gcTime: 0 },
  );
  const query = useInfiniteQuery(options);

  useRefetchOn(options.queryKey, (event) => {
    if (event.type === 'message.new') return event.message.attachment !== null && event.message.roomId === roomId;
    return event.type === 'message.deleted' && event.roomId === roomId;
  });
  return { query, messages: query.data?.pages.flatMap((page) => page.items) ?? [] };
}
