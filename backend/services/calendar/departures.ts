import { and, eq, gte, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '@/backend/db/database';
import { calendars, calendarShares, events } from '@/backend/db/schema/calendar';
import type { ServiceContext } from '../context';
import { announceRows, announceTo } from './announce';
import { eraseCalendars } from './calendars';
import { invites } from './gate';

/**
 * For a member who is deactivated or deleted: takes them off events still to come and ends what was shared with them.
 * Their own calendars stay after a deactivation, and go with a deletion. Call what it returns after the commit.
 */
export async function removeMemberFromCalendars(
  context: ServiceContext,
  tx: Database,
  userId: string,
  cause: 'deactivated' | 'deleted',
) {
  const without = (ids: AnyPgColumn) => sql`array_remove(${ids}, ${userId}::uuid)`;
  const left = await tx
    .update(events)
    .set({
      inviteeIds: without(events.inviteeIds),
      acceptedIds: without(events.acceptedIds),
      declinedIds: without(events.declinedIds),
      helperIds: without(events.helperIds),
      supportRequested: sql`${events.supportRequested} and cardinality(${events.inviteeIds}) > 1`,
    })
    .where(and(invites(userId), gte(events.spanEnd, context.now().getTime())))
    .returning({ calendarId: events.calendarId, inviteeIds: events.inviteeIds });
  await tx.delete(calendarShares).where(eq(calendarShares.userId, userId));

  const own = cause === 'deleted' ? await tx.select().from(calendars).where(eq(calendars.ownerId, userId)) : [];
  const { audience } = await eraseCalendars(
    tx,
    own.map(({ id }) => id),
  );
  return async () => {
    await announceRows(context, left);
    await announceTo(context, audience);
  };
}
