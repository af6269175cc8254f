import { and, asc, desc, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import { calendarReminders, calendars, calendarShares, events } from '@/backend/db/schema/calendar';
import { companies } from '@/backend/db/schema/company';
import { mayEditEvents, mayReadEvents } from '@/domain/calendar/access';
import type { Calendar, CalendarAccess } from '@/types/calendar';
import type { Actor } from '../context';
import { forbidden, notFound } from '../refusal';
import { rowsOf, type EventRow, type Series } from './series/series';
import { withExceptions } from './series/store';

/** The calendars that the actor can see: their own, then the company's, then those shared with them. */
export function visibleCalendars(db: Database, actor: Actor, which?: SQL): Promise<Calendar[]> {
  const isCompanys = isNull(calendars.ownerId);
  const isOwn = eq(calendars.ownerId, actor.id);
  const ownerName = sql<string>`coalesce(${users.displayName}, ${companies.name})`;
  return db
    .select({
      id: calendars.id,
      ownerId: sql<string>`coalesce(${calendars.ownerId}, ${calendars.companyId})`,
      ownerName,
      scope: sql<Calendar['scope']>`case when ${isCompanys} then 'company' else 'personal' end`,
      name: sql<string>`coalesce(${calendars.name}, ${ownerName})`,
      named: sql<boolean>`${isNotNull(calendars.name)}`,
      color: calendars.color,
      permanent: calendars.permanent,
      access: sql<CalendarAccess>`case
        when ${isOwn} then 'manage'
        when ${isCompanys} then ${actor.role === 'admin' ? 'manage' : 'view'}
        else ${calendarShares.access} end`,
      reminderMinutes: calendarReminders.minutes,
    })
    .from(calendars)
    .innerJoin(companies, eq(companies.id, calendars.companyId))
    .leftJoin(users, eq(users.id, calendars.ownerId))
    .leftJoin(calendarShares, and(eq(calendarShares.calendarId, calendars.id), eq(calendarShares.userId, actor.id)))
    .leftJoin(
      calendarReminders,
      and(eq(calendarReminders.calendarId, calendars.id), eq(calendarReminders.userId, actor.id)),
    )
    .where(
      and(eq(calendars.companyId, actor.companyId), or(isOwn, isCompanys, isNotNull(calendarShares.access)), which),
    )
    .orderBy(
      sql`case when ${isOwn} then 0 when ${isCompanys} then 1 else 2 end`,
      asc(ownerName),
      desc(calendars.permanent),
      asc(calendars.createdAt),
    );
}

/** Leaves out those that show the actor only when their owner is busy. */
export const readableCalendars = async (db: Database, actor: Actor) =>
  (await visibleCalendars(db, actor)).filter(({ access }) => mayReadEvents(access));

const findCalendar = async (db: Database, actor: Actor, id: string) =>
  (await visibleCalendars(db, actor, eq(calendars.id, id))).at(0);

/** The gate for a calendar. */
export async function requireCalendar(db: Database, actor: Actor, id: string, need: 'read' | 'edit' | 'manage') {
  const calendar = await findCalendar(db, actor, id);
  if (!calendar) throw notFound();
  const { access, scope } = calendar;
  if ({ read: mayReadEvents(access), edit: mayEditEvents(access), manage: access === 'manage' }[need]) return calendar;
  if (scope === 'company') throw forbidden('admins_only');
  throw forbidden(need === 'edit' ? 'calendar_read_only' : 'calendar_owner_only');
}

// The first half lets PostgreSQL use the indexes that leave out events with no invitees.
export const invites = (userId: string) =>
  sql`(${events.inviteeIds} <> '{}' and ${events.inviteeIds} @> array[${userId}::uuid])`;

/** A row that meets either condition is the actor's to see. */
export function waysToSee(some: Calendar[], actor: Actor) {
  const ids = some.map(({ id }) => id);
  return [isAnyId(events.calendarId, ids), invites(actor.id)];
}

export type OpenedEvent = {
  series: Series;
  /** Undefined for someone who is only invited. */
  calendar: Calendar | undefined;
  /** An invitation can be to some occurrences only. */
  maySee(row: EventRow): boolean;
};

/** The gate for an event. With `lock`, it and its exceptions are the transaction's alone. */
export async function requireEvent(
  db: Database,
  actor: Actor,
  id: string,
  { lock = false } = {},
): Promise<OpenedEvent> {
  const query = db
    .select()
    .from(events)
    .where(and(eq(events.id, id), isNull(events.seriesId)));
  const [series] = await withExceptions(db, await (lock ? query.for('no key update') : query));
  if (!series) throw notFound('event_not_found');

  const calendar = await findCalendar(db, actor, series.event.calendarId);
  const maySee = (row: EventRow) => mayReadEvents(calendar?.access) || row.inviteeIds.includes(actor.id);
  if (!rowsOf(series).some(maySee)) throw notFound('event_not_found');
  return { series, calendar, maySee };
}

/** The gate for changing an event, which it locks. */
export async function requireEditableEvent(tx: Database, actor: Actor, id: string) {
  const { series, calendar } = await requireEvent(tx, actor, id, { lock: true });
  if (calendar && mayEditEvents(calendar.access)) return { series, calendar };
  throw forbidden(calendar?.scope === 'company' ? 'admins_only' : 'calendar_read_only');
}

/** Of these events and exceptions, the ids of those whose files the actor may read. */
export async function keepReadableEvents(db: Database, actor: Actor, rowIds: string[]) {
  const readable = await readableCalendars(db, actor);
  const rows = await db
    .select({ id: events.id })
    .from(events)
    .where(and(isAnyId(events.id, rowIds), or(...waysToSee(readable, actor))));
  return rows.map(({ id }) => id);
}
