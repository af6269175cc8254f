import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { onlyRow } from '@/backend/db/queries';
import { events } from '@/backend/db/schema/calendar';
import { rooms } from '@/backend/db/schema/chat';
import { contacts } from '@/backend/db/schema/contacts';
import { inviteRoom } from '@/backend/services/cards/events';
import { MessageWriter } from '@/backend/services/chat/MessageWriter';
import { setKeeper } from '@/backend/services/clients/keepers';
import { setTie } from '@/backend/services/clients/ties';
import { selectContacts } from '@/backend/services/contacts/views';
import type { ServiceContext } from '@/backend/services/context';
import { cardOf } from '@/domain/cards';
import { actAs } from './companies';

/** Joins the sample chats, contacts and events. The chat with Theo is left untied, so that it shows a suggestion. */
export async function addClients(context: ServiceContext) {
  const { db } = context;
  const [mina, jun] = [await actAs(context, 'mina'), await actAs(context, 'jun')];
  const contact = async (name: string) => onlyRow(await selectContacts(db, mina, eq(contacts.name, name)));
  const room = async (title: string) => onlyRow(await db.select().from(rooms).where(eq(rooms.title, title)));
  const event = async (title: string) => onlyRow(await db.select().from(events).where(eq(events.title, title)));

  const [daon, bakery] = [await contact('Daon Foods'), await contact('Oh Bakery')];
  const filing = await event('Filing check');
  for (const [kind, { id }, client] of [
    ['person', await contact('Sora Yoon'), daon],
    ['person', await contact('Theo Brandt'), daon],
    ['person', await contact('Sung-min Oh'), bakery],
    ['room', await room('Daon year-end'), daon],
    ['event', await event('Year-end review, Daon Foods'), daon],
    ['event', filing, daon],
  ] as const) {
    await setTie(context, mina, { kind, id, clientId: client.id });
  }
  await setKeeper(context, mina, { clientId: bakery.id, userId: jun.id });

  const writer = new MessageWriter(context);
  const { id: roomId } = await room('Tax team');
  await writer.write(jun, {
    roomId,
    clientId: randomUUID(),
    card: { kind: 'contact', contact: cardOf(await contact('정하린')) },
  });
  await inviteRoom(context, mina, { id: filing.id, roomId, outsiderIds: [], askForHelp: true });
  await writer.write(mina, { roomId, clientId: randomUUID(), card: { kind: 'event', eventId: filing.id } });
}
