import { and, desc, eq, not, or } from 'drizzle-orm';
import { SNAPSHOT } from '@/backend/db/queries';
import { events } from '@/backend/db/schema/calendar';
import { roomMembers, rooms } from '@/backend/db/schema/chat';
import { contacts } from '@/backend/db/schema/contacts';
import type { ClientPage, ClientPageRequest } from '@/types/clients';
import { readableCalendars } from '../calendar/gate';
import { nearestOccurrences } from '../calendar/nearest';
import { membershipOf } from '../chat/gate';
import { latestFiles } from '../chat/latestFiles';
import { isContactVisibleTo } from '../contacts/gate';
import type { Actor, ServiceContext } from '../context';
import { isBusiness, isTied, requireClient } from './gate';
import { readKeeper } from './keepers';

const SHOWN = { events: 20, files: 5 };

/** A tie gives no access: each part is what the actor may see anyway, narrowed to this client. */
export const readClientPage = ({ db, now }: ServiceContext, actor: Actor, { clientId, timeZone }: ClientPageRequest) =>
  db.transaction(async (tx): Promise<ClientPage> => {
    const client = await requireClient(tx, actor, clientId);
    const thisClient = eq(contacts.id, clientId);

    const people = await tx
      .select({ id: contacts.id })
      .from(contacts)
      .where(and(isTied(tx, 'person', contacts.id, thisClient), isContactVisibleTo(actor), not(isBusiness)))
      .orderBy(contacts.name);
    const tiedRooms = await tx
      .select({ id: rooms.id })
      .from(rooms)
      .innerJoin(roomMembers, membershipOf(actor.id))
      .where(isTied(tx, 'room', rooms.id, thisClient))
      .orderBy(desc(rooms.lastMessageAt));
    const roomIds = tiedRooms.map(({ id }) => id);
    const calendars = await readableCalendars(tx, actor);
    const which = or(isTied(tx, 'event', events.id, thisClient), isTied(tx, 'event', events.seriesId, thisClient));

    return {
      keeper: await readKeeper(tx, client),
      personIds: people.map(({ id }) => id),
      roomIds,
      files: await latestFiles(tx, actor, roomIds, SHOWN.files),
      ...(await nearestOccurrences(tx, actor, { calendars, which, now: now(), timeZone, limit: SHOWN.events })),
    };
  }, SNAPSHOT);
