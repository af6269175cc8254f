import { and, eq, getTableColumns, gt, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '@/backend/db/database';
import { isAnyId, preparedOnce } from '@/backend/db/queries';
import { blocks, users } from '@/backend/db/schema/account';
import { messages, roomMembers, rooms } from '@/backend/db/schema/chat';
import { companies } from '@/backend/db/schema/company';
import type { ReadOnlyReason } from '@/types/chat';
import type { Actor } from '../context';
import { notFound } from '../refusal';

/** Joins a room to this person's place in it, and so drops the rooms that they are not in. */
export const membershipOf = (userId: string | SQLWrapper) =>
  and(eq(roomMembers.roomId, rooms.id), eq(roomMembers.userId, userId));

export const pairKeyOf = (memberIds: string[]) => memberIds.toSorted().join();

/** Why a member may not write in a room. `not_delivered` is for someone who was blocked, and does not say so. */
export type WritingBar = ReadOnlyReason | 'not_delivered';

/** The one statement of who may write where: a `WritingBar`, or null. */
export function writingBar(room: { id: SQLWrapper; pairKey: SQLWrapper }, writerId: SQLWrapper) {
  const hasBlocked = (blocker: SQLWrapper, blocked: SQLWrapper) =>
    sql`(select true from ${blocks} where blocker_id = ${blocker}.id and blocked_id = ${blocked}.id)`;

  return sql<WritingBar | null>`(
    select case
      when writer.deactivated_at is not null then 'not_delivered'
      when not (select external_chat from ${companies} where id = writer.company_id) and exists (
        select from ${roomMembers} place join ${users} other on other.id = place.user_id
        where place.room_id = ${room.id} and other.company_id <> writer.company_id
      ) then 'external_chat_off'
      when ${room.pairKey} is not null then (
        select case
          when partner.deactivated_at is not null or partner.company_id is null then 'partner_gone'
          when ${hasBlocked(sql`writer`, sql`partner`)} then 'partner_blocked'
          when ${hasBlocked(sql`partner`, sql`writer`)} then 'not_delivered'
        end
        from ${users} partner where partner.id = btrim(replace(${room.pairKey}, writer.id::text, ''), ',')::uuid
      )
    end
    from ${users} writer where writer.id = ${writerId}
  )`;
}

/** For a query on `rooms`: its members, the longest-standing first. */
export const memberIdsColumn = sql<string[]>`(
  select json_agg(everyone.user_id order by everyone.joined_seq, everyone.user_id)
  from ${roomMembers} everyone where everyone.room_id = ${rooms.id}
)`;

const roomOfMember = preparedOnce((db) =>
  db
    .select({
      room: rooms,
      member: roomMembers,
      memberIds: memberIdsColumn,
      bar: writingBar(rooms, roomMembers.userId),
    })
    .from(rooms)
    .innerJoin(roomMembers, membershipOf(sql.placeholder('userId')))
    .where(eq(rooms.id, sql.placeholder('roomId')))
    .prepare('room_of_member'),
);

/** Fetches and authorises together: another's room and a missing one look the same. */
export async function requireRoom(db: Database, actor: Pick<Actor, 'id'>, roomId: string) {
  const [found] = await roomOfMember(db).execute({ userId: actor.id, roomId });
  if (!found) throw notFound('not_a_member');
  return found;
}

export type RoomAccess = Awaited<ReturnType<typeof requireRoom>>;

/** Of these messages, the ones in the actor's rooms, from the part of each that they may see. */
const selectReadable = (db: Database, actor: Actor, ids: string[]) =>
  db
    .select(getTableColumns(messages))
    .from(messages)
    .innerJoin(roomMembers, and(eq(roomMembers.roomId, messages.roomId), eq(roomMembers.userId, actor.id)))
    .where(and(isAnyId(messages.id, ids), gt(messages.seq, roomMembers.sinceSeq)));

export async function requireMessage(db: Database, actor: Actor, id: string) {
  const [message] = await selectReadable(db, actor, [id]);
  if (!message) throw notFound();
  return message;
}

export const readableMessageIds = async (db: Database, actor: Actor, ids: string[]) =>
  (await selectReadable(db, actor, ids)).map(({ id }) => id);

/** Everyone who is in a room with this person, the person included. */
export function selectChatPartners(db: Database, userId: string | SQLWrapper) {
  const partners = alias(roomMembers, 'partners');
  return db
    .selectDistinct({ id: partners.userId })
    .from(roomMembers)
    .innerJoin(partners, eq(partners.roomId, roomMembers.roomId))
    .where(eq(roomMembers.userId, userId));
}

export const chatPartnerIds = async (db: Database, userId: string) =>
  (await selectChatPartners(db, userId)).map(({ id }) => id);
