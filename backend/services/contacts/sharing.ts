import { and, inArray, ne } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { contactGroups, contacts, groupedContacts } from '@/backend/db/schema/contacts';
import type { Actor, ServiceContext } from '../context';
import { announceChange } from './announce';
import { groupHolderId, lockContacts, requireOwned } from './gate';
import { nextVersion } from './links';

/** Contacts that become private again leave the company's groups, and those of colleagues. */
export function leaveOthersGroups(tx: Database, owner: Actor, ids: string[]) {
  const othersGroups = tx.select({ id: contactGroups.id }).from(contactGroups).where(ne(groupHolderId, owner.id));
  return tx
    .delete(groupedContacts)
    .where(and(isAnyId(groupedContacts.contactId, ids), inArray(groupedContacts.groupId, othersGroups)));
}

export async function shareContacts(context: ServiceContext, actor: Actor, ids: string[], shared: boolean) {
  const companyId = shared ? actor.companyId : null;
  await context.db.transaction(async (tx) => {
    const changing = (await lockContacts(tx, actor, ids)).filter((contact) => contact.companyId !== companyId);
    requireOwned(actor, changing);
    const changingIds = changing.map(({ id }) => id);
    await tx
      .update(contacts)
      .set({ companyId, ...nextVersion(context.now()) })
      .where(isAnyId(contacts.id, changingIds));
    if (!shared) await leaveOthersGroups(tx, actor, changingIds);
  });
  await announceChange(context, actor, [{ companyId: actor.companyId }]);
}
