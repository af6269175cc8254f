import { and, eq, isNotNull, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { clientTies } from '@/backend/db/schema/clients';
import { contacts } from '@/backend/db/schema/contacts';
import type { Subject } from '@/types/clients';
import { isContactVisibleTo } from '../contacts/gate';
import { readContact } from '../contacts/views';
import type { Actor } from '../context';
import { badRequest } from '../refusal';

export const isBusiness = ne(contacts.type, 'person');

export const isClientOf = (actor: Actor) => and(isContactVisibleTo(actor), isBusiness);

export async function requireClient(db: Database, actor: Actor, id: string) {
  const client = await readContact(db, actor, id);
  if (client.type === 'person') throw badRequest('not_a_business');
  return client;
}

/** Whether `id` is that of a room, event or person tied to one of the contacts that `clients` picks. */
export function isTied(db: Database, kind: Subject['kind'], id: SQLWrapper, clients: SQL | undefined) {
  const column = clientTies[`${kind}Id`];
  const tied = db
    .select({ id: column })
    .from(clientTies)
    .innerJoin(contacts, eq(contacts.id, clientTies.clientId))
    .where(and(isNotNull(column), clients));
  return sql`${id} = any(array${tied})`;
}
