import type { ApiClient } from '@/lib/api/client';
import { fetchAnew } from '@/lib/api/fetchAnew';
import type { LiveSocket } from '../LiveSocket';

type Queries = Pick<ApiClient, 'queryClient' | 'trpc'>;

/** Fetches anew whatever of calendars and events is in use, and marks the rest as stale. */
export async function refreshCalendar({ queryClient, trpc }: Queries) {
  const paths = [trpc.calendars, trpc.events, trpc.home, trpc.cards.event, trpc.clients.page];
  await Promise.all(paths.map((path) => fetchAnew(queryClient, path.pathKey())));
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
