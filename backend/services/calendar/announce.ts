import { and, eq, isNull, or } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import { calendars, calendarShares } from '@/backend/db/schema/calendar';
import type { ServiceContext } from '../context';
import { inviteesOf, type EventRow } from './series/series';

/** Everyone who sees any of these calendars. */
export async function audienceOf(db: Database, calendarIds: string[]) {
  const isCompanyMember = and(isNull(calendars.ownerId), eq(users.companyId, calendars.companyId));
  const people = await db
    .select({ id: users.id })
    .from(calendars)
    .innerJoin(users, or(eq(users.id, calendars.ownerId), isCompanyMember))
    .where(isAnyId(calendars.id, calendarIds))
    .union(
      db
        .select({ id: calendarShares.userId })
        .from(calendarShares)
        .where(isAnyId(calendarShares.calendarId, calendarIds)),
    );
  return people.map(({ id }) => id);
}

export const announceTo = ({ publisher }: ServiceContext, userIds: string[]) =>
  publisher.publish([...new Set(userIds)], { type: 'calendar.changed' });

export const announceCalendar = async (context: ServiceContext, calendarId: string) =>
  announceTo(context, await audienceOf(context.db, [calendarId]));

/** Tells whoever sees these rows, through their calendars or by invitation. */
export async function announceRows(context: ServiceContext, rows: Pick<EventRow, 'calendarId' | 'inviteeIds'>[]) {
  const viewers = await audienceOf(context.db, [...new Set(rows.map((row) => row.calendarId))]);
  await announceTo(context, [...viewers, ...inviteesOf(rows)]);
}
