import { and, eq, gte, inArray, lt, ne, notInArray, or, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/queries';
import { blocks, users } from '@/backend/db/schema/account';
import { events } from '@/backend/db/schema/calendar';
import { eventHistory } from '@/backend/db/schema/notifications';
import { DAY } from '@/constants/time';
import { ago } from '../../clock';
import type { Actor, ServiceContext } from '../../context';
import { invites } from '../gate';
import type { Party } from '../ics/write';
import type { Outcome } from '../series/edit';
import { eventIdOf } from '../series/series';
import { noticesFor, type Notice } from './notices';

const KEPT_MS = 3 * DAY;

/** `seq` is the change's place in the history. */
export type RecordedNotice = Notice & { seq: number };

/** Adds a change to the history, if it is news to any invitee, and resolves with that news. */
export async function recordChange(
  { db, now }: ServiceContext,
  actor: Actor,
  outcome: Omit<Outcome, 'remaining'>,
  version: number,
): Promise<RecordedNotice[]> {
  const notices = noticesFor(outcome, version);
  const [changed] = [...outcome.now, ...outcome.was];
  if (!changed || notices.length === 0) return [];

  const isOneRow = outcome.now.length <= 1 && outcome.was.length <= 1;
  const entry = {
    eventId: eventIdOf(changed),
    originalStart: isOneRow ? changed.originalStart : null,
    earlierEventId: outcome.head?.event.id,
    rowsBefore: outcome.was,
    version,
    changedBy: actor.id,
    changedAt: now(),
  };
  const { seq } = onlyRow(await db.insert(eventHistory).values(entry).returning({ seq: eventHistory.seq }));
  return notices.map((notice) => ({ ...notice, seq }));
}

/** An event's changes taken as one: its rows before the first, and the place, version and sender of the last. */
export type ChangedEvent = typeof eventHistory.$inferSelect & { sender: Party };

/** What others did, from `fromSeq` on, to events that invite or invited this person, in order of their last change. */
export async function readChangedEvents(db: Database, userId: string, fromSeq: number) {
  const inviting = db
    .select({ id: sql`coalesce(${events.seriesId}, ${events.id})` })
    .from(events)
    .where(invites(userId));
  const wasInvited = sql`${eventHistory.rowsBefore} @> ${JSON.stringify([{ inviteeIds: [userId] }])}::jsonb`;
  const isRecent = gte(eventHistory.seq, fromSeq);
  const onceInviting = db.select({ id: eventHistory.eventId }).from(eventHistory).where(and(isRecent, wasInvited));
  const blocked = db.select({ id: blocks.blockedId }).from(blocks).where(eq(blocks.blockerId, userId));
  const changes = await db
    .select({ entry: eventHistory, sender: { email: users.email, displayName: users.displayName } })
    .from(eventHistory)
    .innerJoin(users, eq(users.id, eventHistory.changedBy))
    .where(
      and(
        isRecent,
        or(inArray(eventHistory.eventId, inviting), inArray(eventHistory.eventId, onceInviting)),
        ne(users.id, userId),
        notInArray(users.id, blocked),
      ),
    )
    .orderBy(eventHistory.seq);

  const changed = new Map<string, ChangedEvent>();
  for (const { entry, sender } of changes) {
    const key = `${entry.eventId} ${entry.originalStart}`;
    const { rowsBefore, earlierEventId } = changed.get(key) ?? entry;
    changed.set(key, { ...entry, sender, rowsBefore, earlierEventId });
  }
  return [...changed.values()].sort((one, other) => one.seq - other.seq);
}

export const eraseEventHistoryBy = (db: Database, userId: string) =>
  db.delete(eventHistory).where(eq(eventHistory.changedBy, userId));

export async function forgetOldEventHistory(context: ServiceContext) {
  await context.db.delete(eventHistory).where(lt(eventHistory.changedAt, ago(context, KEPT_MS)));
}
