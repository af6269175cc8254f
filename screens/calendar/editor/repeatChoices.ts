import moment from 'moment';
import * as z from 'zod';
import { shiftDay, type Day } from '@/domain/calendar/days';
import { recurrenceSchema, type CalendarEvent, type Recurrence } from '@/types/calendar';
import { failsWith } from '@/types/fields';

export const ENDINGS = ['never', 'until', 'count'] as const;

/** A recurrence as its sheet holds it: numbers as typed, and a value for each way of ending. */
type RepeatChoices = Pick<Recurrence, 'frequency' | 'weekdays' | 'monthlyDay'> & {
  interval: string;
  ending: (typeof ENDINGS)[number];
  until: Day;
  count: string;
};

export function choicesOf(value: CalendarEvent['recurrence'], day: Day): RepeatChoices {
  const rule = value && value !== 'custom' ? value : recurrenceSchema.parse({ frequency: 'weekly' });
  return {
    ...rule,
    interval: String(rule.interval),
    weekdays: rule.weekdays.length > 0 ? rule.weekdays : [moment(day).day()],
    ending: ENDINGS.find((ending) => ending !== 'never' && rule[ending]) ?? 'never',
    until: rule.until ?? shiftDay(day, 3, 'months'),
    count: String(rule.count ?? 10),
  };
}

/** For an event that starts on `day`. */
export const choicesSchemaFor = (day: Day) =>
  z.preprocess(
    ({ frequency, interval, weekdays, monthlyDay, ending, until, count }: RepeatChoices) => ({
      frequency,
      interval: Number(interval),
      // Left empty, the weekday follows the event when that is moved.
      weekdays: frequency !== 'weekly' || String(weekdays) === String(moment(day).day()) ? [] : weekdays,
      monthlyDay: frequency === 'monthly' ? monthlyDay : 'date',
      until: ending === 'until' ? until : null,
      count: ending === 'count' ? Number(count) : null,
    }),
    recurrenceSchema.refine(({ until }) => !until || until >= day, {
      ...failsWith('end_before_start'),
      path: ['until'],
    }),
  );
