import { eq } from 'drizzle-orm';
import { onlyRow } from '@/backend/db/queries';
import { roomMembers, rooms } from '@/backend/db/schema/chat';
import { HOUR } from '@/constants/time';
import type { NewRoom, Room } from '@/types/chat';
import { requireReachable } from '../account/people';
import type { Actor, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { badRequest } from '../refusal';
import { pairKeyOf } from './gate';
import { revealRoom } from './marks';
import { readRooms } from './roomViews';

const ROOMS_PER_USER: Allowance = { name: 'new-rooms', points: 300, perMs: HOUR };

/** One other person gives the pair's direct room, which may exist already. More give a new group. */
export async function createRoom(context: ServiceContext, actor: Actor, request: NewRoom): Promise<Room> {
  const { db } = context;
  const others = request.memberIds.filter((id) => id !== actor.id);
  if (others.length === 0) throw badRequest('no_members');
  await context.limiter.spend(ROOMS_PER_USER, actor.id);
  await requireReachable(db, actor, others);

  const memberIds = [actor.id, ...others];
  const pairKey = pairKeyOf(memberIds);
  const kind =
    others.length === 1
      ? ({ type: 'direct', pairKey } as const)
      : ({ type: 'group', title: request.title, ownerId: actor.id } as const);
  const now = context.now();

  const created = await db.transaction(async (tx) => {
    // When both people start the chat at once, the second insert waits for the first and then does nothing.
    const [room] = await tx
      .insert(rooms)
      .values({ ...kind, createdBy: actor.id, lastMessageAt: now })
      .onConflictDoNothing({ target: rooms.pairKey })
      .returning();
    if (room) {
      await tx.insert(roomMembers).values(memberIds.map((userId) => ({ roomId: room.id, userId, joinedAt: now })));
    }
    return room;
  });

  if (created) {
    await context.publisher.publish(memberIds, { type: 'room.updated', roomId: created.id, rev: created.rev });
  }
  const room = onlyRow(await readRooms(db, actor, created ? eq(rooms.id, created.id) : eq(rooms.pairKey, pairKey)));
  return room.hiddenAtSeq === null ? room : { ...room, ...(await revealRoom(context, actor, room.id)) };
}
