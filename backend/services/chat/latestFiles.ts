import { and, desc, eq, gt, isNotNull } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { messages, roomMembers } from '@/backend/db/schema/chat';
import type { Actor } from '../context';
import { toMessage } from './messageViews';

/** The newest messages with a file that the actor may see, across these rooms. */
export async function latestFiles(db: Database, actor: Actor, roomIds: string[], limit: number) {
  const isVisible = and(eq(messages.roomId, roomMembers.roomId), gt(messages.seq, roomMembers.sinceSeq));
  const latest = db
    .select()
    .from(messages)
    .where(and(isVisible, isNotNull(messages.attachment)))
    .orderBy(desc(messages.seq))
    .limit(limit)
    .as('latest');
  const rows = await db
    .select()
    .from(roomMembers)
    .crossJoinLateral(latest)
    .where(and(eq(roomMembers.userId, actor.id), isAnyId(roomMembers.roomId, roomIds)))
    .orderBy(desc(latest.sentAt), desc(latest.seq))
    .limit(limit);
  return rows.map((row) => toMessage(row.latest));
}
