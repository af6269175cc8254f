import { and, isNull, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { contactGroups, contacts } from '@/backend/db/schema/contacts';
import { mayEditContact, mayManageGroup } from '@/domain/contacts/details';
import type { ContactGroup } from '@/types/contacts/contact';
import type { Actor } from '../context';
import { forbidden, notFound } from '../refusal';

/** Their own private contacts and their company's shared ones, deleted or not. */
export const isInBookOf = (actor: Actor) =>
  sql`(${contacts.companyId} = ${actor.companyId} or ${contacts.ownerId} = ${actor.id} and ${contacts.companyId} is null)`;

export const isContactVisibleTo = (actor: Actor) => sql`(${isInBookOf(actor)} and ${isNull(contacts.deletedAt)})`;

/** The company for a company group, and its owner for a personal one. */
export const groupHolderId = sql`coalesce(${contactGroups.companyId}, ${contactGroups.ownerId})`;

export const isGroupVisibleTo = (actor: Actor) => sql`${groupHolderId} in (${actor.id}, ${actor.companyId})`;

/** Locks the contacts until the transaction ends. Refuses unless the actor may see them all. */
export async function lockContacts(tx: Database, actor: Actor, ids: string[], among = isContactVisibleTo(actor)) {
  const rows = await tx
    .select({ id: contacts.id, ownerId: contacts.ownerId, companyId: contacts.companyId })
    .from(contacts)
    .where(and(isAnyId(contacts.id, ids), among))
    .orderBy(contacts.id)
    .for('no key update');
  if (rows.length < new Set(ids).size) throw notFound();
  return rows;
}

export function requireEditable(actor: Actor, seen: { ownerId: string }[]) {
  if (!seen.every((contact) => mayEditContact(actor, contact))) throw forbidden('contact_not_editable');
}

export function requireOwned(actor: Actor, seen: { ownerId: string }[]) {
  if (seen.some(({ ownerId }) => ownerId !== actor.id)) throw forbidden('contact_not_owned');
}

export const groupScope = sql<
  ContactGroup['scope']
>`case when ${contactGroups.companyId} is null then 'personal' else 'company' end`;

export const selectGroups = (db: Database, actor: Actor, ids: string[]) =>
  db
    .select({ id: contactGroups.id, companyId: contactGroups.companyId, scope: groupScope })
    .from(contactGroups)
    .where(and(isAnyId(contactGroups.id, ids), isGroupVisibleTo(actor)));

/** Locks the group until the transaction ends. */
export async function lockManagedGroup(tx: Database, actor: Actor, id: string) {
  const [group] = await selectGroups(tx, actor, [id]).for('no key update');
  if (!group) throw notFound();
  if (!mayManageGroup(actor, group)) throw forbidden('admins_only');
  return group;
}
