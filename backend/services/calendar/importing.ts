import { and, eq, inArray, isNull } from 'drizzle-orm';
import { calendars, events } from '@/backend/db/schema/calendar';
import { HOUR } from '@/constants/time';
import type { CalendarImport, ImportReport } from '@/types/calendar';
import type { Actor, ServiceContext } from '../context';
import { readAttachment } from '../files/gate';
import { heavyWork } from '../heavyWork';
import type { Allowance } from '../limiter';
import { announceCalendar } from './announce';
import type { fileTasks } from './fileTasks';
import { requireCalendar } from './gate';
import type { ReadSeries } from './ics/read';
import { rowsOf } from './series/series';
import { insertRows } from './series/store';

const IMPORTS_PER_USER: Allowance = { name: 'calendar-imports', points: 100, perMs: HOUR };
const PROBLEMS_NAMED = 200;

const inWorker = heavyWork<typeof fileTasks>('calendar');

/** Adds the file's events that the calendar does not have yet, going by UID. It invites and mails nobody. */
export async function importCalendarFile(
  context: ServiceContext,
  actor: Actor,
  { calendarId, attachmentId, ...reading }: CalendarImport,
): Promise<ImportReport> {
  await requireCalendar(context.db, actor, calendarId, 'edit');
  await context.limiter.spend(IMPORTS_PER_USER, actor.id);
  const { bytes } = await readAttachment(context, actor, attachmentId);
  const { batches, problems } = await inWorker('read', { ...reading, bytes, calendarId, createdBy: actor.id });

  const added = new Set<string>();
  let read = 0;
  await context.db.transaction(async (tx) => {
    // Two imports into one calendar go one after the other.
    await tx.select().from(calendars).where(eq(calendars.id, calendarId)).for('no key update');
    await requireCalendar(tx, actor, calendarId, 'edit');

    for (const batch of batches) {
      const found: ReadSeries[] = JSON.parse(batch);
      const uids = [...new Set(found.flatMap(({ event, fileUid }) => [event.uid, fileUid]))];
      const held = await tx
        .select({ uid: events.uid })
        .from(events)
        .where(and(eq(events.calendarId, calendarId), inArray(events.uid, uids), isNull(events.seriesId)));
      const heldBefore = new Set(held.map(({ uid }) => uid).filter((uid) => !added.has(uid)));

      const fresh: ReadSeries[] = [];
      for (const series of found) {
        const { uid } = series.event;
        if (heldBefore.has(uid) || heldBefore.has(series.fileUid) || added.has(uid)) continue;
        added.add(uid);
        fresh.push(series);
      }
      await insertRows(tx, fresh.flatMap(rowsOf));
      read += found.length;
    }
  });
  await announceCalendar(context, calendarId);
  return {
    imported: added.size,
    alreadyThere: read - added.size,
    skipped: problems.length,
    problems: problems.slice(0, PROBLEMS_NAMED),
  };
}
