import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { messages, roomMembers, rooms } from '@/backend/db/schema/chat';
import { LIMITS } from '@/constants/limits';
import type { Room, RoomsPageRequest } from '@/types/chat';
import type { Page } from '@/types/fields';
import type { Actor, ServiceContext } from '../context';
import { membershipOf } from './gate';

export const markColumns = { id: roomMembers.roomId, readSeq: roomMembers.readSeq };

const roomColumns = {
  ...markColumns,
  type: rooms.type,
  title: rooms.title,
  createdBy: rooms.createdBy,
  lastMessageAt: rooms.lastMessageAt,
  lastSeq: rooms.lastSeq,
  rev: rooms.rev,
  sinceSeq: roomMembers.sinceSeq,
  memberIds: sql<string[]>`(
    select json_agg(everyone.user_id order by everyone.joined_at, everyone.user_id)
    from ${roomMembers} everyone where everyone.room_id = ${rooms.id}
  )`,
  // Counted when read, so that a send writes nothing for each member.
  unreadCount: sql<number>`(
    select count(*)::int from ${messages}
    where ${messages.roomId} = ${rooms.id} and ${messages.seq} > ${roomMembers.readSeq}
      and ${messages.senderId} <> ${roomMembers.userId} and ${messages.deletedAt} is null
  )`,
};

/** The actor's rooms that match, as the actor sees them, the latest first. */
export async function readRooms(db: Database, actor: Actor, which?: SQL, limit?: number): Promise<Room[]> {
  const query = db
    .select(roomColumns)
    .from(rooms)
    .innerJoin(roomMembers, and(membershipOf(actor.id), which))
    .orderBy(desc(rooms.lastMessageAt), desc(rooms.id));
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map((row) => ({ ...row, lastMessageAt: row.lastMessageAt.toISOString() }));
}

export async function listRooms({ db }: ServiceContext, actor: Actor, { cursor }: RoomsPageRequest) {
  const [lastMessageAt, id] = cursor ?? [];
  const older = cursor ? sql`(${rooms.lastMessageAt}, ${rooms.id}) < (${lastMessageAt}, ${id})` : undefined;
  const found = await readRooms(db, actor, older, LIMITS.roomsPerPage + 1);
  const items = found.slice(0, LIMITS.roomsPerPage);
  const last = found.length > items.length ? items.at(-1) : undefined;
  return { items, nextCursor: last ? `${last.lastMessageAt}/${last.id}` : null } satisfies Page<Room>;
}
