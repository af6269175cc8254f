import { and, eq } from 'drizzle-orm';
import { roomMembers } from '@/backend/db/schema/chat';
import { isQuiet } from '@/domain/notifications';
import type { ServiceContext } from '../context';
import { sendMail } from '../mail';
import { composeUnreadMail } from './composeUnread';
import { sendInRounds } from './rounds';
import { readRecipients, type Recipient } from './settings';
import { findDueRooms, findUnreadRooms, recordChecks, type UnreadRoom } from './unreadQueries';

/** Claims the messages by advancing `mailedSeq` before the mail leaves, and gives them back if it does not. */
async function mailPerson(context: ServiceContext, recipient: Recipient) {
  async function moveMark(roomId: string, from: number, to: number) {
    const moved = await context.db
      .update(roomMembers)
      .set({ mailedSeq: to })
      .where(and(eq(roomMembers.roomId, roomId), eq(roomMembers.userId, recipient.id), eq(roomMembers.mailedSeq, from)))
      .returning({ roomId: roomMembers.roomId });
    return moved.length > 0;
  }

  const unread = await findUnreadRooms(context, recipient.id);
  const wanted = unread.filter(({ kind }) => recipient.settings[`${kind}Mail`]);
  if (!wanted.some(({ isDue }) => isDue)) return;

  const claimed: UnreadRoom[] = [];
  try {
    for (const room of wanted) {
      if (await moveMark(room.roomId, room.mailedSeq, room.lastSeq)) claimed.push(room);
    }
    if (claimed.length > 0) await sendMail(context, await composeUnreadMail(context, recipient, claimed));
  } catch (error) {
    for (const room of claimed) await moveMark(room.roomId, room.lastSeq, room.mailedSeq);
    throw error;
  }
}

/** Sends one mail to each person who has left a direct message or a mention unread for a while. */
export async function mailUnreadMessages(context: ServiceContext) {
  const dueRooms = await findDueRooms(context);
  if (dueRooms.length === 0) return;

  const awaitedIds = dueRooms.flatMap(({ awaited }) => awaited.map(({ userId }) => userId));
  const recipients = await readRecipients(context.db, awaitedIds);
  const resting = new Set(recipients.filter(({ settings }) => isQuiet(settings, context.now())));
  const reachable = recipients.filter((recipient) => !resting.has(recipient));
  const unsent = await sendInRounds(context, reachable, (recipient) => mailPerson(context, recipient));

  // A room's check stops short of what is still owed, so the next run finds it again.
  const owedIds = new Set([...resting, ...unsent].map(({ id }) => id));
  const checks = dueRooms.map(({ roomId, dueSeq, awaited }) => {
    const owed = awaited.filter(({ userId }) => owedIds.has(userId));
    return { roomId, checkedSeq: Math.min(dueSeq, ...owed.map(({ firstSeq }) => firstSeq - 1)) };
  });
  await recordChecks(context, checks);
}
