import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { messages, roomMembers, rooms } from '@/backend/db/schema/chat';
import { searchProgress } from '@/backend/db/schema/search';
import { termsOf } from '@/domain/search/terms';
import type { SearchRequest } from '@/types/search';
import { toMessage } from '../chat/messageViews';
import type { Actor } from '../context';
import { cellsOf, maskFor, segmentsUpTo } from './candidates';
import type { Field } from './fields';
import { gramsCovering } from './grams';
import { hasEveryTerm } from './letterCase';
import { IS_IN_SPAN } from './segments';
import { tailLinesWith } from './tails';

// More grams than these rule out too little to pay for reading them.
const MAX_GRAMS = 6;
// Segments are unpacked in rounds: how many each skips, and takes. The first fills most pages.
const ROUNDS = sql`(values (0, 24), (24, 200), (224, 1600), (1824, null)) round(skipped, taken)`;

const NEWEST_FIRST = sql`order by sent_at desc, room_id desc, seq desc`;

type Search = SearchRequest & { field: Field; limit: number };

/**
 * The newest messages that the actor may see whose field has every word of the query, in one statement. PostgreSQL
 * works a materialized step out only as far as it is read, so a page that fills early leaves most of the index alone.
 */
export async function findMessages(db: Database, actor: Actor, { query, roomId, cursor, field, limit }: Search) {
  const terms = termsOf(query);
  const grams = terms.flatMap((term) => gramsCovering(term, field.seed)).slice(0, MAX_GRAMS);
  const latest = cursor ? Date.parse(cursor[0]) : Number.MAX_SAFE_INTEGER;
  const isOlder = cursor
    ? sql`(sent_at, room_id, seq) < (${cursor[0]}::timestamptz, ${cursor[1]}::uuid, ${cursor[2]}::int)`
    : undefined;
  const isMatch = and(hasEveryTerm(field.text, terms), isOlder);

  // `offset 0` keeps the planner from trading index reads for a scan of all messages or rooms.
  const matchesAmong = (some: SQL) =>
    sql`(select id, sent_at, room_id, seq from ${messages} where ${some} and ${isMatch} offset 0)`;
  const matchesInSpan = matchesAmong(sql`${IS_IN_SPAN} and seq > span.since_seq`);
  const isNewerThanIndex = sql`room_id = ahead.room_id and seq > greatest(since_seq, indexed_seq)`;
  // `+ 0` leaves the index by `rev` as the only one that fits.
  const isChangedSinceIndexed = sql`room_id = ahead.room_id and revised and rev > indexed_rev
    and seq + 0 between since_seq + 1 and indexed_seq`;

  const hitIds = sql`
    with place as materialized (
      select room_id, since_seq from ${roomMembers} where user_id = ${actor.id} ${sql`and room_id = ${roomId}`.if(roomId)}
    ),
    segment as materialized (${segmentsUpTo(latest)}),
    probed as materialized (select *, ${maskFor(grams)} as mask from segment),

    -- A page of hits that are about the newest.
    sampled as materialized (
      select hit.* from ${ROUNDS},
        lateral (${cellsOf(sql`select * from probed offset skipped limit taken`, latest)} order by newest desc) span,
        lateral ${matchesInSpan} hit
      limit ${limit}
    ),

    -- The newest hits that no segment holds.
    in_tails as (
      select hit.* from (${tailLinesWith(terms, latest)} ${NEWEST_FIRST}) line,
        lateral ${matchesAmong(sql`room_id = line.room_id and seq = line.seq`)} hit
      order by line.sent_at desc, line.room_id desc, line.seq desc limit ${limit}
    ),
    ahead as materialized (
      select place.*, progress.seq + tail_size as indexed_seq, progress.rev as indexed_rev
      from place left join ${searchProgress} progress using (room_id),
        lateral (select last_seq, rev from ${rooms} where id = place.room_id offset 0) room
      where (room.last_seq, room.rev) is distinct from (progress.seq + tail_size, progress.rev)
    ),
    unindexed as (
      select hit.* from ahead,
        lateral (${matchesAmong(isNewerThanIndex)} union all ${matchesAmong(isChangedSinceIndexed)}) hit
      ${NEWEST_FIRST} limit ${limit}
    ),
    known as materialized (table sampled union table in_tails union table unindexed),

    -- No older message can be on the page. A sample that fell short has read every cell, and sets no bound.
    bound as materialized (
      select floor(extract(epoch from sent_at) * 1000)::bigint from known
      where (select count(*) from sampled) = ${limit} ${NEWEST_FIRST} offset ${limit - 1} limit 1
    ),
    recent as (
      select * from probed where newest >= (table bound)
      limit (select count(*) from segment where newest >= (table bound))
    )

    select id from (
      select * from known
      union
      select hit.* from (${cellsOf(sql`table recent`, latest)} and newest >= (table bound)) span, lateral ${matchesInSpan} hit
    ) hit ${NEWEST_FIRST} limit ${limit}`;

  const rows = await db
    .select()
    .from(messages)
    .where(sql`id = any(array(${hitIds}))`)
    .orderBy(desc(messages.sentAt), desc(messages.roomId), desc(messages.seq));
  return rows.map(toMessage);
}
