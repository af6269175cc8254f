import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useServices } from '@/contexts/ServicesContext';
import { isAddressed } from '@/domain/calendar/paths';
import { reasonOf } from '@/lib/api/failures';
import type { Occurrence } from '@/types/calendar';

/** The event that the address names. */
export function useRoutedEvent() {
  const { trpc, queryClient } = useServices();
  const { eventId: id, at: originalStart } = useLocalSearchParams<{ eventId: string; at?: string }>();
  const query = useQuery(trpc.events.get.queryOptions({ id, originalStart }));

  const findListed = () =>
    queryClient
      .getQueriesData<Occurrence[]>(trpc.events.list.pathFilter())
      .flatMap(([, month]) => month ?? [])
      .find((each) => isAddressed(each, { eventId: id, at: originalStart }));

  return {
    query,
    event: query.data,
    /** What the calendar already knows of it, to show at once and without a network. */
    outline: query.data ?? findListed(),
    isGone: query.isError && ['event_not_found', 'bad_request', 'invalid_event_time'].includes(reasonOf(query.error)),
  };
}
