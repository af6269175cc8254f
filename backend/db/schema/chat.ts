import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { MessageExtras, Notice, Room } from '@/types/chat';
import type { Attachment } from '@/types/files';
import { instant, randomId } from '../columns';
import { users } from './account';

export const rooms = pgTable('rooms', {
  id: randomId(),
  type: text().$type<Room['type']>().notNull(),
  title: text(),
  // A direct room's two member ids, sorted: being unique, it keeps a pair to one room.
  pairKey: text().unique('rooms_pair_key_unique'),
  createdBy: uuid()
    .notNull()
    .references(() => users.id),
  ownerId: uuid().references(() => users.id),
  lastMessageAt: instant().notNull(),
  lastSeq: integer().notNull().default(0),
  rev: integer().notNull().default(1),
  // The `rev` of the latest change of members, by which a send notices one made while it waited for the lock.
  membersRev: integer().notNull().default(1),
});

const roomReference = () =>
  uuid()
    .notNull()
    .references(() => rooms.id, { onDelete: 'cascade' });

export const roomMembers = pgTable(
  'room_members',
  {
    roomId: roomReference(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    joinedAt: instant().notNull(),
    // The member sees only the messages after this one.
    sinceSeq: integer().notNull().default(0),
    // The room's last message when they joined. It is past `sinceSeq` when earlier messages were shared.
    joinedSeq: integer().notNull().default(0),
    readSeq: integer().notNull().default(0),
    // The last message that a mail has told the member of.
    mailedSeq: integer().notNull().default(0),
    // The member wrote `talliedOwn` of the messages after `readSeq`, up to `talliedSeq`.
    talliedSeq: integer().notNull().default(0),
    talliedOwn: integer().notNull().default(0),
    pinned: boolean().notNull().default(false),
    muted: boolean().notNull().default(false),
    hiddenAtSeq: integer(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.userId] }), index().on(table.userId)],
);

export const messages = pgTable(
  'messages',
  {
    id: randomId(),
    roomId: roomReference(),
    seq: integer().notNull(),
    rev: integer().notNull(),
    // Set by any change after the send. Catch-up finds new rows by `seq`, so only these need indexing by `rev`.
    revised: boolean().notNull().default(false),
    // No foreign key: it would lock the sender's row on every send, and the send checks membership itself.
    senderId: uuid().notNull(),
    clientId: uuid().notNull(),
    text: text(),
    // A copy of what its row in `attachments` says, which never changes, so that reading messages needs no join.
    attachment: jsonb().$type<Attachment>(),
    extras: jsonb().$type<MessageExtras>(),
    notice: jsonb().$type<Notice>(),
    sentAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.roomId, table.seq),
    uniqueIndex().on(table.senderId, table.clientId),
    index()
      .on(table.roomId, table.rev)
      .where(sql`${table.revised}`),
    index('messages_with_files_index')
      .on(table.roomId, table.seq)
      .where(sql`${table.attachment} is not null`),
    index('messages_never_unread_index')
      .on(table.roomId, table.seq)
      .where(sql`${table.deletedAt} is not null or ${table.notice} is not null`),
  ],
);
