import { mayEditEvents } from '@/domain/calendar/access';
import { dayOf } from '@/domain/calendar/days';
import { blankDraft, usualStartOn, type EventDraft } from '@/domain/calendar/draft';
import { useCalendarsQuery } from '@/hooks/calendar/useCalendars';
import { useNow } from '@/hooks/useNow';
import { useTranslate } from '@/hooks/useTranslate';
import { WaitingScreen } from '../InnerScreen';
import { EventEditor, type EventEditorProps } from './EventEditor';

type NewEventEditorProps = Omit<EventEditorProps, 'draft' | 'event'> & { prefill: Partial<EventDraft> };

/** The editor for a new event. What `prefill` leaves open is the next hour, in the user's own calendar. */
export function NewEventEditor({ prefill, ...editor }: NewEventEditorProps) {
  const t = useTranslate();
  const now = useNow();
  const calendars = useCalendarsQuery();
  const editable = calendars.data?.filter(({ access }) => mayEditEvents(access));
  const calendar = editable?.find(({ id }) => id === prefill.calendarId) ?? editable?.[0];
  if (!calendar) return <WaitingScreen title={t('calendar.newEvent')} query={calendars} />;

  const blank = blankDraft(calendar.id, prefill.start ?? usualStartOn(dayOf(now), now));
  return <EventEditor draft={{ ...blank, ...prefill, calendarId: calendar.id }} {...editor} />;
}
