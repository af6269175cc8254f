import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId, isoText } from '@/backend/db/queries';
import { roomMembers, rooms } from '@/backend/db/schema/chat';
import { LIMITS } from '@/constants/limits';
import type { Room, RoomsPageRequest } from '@/types/chat';
import type { Actor, ServiceContext } from '../context';
import { cutPage } from '../pages';
import { memberIdsColumn, membershipOf, writingBar } from './gate';
import { tallyBacklogs, unreadCountColumn } from './unread';

export const markColumns = {
  id: roomMembers.roomId,
  readSeq: roomMembers.readSeq,
  pinned: roomMembers.pinned,
  muted: roomMembers.muted,
  hiddenAtSeq: roomMembers.hiddenAtSeq,
  // To someone who was blocked, the room looks as it always did.
  readOnly: sql<Room['readOnly']>`nullif(${writingBar(rooms, roomMembers.userId)}, 'not_delivered')`,
};

export const roomColumns = {
  ...markColumns,
  type: rooms.type,
  title: rooms.title,
  createdBy: rooms.createdBy,
  lastMessageAt: isoText(rooms.lastMessageAt),
  lastSeq: rooms.lastSeq,
  rev: rooms.rev,
  sinceSeq: roomMembers.sinceSeq,
  ownerId: rooms.ownerId,
  memberIds: memberIdsColumn,
  unreadCount: unreadCountColumn,
};

const LATEST_FIRST = [desc(rooms.lastMessageAt), desc(rooms.id)];

/** The actor's rooms that match, as the actor sees them, the latest first. */
export const readRooms = (db: Database, actor: Actor, which: SQL | undefined, limit = 1): Promise<Room[]> =>
  db
    .select(roomColumns)
    .from(rooms)
    .innerJoin(roomMembers, and(membershipOf(actor.id), which))
    .orderBy(...LATEST_FIRST)
    .limit(limit);

export async function listRooms({ db }: ServiceContext, actor: Actor, { cursor }: RoomsPageRequest) {
  const [lastMessageAt, id] = cursor ?? [];
  const older = cursor ? sql`(${rooms.lastMessageAt}, ${rooms.id}) < (${lastMessageAt}, ${id})` : undefined;
  const isListed = sql`${roomMembers.hiddenAtSeq} is distinct from ${rooms.lastSeq}`;
  // Choosing the page first makes this the only step that looks at all of the actor's rooms.
  const found = await db
    .select({ id: rooms.id, lastMessageAt: roomColumns.lastMessageAt })
    .from(rooms)
    .innerJoin(roomMembers, and(membershipOf(actor.id), isListed, older))
    .orderBy(...LATEST_FIRST)
    .limit(LIMITS.roomsPerPage + 1);
  const { items, nextCursor } = cutPage(found, LIMITS.roomsPerPage, (last) => `${last.lastMessageAt}/${last.id}`);
  const roomIds = items.map((room) => room.id);

  await tallyBacklogs(db, actor.id, roomIds);
  return { items: await readRooms(db, actor, isAnyId(roomMembers.roomId, roomIds), roomIds.length), nextCursor };
}
