import { and, asc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import { companies } from '@/backend/db/schema/company';
import { HOUR } from '@/constants/time';
import type { Person } from '@/types/account';
import type { Actor, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { notFound } from '../refusal';

const LOOK_UPS_PER_USER: Allowance = { name: 'look-ups', points: 200, perMs: HOUR };

/** The columns that anyone who can reach a person may read. */
export const publicProfileColumns = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
  title: users.title,
  companyId: companies.id,
  companyName: companies.name,
};

const isActive = isNull(users.deactivatedAt);

const selectPeople = (db: Database, which: SQL | undefined): Promise<Person[]> =>
  db
    .select({ ...publicProfileColumns, active: sql<boolean>`${isActive}` })
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(which)
    .orderBy(asc(users.displayName), asc(users.id));

/** No access check: for ids that the caller's gate has already let through. */
export const readPeople = (db: Database, ids: Iterable<string>) =>
  selectPeople(db, isAnyId(users.id, [...new Set(ids)]));

export const listColleagues = ({ db }: ServiceContext, actor: Actor) =>
  selectPeople(db, and(eq(users.companyId, actor.companyId), isActive));

/** The only way to find someone at another company: by their whole address. */
export async function findPersonByEmail({ db, limiter }: ServiceContext, actor: Actor, email: string) {
  await limiter.spend(LOOK_UPS_PER_USER, actor.id);
  const [person] = await selectPeople(db, and(eq(users.email, email), isActive));
  return person ?? null;
}

/** The gate for bringing people into something: refuses, without saying who or why, unless all can be reached. */
export async function requireReachable(db: Database, ids: readonly string[]) {
  const people = await selectPeople(db, and(isAnyId(users.id, ids), isActive));
  if (people.length < new Set(ids).size) throw notFound('person_not_found');
  return people;
}
