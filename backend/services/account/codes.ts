import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { mailedCodes } from '@/backend/db/schema/account';
import { MINUTE } from '@/constants/time';
import type { CodePurpose } from '@/types/account';
import { fromNow } from '../clock';
import type { ServiceContext } from '../context';
import { badRequest } from '../refusal';
import { keyedHash } from './tokens';

const CODE_LIFE_MS = 10 * MINUTE;
const MAX_GUESSES = 5;

/** A new code, which replaces any earlier one for this address and purpose. */
export async function issueCode(context: ServiceContext, email: string, purpose: CodePurpose) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    hash: keyedHash(context, purpose, email, code),
    guesses: 0,
    expiresAt: fromNow(context, CODE_LIFE_MS),
  };
  await context.db
    .insert(mailedCodes)
    .values({ email, purpose, ...fresh })
    .onConflictDoUpdate({ target: [mailedCodes.email, mailedCodes.purpose], set: fresh });
  return code;
}

/** Uses the code up, or refuses. */
export async function redeemCode(context: ServiceContext, email: string, purpose: CodePurpose, code: string) {
  const { db } = context;
  const thisCode = and(eq(mailedCodes.email, email), eq(mailedCodes.purpose, purpose));

  // The guess is counted before it is judged, so guesses sent together get no more tries.
  const counted = await db
    .update(mailedCodes)
    .set({ guesses: sql`${mailedCodes.guesses} + 1` })
    .where(and(thisCode, lt(mailedCodes.guesses, MAX_GUESSES), gt(mailedCodes.expiresAt, context.now())));
  if (!counted.rowCount) throw badRequest('invalid_code');

  const hash = keyedHash(context, purpose, email, code);
  const used = await db.delete(mailedCodes).where(and(thisCode, eq(mailedCodes.hash, hash)));
  if (!used.rowCount) throw badRequest('invalid_code');
}

export async function forgetExpiredCodes({ db, now }: ServiceContext) {
  await db.delete(mailedCodes).where(lt(mailedCodes.expiresAt, now()));
}
