import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import moment from 'moment';
import { useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { dayOf, keepNear, shiftDay, type Day } from '@/domain/calendar/days';
import { keyOf } from '@/domain/calendar/paths';
import { deviceTimeZone } from '@/lib/dates';
import type { Occurrence } from '@/types/calendar';

function joinMonths(months: UseQueryResult<Occurrence[], unknown>[]) {
  const missing = months.filter(({ data }) => !data);
  const all = months.flatMap(({ data }) => data ?? []);
  return {
    occurrences: [...new Map(all.map((occurrence) => [keyOf(occurrence), occurrence])).values()],
    isComplete: missing.length === 0,
    error: missing.find(({ error }) => error)?.error,
    retry: () => missing.forEach(({ refetch }) => void refetch()),
  };
}

/** The occurrences on and just around these days. All views share whole months, in memory and on disk. */
export function useOccurrences(first: Day, last: Day) {
  const { trpc } = useServices();
  const timeZone = deviceTimeZone();
  const months: Day[] = [];
  for (let month = dayOf(moment(first).startOf('month')); month <= last; month = shiftDay(month, 1, 'months')) {
    months.push(month);
  }
  const { occurrences, ...state } = useQueries({
    queries: months.map((from) => trpc.events.list.queryOptions({ from, to: shiftDay(from, 1, 'months'), timeZone })),
    combine: joinMonths,
  });
  return { ...state, occurrences: useMemo(() => keepNear(occurrences, first, last), [occurrences, first, last]) };
}
