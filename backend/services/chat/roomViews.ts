import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isoText } from '@/backend/db/queries';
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

/** The actor's rooms that match, as the actor sees them, the latest first. */
export const readRooms = (db: Database, actor: Actor, which: SQL | undefined, limit = 1): Promise<Room[]> =>
  db
    .select(roomColumns)
    .from(rooms)
    .innerJoin(roomMembers, and(membershipOf(actor.id), which))
    .orderBy(desc(rooms.lastMessageAt), desc(rooms.id))
    .limit(limit);

export async function listRooms({ db }: ServiceContext, actor: Actor, { cursor }: RoomsPageRequest) {
  const [lastMessageAt, id] = cursor ?? [];
  const older = cursor ? sql`(${rooms.lastMessageAt}, ${rooms.id}) < (${lastMessageAt}, ${id})` : undefined;
  const isListed = sql`${roomMembers.hiddenAtSeq} is distinct from ${rooms.lastSeq}`;
  await tallyBacklogs(db, actor.id);
  const found = await readRooms(db, actor, and(isListed, older), LIMITS.roomsPerPage + 1);
  return cutPage(found, LIMITS.roomsPerPage, (last) => `${last.lastMessageAt}/${last.id}`);
}
