import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '@/backend/db/database';
import { roomMembers, rooms } from '@/backend/db/schema/chat';
import type { Actor } from '../context';
import { notFound } from '../refusal';

/** Joins a room to this person's place in it, and so drops the rooms that they are not in. */
export const membershipOf = (userId: string) => and(eq(roomMembers.roomId, rooms.id), eq(roomMembers.userId, userId));

/** Fetches and authorises together: another's room and a missing one look the same. */
export async function requireRoom(db: Database, actor: Actor, roomId: string) {
  const [found] = await db
    .select({ room: rooms, member: roomMembers })
    .from(rooms)
    .innerJoin(roomMembers, membershipOf(actor.id))
    .where(eq(rooms.id, roomId));
  if (!found) throw notFound('not_a_member');
  return found;
}

/** Everyone who is in a room with this person, the person included. */
export async function chatPartnerIds(db: Database, userId: string) {
  const partners = alias(roomMembers, 'partners');
  const rows = await db
    .selectDistinct({ id: partners.userId })
    .from(roomMembers)
    .innerJoin(partners, eq(partners.roomId, roomMembers.roomId))
    .where(eq(roomMembers.userId, userId));
  return rows.map(({ id }) => id);
}
