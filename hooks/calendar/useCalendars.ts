import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Calendar } from '@/types/calendar';

const NONE: Calendar[] = [];

export const useCalendarsQuery = () => useQuery(useServices().trpc.calendars.list.queryOptions());

/** The user's own come first. Empty until they have loaded. */
export function useCalendars() {
  const { trpc } = useServices();
  // Every event on screen asks, and none of them should start a fetch.
  const options = useMemo(() => trpc.calendars.list.queryOptions(undefined, { enabled: false }), [trpc]);
  return useQuery(options).data ?? NONE;
}
