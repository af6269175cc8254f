import { and, arrayContains, desc, eq, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '@/backend/db/schema/account';
import { loggedActs } from '@/backend/db/schema/companyLog';
import type { ActKind, LoggedAct } from '@/types/company';
import type { Page } from '@/types/fields';
import type { Actor, ServiceContext } from '../context';
import { cutPage } from '../pages';
import { requireAdmin } from './gate';

const ACTS_PER_PAGE = 50;

type Act = { kind: ActKind; personId?: string; successorId?: string; emails?: string[]; count?: number };

/** Adds a line to the log that the company's admins read. An export gives only its `count`, never what was in it. */
export async function recordAct({ db, now }: Pick<ServiceContext, 'db' | 'now'>, actor: Actor, act: Act) {
  await db.insert(loggedActs).values({ ...act, companyId: actor.companyId, actorId: actor.id, at: now() });
}

/** The latest first. */
export async function readLog({ db }: ServiceContext, actor: Actor, cursor?: string | null): Promise<Page<LoggedAct>> {
  requireAdmin(actor);
  const { id, kind, emails, count, at } = loggedActs;
  const people = alias(users, 'people');
  const successors = alias(users, 'successors');
  const names = { actorName: users.displayName, personName: people.displayName, successorName: successors.displayName };
  const found = await db
    .select({ id, kind, emails, count, at, ...names })
    .from(loggedActs)
    .innerJoin(users, eq(users.id, loggedActs.actorId))
    .leftJoin(people, eq(people.id, loggedActs.personId))
    .leftJoin(successors, eq(successors.id, loggedActs.successorId))
    .where(and(eq(loggedActs.companyId, actor.companyId), cursor ? lt(id, Number(cursor)) : undefined))
    .orderBy(desc(id))
    .limit(ACTS_PER_PAGE + 1);
  const acts = found.map((act) => ({ ...act, at: act.at.toISOString() }));
  return cutPage(acts, ACTS_PER_PAGE, (last) => String(last.id));
}

/** For a deleted account: the lines about its invitation stay, without its address. */
export async function eraseAddressFromLog({ db }: ServiceContext, { companyId }: Actor, email: string) {
  await db
    .update(loggedActs)
    .set({ emails: sql`array_remove(${loggedActs.emails}, ${email})` })
    .where(and(eq(loggedActs.companyId, companyId), arrayContains(loggedActs.emails, [email])));
}
