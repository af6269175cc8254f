import { and, eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { roomMembers, rooms } from '@/backend/db/schema/chat';
import type { Reader, RoomPreferences } from '@/types/chat';
import type { Actor, ServiceContext } from '../context';
import { notFound } from '../refusal';
import { memberIdsColumn, membershipOf, requireRoom } from './gate';
import { markColumns } from './roomViews';
import { readUpTo } from './unread';

const readerColumns = { userId: roomMembers.userId, joinedSeq: roomMembers.joinedSeq, readSeq: roomMembers.readSeq };

/** Changes the actor's own state in a room, and tells their devices. */
async function changeMark(
  { db, publisher }: ServiceContext,
  actor: Actor,
  roomId: string,
  changes: PgUpdateSetSource<typeof roomMembers>,
) {
  const [changed] = await db
    .update(roomMembers)
    .set(changes)
    .from(rooms)
    .where(and(membershipOf(actor.id), eq(rooms.id, roomId)))
    .returning({ mark: markColumns, reader: readerColumns, memberIds: memberIdsColumn });
  if (!changed) throw notFound('not_a_member');
  await publisher.publish([actor.id], { type: 'room.marked', mark: changed.mark });
  return changed;
}

/** Moves the actor's mark forward to `seq`, or to the last message. */
export async function markRead(context: ServiceContext, actor: Actor, roomId: string, seq?: number) {
  const { reader, memberIds } = await changeMark(context, actor, roomId, readUpTo(seq));
  const others = memberIds.filter((id) => id !== actor.id);
  await context.publisher.publish(others, { type: 'room.seen', roomId, reader });
}

export async function listReaders({ db }: ServiceContext, actor: Actor, roomId: string): Promise<Reader[]> {
  await requireRoom(db, actor, roomId);
  return db.select(readerColumns).from(roomMembers).where(eq(roomMembers.roomId, roomId));
}

export async function setRoomPreferences(context: ServiceContext, actor: Actor, preferences: RoomPreferences) {
  const { roomId, pinned = roomMembers.pinned, muted = roomMembers.muted } = preferences;
  await changeMark(context, actor, roomId, { pinned, muted });
}

export async function hideRoom(context: ServiceContext, actor: Actor, roomId: string) {
  await changeMark(context, actor, roomId, { ...readUpTo(), pinned: false, hiddenAtSeq: sql`${rooms.lastSeq}` });
}

export async function revealRoom(context: ServiceContext, actor: Actor, roomId: string) {
  return (await changeMark(context, actor, roomId, { hiddenAtSeq: null })).mark;
}
