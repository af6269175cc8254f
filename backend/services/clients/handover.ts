import { and, eq, inArray, isNull, not, or, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId, onlyRow } from '@/backend/db/queries';
import { calendars, events } from '@/backend/db/schema/calendar';
import { roomMembers, rooms } from '@/backend/db/schema/chat';
import { clientKeepers } from '@/backend/db/schema/clients';
import { contacts } from '@/backend/db/schema/contacts';
import type { HandoverCounts } from '@/types/clients';
import type { Member } from '@/types/company';
import { announceCalendar, announceRows } from '../calendar/announce';
import { withoutInvitee } from '../calendar/departures';
import { presentIn } from '../calendar/nearest';
import { membershipOf } from '../chat/gate';
import { passPlaceTo } from '../chat/groups';
import { withLockedRoom } from '../chat/LockedRoom';
import { readCompany } from '../company/gate';
import { recordAct } from '../company/log';
import { announceChange } from '../contacts/announce';
import { nextVersion } from '../contacts/links';
import type { Actor, ServiceContext } from '../context';
import { isBusiness, isTied } from './gate';

const isSharedIn = ({ companyId }: Member) => and(eq(contacts.companyId, companyId), isNull(contacts.deletedAt));

const sharedClients = (leaver: Member) => and(isSharedIn(leaver), isBusiness);

/** In id order, as sends lock rooms. */
const tiedGroups = (db: Database, leaver: Member) =>
  db
    .select({ id: rooms.id })
    .from(rooms)
    .innerJoin(roomMembers, membershipOf(leaver.id))
    .where(and(eq(rooms.type, 'group'), isTied(db, 'room', rooms.id, sharedClients(leaver))))
    .orderBy(rooms.id);

async function tiedFutureEvents({ db, now }: ServiceContext, leaver: Member) {
  const { timeZone } = await readCompany(db, leaver.companyId);
  const isComing = not(presentIn(timeZone, now()).isOver);
  return db
    .select({ id: events.id, calendar: calendars })
    .from(events)
    .innerJoin(calendars, and(eq(calendars.id, events.calendarId), eq(calendars.ownerId, leaver.id)))
    .where(and(isTied(db, 'event', events.id, sharedClients(leaver)), isComing));
}

/** Counts only: an admin has no view of rooms and events that are not theirs. */
export async function countHandover(context: ServiceContext, leaver: Member): Promise<HandoverCounts> {
  const { db } = context;
  const isOwned = eq(contacts.ownerId, leaver.id);
  const kept = db.select({ id: clientKeepers.clientId }).from(clientKeepers).where(eq(clientKeepers.userId, leaver.id));
  return {
    clients: await db.$count(contacts, and(sharedClients(leaver), or(isOwned, inArray(contacts.id, kept)))),
    contacts: await db.$count(contacts, and(isSharedIn(leaver), not(isBusiness), isOwned)),
    groups: (await tiedGroups(db, leaver)).length,
    events: (await tiedFutureEvents(context, leaver)).length,
  };
}

/** They go into new calendars, since colleagues with whom the successor shares theirs were never shown these events. */
async function passEvents(inside: ServiceContext, leaver: Member, successorId: string) {
  const { db } = inside;
  const tied = await tiedFutureEvents(inside, leaver);
  const sources = new Map(tied.map(({ calendar }) => [calendar.id, calendar]));

  for (const { id: sourceId, companyId, name, color } of sources.values()) {
    const ids = tied.filter(({ calendar }) => calendar.id === sourceId).map(({ id }) => id);
    const look = { name: name ?? leaver.displayName, color };
    const target = onlyRow(
      await db
        .insert(calendars)
        .values({ companyId, ownerId: successorId, ...look })
        .returning(),
    );
    const moved = await db
      .update(events)
      .set({
        ...withoutInvitee(successorId),
        calendarId: target.id,
        createdBy: successorId,
        version: sql`${events.version} + 1`,
      })
      .where(or(isAnyId(events.id, ids), isAnyId(events.seriesId, ids)))
      .returning();
    await announceRows(inside, moved);
    await announceCalendar(inside, sourceId);
  }
}

/** For the transaction of `deactivate`, which has checked the admin, the leaver and the successor. */
export async function handOver(inside: ServiceContext, admin: Actor, leaver: Member, successorId: string) {
  const { db, now } = inside;
  await db
    .update(contacts)
    .set({ ownerId: successorId, ...nextVersion(now()) })
    .where(and(eq(contacts.ownerId, leaver.id), eq(contacts.companyId, leaver.companyId)));
  await db.update(clientKeepers).set({ userId: successorId }).where(eq(clientKeepers.userId, leaver.id));
  await announceChange(inside, admin, [leaver]);

  await passEvents(inside, leaver, successorId);
  for (const { id } of await tiedGroups(db, leaver)) {
    await withLockedRoom(inside, leaver.id, id, (room) => passPlaceTo(room, successorId));
  }
  await recordAct(inside, admin, { kind: 'handedOver', personId: leaver.id, successorId });
}
