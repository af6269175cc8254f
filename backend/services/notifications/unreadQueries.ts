import { sql } from 'drizzle-orm';
import { blocks } from '@/backend/db/schema/account';
import { messages, roomMembers, rooms } from '@/backend/db/schema/chat';
import { unreadChecks } from '@/backend/db/schema/notifications';
import { DAY, MINUTE } from '@/constants/time';
import type { ServiceContext } from '../context';

const UNREAD_FOR_MS = 10 * MINUTE;
/** Ends the tries for an address that the mail server never takes. */
const STALE_AFTER_MS = 3 * DAY;
const QUOTED_IN_EACH_ROOM = 5;

const ago = ({ now }: ServiceContext, milliseconds: number) => new Date(now().getTime() - milliseconds).toISOString();

/** The one statement of when a `message` in a `room` calls for a mail to a `member`. */
const callsForMail = (context: ServiceContext) => sql`
  message.seq > greatest(member.read_seq, member.since_seq, member.mailed_seq)
  and message.sender_id <> member.user_id and message.deleted_at is null and message.notice is null
  and message.sent_at > ${ago(context, STALE_AFTER_MS)}
  and (room.type = 'direct' or message.extras -> 'mentionIds' ? member.user_id::text)
  and not member.muted
  and not exists (select from ${blocks} where blocker_id = member.user_id and blocked_id = message.sender_id)
  -- After a mail, the room is silent until the member has read that far.
  and (member.mailed_seq <= member.read_seq or not exists (
    select from ${messages} mailed
    where mailed.room_id = room.id and mailed.seq > member.read_seq and mailed.seq <= member.mailed_seq
      and mailed.sender_id <> member.user_id and mailed.deleted_at is null and mailed.notice is null
  ))`;

type DueRoom = { roomId: string; dueSeq: number; awaited: { userId: string; firstSeq: number }[] };

/**
 * The rooms whose messages up to `dueSeq` have newly become old enough, with who has left one of them unread. A room
 * with nothing new costs one comparison, and a checked message is not read again.
 */
export async function findDueRooms(context: ServiceContext) {
  const { rows } = await context.db.execute<DueRoom>(sql`
    with active as materialized (
      select id, type, coalesce(checked_seq, 0) as checked_seq, coalesce((
        select seq - 1 from ${messages}
        where room_id = rooms.id and seq > coalesce(checked_seq, 0) and sent_at > ${ago(context, UNREAD_FOR_MS)}
        order by seq limit 1
      ), last_seq) as due_seq
      from ${rooms} left join ${unreadChecks} checks on checks.room_id = rooms.id
      where last_seq > coalesce(checked_seq, 0)
    )
    select id as "roomId", due_seq as "dueSeq", to_json(array(
      select json_build_object('userId', member.user_id, 'firstSeq', min(message.seq))
      from ${messages} message join ${roomMembers} member on member.room_id = room.id
      where message.room_id = room.id and message.seq > room.checked_seq and message.seq <= room.due_seq
        and (room.type = 'direct' or message.extras ? 'mentionIds') and ${callsForMail(context)}
      group by member.user_id
    )) as awaited
    from active room where due_seq > checked_seq`);
  return rows;
}

export async function recordChecks({ db }: ServiceContext, checks: (typeof unreadChecks.$inferSelect)[]) {
  // The lock keeps a room from being deleted meanwhile. Sends do not wait for it.
  await db.execute(sql`
    insert into ${unreadChecks} (room_id, checked_seq)
    select id, "checkedSeq"
    from json_to_recordset(${JSON.stringify(checks)}::json) as checked("roomId" uuid, "checkedSeq" int)
    join ${rooms} on id = "roomId" for key share of rooms skip locked
    on conflict (room_id) do update set checked_seq = excluded.checked_seq`);
}

export type UnreadRoom = {
  roomId: string;
  kind: 'direct' | 'mention';
  title: string | null;
  mailedSeq: number;
  isDue: boolean;
  /** Of the messages that call for a mail: the last, how many they are, and the first few. */
  lastSeq: number;
  count: number;
  quotedIds: string[];
};

/** All that one person's mail should speak of. Younger messages come along, so that no second mail follows at once. */
export async function findUnreadRooms(context: ServiceContext, userId: string) {
  const { rows } = await context.db.execute<UnreadRoom>(sql`
    select room.id as "roomId", case room.type when 'direct' then 'direct' else 'mention' end as kind,
      room.title, member.mailed_seq as "mailedSeq", unread.*
    from ${roomMembers} member
    join ${rooms} room on room.id = member.room_id
    left join ${unreadChecks} checks on checks.room_id = room.id
    cross join lateral (
      select max(seq) as "lastSeq", count(*)::int, min(sent_at) <= ${ago(context, UNREAD_FOR_MS)} as "isDue",
        (array_agg(message.id order by seq))[1:${QUOTED_IN_EACH_ROOM}] as "quotedIds"
      from ${messages} message
      where message.room_id = room.id and message.seq > coalesce(checks.checked_seq, 0) and ${callsForMail(context)}
    ) unread
    where member.user_id = ${userId} and room.last_seq > member.read_seq and unread.count > 0
    order by room.last_message_at desc`);
  return rows;
}
