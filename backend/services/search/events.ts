import { and, or, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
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

async function findCandidateIds(db: Database, actor: Actor, calendars: Calendar[], terms: string[]) {
  const mayMatch = or(
    mayHaveEveryTerm(EVENT_TEXT, terms),
    sql`id = any(array(select use_id from ${attachments} where use = 'event' and ${mayHaveEveryTerm(sql`name`, terms)}))`,
  );
  const rows = await db
    .select({ id: events.id })
    .from(events)
    .where(and(or(...waysToSee(calendars, actor)), mayMatch))
    .limit(MAX_CANDIDATES + 1);
  return rows.map(({ id }) => id);
}

/** The events that the actor may read with every word in their text or in one file's name: coming ones, then past. */
export async function findEvents(db: Database, actor: Actor, query: string, outlook: Outlook) {
  const terms = termsOf(query);
  const isMatch = or(
    hasEveryTerm(EVENT_TEXT, terms),
    sql`${events.fileIds} <> '{}' and exists (
      select from ${attachments} where ${attachments.useId} = ${events.id} and ${hasEveryTerm(attachments.name, terms)} offset 0)`,
  );
  const calendars = await readableCalendars(db, actor);
  const candidateIds = await findCandidateIds(db, actor, calendars, terms);
  const which = and(isAnyId(events.id, candidateIds).if(candidateIds.length <= MAX_CANDIDATES), isMatch);
  const { coming, past } = await nearestOccurrences(db, actor, { ...outlook, calendars, which });
  return [...coming, ...past].slice(0, outlook.limit);
}
