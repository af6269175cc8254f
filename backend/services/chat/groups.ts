import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { users } from '@/backend/db/schema/account';
import { messages, roomMembers, rooms } from '@/backend/db/schema/chat';
import { LIMITS } from '@/constants/limits';
import type { MemberRemoval, NewMembers, RoomRename } from '@/types/chat';
import { readPeople, requireReachable } from '../account/people';
import type { Actor, ServiceContext } from '../context';
import { badRequest, forbidden, notFound } from '../refusal';
import { requireRoom } from './gate';
import { changeRoom, type LockedRoom } from './LockedRoom';
import { hideRoom } from './marks';

export const renameGroup = (context: ServiceContext, actor: Actor, { roomId, title }: RoomRename) =>
  changeRoom(context, actor, roomId, async (room) => {
    room.requireGroup();
    room.requireWritable();
    if (title !== room.row.title) await room.record({ kind: 'renamed', title }, { title });
  });

async function requireOwnersColleague({ tx, row }: LockedRoom, actor: Actor) {
  const [owner] = await readPeople(tx, row.ownerId ? [row.ownerId] : []);
  if (owner?.companyId !== actor.companyId) throw forbidden('history_not_yours');
}

export const addMembers = (context: ServiceContext, actor: Actor, { roomId, memberIds, shareHistory }: NewMembers) =>
  changeRoom(context, actor, roomId, async (room) => {
    room.requireGroup();
    room.requireWritable();
    if (shareHistory) await requireOwnersColleague(room, actor);
    const { member: adder, memberIds: present } = room.access;
    const userIds = memberIds.filter((id) => !present.includes(id));
    if (userIds.length === 0) return;
    if (present.length + userIds.length > LIMITS.groupMaxMembers) throw badRequest('too_many_members');
    await requireReachable(room.tx, actor, userIds);

    const { lastSeq } = room.row;
    const sinceSeq = shareHistory ? adder.sinceSeq : lastSeq;
    const place = { roomId, joinedAt: room.now, sinceSeq, joinedSeq: lastSeq, readSeq: lastSeq };
    await room.tx.insert(roomMembers).values(userIds.map((userId) => ({ ...place, userId })));
    await room.record({ kind: 'added', userIds });
  });

/** If this member owns the group, it passes to their longest-standing colleague in it, or else member. */
export async function passOwnershipFrom(room: LockedRoom, ownerId: string) {
  if (room.row.ownerId !== ownerId) return;
  const [heir] = await room.tx
    .select({ id: users.id })
    .from(roomMembers)
    .innerJoin(users, eq(users.id, roomMembers.userId))
    .where(eq(roomMembers.roomId, room.row.id))
    .orderBy(
      sql`${users.deactivatedAt} is not null`,
      sql`${users.id} = ${ownerId}`,
      sql`${users.companyId} is distinct from (select owner.company_id from ${users} owner where owner.id = ${ownerId})`,
      roomMembers.joinedSeq,
      roomMembers.userId,
    )
    .limit(1);
  if (heir && heir.id !== ownerId) await room.record({ kind: 'newOwner', userIds: [heir.id] }, { ownerId: heir.id });
}

const dropMember = ({ tx, row }: LockedRoom, userId: string) =>
  tx.delete(roomMembers).where(and(eq(roomMembers.roomId, row.id), eq(roomMembers.userId, userId)));

/** The successor takes the member's place: what they could see, what they had not read, and the group if it is theirs. */
export async function passPlaceTo(room: LockedRoom, successorId: string) {
  const { roomId, userId, sinceSeq, readSeq } = room.access.member;
  await room.tx
    .insert(roomMembers)
    .values({ roomId, userId: successorId, joinedAt: room.now, joinedSeq: room.row.lastSeq, sinceSeq, readSeq })
    .onConflictDoUpdate({
      target: [roomMembers.roomId, roomMembers.userId],
      set: { sinceSeq: sql`least(${roomMembers.sinceSeq}, ${sinceSeq})` },
    });
  await dropMember(room, userId);
  const ownerId = room.row.ownerId === userId ? successorId : room.row.ownerId;
  await room.record({ kind: 'handedOver', userIds: [successorId] }, { ownerId });
}

async function deleteGroup(room: LockedRoom) {
  const { tx, row, access } = room;
  await room.advance();
  room.askToCatchUp(access.memberIds);
  const withFiles = await tx
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.roomId, row.id), isNotNull(messages.attachment)));
  await room.releaseFilesOf(withFiles.map(({ id }) => id));
  await tx.delete(rooms).where(eq(rooms.id, row.id));
}

/** The last to leave takes the group with them. */
export async function leaveGroup(room: LockedRoom) {
  const { member, memberIds } = room.access;
  if (memberIds.length === 1) return deleteGroup(room);
  await dropMember(room, member.userId);
  await room.record({ kind: 'left' });
  await passOwnershipFrom(room, member.userId);
}

export async function leaveRoom(context: ServiceContext, actor: Actor, roomId: string) {
  const { room } = await requireRoom(context.db, actor, roomId);
  await (room.type === 'direct' ? hideRoom(context, actor, roomId) : changeRoom(context, actor, roomId, leaveGroup));
}

export const removeMember = (context: ServiceContext, actor: Actor, { roomId, userId }: MemberRemoval) =>
  changeRoom(context, actor, roomId, async (room) => {
    if (room.row.ownerId !== actor.id) throw forbidden();
    if (!room.access.memberIds.includes(userId)) throw notFound();
    if (userId === actor.id) return leaveGroup(room);
    await dropMember(room, userId);
    await room.record({ kind: 'removed', userIds: [userId] });
  });
