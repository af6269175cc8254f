import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { events } from '@/backend/db/schema/calendar';
import { notificationSettings as marks } from '@/backend/db/schema/notifications';
import { alertKindOf, isQuiet } from '@/domain/notifications';
import type { ServiceContext } from '../../context';
import { sendMail } from '../../mail';
import { sendInRounds } from '../../notifications/rounds';
import { readRecipients, type Recipient } from '../../notifications/settings';
import { answerOf } from '../occurrences';
import { occurrenceAt, rowsOf, type EventRow } from '../series/series';
import { withExceptions } from '../series/store';
import { spanOf } from '../time/repetition';
import { composeNotice } from './compose';
import { readChangedEvents, type ChangedEvent } from './history';
import { newsBetween, partFor, type Notice } from './notices';

/** An earlier mark stands, so that many changes to an event come to one mail. */
export async function markQuietFrom(db: Database, userId: string, seq: number) {
  await db
    .update(marks)
    .set({ quietFromSeq: sql`least(${marks.quietFromSeq}, ${seq})` })
    .where(eq(marks.userId, userId));
}

async function readRows(db: Database, eventId: string, originalStart: number | null = null) {
  const [series] = await withExceptions(db, await db.select().from(events).where(eq(events.id, eventId)));
  if (!series || originalStart === null) return rowsOf(series);
  const occurrence = occurrenceAt(series, originalStart);
  return occurrence ? [occurrence] : [];
}

function isAnswered({ kind, subject }: Pick<Notice, 'kind' | 'subject'>, userId: string) {
  const answer = answerOf(subject, userId);
  if (kind === 'invitation') return answer !== 'pending';
  return answer === 'declined' || (kind === 'helpRequest' && subject.helperIds.includes(userId));
}

/** The difference between the event as the person knew it and as it stands, if that still matters. */
async function noticeOf({ db, now }: ServiceContext, changed: ChangedEvent, userId: string) {
  const { eventId, originalStart, earlierEventId, rowsBefore, version } = changed;
  const known = partFor(userId, rowsBefore);
  const news = newsBetween(known, partFor(userId, await readRows(db, eventId, originalStart)));
  const isOver = (row: EventRow) => spanOf(row).spanEnd < now().getTime();
  if (!news || isAnswered(news, userId) || [...known, ...news.rows].every(isOver)) return undefined;

  const earlierRows = earlierEventId ? partFor(userId, await readRows(db, earlierEventId)) : [];
  return { ...news, earlierRows, version, userIds: [userId] };
}

/** Claims the changes by clearing the mark before any mail leaves, and puts it back if one does not. */
async function mailPerson(context: ServiceContext, recipient: Recipient) {
  const { db, settings } = context;
  const { id, quietFromSeq } = recipient;
  if (quietFromSeq === null) return;
  const isTheirs = eq(marks.userId, id);
  const isUnmoved = and(isTheirs, eq(marks.quietFromSeq, quietFromSeq));
  const [claimed] = await db.update(marks).set({ quietFromSeq: null }).where(isUnmoved).returning();
  if (!claimed) return;

  try {
    const changedEvents = await readChangedEvents(db, id, quietFromSeq);
    for (const changed of changedEvents.filter(({ seq }) => seq > claimed.mailedSeq)) {
      const notice = await noticeOf(context, changed, id);
      if (!notice || !recipient.settings[`${alertKindOf(notice)}Mail`]) continue;
      await sendMail(context, composeNotice(notice, changed.sender, recipient, settings.PUBLIC_URL));
      await db.update(marks).set({ mailedSeq: changed.seq }).where(isTheirs);
    }
  } catch (error) {
    await markQuietFrom(db, id, quietFromSeq);
    throw error;
  }
}

/** Tells those whose quiet hours are over what became of their events meanwhile. */
export async function mailAfterQuietHours(context: ServiceContext) {
  const { db, now } = context;
  const marked = await db.select({ id: marks.userId }).from(marks).where(isNotNull(marks.quietFromSeq));
  const markedIds = marked.map(({ id }) => id);
  const awake = (await readRecipients(db, markedIds)).filter(({ settings }) => !isQuiet(settings, now()));
  await sendInRounds(context, awake, (recipient) => mailPerson(context, recipient));
}
