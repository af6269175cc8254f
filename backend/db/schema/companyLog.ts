import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { ActKind } from '@/types/company';
import { instant } from '../columns';
import { users } from './account';
import { companyReference } from './company';

// People are kept by id, so that a deleted account's name leaves the log too.
export const loggedActs = pgTable(
  'logged_acts',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    companyId: companyReference(),
    kind: text().$type<ActKind>().notNull(),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    personId: uuid().references(() => users.id),
    successorId: uuid().references(() => users.id),
    emails: text().array().notNull().default([]),
    count: integer(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.companyId, table.id)],
);
