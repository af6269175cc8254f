import { and, eq, gt, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Database } from '@/backend/db/database';
import { isAnyId, onlyRow, preparedOnce } from '@/backend/db/queries';
import { signIns, users } from '@/backend/db/schema/account';
import { DAY, MINUTE } from '@/constants/time';
import type { LoginReply, SignInMethod, Tokens } from '@/types/account';
import { ago } from '../clock';
import type { Actor, Caller, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { unauthorized } from '../refusal';
import { readUser } from './profile';
import { isSameSecret, keyedHash, readToken, signToken } from './tokens';

export const IDLE_LIFE_MS = 60 * DAY;
const CALLS_PER_USER: Allowance = { name: 'calls', points: 6000, perMs: MINUTE, inMemory: true };

type SignIn = typeof signIns.$inferSelect;

// Derived rather than random, so a client whose reply was lost can be given the same successor again.
const refreshTokenOf = (context: ServiceContext, { id, salt, generation }: SignIn) =>
  `${id}.${generation}.${keyedHash(context, 'refresh', id, salt, generation)}`;

const refreshTokenParts = z.tuple([z.uuid(), z.coerce.number().int(), z.string()]);

const tokensOf = async (context: ServiceContext, signIn: SignIn): Promise<Required<Tokens>> => ({
  accessToken: await signToken(context, 'access', { sub: signIn.userId, grant: signIn.id }),
  refreshToken: refreshTokenOf(context, signIn),
});

export async function startSignIn(
  context: ServiceContext,
  { userAgent }: Caller,
  userId: string,
  method: SignInMethod = 'password',
): Promise<Required<LoginReply>> {
  const values = { userId, userAgent, method, createdAt: context.now(), lastUsedAt: context.now() };
  const signIn = onlyRow(await context.db.insert(signIns).values(values).returning());
  return { ...(await tokensOf(context, signIn)), user: await readUser(context, userId) };
}

/** The sign-in as it stood when this token was issued, if we did issue it. */
async function findByRefreshToken(context: ServiceContext, token: string): Promise<SignIn | null> {
  const parts = refreshTokenParts.safeParse(token.split('.'));
  if (!parts.success) return null;
  const [id, generation] = parts.data;
  const [found] = await context.db
    .select({ signIn: signIns })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(and(eq(signIns.id, id), gt(signIns.lastUsedAt, ago(context, IDLE_LIFE_MS)), isNull(users.deactivatedAt)));
  const issued = found && { ...found.signIn, generation };
  return issued && isSameSecret(token, refreshTokenOf(context, issued)) ? issued : null;
}

export async function refreshSignIn(context: ServiceContext, refreshToken: string) {
  const presented = await findByRefreshToken(context, refreshToken);
  if (!presented) throw unauthorized();

  // The stored generation is the presented one or, when the reply was lost, its still unused successor.
  const successor = presented.generation + 1;
  const [rotated] = await context.db
    .update(signIns)
    .set({ generation: successor, lastUsedAt: context.now() })
    .where(and(eq(signIns.id, presented.id), lte(signIns.generation, successor)))
    .returning();
  if (rotated) return tokensOf(context, rotated);

  // The successor has been used, so two parties hold this sign-in's tokens.
  await endSignIns(context, eq(signIns.id, presented.id));
  throw unauthorized();
}

const memberOfSignIn = preparedOnce((db) =>
  db
    .select({ id: users.id, companyId: users.companyId, role: users.role })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(and(eq(signIns.id, sql.placeholder('signInId')), isNull(users.deactivatedAt)))
    .prepare('member_of_sign_in'),
);

/** Asks the database on every call, so that a revoked sign-in stops working at once. */
export async function authenticate(context: ServiceContext, accessToken: string | undefined): Promise<Actor> {
  const claims = accessToken ? await readToken(context, 'access', accessToken) : null;
  if (!claims) throw unauthorized();
  const [member] = await memberOfSignIn(context.db).execute({ signInId: claims.grant });
  if (!member?.companyId) throw unauthorized();
  await context.limiter.spend(CALLS_PER_USER, member.id);
  return { ...member, companyId: member.companyId, signInId: claims.grant };
}

export async function findEndedSignIns({ db }: ServiceContext, ids: string[]) {
  const found = await db.select({ id: signIns.id }).from(signIns).where(isAnyId(signIns.id, ids));
  const standing = new Set(found.map(({ id }) => id));
  return ids.filter((id) => !standing.has(id));
}

/** Either token will do: a sign-out made offline arrives after its access token has expired. */
export async function logOut(context: ServiceContext, { accessToken = '', refreshToken = '' }: Partial<Tokens>) {
  const claims = await readToken(context, 'access', accessToken);
  const signInId = claims?.grant ?? (await findByRefreshToken(context, refreshToken))?.id;
  if (!signInId) throw unauthorized();
  await endSignIns(context, eq(signIns.id, signInId));
}

/** For a transaction that has changed the user's row. Disconnect the returned sign-ins once it has committed. */
export async function deleteSignIns(tx: Database, userId: string, which?: SQL) {
  const ended = await tx
    .delete(signIns)
    .where(and(eq(signIns.userId, userId), which))
    .returning({ id: signIns.id });
  return ended.map(({ id }) => id);
}

export async function endSignIns({ db, publisher }: ServiceContext, which: SQL) {
  const ended = await db.delete(signIns).where(which).returning({ id: signIns.id });
  await publisher.disconnect(ended.map(({ id }) => id));
}

export const endIdleSignIns = (context: ServiceContext) =>
  endSignIns(context, lt(signIns.lastUsedAt, ago(context, IDLE_LIFE_MS)));
