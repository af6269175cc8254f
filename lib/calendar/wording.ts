import moment from 'moment';
import { ALL_DAY_REMINDER_HOUR } from '@/constants/calendar';
import { dayOf, daysTouched, MINUTES_IN_DAY, shiftDay, type Day } from '@/domain/calendar/days';
import type { Calendar, CalendarEvent, EventTimes, Occurrence, Recurrence } from '@/types/calendar';
import { describeDay, deviceTimeZone, formatDate } from '../dates';
import type { Translate } from '../i18n';

const NTH = ['first', 'second', 'third', 'fourth'] as const;

export const titleOf = (t: Translate, { title, busyOnly }: { title: string; busyOnly?: boolean }) =>
  title || t(busyOnly ? 'calendar.busy' : 'calendar.untitled');

export function calendarLabel(t: Translate, { scope, ownerId, ownerName, name, named }: Calendar, viewerId: string) {
  if (scope === 'company') return named ? name : t('calendar.calendars.company');
  if (ownerId === viewerId) return named ? name : t('calendar.calendars.mine');
  return named ? `${ownerName} · ${name}` : ownerName;
}

export const dayHeading = (t: Translate, day: Day, now: number) =>
  day === shiftDay(dayOf(now), 1) ? t('dates.tomorrow') : describeDay(t, day, now);

/** The hours of an event, with its days only when it has more than one. */
export function describeHours(t: Translate, times: EventTimes) {
  const { first, last } = daysTouched(times);
  if (times.allDay && first === last) return t('calendar.allDay');
  const stamp = (when: string) =>
    [first !== last && formatDate(t, when, 'shortDay'), !times.allDay && formatDate(t, when, 'time')]
      .filter(Boolean)
      .join(' ');
  return times.start === times.end ? stamp(times.start) : `${stamp(times.start)} – ${stamp(times.end)}`;
}

export const helpLabel = (t: Translate, { helperIds }: Occurrence) =>
  t(helperIds.length > 0 ? 'calendar.help.found' : 'calendar.help.wanted');

/** What a screen reader says for an event in any view. */
export const spokenSummary = (t: Translate, occurrence: Occurrence) =>
  [
    titleOf(t, occurrence),
    describeHours(t, occurrence),
    formatDate(t, occurrence.start, 'longDay'),
    occurrence.supportRequested && helpLabel(t, occurrence),
    occurrence.answer && t(`calendar.answers.${occurrence.answer}`),
    occurrence.repeats && t('calendar.repeats'),
    occurrence.hasAttachments && t('calendar.hasFiles'),
  ]
    .filter(Boolean)
    .join(', ');

export function describeMonthlyDay(t: Translate, monthlyDay: Recurrence['monthlyDay'], day: Day) {
  const date = moment(day).date();
  const nth = t(`calendar.repeat.nth.${NTH[Math.floor((date - 1) / 7)] ?? 'fifth'}`);
  return t(`calendar.repeat.monthlyDays.${monthlyDay}`, { date, nth, weekday: formatDate(t, day, 'longWeekday') });
}

/** Sunday is 0. */
export const weekdayName = (t: Translate, weekday: number, length: 'shortWeekday' | 'longWeekday' = 'shortWeekday') =>
  formatDate(t, moment(0).day(weekday), length);

/** `day` is one on which the event falls. */
export function describeRecurrence(t: Translate, recurrence: CalendarEvent['recurrence'], day: Day) {
  if (recurrence === null) return t('calendar.repeat.never');
  if (recurrence === 'custom') return t('calendar.repeat.custom');

  const { frequency, interval, weekdays, monthlyDay, until, count } = recurrence;
  const days = {
    daily: '',
    weekly: weekdays.map((weekday) => weekdayName(t, weekday)).join(', ') || formatDate(t, day, 'longWeekday'),
    monthly: describeMonthlyDay(t, monthlyDay, day),
    yearly: formatDate(t, day, 'dayAndMonth'),
  }[frequency];
  const rule = t(`calendar.repeat.${interval === 1 ? 'each' : 'every'}.${frequency}`, { interval, days });
  if (until) return t('calendar.repeat.until', { rule, day: formatDate(t, until, 'fullDate') });
  return count ? t('calendar.repeat.counted', { rule, count }) : rule;
}

export const otherZoneNote = (t: Translate, { allDay, timeZone }: CalendarEvent) =>
  allDay || timeZone === deviceTimeZone() ? undefined : t('calendar.repeat.inZone', { zone: timeZone });

export function describeReminder(t: Translate, minutes: number | null, allDay: boolean) {
  if (minutes === null) return t('calendar.reminder.none');
  if (allDay) {
    const fromMidnight = ALL_DAY_REMINDER_HOUR * 60 - minutes;
    const count = Math.abs(Math.floor(fromMidnight / MINUTES_IN_DAY));
    const time = formatDate(t, moment.utc(0).add(fromMidnight, 'minutes'), 'time');
    return t(count === 0 ? 'calendar.reminder.onTheDay' : 'calendar.reminder.daysAt', { count, time });
  }
  if (minutes === 0) return t('calendar.reminder.atStart');
  if (minutes >= MINUTES_IN_DAY) return t('calendar.reminder.days', { count: minutes / MINUTES_IN_DAY });
  return minutes >= 60
    ? t('calendar.reminder.hours', { count: minutes / 60 })
    : t('calendar.reminder.minutes', { count: minutes });
}
