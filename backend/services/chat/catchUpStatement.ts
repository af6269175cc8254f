import { getTableColumns, sql } from 'drizzle-orm';
import { isoText, jsonOf, preparedOnce } from '@/backend/db/queries';
import { messages, roomMembers, rooms } from '@/backend/db/schema/chat';
import { serverState } from '@/backend/db/schema/server';
import type { Room, RoomMark } from '@/types/chat';
import { membershipOf, selectChatPartners } from './gate';
import type { JsonMessageRow } from './messageViews';
import { markColumns, roomColumns } from './roomViews';

/** A client that is further behind than this reloads the room. */
const MAX_REVS_BEHIND = 200;

type RowChange = { room: Room; rows: JsonMessageRow[]; reload: boolean };

const userId = sql.placeholder('userId');

// Under another epoch, nothing that the client holds counts.
const held = sql`(
  select key::uuid as id, (value ->> 'rev')::int as rev, (value ->> 'readSeq')::int as read_seq
  from jsonb_each(${sql.placeholder('heldRooms')}::jsonb) where ${serverState.epoch}::text = ${sql.placeholder('epoch')}
)`;

// Each message takes a `rev`, so the new ones are among the last `behind`. To reload, the newest alone is sent.
const lackingRows = sql`
  select ${jsonOf({ ...getTableColumns(messages), sentAt: isoText(messages.sentAt) })} from (
    select * from ${messages} where room_id = ${rooms.id} and seq > gap.after_seq
    union all
    select * from ${messages} where not gap.reload and room_id = ${rooms.id} and revised and rev > held.rev
      and seq + 0 between ${roomMembers.sinceSeq} + 1 and gap.after_seq
  ) messages order by seq`;

// A mark moved on another device changes the unread count without a new `rev`.
const changes = sql`
  select json_build_object('room', ${jsonOf(roomColumns)}, 'reload', gap.reload, 'rows', array(${lackingRows}))
  from ${rooms} join ${roomMembers} on ${membershipOf(userId)} left join ${held} held on held.id = ${rooms.id},
    lateral (
      select reload, greatest(${roomMembers.sinceSeq}, ${rooms.lastSeq} - case when reload then 1 else behind end) as after_seq
      from (select ${rooms.rev} - held.rev as behind) distance,
        lateral (select (behind between 0 and ${MAX_REVS_BEHIND}) is not true as reload) verdict
    ) gap
  where held.rev is distinct from ${rooms.rev} or held.read_seq < ${roomMembers.readSeq}
  order by ${rooms.lastMessageAt} desc, ${rooms.id} desc`;

const marks = sql`select ${jsonOf(markColumns)} from ${rooms} join ${roomMembers} on ${membershipOf(userId)}`;

/** One statement, so that all of it is of one moment, and prepared, since every client asks at once after a restart. */
export const catchUpStatement = preparedOnce((db) =>
  db
    .select({
      epoch: serverState.epoch,
      marks: sql<RoomMark[]>`to_json(array(${marks}))`,
      changes: sql<RowChange[]>`to_json(array(${changes}))`,
      partnerIds: sql<string[]>`to_json(array${selectChatPartners(db, userId)})`,
    })
    .from(serverState)
    .prepare('catch_up'),
);
