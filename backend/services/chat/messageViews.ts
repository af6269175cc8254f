import { and, desc, eq, gt, lt } from 'drizzle-orm';
import { messages } from '@/backend/db/schema/chat';
import { LIMITS } from '@/constants/limits';
import { revisionsOf, type HistoryPage, type HistoryPageRequest, type Message } from '@/types/chat';
import { readPeople } from '../account/people';
import type { Actor, ServiceContext } from '../context';
import { requireRoom } from './gate';

export type MessageRow = Omit<typeof messages.$inferSelect, 'revised'>;

export const toMessage = (row: MessageRow): Message => ({
  id: row.id,
  roomId: row.roomId,
  seq: row.seq,
  rev: row.rev,
  senderId: row.senderId,
  clientId: row.clientId,
  text: row.text,
  attachment: null,
  sentAt: row.sentAt.toISOString(),
  status: row.deletedAt ? 'deleted' : 'sent',
});

/** A page of history, newest first, with its senders: some may have left the room since. */
export async function listMessages(
  { db }: ServiceContext,
  actor: Actor,
  { roomId, cursor }: HistoryPageRequest,
): Promise<HistoryPage> {
  const { room, member } = await requireRoom(db, actor, roomId);
  // `seq` has no gaps, so the page's bounds are known before it is read.
  const before = Math.min(cursor ?? Infinity, room.lastSeq + 1);
  const after = Math.max(member.sinceSeq, before - LIMITS.messagesPerPage - 1);
  const rows = await db
    .select()
    .from(messages)
    .where(and(eq(messages.roomId, roomId), gt(messages.seq, after), lt(messages.seq, before)))
    .orderBy(desc(messages.seq));
  const senderIds = rows.map((row) => row.senderId);
  return {
    items: rows.map(toMessage),
    nextCursor: after > member.sinceSeq ? String(after + 1) : null,
    people: await readPeople(db, senderIds),
    revisions: revisionsOf(room),
  };
}
