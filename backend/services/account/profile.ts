import { eq } from 'drizzle-orm';
import { onlyRow } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import { companies } from '@/backend/db/schema/company';
import type { ProfileChanges, User } from '@/types/account';
import { chatPartnerIds } from '../chat/gate';
import { updateLinkedContacts } from '../contacts/links';
import type { Actor, ServiceContext } from '../context';
import { publicProfileColumns, readPeople } from './people';

export async function readUser({ db }: ServiceContext, userId: string): Promise<User> {
  const { phone, phoneSharedOutside, role, language, deviceId } = users;
  return onlyRow(
    await db
      .select({ ...publicProfileColumns, phone, phoneSharedOutside, role, language, deviceId })
      .from(users)
      .innerJoin(companies, eq(companies.id, users.companyId))
      .where(eq(users.id, userId)),
  );
}

/** Tells the person's own devices, everyone who shares a room with them, and the contacts linked to them. */
export async function announceProfile(context: ServiceContext, userId: string) {
  const { db, publisher } = context;
  const person = onlyRow(await readPeople(db, [userId]));
  const audience = new Set([userId, ...(await chatPartnerIds(db, userId))]);
  await publisher.publish([...audience], { type: 'person.updated', person });
  await updateLinkedContacts(context, userId);
}

export async function updateProfile(context: ServiceContext, actor: Actor, changes: ProfileChanges) {
  if (Object.values(changes).some((value) => value !== undefined)) {
    await context.db.update(users).set(changes).where(eq(users.id, actor.id));
    await announceProfile(context, actor.id);
  }
  return readUser(context, actor.id);
}
