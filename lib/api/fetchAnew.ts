import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Fetches the queries under this key that are in use, and marks the rest as stale. */
export async function fetchAnew(queryClient: QueryClient, queryKey: QueryKey) {
  // A first fetch that is under way could bring what was true before.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
