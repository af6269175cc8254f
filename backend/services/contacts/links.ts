import { and, eq, isNotNull, not, or, sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { users } from '@/backend/db/schema/account';
import { contacts } from '@/backend/db/schema/contacts';
import { HOUR } from '@/constants/time';
import type { Contact, LinkedProfile } from '@/types/contacts/contact';
import { activeMemberIds } from '../company/gate';
import type { Actor, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { badRequest } from '../refusal';
import { CONTACT_OWNER, canBeFollowedBy, phoneShownTo, FOLLOWED, DIFFERS_FROM_PROFILE } from './linkRules';
import { contactColumns } from './views';

/** Trying to link tells whether an address has an account. */
export const LINK_LOOK_UPS: Allowance = { name: 'link-look-ups', points: 400, perMs: HOUR };

const { id, ownerId, companyId, name, title, phone, email, version, updatedAt } = contactColumns;
const { linkedUserId, linkEnabled, linkedFields } = contactColumns;
const touchedColumns = {
  contact: { id, ownerId, companyId },
  fields: { name, title, phone, email, linkedUserId, linkEnabled, linkedFields, version, updatedAt },
};

export const nextVersion = (now: Date) => ({ version: sql`${contacts.version} + 1`, updatedAt: now });

/** What linking to this address would copy, or null when it cannot be linked. */
export async function findLinkableProfile({ db, limiter }: ServiceContext, actor: Actor, address: string) {
  await limiter.spend(LINK_LOOK_UPS, actor.id);
  const [profile]: LinkedProfile[] = await db
    .select({ name: users.displayName, email: users.email, title: users.title, phone: phoneShownTo(actor) })
    .from(users)
    .where(and(eq(users.email, address), canBeFollowedBy(actor)));
  return profile ?? null;
}

/** Ties a contact to the account that has its email, and copies the profile. */
export async function startLink(tx: Database, actor: Actor, contact: Contact) {
  // The lock makes a change of profile wait, so that it finds this link.
  const [member] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.email, contact.email ?? ''), canBeFollowedBy(actor)))
    .for('share');
  if (!member || contact.type !== 'person') throw badRequest('contact_not_linkable');
  const { rowCount } = await tx
    .update(contacts)
    .set({ ...FOLLOWED, linkedUserId: member.id })
    .from(users)
    .where(and(eq(contacts.id, contact.id), eq(users.id, member.id), canBeFollowedBy(CONTACT_OWNER)));
  if (!rowCount) throw badRequest('contact_not_linkable');
}

export const UNLINKED = { linkedUserId: null, linkedFields: [] };

type Touched = { contact: Pick<Contact, 'id' | 'ownerId' | 'companyId'>; fields: Partial<Contact> };

async function announceUpdates({ db, publisher }: ServiceContext, touched: Touched[]) {
  const audiences = new Map<string, string[]>();
  for (const { contact, fields } of touched) {
    const holderId = contact.companyId ?? contact.ownerId;
    const audience = audiences.get(holderId) ?? (contact.companyId ? await activeMemberIds(db, holderId) : [holderId]);
    audiences.set(holderId, audience);
    await publisher.publish(audience, { type: 'contact.updated', id: contact.id, fields });
  }
}

/** Copies a changed profile into every contact that is linked to it. */
export async function updateLinkedContacts(context: ServiceContext, userId: string) {
  const touched = await context.db.transaction(async (tx) => {
    // One at a time, so that an older profile never lands after a newer one.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    return tx
      .update(contacts)
      .set({ ...FOLLOWED, ...nextVersion(context.now()) })
      .from(users)
      .where(
        and(
          eq(users.id, userId),
          eq(contacts.linkedUserId, userId),
          canBeFollowedBy(CONTACT_OWNER),
          DIFFERS_FROM_PROFILE,
        ),
      )
      .returning(touchedColumns);
  });
  await announceUpdates(context, touched);
}

/**
 * Ends the links, to or from a person or a company's people, that are no longer allowed. The contacts keep their last
 * values. Call it after committing a block, a deactivation, a departure, a deletion, or other companies switched off.
 */
export async function endForbiddenLinks(context: ServiceContext, around: { userId: string } | { companyId: string }) {
  const people = sql`(select id from ${users} where ${
    'userId' in around ? eq(users.id, around.userId) : eq(users.companyId, around.companyId)
  })`;
  const isInvolved = or(
    sql`${contacts.linkedUserId} in ${people}`,
    sql`${contacts.ownerId} in ${people}`,
    'companyId' in around ? eq(contacts.companyId, around.companyId) : undefined,
  );
  const isAllowed = sql`exists (select from ${users} where ${users.id} = ${contacts.linkedUserId} and ${canBeFollowedBy(CONTACT_OWNER)})`;
  const touched = await context.db
    .update(contacts)
    .set({ ...UNLINKED, ...nextVersion(context.now()) })
    .where(and(isNotNull(contacts.linkedUserId), isInvolved, not(isAllowed)))
    .returning(touchedColumns);
  await announceUpdates(context, touched);
}
