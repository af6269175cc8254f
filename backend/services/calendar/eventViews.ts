import type { Database } from '@/backend/db/database';
import { SNAPSHOT } from '@/backend/db/queries';
import { mayEditEvents } from '@/domain/calendar/access';
import type { CalendarEvent, OccurrenceName } from '@/types/calendar';
import { readPeople } from '../account/people';
import type { Actor, ServiceContext } from '../context';
import { notFound } from '../refusal';
import { requireEvent, type OpenedEvent } from './gate';
import { answerOf, toOccurrence } from './occurrences';
import { readReminderMinutes } from './reminders';
import { readEventFiles } from './series/files';
import { nextOccurrence, occurrenceAt, originalStartOf, type EventRow } from './series/series';
import { isoDate } from './time/clocks';
import { toRecurrence } from './time/patterns';
import { wallOfStart } from './time/repetition';

/** One occurrence in full. No access check: for a row that the gate has let through. */
export async function describeEvent(
  db: Database,
  actor: Actor,
  { series: { event, exceptions }, calendar, maySee }: OpenedEvent,
  row: EventRow,
): Promise<CalendarEvent> {
  const attachments = await readEventFiles(db, exceptions.includes(row) ? row : event);
  return {
    ...toOccurrence(row, actor.id),
    version: event.version,
    timeZone: event.timeZone,
    patternDay: isoDate(wallOfStart(event, originalStartOf(row))),
    notes: row.notes,
    recurrence: event.repetition && maySee(event) ? toRecurrence(event.repetition) : null,
    attachments,
    attachmentIds: attachments.map(({ id }) => id),
    inviteeIds: row.inviteeIds,
    responses: row.inviteeIds.map((userId) => ({ eventId: event.id, userId, answer: answerOf(row, userId) })),
    createdBy: event.createdBy,
    people: await readPeople(db, [event.createdBy, ...row.inviteeIds]),
    canEdit: mayEditEvents(calendar?.access),
    reminderMinutes: await readReminderMinutes(db, actor, event.id, calendar),
  };
}

/** With no `originalStart`, a repeating event is shown at its next occurrence, or its first once it is over. */
export const readEvent = ({ db, now }: ServiceContext, actor: Actor, { id, originalStart }: OccurrenceName) =>
  db.transaction(async (tx) => {
    const opened = await requireEvent(tx, actor, id);
    const { series, maySee } = opened;
    const row = originalStart
      ? occurrenceAt(series, Date.parse(originalStart))
      : (nextOccurrence(series, now().getTime(), maySee) ?? nextOccurrence(series, undefined, maySee));
    if (!row || !maySee(row)) throw notFound('event_not_found');
    return describeEvent(tx, actor, opened, row);
  }, SNAPSHOT);
