import { sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { CHANNEL } from '@/backend/db/notifications';
import { onlyRow } from '@/backend/db/queries';
import { messages, roomMembers, rooms } from '@/backend/db/schema/chat';
import type { SentExtras } from '@/types/chat';
import { writingBar, type WritingBar } from './gate';

/** So that a batch's ids fit one notification, which carries at most 8,000 bytes. */
export const MAX_BATCH = 180;

export type Send = {
  id: string;
  roomId: string;
  senderId: string;
  clientId: string;
  text: string | null;
  extras: SentExtras | null;
};

type Verdict =
  | { verdict: 'stored'; seq: number; rev: number }
  | { verdict: 'duplicate'; earlierId: string }
  | { verdict: 'not_a_member' }
  | { verdict: WritingBar }
  /** The room's members changed while the statement waited for its lock, so it has to be judged again. */
  | { verdict: 'members_changed' };

type BatchResult = { verdicts: Verdict[]; audiences: Record<string, string[]> | null };

/**
 * One prepared statement that judges a batch of sends, stores them with their rooms' next `seq` and `rev`, and tells
 * the other server processes. It answers with a verdict for each send, in order, and each room's members.
 */
export function prepareSendStatement(db: Database) {
  const step = (name: string, query: ReturnType<typeof sql>) => db.$with(name, {}).as(query);
  const sentAt = sql`${sql.placeholder('sentAt')}::timestamptz`;

  const sends = step(
    'sends',
    sql`select * from rows from (
          json_to_recordset(${sql.placeholder('sends')}::json)
          as (id uuid, "roomId" uuid, "senderId" uuid, "clientId" uuid, text text, extras jsonb)
        ) with ordinality as send(id, room_id, sender_id, client_id, text, extras, position)`,
  );

  // In id order, so that two batches cannot deadlock. A locked row is current; all else is as the statement began.
  const locked = step(
    'locked',
    sql`select id, pair_key, last_seq, rev, members_rev from ${rooms}
        where id = any(array(select room_id from sends)) order by id for no key update`,
  );

  const open = step(
    'open',
    sql`select locked.*,
          (select members_rev from ${rooms} where id = locked.id) <> members_rev as members_changed,
          array(select user_id from ${roomMembers} where room_id = locked.id) as member_ids
        from locked`,
  );

  const bar = writingBar({ id: sql`open.id`, pairKey: sql`open.pair_key` }, sql`sends.sender_id`);

  // `offset 0` keeps the planner from working the verdict out anew for each later mention of it.
  const judged = step(
    'judged',
    sql`select sends.*, open.last_seq, open.rev as last_rev, earlier.id as earlier_id,
          case
            when earlier.id is not null then 'duplicate'
            when open.members_changed then 'members_changed'
            when sends.sender_id = any(open.member_ids) then coalesce(${bar}, 'stored')
            else 'not_a_member'
          end as verdict
        from sends
        left join open on open.id = sends.room_id
        left join lateral (
          select id from ${messages} where sender_id = sends.sender_id and client_id = sends.client_id limit 1
        ) earlier on true
        offset 0`,
  );

  const numbered = step(
    'numbered',
    sql`select *, last_seq + row_number() over in_room as seq, last_rev + row_number() over in_room as rev
        from judged window in_room as (partition by room_id, verdict = 'stored' order by position)`,
  );

  const inserted = step(
    'inserted',
    sql`insert into ${messages} (id, room_id, seq, rev, sender_id, client_id, text, extras, sent_at)
        select id, room_id, seq, rev, sender_id, client_id, text, extras, ${sentAt}
        from numbered where verdict = 'stored'
        returning id, room_id, seq, rev`,
  );

  const advanced = step(
    'advanced',
    sql`update ${rooms} set last_seq = latest.seq, rev = latest.rev, last_message_at = ${sentAt}
        from (select room_id, max(seq) as seq, max(rev) as rev from inserted group by room_id) latest
        where id = latest.room_id and id = any(array(select id from locked))`,
  );

  const notified = step(
    'notified',
    sql`select case when count(*) > 0 then pg_notify(${CHANNEL}, json_build_object(
          'from', ${sql.placeholder('processId')}::text, 'kind', 'messages', 'ids', json_agg(id)
        )::text) end from inserted`,
  );

  const statement = db
    .with(sends, locked, open, judged, numbered, inserted, advanced, notified)
    .select({
      verdicts: sql<BatchResult['verdicts']>`(
        select json_agg(outcome) from (
          select verdict, seq, rev, earlier_id as "earlierId" from numbered order by position
        ) outcome
      )`,
      audiences: sql<BatchResult['audiences']>`(select json_object_agg(id, member_ids) from open)`,
    })
    .from(sql`notified`)
    .prepare('store_messages');

  return async (batch: Send[], at: string, processId: string): Promise<BatchResult> =>
    onlyRow(await statement.execute({ sends: JSON.stringify(batch), sentAt: at, processId }));
}
