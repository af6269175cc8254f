import { activeMemberIds } from '../company/gate';
import type { Actor, ServiceContext } from '../context';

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
