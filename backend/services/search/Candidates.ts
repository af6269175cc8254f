import { sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { searchSegments, searchShards } from '@/backend/db/schema/search';
import { probeFor } from './filter';
import { placesOf, type Search } from './matching';
import { unpackCells, type DatedSpan } from './segments';

type ProbedSegment = DatedSpan & { id: string; sinceSeq: number; cells: Buffer; mask: string };

// A further read takes all that is left.
const SEGMENTS_PER_READ = [48, 200, 1600];

const probeName = (index: number) => sql.raw(`probe${index}`);

/** Narrows the cells that the probe before it left. A segment with none left is not probed again. */
function joinProbe(gram: number, index: number) {
  const { shardKey, mask } = probeFor(gram);
  return sql`join lateral (
    select ${mask} ${sql`& ${probeName(index - 1)}.mask`.if(index > 0)} as mask from ${searchShards}
    where segment_id = segment.id and shard = ${shardKey}::int % segment.shard_count offset 0
  ) ${probeName(index)} on bit_count(${probeName(index)}.mask) > 0`;
}

/** The cells that may hold a match, about newest first, read from the index only as far as they are asked for. */
export class Candidates {
  private waiting: DatedSpan[] = [];
  private lastRead: ProbedSegment | undefined;
  private reads = 0;
  private hasMore = true;
  private readonly latest;

  constructor(
    private readonly db: Database,
    private readonly search: Search,
  ) {
    this.latest = search.cursor ? Date.parse(search.cursor[0]) : Number.MAX_SAFE_INTEGER;
  }

  /** Empty once no cell is left that could hold a message sent at `earliest` or later. */
  async take(count: number, earliest: number) {
    for (;;) {
      this.waiting = this.waiting.filter(({ newest }) => newest >= earliest);
      const unreadUpTo = this.lastRead?.newest ?? Infinity;
      const isAllRead = !this.hasMore || unreadUpTo < earliest;
      const next = isAllRead ? this.waiting : this.waiting.filter(({ newest }) => newest >= unreadUpTo);
      if (isAllRead || next.length >= count) {
        const taken = new Set(next.sort((a, b) => b.newest - a.newest).slice(0, count));
        this.waiting = this.waiting.filter((cell) => !taken.has(cell));
        return [...taken];
      }
      await this.readSegments(SEGMENTS_PER_READ[this.reads++] ?? null);
    }
  }

  private async readSegments(limit: number | null) {
    const { search, lastRead, latest } = this;
    const { rows } = await this.db.execute<ProbedSegment>(sql`
      select id, room_id as "roomId", after_seq as "afterSeq", last_seq as "lastSeq", since_seq as "sinceSeq",
        oldest::float8, newest::float8, cells, ${probeName(search.grams.length - 1)}.mask
      from (
        select * from ${placesOf(search)} join ${searchSegments} using (room_id)
        where last_seq > since_seq and oldest <= ${latest}
          ${lastRead && sql`and (newest, id) < (${lastRead.newest}, ${lastRead.id})`}
        order by newest desc, id desc
      ) segment
      ${sql.join(search.grams.map(joinProbe), sql` `)}
      order by segment.newest desc, segment.id desc limit ${limit}
    `);
    this.lastRead = rows.at(-1);
    this.hasMore = rows.length === limit;

    for (const segment of rows) {
      for (const cell of unpackCells(segment, segment.cells, segment.mask)) {
        cell.afterSeq = Math.max(cell.afterSeq, segment.sinceSeq);
        if (cell.afterSeq < cell.lastSeq && cell.oldest <= latest) this.waiting.push(cell);
      }
    }
  }
}
