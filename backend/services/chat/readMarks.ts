import { and, eq, sql } from 'drizzle-orm';
import { roomMembers, rooms } from '@/backend/db/schema/chat';
import type { Actor, ServiceContext } from '../context';
import { notFound } from '../refusal';
import { membershipOf } from './gate';
import { markColumns } from './roomViews';

/** Moves the actor's mark forward to `seq`, or to the last message, and tells their other devices. */
export async function markRead({ db, publisher }: ServiceContext, actor: Actor, roomId: string, seq?: number) {
  const [mark] = await db
    .update(roomMembers)
    .set({ readSeq: sql`greatest(${roomMembers.readSeq}, least(${seq ?? null}::bigint, ${rooms.lastSeq}))` })
    .from(rooms)
    .where(and(membershipOf(actor.id), eq(rooms.id, roomId)))
    .returning(markColumns);
  if (!mark) throw notFound('not_a_member');
  await publisher.publish([actor.id], { type: 'room.marked', mark });
}
