import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { LinkedField } from '@/types/contacts/contact';
import type { ContactType } from '@/types/contacts/details';
import { instant, randomId } from '../columns';
import { userReference, users } from './account';
import { companies } from './company';

export const contacts = pgTable(
  'contacts',
  {
    id: randomId(),
    ownerId: userReference(),
    // Set while the contact is shared with the company.
    companyId: uuid().references(() => companies.id, { onDelete: 'set null' }),
    type: text().$type<ContactType>().notNull(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    morePhones: text().array().notNull(),
    moreEmails: text().array().notNull(),
    orgName: text(),
    title: text(),
    businessNumber: text(),
    representative: text(),
    industry: text(),
    address: text(),
    memo: text(),
    linkedUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    linkedFields: text().array().$type<LinkedField[]>().notNull().default([]),
    version: integer().notNull().default(1),
    updatedAt: instant().notNull(),
    // A deleted contact waits a day for Undo.
    deletedAt: instant(),
  },
  (table) => [
    index().on(table.ownerId, table.id),
    index()
      .on(table.companyId, table.id)
      .where(sql`${table.companyId} is not null`),
    index()
      .on(table.linkedUserId)
      .where(sql`${table.linkedUserId} is not null`),
    index()
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
  ],
);

export const contactGroups = pgTable(
  'contact_groups',
  {
    id: randomId(),
    ownerId: userReference(),
    // Null for a personal group.
    companyId: uuid().references(() => companies.id, { onDelete: 'cascade' }),
    name: text().notNull(),
  },
  (table) => [
    uniqueIndex('contact_groups_name_index').on(
      sql`coalesce(${table.companyId}, ${table.ownerId})`,
      sql`lower(${table.name})`,
    ),
  ],
);

export const groupedContacts = pgTable(
  'grouped_contacts',
  {
    groupId: uuid()
      .notNull()
      .references(() => contactGroups.id, { onDelete: 'cascade' }),
    contactId: uuid()
      .notNull()
      .references(() => contacts.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.contactId] }), index().on(table.contactId)],
);
