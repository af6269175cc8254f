import { and, desc, eq, gt, isNotNull, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { messages, roomMembers } from '@/backend/db/schema/chat';
import type { Actor } from '../context';
import { toMessage } from './messageViews';

type Wanted = { roomIds?: string[]; which?: SQL; limit: number };

/** The newest messages with a file that the actor may see, across some or all of their rooms. */
export async function latestFiles(db: Database, actor: Actor, { roomIds, which, limit }: Wanted) {
  const isVisible = and(eq(messages.roomId, roomMembers.roomId), gt(messages.seq, roomMembers.sinceSeq));
  const latest = db
    .select()
    .from(messages)
    .where(and(isVisible, isNotNull(messages.attachment), which))
    .orderBy(desc(messages.seq))
    .limit(limit)
    .as('latest');
  const rows = await db
    .select()
    .from(roomMembers)
    .crossJoinLateral(latest)
    .where(and(eq(roomMembers.userId, actor.id), roomIds && isAnyId(roomMembers.roomId, roomIds)))
    .orderBy(desc(latest.sentAt), desc(latest.seq))
    .limit(limit);
  return rows.map((row) => toMessage(row.latest));
}
