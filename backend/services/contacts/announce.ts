import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { users } from '@/backend/db/schema/account';
import type { Actor, ServiceContext } from '../context';

export async function activeMemberIds(db: Database, companyId: string) {
  const members = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.companyId, companyId), isNull(users.deactivatedAt)));
  return members.map(({ id }) => id);
}

/** Tells the actor's devices and, if any of the contacts or groups touched is or was the company's, their colleagues. */
export async function announceChange(
  { db, publisher }: ServiceContext,
  actor: Actor,
  touched: { companyId: string | null }[] = [],
) {
  const isShared = touched.some(({ companyId }) => companyId !== null);
  const audience = isShared ? await activeMemberIds(db, actor.companyId) : [actor.id];
  await publisher.publish(audience, { type: 'contacts.changed' });
}
