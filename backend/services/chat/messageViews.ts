import { and, desc, eq, gt, isNotNull, lt, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { messages } from '@/backend/db/schema/chat';
import { LIMITS } from '@/constants/limits';
import { revisionsOf, type HistoryPage, type HistoryPageRequest, type Message, type QuoteRequest } from '@/types/chat';
import { readPeople } from '../account/people';
import type { Actor, ServiceContext } from '../context';
import { cutPage } from '../pages';
import { requireRoom, type RoomAccess } from './gate';

export type MessageRow = Omit<typeof messages.$inferSelect, 'revised'>;
export type JsonMessageRow = Omit<MessageRow, 'sentAt' | 'deletedAt'> & { sentAt: string; deletedAt: string | null };

export const toMessage = (row: MessageRow | JsonMessageRow): Message => ({
  id: row.id,
  roomId: row.roomId,
  seq: row.seq,
  rev: row.rev,
  senderId: row.senderId,
  clientId: row.clientId,
  text: row.text,
  attachment: row.attachment,
  sentAt: typeof row.sentAt === 'string' ? row.sentAt : row.sentAt.toISOString(),
  status: row.deletedAt ? 'deleted' : 'sent',
  ...(row.notice && { notice: row.notice }),
  ...row.extras,
});

/** Whose names it takes to show these messages. Some may have left the room since. */
export const peopleNamedIn = (shown: Message[]) =>
  shown.flatMap(({ senderId, notice, reactions = [] }) => [
    senderId,
    ...(notice?.userIds ?? []),
    ...reactions.flatMap(({ userIds }) => userIds),
  ]);

async function toPage(
  db: Database,
  { room }: RoomAccess,
  rows: MessageRow[],
  nextCursor: string | null,
): Promise<HistoryPage> {
  const items = rows.map(toMessage);
  return { items, nextCursor, people: await readPeople(db, peopleNamedIn(items)), revisions: revisionsOf(room) };
}

/** The matching messages that this member may see, newest first. */
const selectVisible = (db: Database, { member }: RoomAccess, which: SQL | undefined) =>
  db
    .select()
    .from(messages)
    .where(and(eq(messages.roomId, member.roomId), gt(messages.seq, member.sinceSeq), which))
    .orderBy(desc(messages.seq));

export async function listMessages({ db }: ServiceContext, actor: Actor, { roomId, cursor }: HistoryPageRequest) {
  const access = await requireRoom(db, actor, roomId);
  const { sinceSeq } = access.member;
  // `seq` has no gaps, so the page's bounds are known before it is read.
  const before = Math.min(cursor ?? Infinity, access.room.lastSeq + 1);
  const after = Math.max(sinceSeq, before - LIMITS.messagesPerPage - 1);
  const rows = await selectVisible(db, access, and(gt(messages.seq, after), lt(messages.seq, before)));
  return toPage(db, access, rows, after > sinceSeq ? String(after + 1) : null);
}

/** The room's messages that have a file. */
export async function listFiles({ db }: ServiceContext, actor: Actor, { roomId, cursor }: HistoryPageRequest) {
  const access = await requireRoom(db, actor, roomId);
  const withFile = and(isNotNull(messages.attachment), lt(messages.seq, cursor ?? access.room.lastSeq + 1));
  const found = await selectVisible(db, access, withFile).limit(LIMITS.messagesPerPage + 1);
  const { items, nextCursor } = cutPage(found, LIMITS.messagesPerPage, (last) => String(last.seq));
  return toPage(db, access, items, nextCursor);
}

/** A page with the message that a reply quotes. It is empty when that is not the actor's to see. */
export async function readQuoted({ db }: ServiceContext, actor: Actor, { roomId, id }: QuoteRequest) {
  const access = await requireRoom(db, actor, roomId);
  return toPage(db, access, await selectVisible(db, access, eq(messages.id, id)), null);
}
