import { useRouter } from 'expo-router';
import { daysTouched } from '@/domain/calendar/days';
import { useGoBack } from '@/hooks/useGoBack';
import { focusOn, setCalendarShown } from '@/stores/calendarView';
import type { CalendarEvent } from '@/types/calendar';

/** How the Calendar tab leaves the editor. After a save, the calendar turns to where the event can be seen. */
export function useEditorExits(pathAfter: (event: CalendarEvent) => string) {
  const router = useRouter();
  return {
    onClose: useGoBack('/calendar'),
    onSaved(event: CalendarEvent) {
      focusOn(daysTouched(event).first);
      setCalendarShown(event.calendarId, true);
      router.dismissTo(pathAfter(event));
    },
  };
}
