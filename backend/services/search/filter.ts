import { sql } from 'drizzle-orm';
import { CELLS, SLOTS } from '@/backend/db/schema/search';
import { mix } from './grams';

// With these, a cell passes for having a gram that it lacks about once in 2,000 times.
const SLOTS_PER_GRAM = 24;
const MARKS_PER_GRAM = 8;

const SLOT_BYTES = CELLS / 8;
export const SHARD_BYTES = SLOTS * SLOT_BYTES;

// All of a gram's marks lie in one shard, so one row tells which of a segment's cells may have it.
const shardKeyOf = (gram: number) => gram >>> 1;
const slotOf = (gram: number, mark: number) => ((mix(mix(gram, mark), 0) >>> 16) * SLOTS) >>> 16;

export const emptyFilter = (gramsPerCell: number) =>
  Buffer.alloc(Math.max(1, Math.ceil((gramsPerCell * SLOTS_PER_GRAM) / SLOTS)) * SHARD_BYTES);

export function markCell(filter: Uint8Array, cell: number, grams: Int32Array) {
  const shardCount = filter.length / SHARD_BYTES;
  const bit = 0x80 >> (cell & 7);
  for (const gram of grams) {
    const start = (shardKeyOf(gram) % shardCount) * SHARD_BYTES + (cell >> 3);
    for (let mark = 0; mark < MARKS_PER_GRAM; mark++) {
      const byte = start + slotOf(gram, mark) * SLOT_BYTES;
      filter[byte] = (filter[byte] ?? 0) | bit;
    }
  }
}

/** For a query on shards: which one holds the gram (modulo their count), and from it a bit for each cell. */
export function probeFor(gram: number) {
  const slots = Array.from({ length: MARKS_PER_GRAM }, (_, mark) => slotOf(gram, mark));
  const marks = slots.map((slot) => `substring(slots from ${slot * CELLS + 1} for ${CELLS})`);
  return { shardKey: shardKeyOf(gram), mask: sql.raw(marks.join(' & ')) };
}
