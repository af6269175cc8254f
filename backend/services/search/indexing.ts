import { inArray, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { messages } from '@/backend/db/schema/chat';
import { CELLS, searchProgress, searchSegments, searchShards, SLOTS } from '@/backend/db/schema/search';
import { SECOND } from '@/constants/time';
import type { ServiceContext } from '../context';
import { FILE_NAME, WHOLE_MESSAGE } from './fields';
import { SHARD_BYTES } from './filter';
import { planIndexing, ROOMS_PER_PLAN, sizeOf, type IndexPlan } from './indexPlans';
import { buildSegment, IS_IN_SPAN, type BuiltSegment, type Entry, type Span } from './segments';

export const INDEX_EVERY_MS = 3 * SECOND;
// A backlog is worked off over many runs, so that a server which is stopping never waits long for one.
const RUN_FOR_MS = 2.5 * SECOND;
const BATCH_MESSAGES = 2000;

async function buildSegments(db: Database, spans: Span[]) {
  const { rows } = await db.execute<Span & { entries: Entry[] | null }>(sql`
    select span.*, (
      select json_agg(json_build_array(
        seq, (date_part('epoch', sent_at) * 1000)::bigint, ${WHOLE_MESSAGE.text}, ${FILE_NAME.text}
      ) order by seq)
      from ${messages} where ${IS_IN_SPAN}
    ) as entries
    from json_to_recordset(${JSON.stringify(spans)}::json) as span("roomId" uuid, "afterSeq" int, "lastSeq" int)
  `);
  const built: BuiltSegment[] = [];
  for (const { entries, ...span } of rows) if (entries) built.push(await buildSegment(span, entries));
  return built;
}

async function insertSegments(db: Database, built: BuiltSegment[]) {
  if (built.length === 0) return;
  const inserted = await db
    .insert(searchSegments)
    .values(built.map(({ row }) => row))
    .returning({ id: searchSegments.id, shardCount: searchSegments.shardCount });
  const segmentIds = inserted.flatMap(({ id, shardCount }) => Array<number>(shardCount).fill(id));
  const shards = inserted.flatMap(({ shardCount }) => [...Array(shardCount).keys()]);
  const filters = Buffer.concat(built.map(({ filter }) => filter));

  const bytes = sql`substring(${filters}::bytea from (place::int - 1) * ${SHARD_BYTES} + 1 for ${SHARD_BYTES})`;
  await db.execute(sql`
    insert into ${searchShards} (segment_id, shard, slots)
    select segment_id, shard, ('x' || encode(${bytes}, 'hex'))::${sql.raw(`bit(${SLOTS * CELLS})`)}
    from unnest(${sql.param(segmentIds)}::bigint[], ${sql.param(shards)}::int[])
      with ordinality as piece(segment_id, shard, place)
  `);
}

async function carryOut(db: Database, plans: IndexPlan[]) {
  const spans = plans.flatMap((plan) => plan.spans);
  const replacedIds = plans.flatMap((plan) => plan.replacedIds);
  const built = await buildSegments(db, spans);
  await db.transaction(async (tx) => {
    await tx.delete(searchSegments).where(inArray(searchSegments.id, replacedIds));
    await insertSegments(tx, built);
    await tx
      .insert(searchProgress)
      .values(plans.map(({ progress }) => progress))
      .onConflictDoUpdate({
        target: searchProgress.roomId,
        set: {
          seq: sql`excluded.seq`,
          rev: sql`excluded.rev`,
          revisions: sql`excluded.revisions`,
          compacted: sql`excluded.compacted`,
        },
      });
  });
}

function takeBatch(plans: IndexPlan[]) {
  let size = 0;
  const last = plans.findIndex(
    ({ spans }) => (size += spans.reduce((sum, span) => sum + sizeOf(span), 1)) >= BATCH_MESSAGES,
  );
  return plans.splice(0, last < 0 ? plans.length : last + 1);
}

/** Brings the index closer to the messages. Searches are right however far behind it is; they are only slower. */
export async function advanceSearchIndex(context: ServiceContext) {
  const deadline = performance.now() + RUN_FOR_MS;
  let hasBacklog = true;
  while (hasBacklog && performance.now() < deadline) {
    const plans = await planIndexing(context);
    hasBacklog = plans.length === ROOMS_PER_PLAN || plans.some(({ leavesBacklog }) => leavesBacklog);
    while (plans.length > 0 && performance.now() < deadline) await carryOut(context.db, takeBatch(plans));
  }
}
