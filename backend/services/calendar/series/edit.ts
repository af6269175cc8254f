import type { EventFields, Scope } from '@/types/calendar';
import { badRequest } from '../../refusal';
import { toEventTimes, toPeriod } from '../time/periods';
import { reschedule, withPeriod } from './reschedule';
import { occurrenceAt, originalStartOf, rowsOf, withException, type EventRow, type Series } from './series';
import { splitSeries, withoutOccurrence } from './split';

type Changes = Partial<Omit<EventFields, 'attachmentIds'> & Pick<EventRow, 'fileIds'>>;

/** What an edit or a deletion makes of a series. */
export type Outcome = {
  /** All that is left of it. An edited occurrence is in the last. */
  remaining: Series[];
  /** The rows within the scope, before and after. */
  was: EventRow[];
  now: EventRow[];
  /** The occurrences before a cut, which go on as they were. */
  head?: Series;
};

/** Adds to and removes from a row's list what the edit added to and removed from the edited row's. */
function followList(own: string[], edited: string[], wanted = edited) {
  const kept = own.filter((id) => wanted.includes(id) || !edited.includes(id));
  return [...new Set([...kept, ...wanted.filter((id) => !edited.includes(id))])];
}

/** Applies all but times to a row. Any exception but the edited one keeps what it has of its own. */
function withDetails(row: EventRow, event: EventRow, target: EventRow, changes: Changes): EventRow {
  function valueOf<Field extends 'title' | 'location' | 'notes' | 'supportRequested'>(field: Field) {
    const wanted = changes[field] as EventRow[Field] | undefined;
    const isOwn = row.id !== target.id && row[field] !== event[field];
    return wanted === undefined || isOwn ? row[field] : wanted;
  }
  const inviteeIds = followList(row.inviteeIds, target.inviteeIds, changes.inviteeIds);
  const stillInvited = (ids: string[]) => ids.filter((id) => inviteeIds.includes(id));
  const supportRequested = valueOf('supportRequested') && inviteeIds.length > 0;
  return {
    ...row,
    calendarId: changes.calendarId ?? row.calendarId,
    title: valueOf('title'),
    location: valueOf('location'),
    notes: valueOf('notes'),
    fileIds: followList(row.fileIds, target.fileIds, changes.fileIds),
    inviteeIds,
    acceptedIds: stillInvited(row.acceptedIds),
    declinedIds: stillInvited(row.declinedIds),
    helperIds: supportRequested ? stillInvited(row.helperIds) : [],
    supportRequested,
  };
}

function periodAfter(target: EventRow, changes: Changes) {
  const { allDay, start, end } = toEventTimes(target);
  return toPeriod({ allDay: changes.allDay ?? allDay, start: changes.start ?? start, end: changes.end ?? end });
}

function editOne(series: Series, target: EventRow, changes: Changes) {
  // The calendar and the pattern belong to the series.
  if (changes.recurrence !== undefined || (changes.calendarId ?? target.calendarId) !== target.calendarId) {
    throw badRequest();
  }
  const edited = withPeriod(withDetails(target, series.event, target, changes), periodAfter(target, changes));
  const remaining = [withException(series, edited)];
  return { remaining, was: [target], now: [edited], originalStart: originalStartOf(target) };
}

function editAll(before: Series, target: EventRow, changes: Changes) {
  const detail = (row: EventRow) => withDetails(row, before.event, target, changes);
  const detailed = { event: detail(before.event), exceptions: before.exceptions.map(detail) };
  const period = periodAfter(target, changes);
  const { series, originalStart } = reschedule(detailed, detail(target), period, changes.recurrence);
  return { remaining: [series], was: rowsOf(before), now: rowsOf(series), originalStart };
}

/** `originalStart` names the edited occurrence afterwards. */
export function editSeries(
  series: Series,
  target: EventRow,
  scope: Scope,
  changes: Changes,
): Outcome & { originalStart: number } {
  const { supportRequested = target.supportRequested, inviteeIds = target.inviteeIds } = changes;
  if (supportRequested && inviteeIds.length === 0) throw badRequest('support_needs_invitee');
  if (scope === 'this') return editOne(series, target, changes);
  if (scope === 'all') return editAll(series, target, changes);

  const { head, tail } = splitSeries(series, originalStartOf(target));
  const edited = editAll(tail, occurrenceAt(tail, originalStartOf(target)) ?? tail.event, changes);
  return head ? { ...edited, head, remaining: [head, ...edited.remaining] } : edited;
}

export function removeFromSeries(series: Series, target: EventRow, scope: Scope): Outcome {
  if (scope === 'all') return { remaining: [], was: rowsOf(series), now: [] };
  if (scope === 'this') {
    const rest = withoutOccurrence(series, originalStartOf(target));
    return { remaining: rest ? [rest] : [], was: [target], now: [] };
  }
  const { head, tail } = splitSeries(series, originalStartOf(target));
  return { remaining: head ? [head] : [], was: rowsOf(tail), now: [], head };
}
