import { and, eq } from 'drizzle-orm';
import { blocks } from '@/backend/db/schema/account';
import type { BlockChange } from '@/types/chat';
import { readPeople } from '../account/people';
import { endForbiddenLinks } from '../contacts/links';
import type { Actor, ServiceContext } from '../context';
import { badRequest, notFound } from '../refusal';

export async function listBlocked({ db }: ServiceContext, actor: Actor) {
  const rows = await db.select().from(blocks).where(eq(blocks.blockerId, actor.id));
  const blockedIds = rows.map(({ blockedId }) => blockedId);
  return readPeople(db, blockedIds);
}

async function block(context: ServiceContext, actor: Actor, userId: string) {
  if (userId === actor.id) throw badRequest();
  const [person] = await readPeople(context.db, [userId]);
  if (!person) throw notFound();
  await context.db.insert(blocks).values({ blockerId: actor.id, blockedId: userId }).onConflictDoNothing();
  await endForbiddenLinks(context, { userId: actor.id });
}

const unblock = ({ db }: ServiceContext, actor: Actor, userId: string) =>
  db.delete(blocks).where(and(eq(blocks.blockerId, actor.id), eq(blocks.blockedId, userId)));

/** Only the actor's own devices hear of it. */
export async function setBlocked(context: ServiceContext, actor: Actor, { userId, blocked }: BlockChange) {
  await (blocked ? block : unblock)(context, actor, userId);
  await context.publisher.publish([actor.id], { type: 'stale' });
}
