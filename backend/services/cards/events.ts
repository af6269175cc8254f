import { and, ne } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId, SNAPSHOT } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import type { EventCardRequest, EventCardView, RoomInvitation } from '@/types/cards';
import { hasNotBlocked } from '../account/people';
import { describeEvent } from '../calendar/eventViews';
import { updateEvent } from '../calendar/eventWrites';
import { requireEditableEvent, requireEvent } from '../calendar/gate';
import { nearestOccurrence, resolveTarget, type EventRow } from '../calendar/series/series';
import { requireRoom } from '../chat/gate';
import { isActiveIn } from '../company/gate';
import type { Actor, ServiceContext } from '../context';
import { forbidden, notFound, Refusal } from '../refusal';
import { knowsOfCancellation } from './cancellations';

const findEvent = (db: Database, actor: Actor, id: string) =>
  requireEvent(db, actor, id).catch((error: unknown) => {
    if (error instanceof Refusal) return undefined;
    throw error;
  });

/** A series shows the next occurrence that someone in the room is invited to. */
export const readEventCard = ({ db, now }: ServiceContext, actor: Actor, { eventId, roomId }: EventCardRequest) =>
  db.transaction(async (tx): Promise<EventCardView> => {
    const { memberIds } = await requireRoom(tx, actor, roomId);
    const opened = await findEvent(tx, actor, eventId);
    if (!opened) return { state: (await knowsOfCancellation(tx, actor, eventId)) ? 'cancelled' : 'private' };

    const { series, maySee } = opened;
    const concernsRoom = (row: EventRow) => maySee(row) && row.inviteeIds.some((id) => memberIds.includes(id));
    const nearest = (isWanted: typeof maySee) => nearestOccurrence(series, now().getTime(), isWanted);
    const row = nearest(concernsRoom) ?? nearest(maySee);
    if (!row) return { state: 'private' };

    const event = await describeEvent(tx, actor, opened, row);
    return { state: 'open', event, isInvitedToAll: series.event.inviteeIds.includes(actor.id) };
  }, SNAPSHOT);

/** Invites the colleagues now in a room, and the chosen outsiders. The card itself is then sent as any message is. */
export async function inviteRoom(context: ServiceContext, actor: Actor, invitation: RoomInvitation) {
  const { db } = context;
  const { id, roomId, outsiderIds, askForHelp, originalStart, scope } = invitation;
  const { memberIds, bar } = await requireRoom(db, actor, roomId);
  if (bar) throw forbidden(bar);
  if (!outsiderIds.every((outsiderId) => memberIds.includes(outsiderId))) throw notFound('person_not_found');
  const { series } = await requireEditableEvent(db, actor, id);
  // A whole series is changed from its own row, since an exception may have invitees that the rest lack.
  const target = { id, version: series.event.version, originalStart: scope === 'all' ? undefined : originalStart };
  const { row: event } = resolveTarget(series, target);

  const colleagues = await db
    .select({ id: users.id })
    .from(users)
    .where(
      and(isAnyId(users.id, memberIds), ne(users.id, actor.id), isActiveIn(actor.companyId), hasNotBlocked(actor)),
    );
  const inviteeIds = [
    ...new Set([...event.inviteeIds, ...colleagues.map((colleague) => colleague.id), ...outsiderIds]),
  ];
  const supportRequested = event.supportRequested || askForHelp;

  const isSame = inviteeIds.length === event.inviteeIds.length && supportRequested === event.supportRequested;
  if (isSame) return { unmailed: null };
  const { unmailed } = await updateEvent(context, actor, {
    ...target,
    inviteeIds,
    ...(askForHelp && { supportRequested }),
  });
  return { unmailed };
}
