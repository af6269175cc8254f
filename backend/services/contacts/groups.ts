import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId, isUniqueViolation, onlyRow } from '@/backend/db/queries';
import { contactGroups, groupedContacts } from '@/backend/db/schema/contacts';
import { CONTACT_LIMITS } from '@/constants/contacts';
import { mayManageGroup } from '@/domain/contacts/details';
import type { Contact, ContactGroup, NewGroup } from '@/types/contacts/contact';
import { requireAdmin } from '../company/gate';
import type { Actor, ServiceContext } from '../context';
import { badRequest, forbidden, notFound } from '../refusal';
import { announceChange } from './announce';
import { groupHolderId, groupScope, isGroupVisibleTo, lockContacts, lockManagedGroup, selectGroups } from './gate';

const groupColumns = {
  id: contactGroups.id,
  ownerId: contactGroups.ownerId,
  name: contactGroups.name,
  scope: groupScope,
};

function refuseTakenName(error: unknown): never {
  throw isUniqueViolation(error) ? badRequest('contact_group_exists') : error;
}

export const listGroups = (db: Database, actor: Actor): Promise<ContactGroup[]> =>
  db
    .select(groupColumns)
    .from(contactGroups)
    .where(isGroupVisibleTo(actor))
    .orderBy(sql`lower(${contactGroups.name})`);

/** Call this in the transaction that has added groups. */
export async function requireFewEnoughGroups(tx: Database, holderId: string) {
  const count = await tx.$count(contactGroups, eq(groupHolderId, holderId));
  if (count > CONTACT_LIMITS.groupsPerHolder) throw badRequest('too_many_contact_groups');
}

export async function createGroup(context: ServiceContext, actor: Actor, { name, scope }: NewGroup) {
  if (scope === 'company') requireAdmin(actor);
  const row = { name, ownerId: actor.id, companyId: scope === 'company' ? actor.companyId : null };
  const group = await context.db.transaction(async (tx): Promise<ContactGroup> => {
    const created = await tx.insert(contactGroups).values(row).returning(groupColumns).catch(refuseTakenName);
    await requireFewEnoughGroups(tx, row.companyId ?? actor.id);
    return onlyRow(created);
  });
  await announceChange(context, actor, [row]);
  return group;
}

type Holding = { companyId: string | null };
type GroupChange = (tx: Database, group: Holding) => Promise<unknown>;

async function changeGroup(context: ServiceContext, actor: Actor, id: string, change: GroupChange) {
  const changed = await context.db.transaction(async (tx) => {
    const group = await lockManagedGroup(tx, actor, id);
    await change(tx, group);
    return group;
  });
  await announceChange(context, actor, [changed]);
}

export const renameGroup = (context: ServiceContext, actor: Actor, id: string, name: string) =>
  changeGroup(context, actor, id, (tx) =>
    tx.update(contactGroups).set({ name }).where(eq(contactGroups.id, id)).catch(refuseTakenName),
  );

export const deleteGroup = (context: ServiceContext, actor: Actor, id: string) =>
  changeGroup(context, actor, id, (tx) => tx.delete(contactGroups).where(eq(contactGroups.id, id)));

const join = (tx: Database, groupIds: string[], contactIds: string[]) =>
  tx
    .insert(groupedContacts)
    .select(sql`select * from unnest(${sql.param(groupIds)}::uuid[]) a, unnest(${sql.param(contactIds)}::uuid[]) b`)
    .onConflictDoNothing();

const leave = (tx: Database, groupIds: string[], contactIds: string[]) =>
  tx
    .delete(groupedContacts)
    .where(and(isAnyId(groupedContacts.groupId, groupIds), isAnyId(groupedContacts.contactId, contactIds)));

function requireSharedForCompanyGroups(groups: Holding[], joining: Holding[]) {
  if (groups.some(({ companyId }) => companyId) && joining.some(({ companyId }) => !companyId)) {
    throw badRequest('contact_not_shared');
  }
}

export const addToGroup = (context: ServiceContext, actor: Actor, groupId: string, ids: string[]) =>
  changeGroup(context, actor, groupId, async (tx, group) => {
    requireSharedForCompanyGroups([group], await lockContacts(tx, actor, ids));
    await join(tx, [groupId], ids);
  });

export const removeFromGroup = (context: ServiceContext, actor: Actor, groupId: string, ids: string[]) =>
  changeGroup(context, actor, groupId, (tx) => leave(tx, [groupId], ids));

/** Makes these a contact's groups, among those that the actor manages. It stays in any others. */
export async function setGroupsOf(tx: Database, actor: Actor, contact: Contact, groupIds: string[]) {
  const groups = await selectGroups(tx, actor, [...groupIds, ...contact.groupIds]).for('key share');
  if (!groupIds.every((id) => groups.some((group) => group.id === id))) throw notFound();

  const joined = groups.filter(({ id }) => !contact.groupIds.includes(id));
  const left = groups.filter((group) => !groupIds.includes(group.id) && mayManageGroup(actor, group));
  if (!joined.every((group) => mayManageGroup(actor, group))) throw forbidden('admins_only');
  requireSharedForCompanyGroups(joined, [contact]);
  const idsOf = (some: typeof groups) => some.map(({ id }) => id);
  await join(tx, idsOf(joined), [contact.id]);
  await leave(tx, idsOf(left), [contact.id]);
}
