import { and, eq, gte, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { calendars, calendarShares, events } from '@/backend/db/schema/calendar';
import type { ServiceContext } from '../context';
import { announceRows } from './announce';
import { eraseCalendars } from './calendars';
import { invites } from './gate';

/** The columns that take someone off an event. */
export function withoutInvitee(userId: string) {
  const without = (ids: AnyPgColumn) => sql`array_remove(${ids}, ${userId}::uuid)`;
  return {
    inviteeIds: without(events.inviteeIds),
    acceptedIds: without(events.acceptedIds),
    declinedIds: without(events.declinedIds),
    helperIds: without(events.helperIds),
    supportRequested: sql`${events.supportRequested} and cardinality(${without(events.inviteeIds)}) > 0`,
  };
}

/** For a member who is deactivated or deleted: takes them off events still to come, and ends shares with them. */
export async function removeMemberFromCalendars(context: ServiceContext, userId: string) {
  const left = await context.db
    .update(events)
    .set(withoutInvitee(userId))
    .where(and(invites(userId), gte(events.spanEnd, context.now().getTime())))
    .returning({ calendarId: events.calendarId, inviteeIds: events.inviteeIds });
  await context.db.delete(calendarShares).where(eq(calendarShares.userId, userId));
  await announceRows(context, left);
}

/** For a deleted account or company. Resolves with what to hand to `eraseUnusedFiles` after the commit. */
export async function eraseCalendarsOf(context: ServiceContext, owner: { userId: string } | { companyId: string }) {
  const which = 'userId' in owner ? eq(calendars.ownerId, owner.userId) : eq(calendars.companyId, owner.companyId);
  return (await eraseCalendars(context, which)).released;
}
