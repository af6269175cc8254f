import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { dayOf, shiftDay } from '@/domain/calendar/days';
import { useCalendarsQuery } from '@/hooks/calendar/useCalendars';
import { useOccurrences } from '@/hooks/calendar/useOccurrences';
import { useScheduledReminders } from '@/hooks/calendar/useScheduledReminders';
import { useNow } from '@/hooks/useNow';
import { followCalendarChanges, refreshCalendar } from '@/services/calendar/refresh';

const DAYS_HELD = { past: 7, coming: 42 };

/** Whatever tab is open, keeps the calendar live, the weeks around today on the device, and reminders scheduled. */
export function CalendarKeeper() {
  const services = useServices();
  const { socket } = useWorkspace();
  const today = dayOf(useNow());

  useCalendarsQuery();
  useOccurrences(shiftDay(today, -DAYS_HELD.past), shiftDay(today, DAYS_HELD.coming));
  useScheduledReminders();
  useEffect(() => followCalendarChanges(services, socket), [socket, services]);
  // The role decides who may edit the company calendar.
  useEffect(
    () =>
      services.account.store.subscribe(
        ({ user }, before) => user && user.role !== before.user?.role && refreshCalendar(services),
      ),
    [services],
  );
  return null;
}
