import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import { clientKeepers } from '@/backend/db/schema/clients';
import type { KeeperChange } from '@/types/clients';
import type { Contact } from '@/types/contacts/contact';
import { readPeople } from '../account/people';
import { isActiveIn } from '../company/gate';
import { announceChange } from '../contacts/announce';
import { requireEditable } from '../contacts/gate';
import type { Actor, ServiceContext } from '../context';
import { badRequest, notFound } from '../refusal';
import { requireClient } from './gate';

/** A client can outlive its company, so only someone in the company that shares it now counts. */
export async function readKeeper(db: Database, { id, ownerId, companyId }: Contact) {
  const [named] = await db
    .select({ id: users.id, companyId: users.companyId })
    .from(clientKeepers)
    .innerJoin(users, and(eq(users.id, clientKeepers.userId), isNull(users.deletedAt)))
    .where(eq(clientKeepers.clientId, id));
  const keeperId = companyId && named?.companyId === companyId ? named.id : ownerId;
  return onlyRow(await readPeople(db, [keeperId]));
}

export async function setKeeper(context: ServiceContext, actor: Actor, { clientId, userId }: KeeperChange) {
  const { db } = context;
  const client = await requireClient(db, actor, clientId);
  requireEditable(actor, [client]);
  if (!client.shared) throw badRequest('client_not_shared');
  if (!(await db.$count(users, and(eq(users.id, userId), isActiveIn(actor.companyId))))) {
    throw notFound('person_not_found');
  }

  await db
    .insert(clientKeepers)
    .values({ clientId, userId })
    .onConflictDoUpdate({ target: clientKeepers.clientId, set: { userId } });
  await announceChange(context, actor, [client]);
}
