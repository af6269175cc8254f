import { eq, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import { events } from '@/backend/db/schema/calendar';
import { eventMarks } from '@/backend/db/schema/notifications';
import { alertKindOf, isQuiet } from '@/domain/notifications';
import type { Actor, ServiceContext } from '../../context';
import { sendMail } from '../../mail';
import { sendInRounds } from '../../notifications/rounds';
import { readRecipients, type Recipient } from '../../notifications/settings';
import type { Party } from '../ics/write';
import { answerOf } from '../occurrences';
import { eventIdOf, occurrenceAt, rowsOf } from '../series/series';
import { withExceptions } from '../series/store';
import { spanOf } from '../time/repetition';
import { composeNotice } from './compose';
import { newsBetween, partFor, type Notice } from './notices';

type EventMark = typeof eventMarks.$inferSelect;

/** Notes how a person knew an event before this news. An earlier mark stands, so many changes come to one mail. */
export async function markAsUntold(db: Database, actor: Actor, notice: Notice, userId: string) {
  const { subject, rows, knownRows, earlierRows, version } = notice;
  const latest = { changedBy: actor.id, version };
  await db
    .insert(eventMarks)
    .values({
      ...latest,
      userId,
      knownRows,
      eventId: eventIdOf(subject),
      originalStart: rows.length === 1 ? subject.originalStart : null,
      earlierEventId: earlierRows[0] && eventIdOf(earlierRows[0]),
    })
    .onConflictDoUpdate({ target: [eventMarks.userId, eventMarks.eventId, eventMarks.originalStart], set: latest });
}

async function readRows(db: Database, eventId: string, originalStart: number | null = null) {
  const [series] = await withExceptions(db, await db.select().from(events).where(eq(events.id, eventId)));
  if (!series || originalStart === null) return rowsOf(series);
  const occurrence = occurrenceAt(series, originalStart);
  return occurrence ? [occurrence] : [];
}

/** The difference between the event as the person knew it and as it stands. */
async function noticeSince(db: Database, mark: EventMark): Promise<Notice | undefined> {
  const { userId, eventId, originalStart, earlierEventId, knownRows, version } = mark;
  const news = newsBetween(knownRows, partFor(userId, await readRows(db, eventId, originalStart)));
  const earlierRows = earlierEventId ? partFor(userId, await readRows(db, earlierEventId)) : [];
  return news && { ...news, knownRows, earlierRows, version, userIds: [userId] };
}

function stillMatters({ kind, subject, rows, knownRows }: Notice, userId: string, now: Date) {
  if ([...rows, ...knownRows].every((row) => spanOf(row).spanEnd < now.getTime())) return false;
  const answer = answerOf(subject, userId);
  if (kind === 'invitation') return answer === 'pending';
  return answer !== 'declined' && !(kind === 'helpRequest' && subject.helperIds.includes(userId));
}

/** Claims the mark by removing it before the mail leaves, and puts it back if the mail does not. */
async function settleMark(context: ServiceContext, mark: EventMark, sender: Party, recipient: Recipient | undefined) {
  const { db, settings, now } = context;
  const notice = await noticeSince(db, mark);
  const [claimed] = await db.delete(eventMarks).where(eq(eventMarks.id, mark.id)).returning();
  if (!claimed || !notice || !recipient) return;
  if (!recipient.settings[`${alertKindOf(notice)}Mail`] || !stillMatters(notice, recipient.id, now())) return;

  const mail = composeNotice(notice, sender, recipient, settings.PUBLIC_URL);
  try {
    await sendMail(context, mail);
  } catch (error) {
    await db.insert(eventMarks).values(claimed).onConflictDoNothing();
    throw error;
  }
}

/** Tells those whose quiet hours are over what became of their events meanwhile. */
export async function mailAfterQuietHours(context: ServiceContext) {
  const { db, now } = context;
  const markedIds = (await db.selectDistinct({ id: eventMarks.userId }).from(eventMarks)).map(({ id }) => id);
  if (markedIds.length === 0) return;

  const recipients = new Map((await readRecipients(db, markedIds)).map((recipient) => [recipient.id, recipient]));
  const dueIds = markedIds.filter((id) => {
    const recipient = recipients.get(id);
    return !recipient || !isQuiet(recipient.settings, now());
  });
  const due = await db
    .select({ mark: eventMarks, sender: { email: users.email, displayName: users.displayName } })
    .from(eventMarks)
    .innerJoin(users, eq(users.id, eventMarks.changedBy))
    .where(isAnyId(eventMarks.userId, dueIds))
    .orderBy(sql`random()`);
  await sendInRounds(context, due, ({ mark, sender }) =>
    settleMark(context, mark, sender, recipients.get(mark.userId)),
  );
}
