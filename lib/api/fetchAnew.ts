import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Fetches the queries under this key that are in use, and marks the rest as stale. */
export async function fetchAnew(queryClient: QueryClient, queryKey: QueryKey) {
  // A first fetch that is under way could bring what was true before.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** As `fetchAnew` for every query, but a first fetch is left to finish, since its screen has nothing else to show. */
export function fetchAllAnew(queryClient: QueryClient) {
  const firstFetches = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  void queryClient.invalidateQueries();

  for (const { queryKey } of firstFetches) {
    // The first call only joins the fetch that is under way.
    const invalidate = () => queryClient.invalidateQueries({ queryKey, exact: true });
    void invalidate().then(invalidate);
  }
}
