import { desc, eq, sql } from 'drizzle-orm';
import { signIns } from '@/backend/db/schema/account';
import type { Actor, ServiceContext } from '../context';
import { notFound } from '../refusal';
import { nameDevice } from './deviceNames';
import { endSignIns } from './signIns';

/** The device that asks comes first, then the most recently used. */
export async function listDevices({ db }: ServiceContext, actor: Actor) {
  const own = await db
    .select()
    .from(signIns)
    .where(eq(signIns.userId, actor.id))
    .orderBy(desc(eq(signIns.id, actor.signInId)), desc(signIns.lastUsedAt));
  return own.map(({ id, method, userAgent, lastUsedAt }) => ({
    ...nameDevice(userAgent),
    id,
    method,
    lastUsedAt: lastUsedAt.toISOString(),
    current: id === actor.signInId,
  }));
}

export async function signOutDevice(context: ServiceContext, actor: Actor, id: string) {
  const thatOfTheirOwn = sql`${signIns.id} = ${id} and ${signIns.userId} = ${actor.id}`;
  if ((await context.db.$count(signIns, thatOfTheirOwn)) === 0) throw notFound();
  await endSignIns(context, thatOfTheirOwn);
}
