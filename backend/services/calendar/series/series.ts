import { randomUUID } from 'node:crypto';
import type { events } from '@/backend/db/schema/calendar';
import type { EventTarget, Scope } from '@/types/calendar';
import { badRequest, notFound } from '../../refusal';
import { EARLIEST, isSamePeriod, lengthOf } from '../time/periods';
import { nextStart, previousStart, startsBetween } from '../time/repetition';

export type EventRow = Omit<typeof events.$inferSelect, 'spanStart' | 'spanEnd' | 'hasLongSpan'>;

/** An event with its exceptions. One that does not repeat has none. */
export type Series = { event: EventRow; exceptions: EventRow[] };

export const NO_ANSWERS = { acceptedIds: [], declinedIds: [], helperIds: [] };

/** What a new event has unless it is given more. */
export const BLANK_EVENT = {
  ...NO_ANSWERS,
  seriesId: null,
  originalStart: null,
  location: null,
  notes: null,
  repetition: null,
  fileIds: [],
  inviteeIds: [],
  supportRequested: false,
  version: 1,
};

export const rowsOf = (series: Series | undefined) => (series ? [series.event, ...series.exceptions] : []);
export const inviteesOf = (rows: Pick<EventRow, 'inviteeIds'>[]) => [...new Set(rows.flatMap((row) => row.inviteeIds))];
export const eventIdOf = (row: EventRow) => row.seriesId ?? row.id;
export const originalStartOf = (row: EventRow) => row.originalStart ?? row.start;

/** An occurrence as the pattern gives it, in the shape of an exception, so that it can be stored as one. */
export const plainOccurrence = (event: EventRow, start: number): EventRow =>
  event.repetition
    ? {
        ...event,
        id: randomUUID(),
        seriesId: event.id,
        originalStart: start,
        start,
        end: start + lengthOf(event),
        repetition: null,
      }
    : event;

export const wasMoved = (exception: EventRow, event: EventRow) =>
  !isSamePeriod(exception, plainOccurrence(event, originalStartOf(exception)));

export const hasSameWords = (one: EventRow, other: EventRow) =>
  one.title === other.title && one.location === other.location && one.notes === other.notes;

export function occurrenceAt({ event, exceptions }: Series, originalStart: number) {
  if (!event.repetition) return event;
  const exception = exceptions.find((row) => row.originalStart === originalStart);
  if (exception) return exception;
  const [start] = startsBetween(event, originalStart, originalStart);
  return start === undefined ? undefined : plainOccurrence(event, start);
}

/** The first of the wanted occurrences that has not ended by `from`. */
export function nextOccurrence({ event, exceptions }: Series, from = EARLIEST, isWanted = (_row: EventRow) => true) {
  const start = isWanted(event) ? nextStart(event, from - lengthOf(event), exceptions.map(originalStartOf)) : undefined;
  return [...exceptions, ...(start === undefined ? [] : [plainOccurrence(event, start)])]
    .filter((row) => row.end >= from && isWanted(row))
    .sort((one, other) => one.start - other.start)[0];
}

/** The next of the wanted occurrences, or the last one if all have ended by `now`. */
export function nearestOccurrence(series: Series, now: number, isWanted: (row: EventRow) => boolean) {
  const next = nextOccurrence(series, now, isWanted);
  if (next) return next;

  const { event, exceptions } = series;
  const start = isWanted(event) ? previousStart(event, now, exceptions.map(originalStartOf)) : undefined;
  return [...exceptions, ...(start === undefined ? [] : [plainOccurrence(event, start)])]
    .filter(isWanted)
    .sort((one, other) => other.start - one.start)[0];
}

export const withException = ({ event, exceptions }: Series, exception: EventRow): Series => ({
  event,
  exceptions: [...exceptions.filter((row) => row.originalStart !== exception.originalStart), exception],
});

/** The row that a call names, and how far the call reaches from it. */
export function resolveTarget(series: Series, { originalStart, scope }: EventTarget): { row: EventRow; scope: Scope } {
  if (!series.event.repetition) return { row: series.event, scope: 'all' };
  if (!originalStart) {
    if (scope && scope !== 'all') throw badRequest();
    return { row: series.event, scope: 'all' };
  }
  const row = occurrenceAt(series, Date.parse(originalStart));
  if (!row) throw notFound('event_not_found');
  return { row, scope: scope ?? 'this' };
}
