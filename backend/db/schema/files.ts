import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Attachment, AttachmentUse } from '@/types/files';
import { instant, randomId, SHORT_PENDING_LIST, trigramsOf } from '../columns';

/** A row is written before its bytes and deleted after them, so the file store holds nothing that is not listed here. */
export const storedFiles = pgTable(
  'stored_files',
  {
    id: randomId(),
    // Whose storage it counts against. No foreign key: a shared file outlives its company.
    companyId: uuid(),
    sizeBytes: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.companyId, table.sizeBytes)],
);

/** One use of a stored file. */
export const attachments = pgTable(
  'attachments',
  {
    id: randomId(),
    fileId: uuid()
      .notNull()
      .references(() => storedFiles.id),
    // No foreign key: what someone has shared outlives their account.
    ownerId: uuid().notNull(),
    // Both are null in an upload that nothing uses yet, which only its owner can read.
    use: text().$type<AttachmentUse>(),
    useId: uuid(),
    kind: text().$type<Attachment['kind']>().notNull(),
    name: text().notNull(),
    sizeBytes: integer().notNull(),
    mime: text().notNull(),
    width: integer(),
    height: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.fileId),
    index().on(table.useId),
    index()
      .on(table.createdAt)
      .where(sql`${table.use} is null`),
    index('attachments_of_events_name_index')
      .using('gin', trigramsOf(sql`name`))
      .with(SHORT_PENDING_LIST)
      .where(sql`use = 'event'`),
  ],
);
