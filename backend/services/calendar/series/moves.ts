import moment from 'moment';
import type { Repetition } from '@/backend/db/schema/calendar';
import { DAY, SECOND } from '@/constants/time';
import type { Recurrence } from '@/types/calendar';
import { badRequest } from '../../refusal';
import { isoDate, midnightOf } from '../time/clocks';
import type { Period } from '../time/periods';
import { clockOf, wallOfStart, wallsBetween } from '../time/repetition';
import type { EventRow } from './series';

/** How every occurrence moves when one is given a new time: by as many days, and to that time of day. */
export type Move = { byDaysMs: number; timeOfDay: number };

export function moveBetween(event: EventRow, from: Period, to: Period): Move {
  const wallOf = ({ allDay, start }: Period) => clockOf({ ...event, allDay }).toWall(start);
  // Patterns count in whole seconds.
  const wall = Math.floor(wallOf(to) / SECOND) * SECOND;
  return { byDaysMs: midnightOf(wall) - midnightOf(wallOf(from)), timeOfDay: wall - midnightOf(wall) };
}

export const movedWall = (event: EventRow, start: number, { byDaysMs, timeOfDay }: Move) =>
  midnightOf(wallOfStart(event, start)) + byDaysMs + timeOfDay;

const isMonthly = (rule: Pick<Repetition, 'pattern'> | null) => rule?.pattern.includes('FREQ=MONTHLY') ?? false;
const monthAround = (wall: number) => [+moment.utc(wall).startOf('month'), +moment.utc(wall).endOf('month')] as const;

/** The wall time under the new pattern that stands for an old start, if one does. */
export function counterpart(event: EventRow, next: Repetition, move: Move, start: number) {
  const moved = movedWall(event, start, move);
  // Its own day comes first: a holiday stays cancelled when a daily event begins a day later.
  const exact = [moved - move.byDaysMs, moved].find((wall) => wallsBetween(next, wall, wall).length > 0);
  if (exact !== undefined || !isMonthly(next) || !isMonthly(event.repetition)) return exact;
  return wallsBetween(next, ...monthAround(moved))[0];
}

const weekdayOf = (wall: number) => new Date(wall).getUTCDay();

/** Of a week's several days only the edited one moves, so the series may keep its first day. */
export function moveWithinWeek(event: EventRow, recurrence: Recurrence, editedStart: number, move: Move) {
  const [first, from] = [event.start, editedStart].map((start) => weekdayOf(wallOfStart(event, start)));
  const to = weekdayOf(movedWall(event, editedStart, move));
  if (recurrence.weekdays.length === 0) return { recurrence, keepsFirstDay: false };
  if (recurrence.weekdays.includes(to)) return { recurrence, keepsFirstDay: editedStart !== event.start };
  const weekdays = recurrence.weekdays.map((weekday) => (weekday === from ? to : weekday));
  return { recurrence: { ...recurrence, weekdays }, keepsFirstDay: first !== from };
}

const LONGEST_YEAR_MS = 366 * DAY;

/** The last day goes along as far as it must, so that a move loses no occurrence. */
export function withRoomAtTheEnd(event: EventRow, recurrence: Recurrence, editedStart: number, { byDaysMs }: Move) {
  const { repetition } = event;
  if (!recurrence.until || !repetition?.lastWall || byDaysMs <= 0) return recurrence;

  const editedWeekday = weekdayOf(wallOfStart(event, editedStart));
  const end = Date.parse(recurrence.until) + DAY;
  const pushedOut = wallsBetween(repetition, end - Math.min(byDaysMs, LONGEST_YEAR_MS), end).findLast(
    (wall) => recurrence.weekdays.length === 0 || weekdayOf(wall) === editedWeekday,
  );
  return pushedOut === undefined ? recurrence : { ...recurrence, until: isoDate(pushedOut + byDaysMs) };
}

/** An imported rule is kept as it was written, so the days and hours that it names cannot move. */
export function moveCustomRule(event: EventRow, rule: Repetition, move: Move): Repetition {
  const byMs = movedWall(event, event.start, move) - wallOfStart(event, event.start);
  const leavesItsDays = move.byDaysMs !== 0 && /BY(DAY|MONTHDAY|YEARDAY)/.test(rule.pattern);
  const leavesItsHours = byMs !== move.byDaysMs && /BY(HOUR|MINUTE)/.test(rule.pattern);
  if (leavesItsDays || leavesItsHours) throw badRequest('custom_repeat_is_fixed');
  // Where a count ends is worked out anew.
  return { ...rule, lastWall: rule.count || rule.lastWall === null ? null : rule.lastWall + byMs };
}

/** From where to look for a moved series' first occurrence. */
export function earliestWall(event: EventRow, rule: Pick<Repetition, 'pattern'>, move: Move) {
  const moved = movedWall(event, event.start, move);
  // The second Wednesday can come before the second Tuesday.
  const staysInItsMonth = move.byDaysMs !== 0 && isMonthly(rule) && isMonthly(event.repetition);
  return staysInItsMonth ? monthAround(moved)[0] + move.timeOfDay : moved;
}
