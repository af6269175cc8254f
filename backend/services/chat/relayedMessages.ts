import { asc, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { messages, roomMembers } from '@/backend/db/schema/chat';
import type { Delivery } from '../context';
import { toMessage } from './messageViews';

/** The deliveries for messages that another server process stored. */
export async function readRelayedMessages(db: Database, ids: string[]): Promise<Delivery[]> {
  const rows = await db
    .select({
      message: messages,
      userIds: sql<string[]>`to_json(array(
        select member.user_id from ${roomMembers} member
        where member.room_id = ${messages}.room_id and member.since_seq < ${messages}.seq
      ))`,
    })
    .from(messages)
    .where(isAnyId(messages.id, ids))
    .orderBy(asc(messages.seq));
  return rows.map(({ message, userIds }) => ({ userIds, event: { type: 'message.new', message: toMessage(message) } }));
}
