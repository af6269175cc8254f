import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Room } from '@/types/chat';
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
    readSeq: integer().notNull().default(0),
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
    sentAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.roomId, table.seq),
    uniqueIndex().on(table.senderId, table.clientId),
    index()
      .on(table.roomId, table.rev)
      .where(sql`${table.revised}`),
  ],
);
