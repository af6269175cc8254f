import { and, asc, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { SNAPSHOT } from '@/backend/db/queries';
import { events } from '@/backend/db/schema/calendar';
import { HOUR } from '@/constants/time';
import { recordAct } from '../company/log';
import type { Actor, ServiceContext } from '../context';
import { storeFile } from '../files/storing';
import type { Allowance } from '../limiter';
import { requireCalendar } from './gate';
import { CALENDAR_END, writeCalendarStart, writeEvent } from './ics/write';
import { rowsOf, type Series } from './series/series';
import { withExceptions } from './series/store';

const EXPORTS_PER_USER: Allowance = { name: 'calendar-exports', points: 60, perMs: HOUR };
const EVENTS_PER_PAGE = 500;

/** Page by page, so that other calls are served meanwhile. */
async function writeCalendar(db: Database, calendarId: string, name: string) {
  const isItsEvent = and(eq(events.calendarId, calendarId), isNull(events.seriesId));
  const oneOfEachZone = await db
    .selectDistinctOn([events.timeZone, sql`${events.repetition} -> 'fileZone' -> 'name'`])
    .from(events)
    .where(and(isItsEvent, isNotNull(events.repetition), eq(events.allDay, false)));

  const parts = [writeCalendarStart(oneOfEachZone, 'PUBLISH', name)];
  let count = 0;
  let lastUid: string | undefined = '';
  while (lastUid !== undefined) {
    const page = await db
      .select()
      .from(events)
      .where(and(isItsEvent, gt(events.uid, lastUid)))
      .orderBy(asc(events.uid))
      .limit(EVENTS_PER_PAGE);
    const all: Series[] = await withExceptions(db, page);
    parts.push(all.map((series) => writeEvent(rowsOf(series))).join(''));
    count += all.length;
    lastUid = all.at(-1)?.event.uid;
  }
  return { count, content: [...parts, CALENDAR_END].map((part) => Buffer.from(part)) };
}

/** Stores the calendar as an iCalendar file that only the actor can download. */
export async function exportCalendarFile(context: ServiceContext, actor: Actor, calendarId: string) {
  const { name } = await requireCalendar(context.db, actor, calendarId, 'read');
  await context.limiter.spend(EXPORTS_PER_USER, actor.id);
  const { count, content } = await context.db.transaction((tx) => writeCalendar(tx, calendarId, name), SNAPSHOT);
  await recordAct(context, actor, { kind: 'calendarExported', count });
  return storeFile(context, actor.id, { name: `${name}.ics`, mime: 'text/calendar', content });
}
