import { and, eq } from 'drizzle-orm';
import { roomMembers, rooms } from '@/backend/db/schema/chat';
import type { ServiceContext } from '../context';
import { Refusal } from '../refusal';
import { membershipOf } from './gate';
import { leaveGroup, passOwnershipFrom } from './groups';
import { withLockedRoom } from './LockedRoom';

/**
 * Call this once a member's deactivation or deletion is committed. Their groups get a new owner and their messages
 * stay. Someone deactivated keeps their place in each group, to return to or to hand over; someone deleted leaves.
 */
export async function departFromChats(context: ServiceContext, userId: string, how: 'deactivated' | 'deleted') {
  const isForGood = how === 'deleted';
  const groups = await context.db
    .select({ id: rooms.id })
    .from(rooms)
    .innerJoin(roomMembers, membershipOf(userId))
    .where(and(eq(rooms.type, 'group'), isForGood ? undefined : eq(rooms.ownerId, userId)));

  for (const { id } of groups) {
    try {
      await withLockedRoom(context, userId, id, (room) =>
        isForGood ? leaveGroup(room) : passOwnershipFrom(room, userId),
      );
    } catch (error) {
      const wasRemovedMeanwhile = error instanceof Refusal && error.reason === 'not_a_member';
      if (!wasRemovedMeanwhile) throw error;
    }
  }
}
