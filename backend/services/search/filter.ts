import { sql } from 'drizzle-orm';
import { SHARD_BITS } from '@/backend/db/schema/search';
import { mix } from './grams';

// With these, a cell passes for having a gram that it lacks at most about once in 2,000 times.
const SLOTS_PER_GRAM = 24;
const MARKS_PER_GRAM = 8;

export const SHARD_BYTES = SHARD_BITS / 8;

// All of a gram's marks lie in one shard, so one row tells which of a segment's cells may have it.
const shardKeyOf = (gram: number) => gram >>> 1;
/** A mark goes in the slot that holds this bit of the shard. A width is a power of two, so `& -width` is its start. */
const placeOf = (gram: number, mark: number) => ((mix(mix(gram, mark), 0) >>> 16) * SHARD_BITS) >>> 16;

export const emptyFilter = (width: number, gramsPerCell: number) =>
  Buffer.alloc(Math.max(1, Math.ceil((gramsPerCell * SLOTS_PER_GRAM * width) / SHARD_BITS)) * SHARD_BYTES);

export function markCell(filter: Uint8Array, width: number, cell: number, grams: Int32Array) {
  const shardCount = filter.length / SHARD_BYTES;
  const bit = 0x80 >> (cell & 7);
  for (const gram of grams) {
    const start = (shardKeyOf(gram) % shardCount) * SHARD_BYTES + (cell >> 3);
    for (let mark = 0; mark < MARKS_PER_GRAM; mark++) {
      const byte = start + ((placeOf(gram, mark) & -width) >> 3);
      filter[byte] = (filter[byte] ?? 0) | bit;
    }
  }
}

/** In PostgreSQL's binary form: the number of bits, then the bits. */
export function asBitString(filter: Buffer) {
  const length = Buffer.alloc(4);
  length.writeInt32BE(filter.length * 8);
  return sql`${Buffer.concat([length, filter])}::varbit`;
}

/** For a query on a segment's shards: which one holds the gram (modulo their count), and from it a bit for each cell. */
export function probeFor(gram: number) {
  const places = Array.from({ length: MARKS_PER_GRAM }, (_, mark) => placeOf(gram, mark));
  const marks = places.map((place) => `substring(slots from (${place} & -width) + 1 for width)`);
  return { shardKey: shardKeyOf(gram), mask: sql.raw(marks.join(' & ')) };
}
