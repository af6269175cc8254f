import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import type { Day } from '@/domain/calendar/days';
import { deviceTimeZone } from '@/lib/dates';

/** The day is no part of the key, so yesterday's agenda, which holds today too, serves until the new one has come. */
export function useAgenda(today: Day) {
  const { api, trpc } = useServices();
  const {
    data: agenda,
    error,
    refetch,
  } = useQuery({
    queryKey: trpc.home.agenda.queryKey(),
    queryFn: () => api.home.agenda.query({ firstDay: today, timeZone: deviceTimeZone() }),
    // Nothing announces that the first colleague has joined.
    refetchInterval: ({ state }) => state.data?.hasColleagues === false && MINUTE,
  });

  const firstDay = agenda?.firstDay;
  useEffect(() => {
    if (firstDay && firstDay !== today) void refetch({ cancelRefetch: false });
  }, [firstDay, today, refetch]);

  return { agenda, error, retry: () => void refetch() };
}
