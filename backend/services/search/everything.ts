import type { Findings, FindingsRequest } from '@/types/search';
import { readPeople } from '../account/people';
import type { Actor, ServiceContext } from '../context';
import { findEvents } from './events';
import { FILE_NAME, WHOLE_MESSAGE } from './fields';
import { findMessages } from './matching';
import { HITS_PER_PAGE as limit, SEARCHES } from './searchMessages';

/** The server's half of the one search. The app finds colleagues, contacts and rooms in what it holds. */
export async function searchEverything(
  { db, limiter, now }: ServiceContext,
  actor: Actor,
  { query, timeZone }: FindingsRequest,
): Promise<Findings> {
  await limiter.spend(SEARCHES, actor.id);
  const [messages, files, events] = await Promise.all([
    findMessages(db, actor, { query, field: WHOLE_MESSAGE, limit }),
    findMessages(db, actor, { query, field: FILE_NAME, limit }),
    findEvents(db, actor, query, { now: now(), timeZone, limit }),
  ]);
  const senderIds = [...messages, ...files].map(({ senderId }) => senderId);

  return {
    messages: messages.filter((message) => !files.some(({ id }) => id === message.id)),
    files,
    events,
    people: await readPeople(db, senderIds),
  };
}
