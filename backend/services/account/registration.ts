import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { users } from '@/backend/db/schema/account';
import { HOUR } from '@/constants/time';
import type { CodePurpose, CodeRequest, NewAccount, PasswordReset } from '@/types/account';
import { maySignUp } from '../company/admission';
import type { Caller, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { composeMail, sendMail } from '../mail';
import { badRequest, forbidden } from '../refusal';
import { issueCode, redeemCode } from './codes';
import { networkOf, rememberNetwork } from './networks';
import { hashPassword } from './passwords';
import { deleteSignIns } from './signIns';
import { signSetupToken } from './tokens';

const CODES_PER_ADDRESS: Allowance = { name: 'codes-address', points: 5, perMs: HOUR };
const CODES_PER_NETWORK: Allowance = { name: 'codes-network', points: 500, perMs: HOUR };

type AnyCodeRequest = Omit<CodeRequest, 'purpose'> & { purpose: CodePurpose };

/** Why this address gets an explanation rather than a code. */
async function findObstacle(context: ServiceContext, { email, purpose }: AnyCodeRequest) {
  const hasAccount = (await context.db.$count(users, eq(users.email, email))) > 0;
  if (purpose === 'resetPassword') return hasAccount ? null : 'notRegistered';
  if (hasAccount) return 'alreadyRegistered';
  return purpose === 'signUp' && !(await maySignUp(context, email)) ? 'notInvited' : null;
}

/** Mails something whether or not the address has an account or an invitation, so the reply never tells. */
export async function requestCode(context: ServiceContext, caller: Caller, request: AnyCodeRequest) {
  const { email, purpose, language } = request;
  await context.limiter.spend(CODES_PER_NETWORK, networkOf(caller));
  await context.limiter.spend(CODES_PER_ADDRESS, email);

  const obstacle = await findObstacle(context, request);
  const mail = obstacle
    ? composeMail(email, language, `account.${obstacle}`, { site: context.settings.PUBLIC_URL })
    : composeMail(email, language, `account.${purpose}`, { code: await issueCode(context, email, purpose) });
  await sendMail(context, mail);
}

export async function createAccount(context: ServiceContext, { code, password, ...profile }: NewAccount) {
  await redeemCode(context, profile.email, 'signUp', code);
  if (!(await maySignUp(context, profile.email))) throw forbidden('not_invited');
  const [user] = await context.db
    .insert(users)
    .values({ ...profile, passwordHash: await hashPassword(password), createdAt: context.now() })
    .onConflictDoNothing()
    .returning();
  if (!user) throw badRequest('invalid_code');
  return { setupToken: await signSetupToken(context, user) };
}

/** Sets the password, and ends every sign-in and setup token of the account. */
export async function resetPassword(context: ServiceContext, caller: Caller, { email, code, password }: PasswordReset) {
  await redeemCode(context, email, 'resetPassword', code);
  const changes = { passwordHash: await hashPassword(password), setupNonce: randomUUID() };
  const { userId, ended } = await context.db.transaction(async (tx) => {
    const [user] = await tx.update(users).set(changes).where(eq(users.email, email)).returning({ id: users.id });
    if (!user) throw badRequest('invalid_code');
    return { userId: user.id, ended: await deleteSignIns(tx, user.id) };
  });
  await context.publisher.disconnect(ended);
  await rememberNetwork(context, caller, userId);
}
