import { and, eq, sql, type SQL } from 'drizzle-orm';
import { isAnyId, onlyRow } from '@/backend/db/queries';
import { calendars, calendarShares, events } from '@/backend/db/schema/calendar';
import { CALENDAR_LIMITS } from '@/constants/calendar';
import { groupBy } from '@/domain/lists';
import type { CalendarLook, ShareChange } from '@/types/calendar';
import { readPeople } from '../account/people';
import type { Actor, ServiceContext } from '../context';
import { eraseUnusedFiles } from '../files/erasing';
import { releaseUses } from '../files/uses';
import { publishEventNews } from '../notifications/eventNews';
import { badRequest, forbidden, notFound } from '../refusal';
import { announceCalendar, announceTo, audienceOf } from './announce';
import { requireCalendar } from './gate';
import { mailNotices } from './mail/delivery';
import { recordChange } from './mail/history';
import { eventIdOf, inviteesOf } from './series/series';

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

export async function createCalendar(context: ServiceContext, actor: Actor, look: CalendarLook) {
  const { db } = context;
  const owned = await db.$count(
    calendars,
    and(eq(calendars.companyId, actor.companyId), eq(calendars.ownerId, actor.id)),
  );
  if (owned >= CALENDAR_LIMITS.calendarsPerPerson) throw badRequest('too_many_calendars');
  const values = { ...look, companyId: actor.companyId, ownerId: actor.id };
  const { id } = onlyRow(await db.insert(calendars).values(values).returning());
  await announceTo(context, [actor.id]);
  return requireCalendar(db, actor, id, 'manage');
}

export async function updateCalendar(context: ServiceContext, actor: Actor, id: string, look: Partial<CalendarLook>) {
  const { db } = context;
  await requireCalendar(db, actor, id, 'manage');
  if (look.name || look.color) await db.update(calendars).set(look).where(eq(calendars.id, id));
  await announceCalendar(context, id);
  return requireCalendar(db, actor, id, 'manage');
}

/** Deletes calendars with all that is in them. Resolves with the rows that had invitees or files, and those files. */
export async function eraseCalendars(context: ServiceContext, which: SQL) {
  const { viewers, ...erased } = await context.db.transaction(async (tx) => {
    // Locked first, so that no event joins them between the two deletions.
    const ids = idsOf(await tx.select().from(calendars).where(which).for('update'));
    const viewers = await audienceOf(tx, ids);
    const rows = await tx
      .delete(events)
      .where(and(isAnyId(events.calendarId, ids), sql`(${events.inviteeIds} <> '{}' or ${events.fileIds} <> '{}')`))
      .returning();
    await tx.delete(calendars).where(isAnyId(calendars.id, ids));
    return { viewers, rows, released: await releaseUses(tx, 'event', idsOf(rows)) };
  });
  await announceTo(context, [...viewers, ...inviteesOf(erased.rows)]);
  return erased;
}

export async function deleteCalendar(context: ServiceContext, actor: Actor, id: string) {
  const calendar = await requireCalendar(context.db, actor, id, 'manage');
  if (calendar.permanent) throw forbidden('calendar_permanent');
  const { rows, released } = await eraseCalendars(context, eq(calendars.id, id));
  await eraseUnusedFiles(context, released);

  const coming = rows.filter(({ spanEnd }) => spanEnd >= context.now().getTime());
  const notices = [];
  for (const was of groupBy(coming, eventIdOf).values()) {
    const version = Math.max(...was.map((row) => row.version)) + 1;
    notices.push(...(await recordChange(context, actor, { was, now: [] }, version)));
  }
  await publishEventNews(context, actor, notices);
  return { unmailed: await mailNotices(context, actor, notices) };
}

export async function listShares({ db }: ServiceContext, actor: Actor, calendarId: string) {
  await requireCalendar(db, actor, calendarId, 'manage');
  return db.select().from(calendarShares).where(eq(calendarShares.calendarId, calendarId));
}

export async function shareCalendar(
  context: ServiceContext,
  actor: Actor,
  { calendarId, userId, access }: ShareChange,
) {
  const { db } = context;
  const calendar = await requireCalendar(db, actor, calendarId, 'manage');
  if (calendar.scope === 'company' || userId === actor.id) throw forbidden('calendar_not_shareable');

  if (access) {
    const [person] = await readPeople(db, [userId]);
    if (!person?.active || person.companyId !== actor.companyId) throw notFound('person_not_found');
    await db
      .insert(calendarShares)
      .values({ calendarId, userId, access })
      .onConflictDoUpdate({ target: [calendarShares.calendarId, calendarShares.userId], set: { access } });
  } else {
    await db
      .delete(calendarShares)
      .where(and(eq(calendarShares.calendarId, calendarId), eq(calendarShares.userId, userId)));
  }
  await announceTo(context, [actor.id, userId]);
}
