import { useMemo } from 'react';
import { useUser } from '@/contexts/WorkspaceContext';
import { clashes, occurrencesByPerson } from '@/domain/calendar/availability';
import { daysTouched, shiftDay } from '@/domain/calendar/days';
import { useCalendars } from './useCalendars';
import { useOccurrences } from './useOccurrences';
import type { EventTimes } from '@/types/calendar';

const LONGEST_CHECKED_DAYS = 62;

/** For each person whose time the user can see, whether anything but the event itself takes up these times. */
export function useWhoIsBusy({ allDay, start, end }: EventTimes, eventId: string | undefined) {
  const user = useUser();
  const calendars = useCalendars();
  const { first, last } = daysTouched({ allDay, start, end });
  const isCheckable = start <= end && last <= shiftDay(first, LONGEST_CHECKED_DAYS);
  const { occurrences, isComplete } = useOccurrences(first, isCheckable ? last : first);

  return useMemo(() => {
    const clashing = occurrences.filter((each) => each.id !== eventId && clashes(each, { allDay, start, end }));
    const known = isCheckable && isComplete ? occurrencesByPerson(calendars, clashing, user.id) : [];
    return new Map([...known].map(([id, own]) => [id, own.length > 0]));
  }, [allDay, start, end, eventId, calendars, occurrences, isCheckable, isComplete, user.id]);
}
