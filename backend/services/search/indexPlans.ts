import { sql } from 'drizzle-orm';
import { messages, rooms } from '@/backend/db/schema/chat';
import { searchProgress, searchSegments } from '@/backend/db/schema/search';
import { DAY, MINUTE, SECOND } from '@/constants/time';
import { revisionsOf } from '@/types/chat';
import type { ServiceContext } from '../context';
import type { Span } from './segments';

/** Fewer new messages than this make no segment, and stay in the room's tail. */
export const MIN_SEGMENT = 16;
const MAX_SEGMENT = 2048;
// New messages take in an earlier segment of about their own size, so a room has few segments and a message is
// indexed only a few times.
const MERGE_RATIO = 1.5;
// A search pays as much for a small segment as for a large one, so one of up to this size is always taken in.
const SMALL_SEGMENT = 128;
// A busy room waits for a pause or a full segment, so at the peak each message is indexed only once.
const PAUSE_MS = 2 * SECOND;
// A tail is written anew each time, so it waits until the talk is over.
export const SETTLED_AFTER_MS = MINUTE;
// Most of a person's rooms fall silent in time. Merged into the fewest segments, they add little to a search.
export const DORMANT_AFTER_MS = 7 * DAY;
// Planning for every room of a large server, as when the index is rebuilt, would leave a run no time to index any.
export const ROOMS_PER_PLAN = 1000;

type HeldSegment = Span & { id: number; isStale: boolean };
type DueRoom = {
  roomId: string;
  lastSeq: number;
  rev: number;
  indexedSeq: number;
  isDormant: boolean;
  segments: HeldSegment[];
};

export type IndexPlan = {
  progress: typeof searchProgress.$inferSelect;
  spans: Span[];
  tail: Span;
  replacedIds: number[];
  leavesBacklog: boolean;
};

export const sizeOf = ({ afterSeq, lastSeq }: Span) => lastSeq - afterSeq;

function planFor(room: DueRoom): IndexPlan {
  const { roomId, indexedSeq, isDormant, segments } = room;
  // A tail alone is cheaper to search than a segment.
  const isGrowing = (isDormant && indexedSeq > 0) || room.lastSeq - indexedSeq >= MIN_SEGMENT;
  const seq = isGrowing ? Math.min(room.lastSeq, indexedSeq + MAX_SEGMENT) : indexedSeq;

  const growth = { roomId, afterSeq: indexedSeq, lastSeq: seq };
  for (const earlier of segments.toReversed()) {
    const isWorthMerging = isDormant || sizeOf(earlier) <= Math.max(SMALL_SEGMENT, MERGE_RATIO * sizeOf(growth));
    if (!isGrowing || !isWorthMerging || seq - earlier.afterSeq > MAX_SEGMENT) break;
    growth.afterSeq = earlier.afterSeq;
  }

  const merged = segments.filter(({ afterSeq }) => afterSeq >= growth.afterSeq);
  const stale = segments.filter(({ afterSeq, isStale }) => isStale && afterSeq < growth.afterSeq);
  const rebuilt = stale.map(({ afterSeq, lastSeq }) => ({ roomId, afterSeq, lastSeq }));
  const leavesBacklog = room.lastSeq - seq >= MIN_SEGMENT;
  const tail = { roomId, afterSeq: seq, lastSeq: leavesBacklog ? seq : room.lastSeq };
  return {
    progress: {
      roomId,
      seq,
      rev: room.rev,
      revisions: revisionsOf(room),
      compacted: isDormant,
      tailSize: sizeOf(tail),
    },
    spans: isGrowing ? [...rebuilt, growth] : rebuilt,
    tail,
    replacedIds: [...stale, ...merged].map(({ id }) => id),
    leavesBacklog,
  };
}

/** The next step for each room that has enough new messages or a change among those indexed, or has fallen silent. */
export async function planIndexing({ db, now }: ServiceContext) {
  const isSilentFor = (ms: number) => sql`room.last_message_at < ${new Date(now().getTime() - ms)}`;
  const isDormant = isSilentFor(DORMANT_AFTER_MS);
  const { rows } = await db.execute<DueRoom>(sql`
    select room.id as "roomId", room.last_seq as "lastSeq", room.rev, coalesce(progress.seq, 0) as "indexedSeq",
      ${isDormant} as "isDormant", (
      with reworded as materialized (
        select seq from ${messages}
        where room_id = room.id and revised and rev > progress.rev and (deleted_at is not null or extras ? 'editedAt')
      ), segment as (
        select id, room_id as "roomId", after_seq as "afterSeq", last_seq as "lastSeq",
          exists (select from reworded where seq > after_seq and seq <= held.last_seq) as "isStale"
        from ${searchSegments} held where room_id = room.id
      )
      select coalesce(json_agg(segment order by "afterSeq"), '[]') from segment
      where "isStale" or "afterSeq" > progress.seq - ${MAX_SEGMENT}
    ) as segments
    from ${rooms} room left join ${searchProgress} progress on progress.room_id = room.id
    where room.last_seq - coalesce(progress.seq, 0) >=
        case when ${isSilentFor(PAUSE_MS)} then ${MIN_SEGMENT}::int else ${MAX_SEGMENT} end
      or room.rev - room.last_seq <> progress.revisions
      or ${isSilentFor(SETTLED_AFTER_MS)} and room.last_seq > coalesce(progress.seq + progress.tail_size, 0)
      or ${isDormant} and not progress.compacted
    -- Sorting by both tables keeps the limit from turning one pass over them into a look-up for each room.
    order by (room.last_message_at, progress.seq) desc limit ${ROOMS_PER_PLAN}
  `);
  return rows.map(planFor);
}
