import { and, eq, gte, or, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { calendarReminders, eventReminders, events } from '@/backend/db/schema/calendar';
import { ALL_DAY_REMINDER_HOUR, CALENDAR_LIMITS, REMINDER_MINUTES } from '@/constants/calendar';
import { DAY, HOUR, MINUTE } from '@/constants/time';
import { mayReadEvents } from '@/domain/calendar/access';
import type { Calendar, DueReminder } from '@/types/calendar';
import type { Actor, ServiceContext } from '../context';
import { announceTo } from './announce';
import { waysToSee, requireCalendar, requireEvent, readableCalendars } from './gate';
import { originalStartText, readOccurrences } from './occurrences';
import { eventIdOf, type EventRow } from './series/series';
import { ianaClock, isoInstant } from './time/clocks';
import { toEventTimes } from './time/periods';

// A busy calendar fills its reminders from the next few weeks, and is spared the expansion of a whole year.
const LOOK_AHEAD_DAYS = [30, CALENDAR_LIMITS.rangeDays];
const LONGEST_NOTICE_MS = Math.max(...REMINDER_MINUTES) * MINUTE;

export async function setEventReminder(context: ServiceContext, actor: Actor, eventId: string, minutes: number | null) {
  await context.db.transaction(async (tx) => {
    await requireEvent(tx, actor, eventId, { lock: true });
    await tx
      .insert(eventReminders)
      .values({ eventId, userId: actor.id, minutes })
      .onConflictDoUpdate({ target: [eventReminders.eventId, eventReminders.userId], set: { minutes } });
  });
  await announceTo(context, [actor.id]);
}

export async function setCalendarReminder(
  context: ServiceContext,
  actor: Actor,
  calendarId: string,
  minutes: number | null,
) {
  const { db } = context;
  await requireCalendar(db, actor, calendarId, 'read');
  if (minutes === null) {
    await db
      .delete(calendarReminders)
      .where(and(eq(calendarReminders.userId, actor.id), eq(calendarReminders.calendarId, calendarId)));
  } else {
    await db
      .insert(calendarReminders)
      .values({ calendarId, userId: actor.id, minutes })
      .onConflictDoUpdate({ target: [calendarReminders.userId, calendarReminders.calendarId], set: { minutes } });
  }
  await announceTo(context, [actor.id]);
}

/** The actor's choice for this event, or else for its calendar. */
export async function readReminderMinutes(db: Database, actor: Actor, eventId: string, calendar: Calendar | undefined) {
  const [own] = await db
    .select()
    .from(eventReminders)
    .where(and(eq(eventReminders.eventId, eventId), eq(eventReminders.userId, actor.id)));
  if (own) return own.minutes;
  return calendar && mayReadEvents(calendar.access) ? calendar.reminderMinutes : null;
}

export async function copyReminders(tx: Database, fromEventId: string, eventId: string) {
  const reminders = await tx.select().from(eventReminders).where(eq(eventReminders.eventId, fromEventId));
  if (reminders.length > 0) await tx.insert(eventReminders).values(reminders.map((row) => ({ ...row, eventId })));
}

/** The actor's nearest reminders, for their device to schedule. */
export async function listDueReminders({ db, now }: ServiceContext, actor: Actor, timeZone: string) {
  const from = now().getTime();
  const readable = await readableCalendars(db, actor);
  const reminding = readable.filter(({ reminderMinutes }) => reminderMinutes !== null);
  const byCalendar = new Map(reminding.map(({ id, reminderMinutes }) => [id, reminderMinutes]));
  // An exception can have been moved past the end of its series.
  const mayLieAhead = or(gte(events.spanEnd, from - DAY), sql`${events.repetition} is not null`);
  const chosen = await db
    .select({ id: events.id, minutes: eventReminders.minutes })
    .from(eventReminders)
    .innerJoin(events, eq(events.id, eventReminders.eventId))
    .where(and(eq(eventReminders.userId, actor.id), mayLieAhead));
  const byEvent = new Map(chosen.map(({ id, minutes }) => [id, minutes]));
  if (byCalendar.size + byEvent.size === 0) return [];

  function reminderFor(row: EventRow): DueReminder[] {
    const id = eventIdOf(row);
    const minutes = byEvent.has(id) ? byEvent.get(id) : byCalendar.get(row.calendarId);
    if (typeof minutes !== 'number' || row.declinedIds.includes(actor.id)) return [];
    const start = row.allDay ? ianaClock(timeZone).toInstant(row.start + ALL_DAY_REMINDER_HOUR * HOUR) : row.start;
    const at = start - minutes * MINUTE;
    if (at <= from) return [];
    const { title, location } = row;
    return [
      { id, originalStart: originalStartText(row), title, location, ...toEventTimes(row), remindAt: isoInstant(at) },
    ];
  }

  const eventIds = [...byEvent.keys()];
  const hasReminder = or(
    isAnyId(events.calendarId, [...byCalendar.keys()]),
    isAnyId(events.id, eventIds),
    isAnyId(events.seriesId, eventIds),
  );
  const ways = waysToSee(readable, actor).map((way) => and(way, hasReminder));
  let nearest: DueReminder[] = [];
  for (const days of LOOK_AHEAD_DAYS) {
    const to = from + days * DAY;
    nearest = (await readOccurrences(db, ways, { from, to, timeZone }))
      .flatMap(reminderFor)
      .sort((one, other) => one.remindAt.localeCompare(other.remindAt))
      .slice(0, CALENDAR_LIMITS.scheduledReminders);
    const last = nearest[CALENDAR_LIMITS.scheduledReminders - 1];
    if (last && Date.parse(last.remindAt) <= to - LONGEST_NOTICE_MS) break;
  }
  return nearest;
}
