import { and, asc, desc, not, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { events } from '@/backend/db/schema/calendar';
import { mayReadEvents } from '@/domain/calendar/access';
import type { Actor } from '../context';
import { visibleCalendars, waysToSee } from './gate';
import { toOccurrence } from './occurrences';
import { nearestOccurrence, type EventRow } from './series/series';
import { withExceptions } from './series/store';
import { ianaClock } from './time/clocks';

// A running series sorts by its first start, so more rows are read than shown.
const COMING_ROWS = 200;

type Wanted = { which: SQL | undefined; now: Date; timeZone: string; limit: number };

/** Of the chosen events that the actor may read, the next and the latest past ones. A series counts once. */
export async function nearestOccurrences(db: Database, actor: Actor, { which, now, timeZone, limit }: Wanted) {
  const readable = (await visibleCalendars(db, actor)).filter(({ access }) => mayReadEvents(access));
  // An all-day event is over when its last day is, by the viewer's own clock.
  const [instant, wall] = [now.getTime(), ianaClock(timeZone).toWall(now.getTime())];
  const isOver = sql`(${events.spanEnd} < case when ${events.allDay} then ${wall}::bigint else ${instant}::bigint end)`;

  const selectRows = (when: SQL, order: SQL, count: number) =>
    db
      .select({ id: events.id, seriesId: events.seriesId })
      .from(events)
      .where(and(or(...waysToSee(readable, actor)), when, which))
      .orderBy(order)
      .limit(count);
  const isComing = sql`${events.spanEnd} >= ${Math.min(instant, wall)} and ${not(isOver)}`;
  const coming = await selectRows(isComing, asc(events.spanStart), COMING_ROWS);
  const past = await selectRows(isOver, desc(events.spanEnd), limit);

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
