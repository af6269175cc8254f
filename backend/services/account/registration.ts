import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { signIns, users } from '@/backend/db/schema/account';
import { HOUR } from '@/constants/time';
import type { CodeRequest, NewAccount, PasswordReset } from '@/types/account';
import type { Caller, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { composeMail, sendMail } from '../mail';
import { badRequest } from '../refusal';
import { issueCode, redeemCode } from './codes';
import { hashPassword } from './passwords';
import { signToken } from './tokens';

const CODES_PER_ADDRESS: Allowance = { name: 'codes-address', points: 5, perMs: HOUR };
const CODES_PER_NETWORK: Allowance = { name: 'codes-network', points: 500, perMs: HOUR };

/** Mails something whether or not the address has an account, so the reply never tells. */
export async function requestCode(context: ServiceContext, caller: Caller, { email, purpose, language }: CodeRequest) {
  await context.limiter.spend(CODES_PER_NETWORK, caller.ip);
  await context.limiter.spend(CODES_PER_ADDRESS, email);

  const hasAccount = (await context.db.$count(users, eq(users.email, email))) > 0;
  const needsAccount = purpose === 'resetPassword';
  if (hasAccount === needsAccount) {
    const code = await issueCode(context, email, purpose);
    await sendMail(context, composeMail(email, language, `account.${purpose}`, { code }));
  } else {
    const template = hasAccount ? 'account.alreadyRegistered' : 'account.notRegistered';
    await sendMail(context, composeMail(email, language, template, { site: context.settings.PUBLIC_URL }));
  }
}

export async function createAccount(context: ServiceContext, { code, password, ...profile }: NewAccount) {
  await redeemCode(context, profile.email, 'signUp', code);
  const [user] = await context.db
    .insert(users)
    .values({ ...profile, passwordHash: await hashPassword(password), createdAt: context.now() })
    .onConflictDoNothing()
    .returning();
  if (!user) throw badRequest('invalid_code');
  return { setupToken: await signToken(context, 'setup', { sub: user.id, grant: user.setupNonce }) };
}

/** Sets the password, and ends every sign-in and setup token of the account. */
export async function resetPassword(context: ServiceContext, { email, code, password }: PasswordReset) {
  await redeemCode(context, email, 'resetPassword', code);
  const changes = { passwordHash: await hashPassword(password), setupNonce: randomUUID() };
  const ended = await context.db.transaction(async (tx) => {
    const [user] = await tx.update(users).set(changes).where(eq(users.email, email)).returning({ id: users.id });
    if (!user) throw badRequest('invalid_code');
    return tx.delete(signIns).where(eq(signIns.userId, user.id)).returning({ id: signIns.id });
  });
  await context.publisher.disconnect(ended.map(({ id }) => id));
}
