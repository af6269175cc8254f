import { ChangesNote } from '@/components/form/ChangesNote';
import { dayOf } from '@/domain/calendar/days';
import type { EventDraft } from '@/domain/calendar/draft';
import { useCalendarLook } from '@/hooks/calendar/useCalendarLook';
import { useTranslate } from '@/hooks/useTranslate';
import { describeRecurrence } from '@/lib/calendar/wording';
import { formatDate } from '@/lib/dates';
import type { Translate } from '@/lib/i18n';
import type { Interference } from './useEventForm';

function inWords(t: Translate, draft: EventDraft, calendarName: string): Record<keyof EventDraft, string> {
  const onOrOff = (isOn: boolean) => t(isOn ? 'calendar.editor.on' : 'calendar.editor.off');
  const when = (time: number) =>
    `${formatDate(t, time, 'weekdayDate')} ${draft.allDay ? '' : formatDate(t, time, 'time')}`;
  return {
    ...draft,
    calendarId: calendarName,
    allDay: onOrOff(draft.allDay),
    start: when(draft.start),
    end: when(draft.end),
    recurrence: describeRecurrence(t, draft.recurrence, dayOf(draft.start)),
    invitees: draft.invitees.map(({ displayName }) => displayName).join(', '),
    supportRequested: onOrOff(draft.supportRequested),
    attachments: draft.attachments.map(({ name }) => name).join(', '),
  };
}

function TheirChanges({ theirs, parts }: Exclude<Interference, 'gone'>) {
  const t = useTranslate();
  const words = inWords(t, theirs, useCalendarLook(theirs.calendarId).label);
  const changes = parts.map((part) => `${t(`calendar.editor.fields.${part}`)}: ${words[part] || '—'}`);
  return <ChangesNote lines={[t('calendar.editor.conflict'), ...changes]} />;
}

type InterferenceNoteProps = { interference: Interference };

export function InterferenceNote({ interference }: InterferenceNoteProps) {
  const t = useTranslate();
  if (interference !== 'gone') return <TheirChanges {...interference} />;
  return <ChangesNote lines={[t('calendar.editor.gone')]} />;
}
