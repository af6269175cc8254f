import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { Calendar } from '@/types/calendar';

const NONE: Calendar[] = [];

export const useCalendarsQuery = () => useQuery(useServices().trpc.calendars.list.queryOptions());

/** The user's own come first. Empty until they have loaded. */
export function useCalendars() {
  const { trpc } = useServices();
  // Every event on screen asks, and none of them should start a fetch.
  return useQuery(trpc.calendars.list.queryOptions(undefined, { enabled: false })).data ?? NONE;
}
