import { hash } from 'node:crypto';
import { and, between, eq, getTableColumns, gte, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { events, SHORT_SPAN_MS } from '@/backend/db/schema/calendar';
import { CALENDAR_LIMITS } from '@/constants/calendar';
import { DAY } from '@/constants/time';
import type { Answer, EventRange, Occurrence } from '@/types/calendar';
import type { Actor, ServiceContext } from '../context';
import { badRequest } from '../refusal';
import { waysToSee, visibleCalendars } from './gate';
import { BLANK_EVENT, eventIdOf, originalStartOf, plainOccurrence, type EventRow } from './series/series';
import { ianaClock, isoDate, isoInstant, midnightOf } from './time/clocks';
import { isDateOnly, lengthOf, overlaps, toEventTimes } from './time/periods';
import { startsBetween } from './time/repetition';

export function answerOf(row: EventRow, userId: string): Answer {
  if (row.acceptedIds.includes(userId)) return 'accepted';
  return row.declinedIds.includes(userId) ? 'declined' : 'pending';
}

export function originalStartText(row: EventRow) {
  const start = originalStartOf(row);
  return row.allDay && start === midnightOf(start) ? isoDate(start) : isoInstant(start);
}

export const toOccurrence = (row: EventRow, viewerId: string): Occurrence => ({
  id: eventIdOf(row),
  originalStart: originalStartText(row),
  calendarId: row.calendarId,
  title: row.title,
  ...toEventTimes(row),
  location: row.location,
  repeats: row.seriesId !== null,
  hasAttachments: row.fileIds.length > 0,
  supportRequested: row.supportRequested,
  helperIds: row.helperIds,
  acceptedIds: row.acceptedIds,
  answer: row.inviteeIds.includes(viewerId) ? answerOf(row, viewerId) : null,
  busyOnly: false,
});

function toBusyTime(row: EventRow, viewerId: string): Occurrence {
  // Even its id would tell which times belong to one series.
  const id = hash('md5', `${eventIdOf(row)} ${originalStartOf(row)}`);
  return { ...toOccurrence({ ...row, ...BLANK_EVENT, id, title: '' }, viewerId), busyOnly: true };
}

type Window = { from: number; to: number; timeZone: string };

/** The occurrences that touch a window, in order, of rows that meet any of `ways`. Those must hold the access check. */
export async function readOccurrences(db: Database, ways: (SQL | undefined)[], { from, to, timeZone }: Window) {
  // All-day events are in no zone: they meet the window by the viewer's own clock.
  const clock = ianaClock(timeZone);
  const [fromWall, toWall] = [clock.toWall(from), clock.toWall(to - 1) + 1];
  const [earliest, latest] = [Math.min(from, fromWall), Math.max(to, toWall)];
  // Each way is paired with each of these, as the planner finds no index for one OR inside another.
  const spans = [
    between(events.spanEnd, earliest, latest + SHORT_SPAN_MS),
    and(eq(events.hasLongSpan, true), gte(events.spanEnd, earliest)),
  ];
  const rows = await db
    .select({
      ...getTableColumns(events),
      notes: sql<null>`null`,
      replaced: sql<number[] | null>`case when events.repetition is not null then (
        select json_agg(exception.original_start) from events exception
        where exception.series_id = events.id
          and exception.original_start between ${earliest} - (events."end" - events.start) and ${latest}) end`,
    })
    .from(events)
    .where(and(lt(events.spanStart, latest), or(...ways.flatMap((way) => spans.map((span) => and(way, span))))))
    .limit(CALENDAR_LIMITS.occurrencesPerCall + 1);
  if (rows.length > CALENDAR_LIMITS.occurrencesPerCall) throw badRequest('too_many_occurrences');

  const found: { row: EventRow; at: number }[] = [];
  for (const event of rows) {
    const [first, last] = event.allDay ? [fromWall, toWall] : [from, to];
    for (const start of startsBetween(event, first - lengthOf(event), last)) {
      const row = plainOccurrence(event, start);
      if (!overlaps(row, first, last) || event.replaced?.includes(start)) continue;
      found.push({ row, at: row.allDay ? clock.toInstant(start) : start });
    }
    if (found.length > CALENDAR_LIMITS.occurrencesPerCall) throw badRequest('too_many_occurrences');
  }
  return found
    .sort(
      (one, other) => one.at - other.at || other.row.end - one.row.end || one.row.title.localeCompare(other.row.title),
    )
    .map(({ row }) => row);
}

export async function listOccurrences({ db }: ServiceContext, actor: Actor, range: EventRange): Promise<Occurrence[]> {
  const { timeZone } = range;
  const instantOf = (when: string) =>
    isDateOnly(when) ? ianaClock(timeZone).toInstant(Date.parse(when)) : Date.parse(when);
  const [from, to] = [instantOf(range.from), instantOf(range.to)];
  if (to < from) throw badRequest('end_before_start');
  // Rounded, since a range of whole days gains an hour when the clocks go back.
  if (Math.round((to - from) / DAY) > CALENDAR_LIMITS.rangeDays) throw badRequest('range_too_long');

  const calendars = await visibleCalendars(db, actor);
  const access = new Map(calendars.map((calendar) => [calendar.id, calendar.access]));
  return (await readOccurrences(db, waysToSee(calendars, actor), { from, to, timeZone })).map((row) => {
    const isHidden = access.get(row.calendarId) === 'busy' && !row.inviteeIds.includes(actor.id);
    return (isHidden ? toBusyTime : toOccurrence)(row, actor.id);
  });
}
