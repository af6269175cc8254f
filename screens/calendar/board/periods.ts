import moment from 'moment';
import { daysFrom, isInMonthOf, shiftDay, weekAround, weeksOfMonth, type Day } from '@/domain/calendar/days';
import { formatDate } from '@/lib/dates';
import type { Translate } from '@/lib/i18n';
import type { ViewName } from '@/stores/calendarView';

const LENGTHS = { week: 7, list: 30, timeline: 7 };

export function daysInView(view: ViewName, focus: Day, weekStart: number) {
  if (view === 'month') return weeksOfMonth(focus, weekStart).flat();
  return view === 'week' ? weekAround(focus, weekStart) : daysFrom(focus, LENGTHS[view]);
}

export const stepFrom = (view: ViewName, focus: Day, direction: 1 | -1) =>
  view === 'month' ? shiftDay(focus, direction, 'months') : shiftDay(focus, direction * LENGTHS[view]);

export function describePeriod(t: Translate, view: ViewName, focus: Day, days: Day[], now: number) {
  if (view === 'month') return formatDate(t, focus, 'month');
  const [first = focus, last = focus] = [days[0], days.at(-1)];
  const inFull = (day: Day) => formatDate(t, day, moment(day).isSame(now, 'year') ? 'shortDay' : 'fullDate');
  if (view === 'list') return t('calendar.fromDay', { day: inFull(first) });

  // English gives the month and year at the end of a range, and Korean at its beginning.
  const inShort = (day: Day) => formatDate(t, day, isInMonthOf(first, last) ? 'dayOfMonth' : 'shortDay');
  return t.language === 'ko' ? `${inFull(first)} – ${inShort(last)}` : `${inShort(first)} – ${inFull(last)}`;
}
