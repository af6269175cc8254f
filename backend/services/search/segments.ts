import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { MAX_CELLS } from '@/backend/db/schema/search';
import { FILE_NAME, WHOLE_MESSAGE } from './fields';
import { emptyFilter, markCell, SHARD_BYTES } from './filter';
import { gramsIn } from './grams';

/** A room's messages after one `seq`, up to and including another. */
export type Span = { roomId: string; afterSeq: number; lastSeq: number };
/** No message of the span was sent outside these times. */
type DatedSpan = Span & { oldest: number; newest: number };

export const IS_IN_SPAN = sql`room_id = span."roomId" and seq > span."afterSeq" and seq <= span."lastSeq"`;

export type Entry = [seq: number, sentAt: number, text: string, fileName: string | null];

// A cell is stored as three 16-bit numbers: its last `seq`, and its two times in steps through the segment's period.
const CELL_BYTES = 6;
const STEPS = 0xffff;
const stepOf = ({ oldest, newest }: DatedSpan) => Math.max(1, Math.ceil((newest - oldest) / STEPS));

// With much less text to a cell, one long message would fill its cell's filter, which would then pass for any word.
const CELL_CHARACTERS = 512;
const widthFor = (cellCount: number) => [8, 16, 32, 64].find((width) => width >= cellCount) ?? MAX_CELLS;

const GRAMS_BETWEEN_PAUSES = 30_000;

function periodOf(entries: Entry[]) {
  const times = entries.map(([, sentAt]) => sentAt);
  return { oldest: Math.min(...times), newest: Math.max(...times) };
}

/** At most `width` runs of messages, each with about as much text. */
function divide(entries: Entry[]) {
  const total = entries.reduce((sum, [, , text]) => sum + text.length + 1, 0);
  const width = widthFor(Math.min(entries.length, total / CELL_CHARACTERS));
  const cells: Entry[][] = [];
  let passed = 0;
  for (const entry of entries) {
    (cells[Math.floor((passed * width) / total)] ??= []).push(entry);
    passed += entry[2].length + 1;
  }
  return { width, cells: cells.filter(Boolean) };
}

function packCells(segment: DatedSpan, cells: Entry[][]) {
  const packed = Buffer.alloc(cells.length * CELL_BYTES);
  const step = stepOf(segment);
  cells.forEach((entries, cell) => {
    const { oldest, newest } = periodOf(entries);
    packed.writeUInt16BE(Math.max(...entries.map(([seq]) => seq)) - segment.afterSeq, cell * CELL_BYTES);
    packed.writeUInt16BE(Math.floor((oldest - segment.oldest) / step), cell * CELL_BYTES + 2);
    packed.writeUInt16BE(Math.ceil((newest - segment.oldest) / step), cell * CELL_BYTES + 4);
  });
  return packed;
}

const packedNumber = (offset: number) =>
  `(get_byte(cells, cell * ${CELL_BYTES} + ${offset}) * 256 + get_byte(cells, cell * ${CELL_BYTES} + ${offset + 1}))`;
const STEP = `greatest(1, (newest - oldest + ${STEPS - 1}) / ${STEPS})`;

/** For a query on a segment: how many cells it has, and the columns of the one whose number is `cell`. */
export const CELL_COUNT = sql.raw(`length(cells) / ${CELL_BYTES}`);
export const CELL_SPAN = sql.raw(`
  room_id as "roomId", since_seq,
  after_seq + case when cell = 0 then 0 else ${packedNumber(-CELL_BYTES)} end as "afterSeq",
  after_seq + ${packedNumber(0)} as "lastSeq",
  oldest + ${packedNumber(2)} * ${STEP} as oldest,
  oldest + ${packedNumber(4)} * ${STEP} as newest`);

function gramsOf(entries: Entry[]) {
  const texts = entries.map(([, , text]) => text);
  const fileNames = entries.flatMap(([, , , fileName]) => fileName ?? []);
  const grams = gramsIn(texts.join(' '), WHOLE_MESSAGE.seed);
  return new Int32Array(fileNames.length > 0 ? grams.concat(gramsIn(fileNames.join(' '), FILE_NAME.seed)) : grams);
}

/** Indexes the messages of a span, pausing often so that no send waits for it. */
export async function buildSegment(span: Span, entries: Entry[]) {
  const { width, cells } = divide(entries);
  let sincePause = 0;
  function isPauseDue({ length }: Int32Array) {
    sincePause = (sincePause + length) % GRAMS_BETWEEN_PAUSES;
    return sincePause < length;
  }

  const gramsByCell: Int32Array[] = [];
  for (const cell of cells) {
    const grams = gramsOf(cell);
    gramsByCell.push(grams);
    if (isPauseDue(grams)) await letOthersRun();
  }

  const filter = emptyFilter(width, gramsByCell.reduce((sum, { length }) => sum + length, 0) / cells.length);
  for (const [cell, grams] of gramsByCell.entries()) {
    markCell(filter, width, cell, grams);
    if (isPauseDue(grams)) await letOthersRun();
  }

  const segment = { ...span, ...periodOf(entries), width };
  return { row: { ...segment, shardCount: filter.length / SHARD_BYTES, cells: packCells(segment, cells) }, filter };
}

export type BuiltSegment = Awaited<ReturnType<typeof buildSegment>>;
