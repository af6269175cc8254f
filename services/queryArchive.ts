import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { isTRPCClientError } from '@trpc/client';
import * as z from 'zod';
import { DAY } from '@/constants/time';
import type { Device } from '@/lib/device/Device';
import { recordsIn, tolerateCacheFailure } from '@/lib/records';
import { ARCHIVED_QUERIES } from './archivedQueries';
import { storagePrefixes } from './storagePrefixes';

const KEPT_FOR_MS = 30 * DAY;

const recordSchema = z.object({ key: z.array(z.unknown()), data: z.unknown(), savedAt: z.number() });

const schemaFor = ([path]: QueryKey) => (Array.isArray(path) ? ARCHIVED_QUERIES[path.join('.')] : undefined);

/** Deleted, or no longer the user's to see. */
const isWithdrawn = (error: unknown) => isTRPCClientError(error) && error.data?.code === 'NOT_FOUND';

/** Query results on disk, so that their screens open without a network. */
export function queryArchive({ storage, clock }: Device, queryClient: QueryClient, userId: string) {
  const records = recordsIn(storage, `${storagePrefixes(userId).cache}queries/`, recordSchema);

  /** Fills the query cache with what was read, which serves until the first catch-up, and saves each later result. */
  function start(stored: z.infer<typeof recordSchema>[]) {
    for (const { key, data, savedAt } of stored) {
      const parsed = savedAt > clock.now() - KEPT_FOR_MS ? schemaFor(key)?.safeParse(data) : undefined;
      if (parsed?.success) queryClient.setQueryData(key, parsed.data);
      else records.remove(hashKey(key)).catch(tolerateCacheFailure);
    }
    return queryClient.getQueryCache().subscribe((event) => {
      const { queryKey, queryHash, state } = event.query;
      if (event.type !== 'updated' || !schemaFor(queryKey)) return;
      if (event.action.type === 'success') {
        records.put(queryHash, { key: queryKey, data: state.data, savedAt: clock.now() }).catch(tolerateCacheFailure);
      } else if (event.action.type === 'error' && isWithdrawn(event.action.error)) {
        records.remove(queryHash).catch(tolerateCacheFailure);
      }
    });
  }

  // A cache that cannot be read is fetched again.
  return { read: () => records.all().catch(() => []), start };
}
