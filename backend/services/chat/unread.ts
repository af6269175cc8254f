import { and, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId, preparedOnce } from '@/backend/db/queries';
import { messages, roomMembers, rooms } from '@/backend/db/schema/chat';
import { membershipOf } from './gate';

/** The most messages of a room that counting its unread ones has to look at. */
const MAX_UNTALLIED = 20;

const { userId, readSeq, talliedSeq, talliedOwn } = roomMembers;
const untalliedAfter = sql`greatest(${readSeq}, ${talliedSeq})`;

// The sender is a filter, not a condition, or the planner might walk all that this member ever sent.
const ownAfterMark = sql`(${talliedOwn} + (
  select count(*) filter (where sender_id = ${userId})
  from ${messages} where room_id = ${rooms.id} and seq > ${untalliedAfter}
))`;

/**
 * For a query on `rooms` joined to a member. `seq` has no gaps, so this subtracts what does not count from all that
 * follows the mark. A send therefore writes nothing for each member, and a long backlog is not walked again.
 */
export const unreadCountColumn = sql<number>`(${rooms.lastSeq} - ${readSeq} - ${ownAfterMark} - (
  select count(*) from ${messages} where room_id = ${rooms.id} and seq > ${readSeq} and sender_id <> ${userId}
    and (deleted_at is not null or notice is not null)
))::int`;

function tally(db: Database, among?: SQL) {
  const memberId = sql.placeholder('memberId');
  const backlogs = db
    .select({ id: rooms.id })
    .from(rooms)
    .innerJoin(roomMembers, and(membershipOf(memberId), among))
    .where(sql`${rooms.lastSeq} - ${untalliedAfter} > ${MAX_UNTALLIED}`)
    .for('no key update', { of: roomMembers, skipLocked: true });
  return db
    .update(roomMembers)
    .set({ talliedOwn: ownAfterMark, talliedSeq: sql`${rooms.lastSeq}` })
    .from(rooms)
    .where(and(membershipOf(memberId), sql`${roomMembers.roomId} = any(array${backlogs})`));
}

const tallyAll = preparedOnce((db) => tally(db).prepare('tally_backlogs'));
const tallySome = preparedOnce((db) =>
  tally(db, isAnyId(roomMembers.roomId, sql.placeholder('roomIds'))).prepare('tally_some_backlogs'),
);

/** Notes how much of each long backlog the member wrote. A message's sender never changes, so the note stays true. */
export const tallyBacklogs = (db: Database, memberId: string, roomIds?: string[]) =>
  roomIds ? tallySome(db).execute({ memberId, roomIds }) : tallyAll(db).execute({ memberId });

/** The columns that move a mark forward to `seq`, or to the last message. The tally began at the old mark, so it goes. */
export const readUpTo = (seq?: number) => ({
  readSeq: sql`greatest(${readSeq}, least(${seq ?? null}::bigint, ${rooms.lastSeq}))`,
  talliedSeq: 0,
  talliedOwn: 0,
});
