import { and, or, sql, type SQLWrapper } from 'drizzle-orm';
import { events } from '@/backend/db/schema/calendar';
import { messages } from '@/backend/db/schema/chat';
import { attachments } from '@/backend/db/schema/files';
import { termsOf } from '@/domain/search/terms';
import type { Findings, FindingsRequest } from '@/types/search';
import { readPeople } from '../account/people';
import { nearestOccurrences } from '../calendar/nearest';
import { latestFiles } from '../chat/latestFiles';
import type { Actor, ServiceContext } from '../context';
import { patternFor } from './grams';
import { HITS_PER_PAGE as limit } from './matching';
import { searchMessages } from './searchMessages';

/** The server's half of the one search. The app finds colleagues, contacts and rooms in what it holds. */
export async function searchEverything(
  context: ServiceContext,
  actor: Actor,
  { query, timeZone }: FindingsRequest,
): Promise<Findings> {
  const { db, now } = context;
  const patterns = termsOf(query).map(patternFor);
  const hasEveryWord = (text: SQLWrapper) => and(...patterns.map((pattern) => sql`${text} ~ ${pattern}`));
  const isMatchingEvent = or(
    hasEveryWord(sql`concat_ws(' ', ${events.title}, ${events.location}, ${events.notes})`),
    sql`${events.fileIds} <> '{}' and exists (
      select from ${attachments} where ${attachments.useId} = ${events.id} and ${hasEveryWord(attachments.name)} offset 0)`,
  );

  // First, since it spends the allowance for all three.
  const { items } = await searchMessages(context, actor, { query });
  const [files, { coming, past }] = await Promise.all([
    latestFiles(db, actor, { which: hasEveryWord(sql`${messages.attachment} ->> 'name'`), limit }),
    nearestOccurrences(db, actor, { which: isMatchingEvent, now: now(), timeZone, limit }),
  ]);
  const senderIds = [...items, ...files].map(({ senderId }) => senderId);

  return {
    messages: items.filter((message) => !files.some(({ id }) => id === message.id)),
    files,
    events: [...coming, ...past].slice(0, limit),
    people: await readPeople(db, senderIds),
  };
}
