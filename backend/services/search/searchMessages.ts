import { MINUTE } from '@/constants/time';
import type { SearchPage, SearchRequest } from '@/types/search';
import { readPeople } from '../account/people';
import { requireRoom } from '../chat/gate';
import type { Actor, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { cutPage } from '../pages';
import { WHOLE_MESSAGE } from './fields';
import { findMessages } from './matching';

export const SEARCHES: Allowance = { name: 'searches', points: 300, perMs: MINUTE, inMemory: true };
export const HITS_PER_PAGE = 20;

/** The messages that the actor may see whose text or file name contains every word of the query, newest first. */
export async function searchMessages(
  { db, limiter }: ServiceContext,
  actor: Actor,
  request: SearchRequest,
): Promise<SearchPage> {
  await limiter.spend(SEARCHES, actor.id);
  if (request.roomId) await requireRoom(db, actor, request.roomId);
  const hits = await findMessages(db, actor, { ...request, field: WHOLE_MESSAGE, limit: HITS_PER_PAGE + 1 });

  const page = cutPage(hits, HITS_PER_PAGE, (last) => `${last.sentAt}/${last.roomId}/${last.seq}`);
  const senderIds = page.items.map(({ senderId }) => senderId);
  return { ...page, people: await readPeople(db, senderIds) };
}
