import { WhenField } from '@/components/form/WhenField';
import { timesOf } from '@/domain/calendar/draft';
import { useTranslate } from '@/hooks/useTranslate';
import type { CalendarEvent } from '@/types/calendar';
import type { EventForm } from './useEventForm';

type TimeFieldsProps = { form: EventForm; base: CalendarEvent | undefined };

export function TimeFields({ form, base }: TimeFieldsProps) {
  const t = useTranslate();
  const { values } = form;
  const { allDay, start, end } = values;
  const times = timesOf(values);
  const isMoved = times.start !== base?.start || times.end !== base.end;
  const losesAnswers = isMoved && base?.responses.some(({ answer }) => answer !== 'pending');

  // The event keeps its length, unless the new start is there to mend an end that lay before the old one.
  const moveStart = (to: number) =>
    void form.setValues({ ...values, start: to, end: end < start ? end : to + end - start });
  return (
    <>
      <WhenField label={t('calendar.editor.fields.start')} value={start} withTime={!allDay} onChange={moveStart} />
      <WhenField
        label={t('calendar.editor.fields.end')}
        value={end}
        withTime={!allDay}
        error={form.errors.end}
        hint={losesAnswers ? t('calendar.editor.movingResets') : undefined}
        onChange={(to) => void form.setFieldValue('end', to)}
      />
    </>
  );
}
