import { loggedActs } from '@/backend/db/schema/companyLog';
import type { ActKind } from '@/types/company';
import type { Actor, ServiceContext } from '../context';

type Act = { kind: ActKind; personId?: string; detail?: string; count?: number };

/** Adds a line to the log that the company's admins read. An export gives only its `count`, never what was in it. */
export async function recordAct({ db, now }: Pick<ServiceContext, 'db' | 'now'>, actor: Actor, act: Act) {
  await db.insert(loggedActs).values({ ...act, companyId: actor.companyId, actorId: actor.id, at: now() });
}
