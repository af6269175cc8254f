import { sql, type SQL } from 'drizzle-orm';
import { searchSegments, searchShards } from '@/backend/db/schema/search';
import { probeFor } from './filter';
import { CELL_COUNT, CELL_SPAN } from './segments';

/** For a query with `place`: its rooms' segments that may hold a message sent by `latest`, newest first. */
export const segmentsUpTo = (latest: number) => sql`
  select id, newest, shard_count, width, since_seq from place join ${searchSegments} using (room_id)
  where last_seq > since_seq and oldest <= ${latest}
  order by newest desc`;

const probeName = (index: number) => sql.raw(`probe${index}`);

/** Narrows the cells that the probe before it left. A segment with none left is not probed again. */
function joinProbe(gram: number, index: number) {
  const { shardKey, mask } = probeFor(gram);
  return sql`join lateral (
    select ${mask} ${sql`& ${probeName(index - 1)}.mask`.if(index > 0)} as mask from ${searchShards}
    where segment_id = segment.id and shard = ${shardKey}::int % segment.shard_count offset 0
  ) ${probeName(index)} on bit_count(${probeName(index)}.mask) > 0`;
}

/** For a row of `segment`: a bit for each cell that may have all of the grams, or null if none may. */
export const maskFor = (grams: number[]) =>
  sql`(select ${probeName(grams.length - 1)}.mask from (select) start ${sql.join(grams.map(joinProbe), sql` `)})`;

/** The cells that the masks of these segments leave, as dated spans. Few have any, so only they are read whole. */
export const cellsOf = (segments: SQL, latest: number) => sql`
  select * from (
    select ${CELL_SPAN}
    from (select id, since_seq, mask from (${segments}) segment where mask is not null) passed,
      lateral (select * from ${searchSegments} where id = passed.id offset 0) segment,
      generate_series(0, ${CELL_COUNT} - 1) cell
    where get_bit(mask, cell) = 1
    offset 0
  ) cell where oldest <= ${latest}`;
