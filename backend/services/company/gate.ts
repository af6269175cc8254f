import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import { companies } from '@/backend/db/schema/company';
import type { Company } from '@/types/company';
import type { Actor, ServiceContext } from '../context';
import { forbidden, unauthorized } from '../refusal';
import { atomically } from '../transaction';

type Member = Pick<Actor, 'id' | 'companyId'>;
type Work<Result> = (inside: ServiceContext) => Promise<Result>;

export function requireAdmin({ role }: Pick<Actor, 'role'>) {
  if (role !== 'admin') throw forbidden('admins_only');
}

export const readCompany = async (db: Database, companyId: string): Promise<Company> =>
  onlyRow(await db.select().from(companies).where(eq(companies.id, companyId)));

export const isActiveIn = (companyId: string) => and(eq(users.companyId, companyId), isNull(users.deactivatedAt));

export async function activeMemberIds(db: Database, companyId: string) {
  const members = await db.select({ id: users.id }).from(users).where(isActiveIn(companyId));
  return members.map(({ id }) => id);
}

/** Changes to who is in a company, and in which role, take turns. */
export async function lockCompany(tx: Database, companyId: string) {
  await tx.select({ id: companies.id }).from(companies).where(eq(companies.id, companyId)).for('no key update');
}

/** The actor is read again under the lock: whoever had the turn before may have removed or demoted them. */
async function awaitTurn(tx: Database, { id, companyId }: Actor) {
  await lockCompany(tx, companyId);
  const [member] = await tx
    .select({ role: users.role })
    .from(users)
    .where(and(eq(users.id, id), isActiveIn(companyId)));
  if (!member) throw unauthorized();
  return member;
}

export const underCompanyLock = <Result>(context: ServiceContext, actor: Actor, work: Work<Result>) =>
  atomically(context, (inside) => awaitTurn(inside.db, actor).then(() => work(inside)));

export const asAdmin = <Result>(context: ServiceContext, actor: Actor, work: Work<Result>) =>
  atomically(context, async (inside) => {
    requireAdmin(await awaitTurn(inside.db, actor));
    return work(inside);
  });

export const countOtherMembers = (db: Database, { id, companyId }: Member, which?: SQL) =>
  db.$count(users, and(isActiveIn(companyId), ne(users.id, id), which));

/** Call it under the company's lock, before this member leaves or steps down. */
export async function requireAnotherAdmin(db: Database, member: Member) {
  if ((await countOtherMembers(db, member, eq(users.role, 'admin'))) === 0) throw forbidden('last_admin');
}
