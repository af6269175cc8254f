import type { UseQueryResult } from '@tanstack/react-query';
import { ErrorState } from '@/components/design-system/ErrorState';
import { SkeletonRows } from '@/components/design-system/SkeletonRows';

type AwaitingProps = { query: Pick<UseQueryResult<unknown, unknown>, 'error' | 'refetch'> };

/** Stands in for a query's content until there is some. */
export function Awaiting({ query: { error, refetch } }: AwaitingProps) {
  return error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <SkeletonRows className="w-full max-w-2xl self-center p-4" />
  );
}
