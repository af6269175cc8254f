import { and, eq } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import { chatPartnerIds } from '../chat/gate';
import type { Actor } from '../context';

/** Colleagues and chat partners see a photo. Knowing someone's address is not enough. */
export async function keepVisibleProfiles(db: Database, actor: Actor, userIds: string[]) {
  const colleagues = await db
    .select({ id: users.id })
    .from(users)
    .where(and(isAnyId(users.id, userIds), eq(users.companyId, actor.companyId)));
  if (colleagues.length === userIds.length) return userIds;

  const known = new Set([...colleagues.map(({ id }) => id), ...(await chatPartnerIds(db, actor.id))]);
  return userIds.filter((id) => known.has(id));
}
