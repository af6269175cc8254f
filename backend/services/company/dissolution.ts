import { eq } from 'drizzle-orm';
import { users } from '@/backend/db/schema/account';
import { companies } from '@/backend/db/schema/company';
import { confirmPassword } from '../account/credentials';
import { announceProfile } from '../account/profile';
import { deleteSignIns } from '../account/signIns';
import { signToken } from '../account/tokens';
import type { Actor, Caller, ServiceContext } from '../context';
import { forbidden } from '../refusal';
import { asAdmin, countOtherMembers } from './gate';

/** Call it under the company's lock, for its last member. */
export async function dissolveCompany({ db }: ServiceContext, { companyId }: Actor) {
  await db.update(users).set({ companyId: null, role: 'member' }).where(eq(users.companyId, companyId));
  await db.delete(companies).where(eq(companies.id, companyId));
}

/** Leaves a sole member with an account and no company, and with the token to join or create another. */
export async function deleteCompany(context: ServiceContext, caller: Caller, actor: Actor, password: string) {
  const { setupNonce } = await confirmPassword(context, caller, actor, password);
  await asAdmin(context, actor, async (inside) => {
    if ((await countOtherMembers(inside.db, actor)) > 0) throw forbidden('company_has_members');
    await dissolveCompany(inside, actor);
    await inside.publisher.disconnect(await deleteSignIns(inside.db, actor.id));
  });
  await announceProfile(context, actor.id);
  return { setupToken: await signToken(context, 'setup', { sub: actor.id, grant: setupNonce }) };
}
