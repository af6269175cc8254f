import { eq } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { calendars } from '@/backend/db/schema/calendar';
import { cancelledEvents } from '@/backend/db/schema/clients';
import { mayReadEvents } from '@/domain/calendar/access';
import { visibleCalendars } from '../calendar/gate';
import { inviteesOf, rowsOf, type Series } from '../calendar/series/series';
import type { Actor } from '../context';

export async function recordCancellation(tx: Database, series: Series) {
  const { id: eventId, calendarId } = series.event;
  const inviteeIds = inviteesOf(rowsOf(series));
  await tx.insert(cancelledEvents).values({ eventId, calendarId, inviteeIds });
}

/** Whether this event was deleted, and the actor could see it then. */
export async function knowsOfCancellation(db: Database, actor: Actor, eventId: string) {
  const [cancelled] = await db.select().from(cancelledEvents).where(eq(cancelledEvents.eventId, eventId));
  if (!cancelled) return false;
  const [calendar] = await visibleCalendars(db, actor, eq(calendars.id, cancelled.calendarId));
  return cancelled.inviteeIds.includes(actor.id) || mayReadEvents(calendar?.access);
}
