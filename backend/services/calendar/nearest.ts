import { and, gte, lt, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { events } from '@/backend/db/schema/calendar';
import type { Calendar } from '@/types/calendar';
import type { Actor } from '../context';
import { invites } from './gate';
import { toOccurrence } from './occurrences';
import { nearestOccurrence, type EventRow } from './series/series';
import { withExceptions } from './series/store';
import { ianaClock } from './time/clocks';

// A running series sorts by its first start, so more rows are read than shown.
const COMING_ROWS = 200;

export type Outlook = { now: Date; timeZone: string; limit: number };
type Choice = { calendars: Calendar[]; which: SQL | undefined };

/** The first rows in this order. Each calendar is read apart, so that its index can stop at the count. */
function firstRows(db: Database, actor: Actor, { calendars, which }: Choice, order: SQL, count: number) {
  const firstAmong = (some: SQL) =>
    sql`(select id, series_id, span_start, span_end from ${events} where ${and(some, which)} order by ${order} limit ${count})`;
  const calendarIds = sql.param(calendars.map(({ id }) => id));
  return db
    .select({ id: sql<string>`id`, seriesId: sql<string | null>`series_id` })
    .from(
      sql`(
        select found.* from unnest(${calendarIds}::uuid[]) readable, lateral ${firstAmong(sql`calendar_id = readable`)} found
        union ${firstAmong(invites(actor.id))}
      ) found`,
    )
    .orderBy(order)
    .limit(count);
}

/** An all-day event is over when its last day is, by the viewer's own clock. */
export function presentIn(timeZone: string, now: Date) {
  const instant = now.getTime();
  const wall = ianaClock(timeZone).toWall(instant);
  const isOver = sql`(${events.spanEnd} < case when ${events.allDay} then ${wall}::bigint else ${instant}::bigint end)`;
  return { instant, wall, isOver };
}

/** Of the chosen events in these calendars or inviting the actor, the next and the latest past. A series counts once. */
export async function nearestOccurrences(db: Database, actor: Actor, wanted: Choice & Outlook) {
  const { calendars, which, now, timeZone, limit } = wanted;
  const { instant, wall, isOver } = presentIn(timeZone, now);
  const isComing = and(gte(events.spanEnd, Math.min(instant, wall)), not(isOver));
  const isPast = and(lt(events.spanEnd, Math.max(instant, wall)), isOver);

  const coming = await firstRows(db, actor, { calendars, which: and(isComing, which) }, sql`span_start`, COMING_ROWS);
  const past = await firstRows(db, actor, { calendars, which: and(isPast, which) }, sql`span_end desc`, limit);

  const eventIds = [...coming, ...past].map(({ id, seriesId }) => seriesId ?? id);
  const allSeries = await withExceptions(db, await db.select().from(events).where(isAnyId(events.id, eventIds)));

  // A series can have ended before its span does, so only the occurrence says whether it is past.
  const nowFor = ({ allDay }: EventRow) => (allDay ? wall : instant);
  const ids = new Set([...coming, ...past].map(({ id }) => id));
  const nearest = allSeries
    .flatMap((series) => {
      const isChosen = (row: EventRow) => ids.has(series.exceptions.includes(row) ? row.id : series.event.id);
      return nearestOccurrence(series, nowFor(series.event), isChosen) ?? [];
    })
    .sort((one, other) => one.start - other.start);
  const show = (rows: EventRow[]) => rows.slice(0, limit).map((row) => toOccurrence(row, actor.id));

  return {
    coming: show(nearest.filter((row) => row.end >= nowFor(row))),
    past: show(nearest.filter((row) => row.end < nowFor(row)).reverse()),
  };
}
