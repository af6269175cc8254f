import { isDeepStrictEqual } from 'node:util';
import type { Repetition } from '@/backend/db/schema/calendar';
import type { Recurrence } from '@/types/calendar';
import { toRecurrence, toRule } from '../time/patterns';
import { isSamePeriod, lengthOf, periodOf, type Period } from '../time/periods';
import { clockOf, settleRepetition } from '../time/repetition';
import {
  counterpart,
  earliestWall,
  moveBetween,
  moveCustomRule,
  movedWall,
  moveWithinWeek,
  withRoomAtTheEnd,
  type Move,
} from './moves';
import {
  hasSameWords,
  NO_ANSWERS,
  originalStartOf,
  plainOccurrence,
  wasMoved,
  type EventRow,
  type Series,
} from './series';

const holdsOnlyAnswers = (exception: EventRow, event: EventRow) =>
  !wasMoved(exception, event) &&
  hasSameWords(exception, event) &&
  exception.supportRequested === event.supportRequested &&
  isDeepStrictEqual([exception.inviteeIds, exception.fileIds], [event.inviteeIds, event.fileIds]);

/** Carries cancelled and edited occurrences over to a new pattern, so that none comes back or shows twice. */
function carryOver({ event, exceptions }: Series, next: EventRow, repetition: Repetition, move: Move): Series {
  const { toInstant } = clockOf(next);
  const shifted = (start: number) => toInstant(movedWall(event, start, move));
  const { added: addedBefore = [], removed: removedBefore = [] } = event.repetition ?? {};
  function newStartFor(start: number) {
    if (addedBefore.includes(start)) return shifted(start);
    const wall = counterpart(event, repetition, move, start);
    return wall === undefined ? undefined : toInstant(wall);
  }

  const added = addedBefore.map(shifted);
  const carried = new Map<number, EventRow>();
  for (const exception of exceptions) {
    const oldStart = originalStartOf(exception);
    let originalStart = newStartFor(oldStart);
    if (originalStart === undefined || carried.has(originalStart)) {
      const isPastTheEnd = movedWall(event, oldStart, move) > (repetition.lastWall ?? Infinity);
      if (isPastTheEnd || holdsOnlyAnswers(exception, event)) continue;
      // Somebody wrote into this occurrence, so it stays although the pattern has left its day.
      originalStart = shifted(oldStart);
      added.push(originalStart);
    }
    const period = periodOf(wasMoved(exception, event) ? exception : plainOccurrence(next, originalStart));
    carried.set(originalStart, { ...withPeriod(exception, period), originalStart });
  }
  const removed = removedBefore.flatMap((start) => newStartFor(start) ?? []).filter((start) => !carried.has(start));
  return { event: { ...next, repetition: { ...repetition, added, removed } }, exceptions: [...carried.values()] };
}

/** Moving an event resets its answers and helpers. */
export const withPeriod = (row: EventRow, period: Period): EventRow =>
  isSamePeriod(row, period) ? row : { ...row, ...period, ...NO_ANSWERS };

/** How an event repeats: by the editor's choices, by an imported rule that those cannot express, or not at all. */
type Pattern = Recurrence | 'custom' | null;

type Plan = { event: EventRow; editedStart: number; move: Move };
type Rule = Pick<Repetition, 'pattern' | 'firstWall' | 'lastWall' | 'count'>;

function ruleFor({ event, editedStart, move }: Plan, recurrence: Recurrence, firstMove = move): Rule {
  const rule = toRule(recurrence, movedWall(event, editedStart, move));
  return { ...rule, firstWall: earliestWall(event, rule, firstMove) };
}

/** The rule of a series that moves and goes on repeating as it did. */
function movedRule(plan: Plan, current: Pattern): Rule | null {
  const { event, editedStart, move } = plan;
  if (!event.repetition || !current) return null;
  if (current === 'custom') {
    return { ...moveCustomRule(event, event.repetition, move), firstWall: movedWall(event, event.start, move) };
  }
  const extended = withRoomAtTheEnd(event, current, editedStart, move);
  const { recurrence, keepsFirstDay } = moveWithinWeek(event, extended, editedStart, move);
  return ruleFor(plan, recurrence, keepsFirstDay ? { ...move, byDaysMs: 0 } : move);
}

function fallsOnOtherDays(plan: Plan, current: Pattern, rule: Rule, isNewlyChosen: boolean) {
  if (current === 'custom') return isNewlyChosen;
  return !current || ruleFor(plan, current).pattern !== rule.pattern;
}

/** The edited occurrence is all that remains, and takes the event's id. */
function asSingleEvent(event: EventRow, target: EventRow, period: Period) {
  const single = { ...withPeriod(target, period), id: event.id, seriesId: null, originalStart: null, repetition: null };
  return { series: { event: single, exceptions: [] }, originalStart: period.start };
}

/**
 * Gives a whole series the time that one of its occurrences, `target`, was given, and a new `recurrence` if there is
 * one. Also says which start now names that occurrence.
 */
export function reschedule(series: Series, target: EventRow, period: Period, recurrence?: Recurrence | null) {
  const { event } = series;
  const editedStart = originalStartOf(target);
  const current = event.repetition && toRecurrence(event.repetition);
  const isNewlyChosen = recurrence !== undefined;
  const keepsItsPattern = !isNewlyChosen || isDeepStrictEqual(recurrence, current);
  const keepsItsTime = isSamePeriod(target, period);
  if (keepsItsTime && keepsItsPattern) return { series, originalStart: editedStart };

  // An exception that keeps a time of its own does not pass that time on to the rest.
  const usual = plainOccurrence(event, editedStart);
  const model = keepsItsTime ? periodOf(usual) : period;
  const move = moveBetween(event, keepsItsTime ? usual : target, model);
  const plan = { event, editedStart, move };
  const rule = isNewlyChosen ? recurrence && ruleFor(plan, recurrence) : movedRule(plan, current);
  if (!rule) return asSingleEvent(event, target, period);
  const repetition = settleRepetition({ added: [], removed: [], ...event.repetition, ...rule }, model);

  const { toInstant } = clockOf({ ...event, allDay: model.allDay });
  const start = toInstant(repetition.firstWall);
  const retimed = withPeriod(event, { allDay: model.allDay, start, end: start + lengthOf(model) });
  const answers = fallsOnOtherDays(plan, current, rule, isNewlyChosen) ? NO_ANSWERS : {};
  const next = { ...retimed, ...answers, repetition };

  const carried = carryOver(series, next, repetition, move);
  const exceptions = carried.exceptions.map((row) => (row.id === target.id ? withPeriod(row, period) : row));
  const editedException = exceptions.find((row) => row.id === target.id);
  const originalStart = editedException?.originalStart ?? toInstant(movedWall(event, editedStart, move));
  return { series: { ...carried, exceptions }, originalStart };
}
