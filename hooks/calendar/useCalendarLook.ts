import { ACCENT_INKS, ACCENTS } from '@/constants/tokens';
import { usePalette } from '@/contexts/PaletteContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { calendarLabel } from '@/lib/calendar/wording';
import type { Calendar } from '@/types/calendar';
import { useTranslate } from '../useTranslate';
import { useCalendars } from './useCalendars';

const WASH_OPACITY = { light: '24', dark: '4D' };

/** An event that the user is only invited to has the colour of their own calendar. */
export function colorOf(calendars: Calendar[], calendarId: string) {
  const calendar = calendars.find(({ id }) => id === calendarId) ?? calendars[0];
  return ACCENTS.find((accent) => accent === calendar?.color) ?? ACCENTS[0];
}

/** How a calendar's events are drawn and named. */
export function useCalendarLook(calendarId: string) {
  const t = useTranslate();
  const user = useUser();
  const scheme = usePalette().isDark ? 'dark' : 'light';
  const calendars = useCalendars();
  const calendar = calendars.find(({ id }) => id === calendarId);
  const color = colorOf(calendars, calendarId);
  return {
    color,
    wash: color + WASH_OPACITY[scheme],
    ink: ACCENT_INKS[color][scheme],
    label: calendar ? calendarLabel(t, calendar, user.id) : t('calendar.event.invitation'),
    isListed: calendar !== undefined,
  };
}
