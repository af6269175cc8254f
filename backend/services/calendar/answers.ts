import { and, gte, sql } from 'drizzle-orm';
import { isAnyId, SNAPSHOT } from '@/backend/db/queries';
import { events } from '@/backend/db/schema/calendar';
import type { OpenInvitation, ReplyTarget } from '@/types/calendar';
import { readPeople } from '../account/people';
import type { Actor, ServiceContext } from '../context';
import { forbidden, notFound } from '../refusal';
import { announceRows } from './announce';
import { EVENT_WRITES_PER_USER } from './eventWrites';
import { invites, requireEvent } from './gate';
import { answerOf, toOccurrence } from './occurrences';
import { syncEventFiles } from './series/files';
import { nextOccurrence, resolveTarget, rowsOf, withException, type EventRow } from './series/series';
import { replaceRows, withExceptions } from './series/store';

type Reply = 'accepted' | 'declined' | 'helping' | 'notHelping';

/** Offering help also accepts, and declining withdraws help. */
function withReply(row: EventRow, userId: string, reply: Reply): EventRow {
  const listed = (ids: string[], isIn: boolean) =>
    isIn ? [...new Set([...ids, userId])] : ids.filter((id) => id !== userId);
  if (reply === 'notHelping') return { ...row, helperIds: listed(row.helperIds, false) };
  return {
    ...row,
    acceptedIds: listed(row.acceptedIds, reply !== 'declined'),
    declinedIds: listed(row.declinedIds, reply === 'declined'),
    helperIds: reply === 'accepted' ? row.helperIds : listed(row.helperIds, reply === 'helping'),
  };
}

/** Answering is not editing: the event's version stays. */
export async function replyToEvent(context: ServiceContext, actor: Actor, target: ReplyTarget, reply: Reply) {
  await context.limiter.spend(EVENT_WRITES_PER_USER, actor.id);
  const answered = await context.db.transaction(async (tx) => {
    const { series, maySee } = await requireEvent(tx, actor, target.id, { lock: true });
    const { row, scope } = resolveTarget(series, target);
    if (scope === 'this' && !maySee(row)) throw notFound('event_not_found');

    const invited = (scope === 'this' ? [row] : rowsOf(series)).filter(({ inviteeIds }) =>
      inviteeIds.includes(actor.id),
    );
    if (invited.length === 0) throw forbidden('invitees_only');
    const reached = reply === 'helping' ? invited.filter(({ supportRequested }) => supportRequested) : invited;
    if (reached.length === 0) throw forbidden('no_support_requested');

    const rows = rowsOf(scope === 'this' ? withException(series, row) : series);
    const replied = rows.map((each) => (reached.includes(each) ? withReply(each, actor.id, reply) : each));
    // An answer to one occurrence can make it an exception, which needs attachments of its own.
    const { event } = series;
    const isNewException = scope === 'this' && !rowsOf(series).includes(row);
    if (isNewException) await syncEventFiles(tx, actor, { before: [event], after: [event, row] });
    await replaceRows(tx, rowsOf(series), replied);
    return reached;
  });
  await announceRows(context, answered);
}

/** Events still to come that await the actor's answer, the soonest first. */
export const listOpenInvitations = ({ db, now }: ServiceContext, actor: Actor) =>
  db.transaction(async (tx): Promise<OpenInvitation[]> => {
    const from = now().getTime();
    const isUnanswered = sql`not ${actor.id} = any(${events.acceptedIds} || ${events.declinedIds})`;
    const open = await tx
      .selectDistinct({ id: sql<string>`coalesce(${events.seriesId}, ${events.id})` })
      .from(events)
      .where(and(invites(actor.id), gte(events.spanEnd, from), isUnanswered));
    if (open.length === 0) return [];

    const ids = open.map(({ id }) => id);
    const all = await withExceptions(tx, await tx.select().from(events).where(isAnyId(events.id, ids)));
    const inviters = await readPeople(
      tx,
      all.map(({ event }) => event.createdBy),
    );
    const awaitsAnswer = (row: EventRow) => row.inviteeIds.includes(actor.id) && answerOf(row, actor.id) === 'pending';
    return all
      .flatMap((series): OpenInvitation[] => {
        const row = nextOccurrence(series, from, awaitsAnswer);
        if (!row) return [];
        const inviterName = inviters.find(({ id }) => id === row.createdBy)?.displayName ?? '';
        const scope = awaitsAnswer(series.event) ? 'all' : 'this';
        return [{ ...toOccurrence(row, actor.id), inviterId: row.createdBy, inviterName, scope }];
      })
      .sort((one, other) => one.start.localeCompare(other.start));
  }, SNAPSHOT);
