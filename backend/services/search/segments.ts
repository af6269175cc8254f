import { setImmediate as letOthersRun } from 'node:timers/promises';
import { CELLS } from '@/backend/db/schema/search';
import { emptyFilter, markCell, SHARD_BYTES } from './filter';
import { gramsIn } from './grams';

/** A room's messages after one `seq`, up to and including another. */
export type Span = { roomId: string; afterSeq: number; lastSeq: number };
/** No message of the span was sent outside these times. */
export type DatedSpan = Span & { oldest: number; newest: number };

export type Entry = [seq: number, sentAt: number, text: string];

// A cell is stored as three 16-bit numbers: its last `seq`, and its two times in steps through the segment's period.
const CELL_BYTES = 6;
const stepOf = ({ oldest, newest }: DatedSpan) => Math.max(1, Math.ceil((newest - oldest) / 0xffff));

const GRAMS_BETWEEN_PAUSES = 30_000;

function periodOf(entries: Entry[]) {
  const times = entries.map(([, sentAt]) => sentAt);
  return { oldest: Math.min(...times), newest: Math.max(...times) };
}

/** At most `CELLS` runs of messages, each with about as much text, so that long messages do not crowd a filter. */
function divide(entries: Entry[]) {
  const total = entries.reduce((sum, [, , text]) => sum + text.length + 1, 0);
  const cells: Entry[][] = [];
  let passed = 0;
  for (const entry of entries) {
    (cells[Math.floor((passed * CELLS) / total)] ??= []).push(entry);
    passed += entry[2].length + 1;
  }
  return cells.filter(Boolean);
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

/** The cells for which the mask has a "1". */
export function unpackCells(segment: DatedSpan, packed: Buffer, mask: string) {
  const cells: DatedSpan[] = [];
  const step = stepOf(segment);
  let { afterSeq } = segment;
  for (let at = 0; at < packed.length; at += CELL_BYTES) {
    const lastSeq = segment.afterSeq + packed.readUInt16BE(at);
    if (mask[at / CELL_BYTES] === '1') {
      const oldest = segment.oldest + packed.readUInt16BE(at + 2) * step;
      const newest = segment.oldest + packed.readUInt16BE(at + 4) * step;
      cells.push({ roomId: segment.roomId, afterSeq, lastSeq, oldest, newest });
    }
    afterSeq = lastSeq;
  }
  return cells;
}

/** Indexes the messages of a span, pausing often so that no send waits for it. */
export async function buildSegment(span: Span, entries: Entry[]) {
  const cells = divide(entries);
  let sincePause = 0;
  function isPauseDue({ length }: Int32Array) {
    sincePause = (sincePause + length) % GRAMS_BETWEEN_PAUSES;
    return sincePause < length;
  }

  const gramsByCell: Int32Array[] = [];
  for (const cell of cells) {
    const grams = gramsIn(cell.map(([, , text]) => text).join(' '));
    gramsByCell.push(grams);
    if (isPauseDue(grams)) await letOthersRun();
  }

  const filter = emptyFilter(gramsByCell.reduce((sum, { length }) => sum + length, 0) / cells.length);
  for (const [cell, grams] of gramsByCell.entries()) {
    markCell(filter, cell, grams);
    if (isPauseDue(grams)) await letOthersRun();
  }

  const segment = { ...span, ...periodOf(entries) };
  return { row: { ...segment, shardCount: filter.length / SHARD_BYTES, cells: packCells(segment, cells) }, filter };
}

export type BuiltSegment = Awaited<ReturnType<typeof buildSegment>>;
