import type { Database } from '@/backend/db/database';
import { SNAPSHOT } from '@/backend/db/queries';
import { MINUTE } from '@/constants/time';
import { termsOf } from '@/domain/search/terms';
import type { SearchPage, SearchRequest } from '@/types/search';
import { readPeople } from '../account/people';
import { requireRoom } from '../chat/gate';
import { toMessage, type MessageRow } from '../chat/messageViews';
import type { Actor, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { Candidates } from './Candidates';
import { gramsCovering, patternFor } from './grams';
import { HITS_PER_PAGE, matchesIn, unindexedMatches, type Search } from './matching';

const SEARCHES: Allowance = { name: 'searches', points: 300, perMs: MINUTE, inMemory: true };
// More grams than these rule out too little to pay for reading them.
const MAX_GRAMS = 6;
// The first read fills most pages. The last takes all that is left, so that no amount of messages asks for more.
const CELLS_PER_READ = [24, 100, 800, 6400, Infinity];

const newestFirst = (a: MessageRow, b: MessageRow) =>
  b.sentAt.getTime() - a.sentAt.getTime() || Number(b.roomId > a.roomId) - Number(b.roomId < a.roomId) || b.seq - a.seq;

/** A changed message can be found twice: directly, and through the index. */
const newestOf = (rows: MessageRow[]) =>
  [...new Map(rows.map((row) => [row.id, row])).values()].sort(newestFirst).slice(0, HITS_PER_PAGE + 1);

async function findHits(db: Database, search: Search) {
  const candidates = new Candidates(db, search);
  let hits = newestOf(await unindexedMatches(db, search));
  for (const count of CELLS_PER_READ) {
    const cells = await candidates.take(count, hits[HITS_PER_PAGE]?.sentAt.getTime() ?? -Infinity);
    if (cells.length === 0) break;
    hits = newestOf([...hits, ...(await matchesIn(db, search, cells))]);
  }
  return hits;
}

/** The messages that the actor may see whose text or file name contains every word of the query, newest first. */
export async function searchMessages(
  { db, limiter }: ServiceContext,
  actor: Actor,
  { query, ...scope }: SearchRequest,
): Promise<SearchPage> {
  await limiter.spend(SEARCHES, actor.id);
  if (scope.roomId) await requireRoom(db, actor, scope.roomId);
  const terms = termsOf(query);
  const grams = terms.flatMap(gramsCovering).slice(0, MAX_GRAMS);
  const search = { ...scope, userId: actor.id, grams, patterns: terms.map(patternFor) };
  const hits = await db.transaction((tx) => findHits(tx, search), SNAPSHOT);

  const items = hits.slice(0, HITS_PER_PAGE).map(toMessage);
  const last = hits.length > HITS_PER_PAGE ? items.at(-1) : undefined;
  const senderIds = items.map(({ senderId }) => senderId);
  return {
    items,
    nextCursor: last ? `${last.sentAt}/${last.roomId}/${last.seq}` : null,
    people: await readPeople(db, senderIds),
  };
}
