import { and, asc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId, preparedOnce } from '@/backend/db/queries';
import { blocks, users } from '@/backend/db/schema/account';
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
  photoUrl: sql<string | null>`'/attachments/' || ${users.photoId}`,
  companyId: companies.id,
  companyName: companies.name,
};

const isActive = isNull(users.deactivatedAt);

/** For a query on `users` joined to `companies`: a colleague, or an outsider while both companies allow it. */
const isWithinReachOf = ({ companyId }: Actor) =>
  sql`(${companies.id} = ${companyId}
    or ${companies.externalChat} and (select own.external_chat from ${companies} own where own.id = ${companyId}))`;

export const hasNotBlocked = ({ id }: Actor) =>
  sql`not exists (select from ${blocks} where ${blocks.blockerId} = ${users.id} and ${blocks.blockedId} = ${id})`;

// Rooms still show someone whose account or company has been deleted.
const personColumns = {
  ...publicProfileColumns,
  email: sql<string>`case when ${users.deletedAt} is null then ${users.email} else '' end`,
  companyId: sql<string>`coalesce(${companies.id}::text, '')`,
  companyName: sql<string>`coalesce(${companies.name}, '')`,
  active: sql<boolean>`${isActive} and ${companies.id} is not null`,
};

const selectPeople = (db: Database, which: SQL | undefined) =>
  db
    .select(personColumns)
    .from(users)
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(which)
    .orderBy(asc(users.displayName), asc(users.id));

const peopleById = preparedOnce((db) =>
  selectPeople(db, isAnyId(users.id, sql.placeholder('ids'))).prepare('people_by_id'),
);

/** No access check: for ids that the caller's gate has already let through. */
export const readPeople = (db: Database, ids: Iterable<string>): Promise<Person[]> =>
  peopleById(db).execute({ ids: [...new Set(ids)] });

export const listColleagues = ({ db }: ServiceContext, actor: Actor) =>
  selectPeople(db, and(eq(users.companyId, actor.companyId), isActive));

/** The only way to find someone at another company: by their whole address. */
export async function findPersonByEmail({ db, limiter }: ServiceContext, actor: Actor, email: string) {
  await limiter.spend(LOOK_UPS_PER_USER, actor.id);
  const [person] = await selectPeople(db, and(eq(users.email, email), isActive, isWithinReachOf(actor)));
  return person ?? null;
}

/** The gate for bringing people into something: refuses, without saying who or why, unless all can be reached. */
export async function requireReachable(db: Database, actor: Actor, ids: readonly string[]) {
  const people = await selectPeople(
    db,
    and(isAnyId(users.id, ids), isActive, isWithinReachOf(actor), hasNotBlocked(actor)),
  );
  if (people.length < new Set(ids).size) throw notFound('person_not_found');
  return people;
}
