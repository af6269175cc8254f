import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../columns';

export const companies = pgTable('companies', {
  id: randomId(),
  name: text().notNull(),
  businessNumber: text().notNull(),
  region: text().notNull(),
  timeZone: text().notNull(),
  // Off, the company's members and everyone else cannot find, link, invite or write to each other.
  externalChat: boolean().notNull().default(true),
});

export const companyReference = () =>
  uuid()
    .notNull()
    .references(() => companies.id, { onDelete: 'cascade' });

export const invitations = pgTable(
  'invitations',
  {
    companyId: companyReference(),
    email: text().notNull(),
    // Company names are self-declared, so the invited person is shown the verified address behind the invitation.
    inviterEmail: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.email] }), index().on(table.email)],
);
