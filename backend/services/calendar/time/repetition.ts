import { RRuleTemporal } from 'rrule-temporal';
import type { Repetition } from '@/backend/db/schema/calendar';
import { CALENDAR_LIMITS } from '@/constants/calendar';
import { DAY } from '@/constants/time';
import { badRequest } from '../../refusal';
import { compact, fileClock, ianaClock, isoWallTime, UTC_CLOCK } from './clocks';
import { LATEST, lengthOf, type Period } from './periods';

export type Schedule = Period & { timeZone: string; repetition: Repetition | null };

// Dates and weekdays come round together every 28 years, or 40 across a century that has no leap day.
const PATTERN_CYCLE_MS = 41 * 366 * DAY;
// An event that outlasted thousands of its own repeats would fill every day of its viewers' calendars.
const MOST_AT_ONCE = 32;

export function clockOf({ allDay, timeZone, repetition }: Omit<Schedule, 'start' | 'end'>) {
  if (allDay) return UTC_CLOCK;
  return repetition?.fileZone ? fileClock(repetition.fileZone) : ianaClock(timeZone);
}

/** Runs on the wall clock, where no hour is ever skipped; the zone is applied to what it gives. */
const ruleOf = ({ pattern, firstWall }: Repetition, ending: string) =>
  new RRuleTemporal({
    rruleString: `DTSTART:${compact(isoWallTime(firstWall))}Z\nRRULE:${pattern};${ending}`,
    maxIterations: 100_000,
    cache: false,
  });

const ruleUntil = (repetition: Repetition, wall: number) =>
  ruleOf(repetition, `UNTIL=${compact(isoWallTime(Math.min(wall, repetition.lastWall ?? LATEST)))}Z`);

/** The pattern's wall times from `from` to `to`, both included. */
export function wallsBetween(repetition: Repetition, from: number, to: number) {
  if (to < repetition.firstWall || from > (repetition.lastWall ?? LATEST)) return [];
  return ruleUntil(repetition, to)
    .between(new Date(from), new Date(to), true)
    .map((time) => time.epochMilliseconds);
}

export const firstWallFrom = (repetition: Repetition, from: number) =>
  ruleUntil(repetition, Math.max(from, repetition.firstWall) + PATTERN_CYCLE_MS).next(new Date(from), true)
    ?.epochMilliseconds;

/** The wall time that gave a start: 02:30 still, on the night when the clocks skip to 03:30. */
export function wallOfStart(schedule: Schedule, start: number) {
  const clock = clockOf(schedule);
  const byEarlierOffset = clock.toWall(start - DAY) + DAY;
  const isSkipped = byEarlierOffset < clock.toWall(start) && clock.toInstant(byEarlierOffset) === start;
  const isUsualTime = schedule.repetition && (byEarlierOffset - schedule.repetition.firstWall) % DAY === 0;
  return isSkipped && isUsualTime ? byEarlierOffset : clock.toWall(start);
}

/** Makes a repetition begin on a date that its pattern gives, and end where its count runs out. */
export function settleRepetition(draft: Repetition, period: Period): Repetition {
  const firstWall = firstWallFrom(draft, draft.firstWall);
  if (firstWall === undefined) throw badRequest('repeats_never');
  const length = lengthOf(period);
  if (
    length > CALENDAR_LIMITS.rangeDays * DAY ||
    wallsBetween(draft, firstWall, firstWall + length).length > MOST_AT_ONCE
  ) {
    throw badRequest('repeating_event_too_long');
  }
  // Some programs write "for ever" as the end of the year 9999.
  const lastWall = (draft.lastWall ?? LATEST) < LATEST ? draft.lastWall : null;
  if (!draft.count) return { ...draft, firstWall, lastWall };

  // Counting stops after a lifetime, so that no rule can keep the server busy.
  const horizon = Math.min(lastWall ?? LATEST, firstWall + 3 * PATTERN_CYCLE_MS);
  const counted = ruleOf(draft, `COUNT=${draft.count}`).between(new Date(firstWall), new Date(horizon), true);
  if (counted.length < draft.count && lastWall !== null) return { ...draft, firstWall, count: null };
  return { ...draft, firstWall, lastWall: counted.at(-1)?.epochMilliseconds ?? firstWall };
}

/** When occurrences start from `from` to `to`, both included and in order. Exceptions are the caller's to apply. */
export function startsBetween(schedule: Schedule, from: number, to: number) {
  const { repetition } = schedule;
  const isInRange = (start: number) => start >= from && start <= to;
  if (!repetition) return [schedule.start].filter(isInRange);

  const walls = wallsBetween(repetition, from - DAY, to + DAY);
  const starts = new Set([...walls.map(clockOf(schedule).toInstant), ...repetition.added]);
  for (const start of repetition.removed) starts.delete(start);
  return [...starts].filter(isInRange).sort((one, other) => one - other);
}

/** The first start at or after `from` that is not among `taken`. */
export function nextStart(schedule: Schedule, from: number, taken: readonly number[]) {
  const { repetition } = schedule;
  if (!repetition) return schedule.start >= from ? schedule.start : undefined;

  const { toInstant } = clockOf(schedule);
  const gone = new Set([...repetition.removed, ...taken]);
  const isOpen = (start: number) => start >= from && !gone.has(start);
  let wall = firstWallFrom(repetition, from - DAY);
  while (wall !== undefined && !isOpen(toInstant(wall))) wall = firstWallFrom(repetition, wall + 1);

  const candidates = [...repetition.added.filter(isOpen), ...(wall === undefined ? [] : [toInstant(wall)])];
  return candidates.length > 0 ? Math.min(...candidates) : undefined;
}

/** The last start at or before `to` that is not among `taken`. */
export function previousStart(schedule: Schedule, to: number, taken: readonly number[]) {
  const { spanStart, spanEnd } = spanOf(schedule);
  const latest = Math.min(to, spanEnd);
  for (let reach = 8 * DAY; ; reach *= 8) {
    const from = Math.max(spanStart, latest - reach);
    const start = startsBetween(schedule, from, latest).findLast((each) => !taken.includes(each));
    if (start !== undefined || from === spanStart) return start;
  }
}

export function spanOf(schedule: Schedule) {
  const { start, end, repetition } = schedule;
  if (!repetition) return { spanStart: start, spanEnd: end };
  const lastStart = repetition.lastWall === null ? LATEST : clockOf(schedule).toInstant(repetition.lastWall);
  return {
    spanStart: Math.min(start, ...repetition.added),
    spanEnd: Math.max(lastStart, ...repetition.added) + lengthOf(schedule),
  };
}
