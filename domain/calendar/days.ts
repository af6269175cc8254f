import moment, { type MomentInput } from 'moment';
import type { EventTimes } from '@/types/calendar';

/** A date on the device's calendar, as YYYY-MM-DD. These sort as text. */
export type Day = string;

export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
export const MINUTES_IN_DAY = 24 * 60;

export const dayOf = (when: MomentInput): Day => moment(when).format('YYYY-MM-DD');
export const shiftDay = (day: Day, by: number, unit: 'days' | 'months' = 'days') => dayOf(moment(day).add(by, unit));
export const daysFrom = (first: Day, count: number) =>
  Array.from({ length: count }, (_, index) => shiftDay(first, index));
export const isInMonthOf = (day: Day, other: Day) => day.slice(0, 7) === other.slice(0, 7);

/** By the clock on the wall, so that 09:00 is 540 also on a day when the clocks change. */
export const minuteOfDay = (when: MomentInput) => moment(when).hours() * 60 + moment(when).minutes();
export const timeOn = (day: Day, minute: number) =>
  +moment(day).set({ hour: Math.floor(minute / 60), minute: minute % 60 });

/** `weekStart` is 0 for Sunday. */
export const weekAround = (day: Day, weekStart: number) =>
  daysFrom(shiftDay(day, -((moment(day).day() - weekStart + 7) % 7)), 7);

/** Always six weeks, so that nothing below a month moves from one to the next. */
export function weeksOfMonth(day: Day, weekStart: number) {
  const first = dayOf(moment(day).startOf('month'));
  return Array.from({ length: 6 }, (_, week) => weekAround(shiftDay(first, 7 * week), weekStart));
}

/** An event that ends at midnight does not touch the day that begins then. */
export function daysTouched({ allDay, start, end }: EventTimes) {
  if (allDay) return { first: start, last: end };
  return { first: dayOf(Date.parse(start)), last: dayOf(Math.max(Date.parse(start), Date.parse(end) - 1)) };
}

/** The instants between which an event lies for this device. */
export const instantsOf = ({ allDay, start, end }: EventTimes) =>
  allDay ? { from: +moment(start), to: +moment(shiftDay(end, 1)) } : { from: Date.parse(start), to: Date.parse(end) };

/** A quick first cut by text alone, which spares the date maths for events that are far from these days. */
export function keepNear<Event extends EventTimes>(events: Event[], first: Day, last: Day) {
  const [from, to] = [shiftDay(first, -1), shiftDay(last, 2)];
  return events.filter(({ start, end }) => end >= from && start < to);
}

/** Each of the days, with every event that touches it. */
export function groupByDay<Event extends EventTimes>(events: Event[], days: Day[]) {
  const byDay = new Map(days.map((day): [Day, Event[]] => [day, []]));
  for (const event of events) {
    const { first, last } = daysTouched(event);
    for (const [day, onDay] of byDay) if (day >= first && day <= last) onDay.push(event);
  }
  return byDay;
}
