import type { ApiClient } from '@/lib/api/client';
import type { LiveSocket } from '../LiveSocket';

type Queries = Pick<ApiClient, 'queryClient' | 'trpc'>;

/** Fetches anew whatever of calendars and events is in use, and marks the rest as stale. */
export async function refreshCalendar({ queryClient, trpc }: Queries) {
  await Promise.all(
    [trpc.calendars, trpc.events, trpc.home, trpc.cards.event, trpc.clients.page].map(async (queries) => {
      const filter = queries.pathFilter();
      // A first fetch that is under way could bring what was true before the change.
      await queryClient.cancelQueries(filter);
      await queryClient.invalidateQueries(filter);
    }),
  );
}

/** Refreshes at each change that the server announces. A burst of them costs two refreshes, not one each. */
export function followCalendarChanges(client: Queries, socket: LiveSocket) {
  let isRefreshing = false;
  let hasNews = false;
  return socket.events.listen(async ({ type }) => {
    hasNews ||= type === 'calendar.changed';
    if (isRefreshing) return;
    isRefreshing = true;
    while (hasNews) {
      hasNews = false;
      await refreshCalendar(client);
    }
    isRefreshing = false;
  });
}
