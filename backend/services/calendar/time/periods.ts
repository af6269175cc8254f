import { DAY } from '@/constants/time';
import type { EventTimes } from '@/types/calendar';
import { badRequest } from '../../refusal';
import { isoDate, isoInstant } from './clocks';

/** Times as they are stored: `end` is exclusive, and all-day periods run between midnights in UTC. */
export type Period = { allDay: boolean; start: number; end: number };

// Address books give a birthday with no year the year 1604.
export const EARLIEST = Date.UTC(1600, 0);
export const LATEST = Date.UTC(9000, 0);

export const isDateOnly = (when: string) => !when.includes('T');
export const lengthOf = ({ start, end }: Period) => end - start;
export const periodOf = ({ allDay, start, end }: Period): Period => ({ allDay, start, end });

export const isSamePeriod = (one: Period, other: Period) =>
  one.allDay === other.allDay && one.start === other.start && one.end === other.end;

export function checkPeriod(period: Period) {
  if (!(period.start >= EARLIEST && period.end <= LATEST)) throw badRequest('invalid_event_time');
  if (lengthOf(period) < (period.allDay ? DAY : 0)) throw badRequest('end_before_start');
  return period;
}

export function toPeriod({ allDay, start, end }: EventTimes): Period {
  if (isDateOnly(start) !== allDay || isDateOnly(end) !== allDay) throw badRequest('invalid_event_time');
  return checkPeriod({ allDay, start: Date.parse(start), end: Date.parse(end) + (allDay ? DAY : 0) });
}

export const toEventTimes = ({ allDay, start, end }: Period): EventTimes =>
  allDay
    ? { allDay, start: isoDate(start), end: isoDate(end - DAY) }
    : { allDay, start: isoInstant(start), end: isoInstant(end) };

/** An event of no length counts as inside when its moment is. */
export const overlaps = ({ start, end }: Period, from: number, to: number) =>
  start < to && (end > from || start >= from);
