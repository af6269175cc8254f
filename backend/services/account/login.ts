import { and, eq } from 'drizzle-orm';
import { users } from '@/backend/db/schema/account';
import { HOUR, MINUTE } from '@/constants/time';
import type { Credentials } from '@/types/account';
import type { Caller, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { forbidden, Refusal, unauthorized } from '../refusal';
import { isKnownNetwork, networkOf, rememberNetwork } from './networks';
import { isRightPassword } from './passwords';
import { startSignIn } from './signIns';
import { signSetupToken } from './tokens';

// Only wrong passwords count.
const MISSES_PER_NETWORK: Allowance = { name: 'login-network', points: 1000, perMs: 15 * MINUTE };
const MISSES_PER_ACCOUNT_AND_NETWORK: Allowance = { name: 'login-pair', points: 10, perMs: 15 * MINUTE };
// An account has two allowances, so that strangers who use up the first do not lock its owner out.
const MISSES_PER_ACCOUNT: Allowance = { name: 'login-account', points: 100, perMs: HOUR };
const FAMILIAR_MISSES_PER_ACCOUNT: Allowance = { name: 'login-familiar', points: 100, perMs: HOUR };

export async function checkCredentials(
  context: ServiceContext,
  caller: Caller,
  { email, password }: Credentials,
  { isSignedIn = false } = {},
) {
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  const isFamiliar = isSignedIn || (await isKnownNetwork(context, caller, user?.id ?? ''));
  const counters = [
    [MISSES_PER_NETWORK, networkOf(caller)],
    [MISSES_PER_ACCOUNT_AND_NETWORK, `${email} ${networkOf(caller)}`],
    [isFamiliar ? FAMILIAR_MISSES_PER_ACCOUNT : MISSES_PER_ACCOUNT, email],
  ] as const;
  // Spent first and refunded on success, so attempts sent together cannot outrun the count.
  for (const [allowance, key] of counters) await context.limiter.spend(allowance, key);

  const isRight = await isRightPassword(user?.passwordHash, password);
  if (!user || !isRight) {
    // It is answered as a stranger's miss would be, or the reply would tell that the address has an account.
    if (isFamiliar && !isSignedIn) await context.limiter.spend(MISSES_PER_ACCOUNT, email);
    throw unauthorized('invalid_credentials');
  }

  await Promise.all(counters.map(([allowance, key]) => context.limiter.refund(allowance, key)));
  await rememberNetwork(context, caller, user.id);
  return user;
}

export async function logIn(context: ServiceContext, caller: Caller, credentials: Credentials) {
  const user = await checkCredentials(context, caller, credentials);
  if (user.deactivatedAt) throw forbidden('deactivated');
  if (!user.companyId) {
    const setupToken = await signSetupToken(context, user);
    throw new Refusal('FORBIDDEN', 'no_company', { setupToken });
  }

  return context.db.transaction(async (tx) => {
    // A reset that ran while the password was being checked must not leave this sign-in standing.
    const samePassword = and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash));
    const [unchanged] = await tx.select({ id: users.id }).from(users).where(samePassword).for('share');
    if (!unchanged) throw unauthorized('invalid_credentials');
    return startSignIn({ ...context, db: tx }, caller, user.id);
  });
}
