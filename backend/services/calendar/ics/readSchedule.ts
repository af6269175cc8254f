import ICAL from 'ical.js';
import type { Repetition } from '@/backend/db/schema/calendar';
import { CALENDAR_LIMITS } from '@/constants/calendar';
import { DAY, SECOND } from '@/constants/time';
import { badRequest, Refusal } from '../../refusal';
import { midnightOf, UTC_CLOCK, type WallClock } from '../time/clocks';
import { checkPeriod, type Period } from '../time/periods';
import { clockOf, settleRepetition, startsBetween, wallsBetween, type Schedule } from '../time/repetition';
import { readRule } from './readRule';
import { readTimes, type WrittenTime } from './readTimes';
import type { FindZone } from './readZones';
import { ZONE_PROPERTY } from './write';

function readStart(component: ICAL.Component): WrittenTime {
  const [start] = readTimes(component, 'dtstart');
  if (!start) throw badRequest('invalid_event_time');
  // Outlook can write an all-day event as midnight to midnight, with a mark.
  const isMarked = String(component.getFirstPropertyValue('x-microsoft-cdo-alldayevent')).toUpperCase() === 'TRUE';
  const isDate = start.isDate || (isMarked && start.wall === midnightOf(start.wall));
  return isDate ? { wall: start.wall, isDate, zoneName: undefined } : start;
}

/** A duration's days go by the wall clock, and its hours are exact. */
function endAfter(duration: string, start: WrittenTime, clock: WallClock) {
  if (!/^[-+]?P(?=.*\d)[\dWDTHMS]+$/.test(duration)) throw badRequest('invalid_event_time');
  const { isNegative, weeks, days, hours, minutes, seconds } = ICAL.Duration.fromString(duration);
  if (isNegative) throw badRequest('end_before_start');
  return clock.toInstant(start.wall + (weeks * 7 + days) * DAY) + ((hours * 60 + minutes) * 60 + seconds) * SECOND;
}

function readPeriod(component: ICAL.Component, first: WrittenTime, findZone: FindZone): Period {
  const allDay = first.isDate;
  const clockFor = ({ zoneName }: WrittenTime) => (allDay ? UTC_CLOCK : findZone(zoneName ?? first.zoneName).clock);
  const start = clockFor(first).toInstant(first.wall);
  const [last] = readTimes(component, 'dtend');
  const duration: unknown = component.getFirstProperty('duration')?.toJSON()[3];

  let end = start;
  if (last) end = clockFor(last).toInstant(last.wall);
  else if (duration) end = endAfter(String(duration).toUpperCase(), first, clockFor(first));
  if (end < start) throw badRequest('end_before_start');
  return checkPeriod({ allDay, start, end: allDay ? Math.max(Math.ceil(end / DAY) * DAY, start + DAY) : end });
}

/** The start that a written time stands for. Programs mix dates and times here, whatever the series has. */
function startNamedBy(time: WrittenTime, schedule: Schedule, findZone: FindZone) {
  // A midnight that was turned into UTC lies up to half a day from its date.
  if (schedule.allDay) return midnightOf(time.wall + (time.zoneName === 'UTC' ? DAY / 2 : 0));
  const clock = clockOf(schedule);
  if (!time.isDate) return (time.zoneName ? findZone(time.zoneName).clock : clock).toInstant(time.wall);
  const firstWall = schedule.repetition?.firstWall ?? clock.toWall(schedule.start);
  return clock.toInstant(time.wall + firstWall - midnightOf(firstWall));
}

/** The occurrence that a RECURRENCE-ID names: by its time, or else the only one on its day. */
export function occurrenceNamedBy(time: WrittenTime, schedule: Schedule, findZone: FindZone) {
  const named = startNamedBy(time, schedule, findZone);
  const clock = clockOf(schedule);
  const midnight = midnightOf(clock.toWall(named));
  const [only, another] = startsBetween(schedule, clock.toInstant(midnight), clock.toInstant(midnight + DAY) - 1);
  return only !== undefined && another === undefined ? only : named;
}

/** DTSTART is the first occurrence, and counts as one, even where the rule would not give it. */
function settleFromStart(draft: Repetition, period: Period) {
  try {
    const isOffPattern = wallsBetween(draft, draft.firstWall, draft.firstWall).length === 0;
    if (!isOffPattern) return settleRepetition(draft, period);
    const isListed = draft.added.includes(period.start);
    const count = draft.count && Math.max(draft.count - (isListed ? 0 : 1), 1);
    const added = isListed ? draft.added : [period.start, ...draft.added];
    return { ...settleRepetition({ ...draft, count, added }, period), firstWall: draft.firstWall };
  } catch (error) {
    throw error instanceof Refusal ? error : badRequest('invalid_repeat_rule');
  }
}

export function readSchedule(component: ICAL.Component, rule: string | undefined, findZone: FindZone): Schedule {
  const first = readStart(component);
  const period = readPeriod(component, first, findZone);
  const [extraDates, cancelledDates] = [readTimes(component, 'rdate'), readTimes(component, 'exdate')];
  const repeats = (rule !== undefined || extraDates.length > 0) && !component.hasProperty('recurrence-id');

  // A single time in UTC says nothing of where the event takes place.
  const namesNoZone = first.isDate || (first.zoneName === 'UTC' && !repeats);
  const notedZone = component.getFirstPropertyValue(ZONE_PROPERTY)?.toString();
  const { fileZone, clock } = findZone(first.zoneName);
  const { timeZone } = findZone(namesNoZone || fileZone ? notedZone : first.zoneName);
  if (!repeats) return { ...period, timeZone, repetition: null };
  if (extraDates.length + cancelledDates.length > CALENDAR_LIMITS.repeatCount) throw badRequest('invalid_repeat_count');

  const draft = { ...readRule(rule ?? 'FREQ=DAILY;COUNT=1', first, first.isDate ? UTC_CLOCK : clock), fileZone };
  const startOf = (time: WrittenTime) => startNamedBy(time, { ...period, timeZone, repetition: draft }, findZone);
  const dates = { added: extraDates.map(startOf), removed: cancelledDates.map(startOf) };
  return { ...period, timeZone, repetition: settleFromStart({ ...draft, ...dates }, period) };
}
