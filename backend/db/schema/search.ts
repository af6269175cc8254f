import { bigint, bit, boolean, customType, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { rooms } from './chat';

// Together these make a shard just small enough for PostgreSQL to keep in its row, uncompressed.
export const CELLS = 128;
export const SLOTS = 120;

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const wholeNumber = () => bigint({ mode: 'number' });
const roomReference = () => uuid().references(() => rooms.id, { onDelete: 'cascade' });

/** How far a room is indexed: its messages up to `seq`, as they were at `rev`. */
export const searchProgress = pgTable('search_progress', {
  roomId: roomReference().primaryKey(),
  seq: integer().notNull(),
  rev: integer().notNull(),
  revisions: integer().notNull(),
  // Set when the room had fallen silent, and was put into as few segments as can be.
  compacted: boolean().notNull().default(false),
});

/** A run of one room's messages, divided into cells. Times are in milliseconds. */
export const searchSegments = pgTable(
  'search_segments',
  {
    id: wholeNumber().primaryKey().generatedAlwaysAsIdentity(),
    roomId: roomReference().notNull(),
    afterSeq: integer().notNull(),
    lastSeq: integer().notNull(),
    oldest: wholeNumber().notNull(),
    newest: wholeNumber().notNull(),
    shardCount: integer().notNull(),
    cells: bytea().notNull(),
  },
  (table) => [index().on(table.roomId, table.lastSeq)],
);

/** A segment's Bloom filter, in pieces of `SLOTS` slots. A slot has one bit for each cell. */
export const searchShards = pgTable(
  'search_shards',
  {
    segmentId: wholeNumber()
      .notNull()
      .references(() => searchSegments.id, { onDelete: 'cascade' }),
    shard: integer().notNull(),
    slots: bit({ dimensions: SLOTS * CELLS }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.segmentId, table.shard] })],
);
