import { eq } from 'drizzle-orm';
import { users } from '@/backend/db/schema/account';
import { companies } from '@/backend/db/schema/company';
import { confirmPassword } from '../account/credentials';
import { announceProfile } from '../account/profile';
import { deleteSignIns } from '../account/signIns';
import { signSetupToken } from '../account/tokens';
import { eraseCalendarsOf } from '../calendar/departures';
import { endForbiddenLinks } from '../contacts/links';
import { erasePrivateContacts } from '../contacts/removal';
import type { Actor, Caller, ServiceContext } from '../context';
import { eraseUnusedFiles } from '../files/erasing';
import { forbidden } from '../refusal';
import { asAdmin, countOtherMembers } from './gate';

/** Call it under the company's lock, for its last member. Resolves with the files to erase after the commit. */
export async function dissolveCompany(inside: ServiceContext, { id, companyId }: Actor) {
  const { db } = inside;
  const released = await eraseCalendarsOf(inside, { companyId });
  const members = await db
    .update(users)
    .set({ companyId: null, role: 'member' })
    .where(eq(users.companyId, companyId))
    .returning();
  await db.delete(companies).where(eq(companies.id, companyId));
  // Nobody is left who could reactivate them.
  for (const former of members.filter(({ deactivatedAt }) => deactivatedAt)) await erasePrivateContacts(db, former.id);
  await endForbiddenLinks(inside, { userId: id });
  return released;
}

/** Leaves a sole member with an account and no company, and with the token to join or create another. */
export async function deleteCompany(context: ServiceContext, caller: Caller, actor: Actor, password: string) {
  const user = await confirmPassword(context, caller, actor, password);
  const released = await asAdmin(context, actor, async (inside) => {
    if ((await countOtherMembers(inside.db, actor)) > 0) throw forbidden('company_has_members');
    await inside.publisher.disconnect(await deleteSignIns(inside.db, actor.id));
    return dissolveCompany(inside, actor);
  });
  await eraseUnusedFiles(context, released);
  await announceProfile(context, actor.id);
  return { setupToken: await signSetupToken(context, user) };
}
