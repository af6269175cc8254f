import { bigint, bit, boolean, customType, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { rooms } from './chat';

export const MAX_CELLS = 128;
// Just small enough for PostgreSQL to keep in its row, uncompressed.
export const SHARD_BITS = 15_360;

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const wholeNumber = () => bigint({ mode: 'number' });
const roomReference = () => uuid().references(() => rooms.id, { onDelete: 'cascade' });

/** How far a room is indexed: its messages up to `seq` in segments and `tailSize` more in its tail, as they were at `rev`. */
export const searchProgress = pgTable('search_progress', {
  roomId: roomReference().primaryKey(),
  seq: integer().notNull(),
  rev: integer().notNull(),
  revisions: integer().notNull(),
  // Set when the room had fallen silent, and was put into as few segments as can be.
  compacted: boolean().notNull().default(false),
  tailSize: integer().notNull().default(0),
});

/** A room's last messages, too few for a segment. Each has a line of text in one letter case, a `seq` and a time. */
export const searchTails = pgTable('search_tails', {
  roomId: roomReference().primaryKey(),
  lines: text().notNull(),
  seqs: integer().array().notNull(),
  times: wholeNumber().array().notNull(),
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
    width: integer().notNull().default(MAX_CELLS),
    cells: bytea().notNull(),
  },
  (table) => [index().on(table.roomId, table.lastSeq)],
);

/** A segment's Bloom filter, in pieces. It is a row of slots that are `width` bits wide, a bit for each cell. */
export const searchShards = pgTable(
  'search_shards',
  {
    segmentId: wholeNumber()
      .notNull()
      .references(() => searchSegments.id, { onDelete: 'cascade' }),
    shard: integer().notNull(),
    slots: bit({ dimensions: SHARD_BITS }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.segmentId, table.shard] })],
);
