import { and, or, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId, onlyRow } from '@/backend/db/queries';
import { EVENT_TEXT, events } from '@/backend/db/schema/calendar';
import { attachments } from '@/backend/db/schema/files';
import { termsOf } from '@/domain/search/terms';
import type { Calendar } from '@/types/calendar';
import { readableCalendars, waysToSee } from '../calendar/gate';
import { nearestOccurrences, type Outlook } from '../calendar/nearest';
import type { Actor } from '../context';
import { hasEveryTerm } from './letterCase';
import { mayHaveEveryTerm } from './trigrams';

/** Words that more events have than this are found sooner by walking the calendars from today. */
const MAX_CANDIDATES = 500;

/** The events that may have the words in their text, and in a file's name. The latter are of any company. */
async function findCandidateIds(db: Database, actor: Actor, calendars: Calendar[], terms: string[]) {
  const { rows } = await db.execute<{ byText: string[]; byFile: string[] }>(sql`select
    array(
      select id from ${events} where ${and(or(...waysToSee(calendars, actor)), mayHaveEveryTerm(EVENT_TEXT, terms))}
      limit ${MAX_CANDIDATES + 1}
    ) as "byText",
    array(
      select use_id from ${attachments} where use = 'event' and ${mayHaveEveryTerm(sql`name`, terms)}
      limit ${MAX_CANDIDATES + 1}
    ) as "byFile"`);
  return onlyRow(rows);
}

const isAmongFew = (ids: string[]) => isAnyId(events.id, ids).if(ids.length <= MAX_CANDIDATES);

/** The events that the actor may read with every word in their text or in one file's name: coming ones, then past. */
export async function findEvents(db: Database, actor: Actor, query: string, outlook: Outlook) {
  const terms = termsOf(query);
  const hasSuchFile = sql`${events.fileIds} <> '{}' and exists (
    select from ${attachments} where ${attachments.useId} = ${events.id} and ${hasEveryTerm(attachments.name, terms)} offset 0)`;
  const calendars = await readableCalendars(db, actor);
  const { byText, byFile } = await findCandidateIds(db, actor, calendars, terms);
  const which = or(and(isAmongFew(byText), hasEveryTerm(EVENT_TEXT, terms)), and(isAmongFew(byFile), hasSuchFile));
  const { coming, past } = await nearestOccurrences(db, actor, { ...outlook, calendars, which });
  return [...coming, ...past].slice(0, outlook.limit);
}
