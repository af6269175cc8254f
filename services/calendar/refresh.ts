import type { ApiClient } from '@/lib/api/client';

/** Fetches anew whatever of calendars and events is in use, and marks the rest as stale. */
export async function refreshCalendar({ queryClient, trpc }: Pick<ApiClient, 'queryClient' | 'trpc'>) {
  await Promise.all(
    [trpc.calendars.pathFilter(), trpc.events.pathFilter()].map(async (filter) => {
      // A first fetch that is under way could bring what was true before the change.
      await queryClient.cancelQueries(filter);
      await queryClient.invalidateQueries(filter);
    }),
  );
}
