import { and, eq, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { contactGroups, contacts, groupedContacts } from '@/backend/db/schema/contacts';
import { CONTACT_LIMITS } from '@/constants/contacts';
import type { Contact } from '@/types/contacts/contact';
import type { Page } from '@/types/fields';
import type { Actor, ServiceContext } from '../context';
import { cutPage } from '../pages';
import { notFound } from '../refusal';
import { isContactVisibleTo, isGroupVisibleTo } from './gate';

const { deletedAt, ...storedColumns } = getTableColumns(contacts);

/** A contact as everyone who may see it does. */
export const contactColumns = {
  ...storedColumns,
  shared: sql<boolean>`${contacts.companyId} is not null`,
  linkEnabled: sql<boolean>`${contacts.linkedUserId} is not null`,
  updatedAt: sql<string>`to_char(${contacts.updatedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
};

/** For a query on `contacts`: this column of each of its groups that the actor can see. */
export const ofVisibleGroups = (actor: Actor, column: 'id' | 'name') =>
  sql<string[]>`array(${sql`
  select ${contactGroups[column]} from ${groupedContacts} join ${contactGroups} on ${contactGroups.id} = ${groupedContacts.groupId}
  where ${groupedContacts.contactId} = ${contacts.id} and ${isGroupVisibleTo(actor)} order by 1`})`;

export const selectContacts = (db: Database, actor: Actor, which?: SQL) =>
  db
    .select({ ...contactColumns, groupIds: ofVisibleGroups(actor, 'id') })
    .from(contacts)
    .where(and(isContactVisibleTo(actor), which));

export async function readContact(db: Database, actor: Actor, id: string): Promise<Contact> {
  const [contact] = await selectContacts(db, actor, eq(contacts.id, id));
  if (!contact) throw notFound();
  return contact;
}

export async function listContacts(
  { db }: ServiceContext,
  actor: Actor,
  cursor?: string | null,
): Promise<Page<Contact>> {
  const found = await selectContacts(db, actor, cursor ? gt(contacts.id, cursor) : undefined)
    .orderBy(contacts.id)
    .limit(CONTACT_LIMITS.perPage + 1);
  return cutPage(found, CONTACT_LIMITS.perPage, (last) => last.id);
}
