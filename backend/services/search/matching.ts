import { and, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { messages, roomMembers } from '@/backend/db/schema/chat';
import { searchProgress } from '@/backend/db/schema/search';
import type { SearchRequest } from '@/types/search';
import type { Span } from './segments';

export const HITS_PER_PAGE = 20;

/** One person's search, as the index and the database take it. */
export type Search = Omit<SearchRequest, 'query'> & { userId: string; grams: number[]; patterns: string[] };

export const SEARCHED_TEXT = sql`concat_ws(' ', text, attachment ->> 'name')`;
export const IS_IN_SPAN = sql`room_id = span."roomId" and seq > span."afterSeq" and seq <= span."lastSeq"`;

export const spanRows = (spans: Span[]) =>
  sql`json_to_recordset(${JSON.stringify(spans)}::json) as span("roomId" uuid, "afterSeq" int, "lastSeq" int)`;

/** The rooms searched, each with the `since_seq` after which this person may see it. All else starts from these. */
export const placesOf = ({ userId, roomId }: Search) =>
  sql`(select room_id, since_seq from ${roomMembers} where user_id = ${userId} ${sql`and room_id = ${roomId}`.if(roomId)}) place`;

/** The newest matches, one more than a page, among the messages that `within` picks for each row of `source`. */
function selectMatches(db: Database, { patterns, cursor }: Search, source: SQL, within: SQL[]) {
  const isMatch = and(
    ...patterns.map((pattern) => sql`${SEARCHED_TEXT} ~ ${pattern}`),
    cursor
      ? sql`(sent_at, room_id, seq) < (${cursor[0]}::timestamptz, ${cursor[1]}::uuid, ${cursor[2]}::int)`
      : undefined,
  );
  // `offset 0` keeps the planner from trading these index reads for a scan of all messages.
  const reads = within.map(
    (condition) => sql`(select id, sent_at, room_id, seq from ${messages} where ${condition} and ${isMatch} offset 0)`,
  );
  return db.select().from(messages).where(sql`id = any(array(
    select hit.id from ${source} cross join lateral (${sql.join(reads, sql` union all `)}) hit
    order by hit.sent_at desc, hit.room_id desc, hit.seq desc limit ${HITS_PER_PAGE + 1}
  ))`);
}

/** Checks what the index proposes against the messages as they are now. */
export const matchesIn = (db: Database, search: Search, spans: Span[]) =>
  selectMatches(db, search, spanRows(spans), [IS_IN_SPAN]);

/** Reads what the index does not know yet: each room's newest messages, and those changed since it was made. */
export const unindexedMatches = (db: Database, search: Search) =>
  selectMatches(db, search, sql`${placesOf(search)} left join ${searchProgress} progress using (room_id)`, [
    sql`room_id = place.room_id and seq > greatest(place.since_seq, progress.seq)`,
    // `+ 0` leaves the index by `rev` as the only one that fits.
    sql`room_id = place.room_id and revised and rev > progress.rev and seq + 0 between place.since_seq + 1 and progress.seq`,
  ]);
