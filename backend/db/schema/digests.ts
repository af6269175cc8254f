import { bigint, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

/**
 * Tells whether a long list has changed, without reading it. Triggers on the three tables keep it (see the migration
 * `list_digests`), so no service has to. A slice's digest is the xor of its rows' hashes, and its size their sum.
 */
export const listDigests = pgTable(
  'list_digests',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    list: text().$type<'contacts' | 'grouped_contacts' | 'users'>().notNull(),
    // The company, the owner of private contacts, or the group.
    holderId: uuid().notNull(),
    slice: smallint().notNull(),
    hash: bigint({ mode: 'bigint' }).notNull(),
    size: integer().notNull(),
  },
  (table) => [index().on(table.holderId, table.list, table.slice)],
);
