import { and, gte, isNotNull, isNull, lt, not, sql, type SQL } from 'drizzle-orm';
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

// Only expanding a running series tells when it is next, so more are read than shown.
const RUNNING_SERIES = 200;

export type Outlook = { now: Date; timeZone: string; limit: number };
type Choice = { calendars: Calendar[]; which: SQL | undefined };

/** `isNearer` compares an exception with another of its series, `own`. */
type Direction = { order: SQL; isNearer: SQL };
const FORWARDS = { order: sql`span_start`, isNearer: sql`original_start < own.original and span_start < own.actual` };
const BACKWARDS = {
  order: sql`span_end desc`,
  isNearer: sql`original_start > own.original and span_start > own.actual`,
};

/** Of a series' chosen exceptions only the nearest can be shown, and the rest would crowd other events out. */
const standsForItsSeries = (isChosen: SQL | undefined, { isNearer }: Direction) =>
  sql`(series_id is null or not exists (
    select from (select series_id, original_start, span_start) own(series, original, actual),
      lateral (select * from ${events} where series_id = own.series and ${isNearer} offset 0) events
    where ${isChosen}))`;

/** The first rows in this direction. Each calendar is read apart, so that its index can stop at the count. */
function firstRows(db: Database, actor: Actor, { calendars, which }: Choice, direction: Direction, count: number) {
  const { order } = direction;
  const firstAmong = (some: SQL) => sql`(
    select id, series_id, span_start, span_end from ${events}
    where ${and(some, which, standsForItsSeries(and(some, which), direction))} order by ${order} limit ${count})`;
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

  const first = (when: SQL | undefined, direction: Direction, count: number) =>
    firstRows(db, actor, { calendars, which: and(when, which) }, direction, count);

  // A series can take two rows, its own and an exception's, and a running one is never shown as past.
  const running = await first(and(isComing, isNotNull(events.repetition)), FORWARDS, RUNNING_SERIES);
  const coming = await first(and(isComing, isNull(events.repetition)), FORWARDS, 2 * limit);
  const past = await first(isPast, BACKWARDS, 2 * limit + running.length);
  const chosen = [...running, ...coming, ...past];

  const eventIds = chosen.map(({ id, seriesId }) => seriesId ?? id);
  const allSeries = await withExceptions(db, await db.select().from(events).where(isAnyId(events.id, eventIds)));

  // A series can have ended before its span does, so only the occurrence says whether it is past.
  const nowFor = ({ allDay }: EventRow) => (allDay ? wall : instant);
  const ids = new Set(chosen.map(({ id }) => id));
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
