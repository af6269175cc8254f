import { inArray, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { messages, rooms } from '@/backend/db/schema/chat';
import { searchProgress, searchSegments, searchShards, searchTails, SHARD_BITS } from '@/backend/db/schema/search';
import { SECOND } from '@/constants/time';
import type { ServiceContext } from '../context';
import { FILE_NAME, WHOLE_MESSAGE } from './fields';
import { asBitString } from './filter';
import { planIndexing, ROOMS_PER_PLAN, sizeOf, type IndexPlan } from './indexPlans';
import { buildSegment, IS_IN_SPAN, type BuiltSegment, type Entry, type Span } from './segments';
import { buildTail } from './tails';

export const INDEX_EVERY_MS = 3 * SECOND;
// A backlog is worked off over many runs, so that a server which is stopping never waits long for one.
const RUN_FOR_MS = 2.5 * SECOND;
const BATCH_MESSAGES = 2000;

/** Those of the spans that have messages, each with its own. */
async function readSpans(db: Database, spans: Span[]) {
  const { rows } = await db.execute<Span & { entries: Entry[] }>(sql`
    select * from json_to_recordset(${JSON.stringify(spans)}::json) as span("roomId" uuid, "afterSeq" int, "lastSeq" int),
      lateral (
        select json_agg(json_build_array(
          seq, (date_part('epoch', sent_at) * 1000)::bigint, ${WHOLE_MESSAGE.text}, ${FILE_NAME.text}
        ) order by seq) as entries
        from ${messages} where ${IS_IN_SPAN} having count(*) > 0
      ) found
  `);
  return rows;
}

async function buildSegments(db: Database, spans: Span[]) {
  const built: BuiltSegment[] = [];
  for (const { entries, ...span } of await readSpans(db, spans)) built.push(await buildSegment(span, entries));
  return built;
}

async function insertSegments(db: Database, built: BuiltSegment[]) {
  if (built.length === 0) return;
  const inserted = await db
    .insert(searchSegments)
    .values(built.map(({ row }) => row))
    .returning({ id: searchSegments.id });
  const filters = built.map(({ filter }, index) => sql`(${inserted[index]?.id}::bigint, ${asBitString(filter)})`);
  await db.execute(sql`
    insert into ${searchShards} (segment_id, shard, slots)
    select id, shard, substring(bits from shard * ${SHARD_BITS} + 1 for ${SHARD_BITS})
    from (values ${sql.join(filters, sql`, `)}) segment(id, bits), generate_series(0, length(bits) / ${SHARD_BITS} - 1) shard
  `);
}

/** False if one is gone or being deleted. Waiting for that deletion, which needs the index's rows, could deadlock. */
async function keepFromDeletion(tx: Database, roomIds: string[]) {
  const kept = await tx
    .select({ id: rooms.id })
    .from(rooms)
    .where(isAnyId(rooms.id, roomIds))
    .for('key share', { skipLocked: true });
  return kept.length === roomIds.length;
}

async function carryOut(db: Database, plans: IndexPlan[]) {
  const spans = plans.flatMap((plan) => plan.spans);
  const tailSpans = plans.map((plan) => plan.tail);
  const roomIds = plans.map((plan) => plan.progress.roomId);
  const replacedIds = plans.flatMap((plan) => plan.replacedIds);
  const built = await buildSegments(db, spans);
  const tails = (await readSpans(db, tailSpans)).map(buildTail);
  await db.transaction(async (tx) => {
    if (!(await keepFromDeletion(tx, roomIds))) return; // The other rooms are planned again.
    await tx.delete(searchSegments).where(inArray(searchSegments.id, replacedIds));
    await insertSegments(tx, built);
    await tx.delete(searchTails).where(isAnyId(searchTails.roomId, roomIds));
    if (tails.length > 0) await tx.insert(searchTails).values(tails);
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
          tailSize: sql`excluded.tail_size`,
        },
      });
  });
}

function takeBatch(plans: IndexPlan[]) {
  let size = 0;
  const last = plans.findIndex(
    ({ spans, tail }) => (size += [...spans, tail].reduce((sum, span) => sum + sizeOf(span), 1)) >= BATCH_MESSAGES,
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
