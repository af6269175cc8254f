import { and, eq, ne } from 'drizzle-orm';
import { isUniqueViolation, onlyRow } from '@/backend/db/queries';
import { signIns, users } from '@/backend/db/schema/account';
import type { Credentials, EmailChange, PasswordChange } from '@/types/account';
import type { Actor, Caller, ServiceContext } from '../context';
import { badRequest, Refusal } from '../refusal';
import { redeemCode } from './codes';
import { checkCredentials } from './login';
import { mailNotice } from './notices';
import { hashPassword } from './passwords';
import { announceProfile, readUser } from './profile';
import { requestCode } from './registration';
import { deleteSignIns } from './signIns';

/** A device that was left unlocked is not enough to take or destroy an account. Misses count as they do at sign-in. */
export async function confirmPassword(context: ServiceContext, caller: Caller, actor: Actor, password: string) {
  const { email } = onlyRow(await context.db.select().from(users).where(eq(users.id, actor.id)));
  try {
    return await checkCredentials(context, caller, { email, password }, { isSignedIn: true });
  } catch (error) {
    // Not a 401, which would tell the app that its token had run out.
    throw error instanceof Refusal && error.reason === 'invalid_credentials' ? badRequest('wrong_password') : error;
  }
}

/** Ends every sign-in but the caller's. */
export async function changePassword(context: ServiceContext, caller: Caller, actor: Actor, change: PasswordChange) {
  const user = await confirmPassword(context, caller, actor, change.password);
  const passwordHash = await hashPassword(change.newPassword);
  const ended = await context.db.transaction(async (tx) => {
    const stillTheSame = and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash));
    if (!(await tx.update(users).set({ passwordHash }).where(stillTheSame)).rowCount) {
      throw badRequest('wrong_password');
    }
    return deleteSignIns(tx, user.id, ne(signIns.id, actor.signInId));
  });
  await context.publisher.disconnect(ended);
  mailNotice(context, user, 'passwordChanged');
}

export async function requestEmailChange(context: ServiceContext, caller: Caller, actor: Actor, wanted: Credentials) {
  const user = await confirmPassword(context, caller, actor, wanted.password);
  if (wanted.email === user.email) throw badRequest('same_email');
  await requestCode(context, caller, { email: wanted.email, purpose: 'changeEmail', language: user.language });
}

export async function changeEmail(context: ServiceContext, caller: Caller, actor: Actor, change: EmailChange) {
  const { email, code, password } = change;
  const before = await confirmPassword(context, caller, actor, password);
  await redeemCode(context, email, 'changeEmail', code);
  try {
    await context.db.update(users).set({ email }).where(eq(users.id, actor.id));
  } catch (error) {
    throw isUniqueViolation(error) ? badRequest('email_taken') : error;
  }
  mailNotice(context, before, 'emailChanged', { email });
  await announceProfile(context, actor.id);
  return readUser(context, actor.id);
}
