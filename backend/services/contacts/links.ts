import { and, eq, isNotNull, not, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { blocks, users } from '@/backend/db/schema/account';
import { companies } from '@/backend/db/schema/company';
import { contacts } from '@/backend/db/schema/contacts';
import { HOUR } from '@/constants/time';
import type { Contact, LinkedProfile } from '@/types/contacts/contact';
import type { Actor, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { badRequest } from '../refusal';
import { activeMemberIds } from './announce';
import { contactColumns } from './views';

/** Trying to link tells whether an address has an account. */
export const LINK_LOOK_UPS: Allowance = { name: 'link-look-ups', points: 400, perMs: HOUR };

type Follower = { id: SQL | string; companyId: SQL | string };

/** For a query on `contacts`: its owner, in the company that can see it. */
const CONTACT_OWNER: Follower = {
  id: sql`${contacts.ownerId}`,
  companyId: sql`coalesce(${contacts.companyId}, (select company_id from ${users} owner where owner.id = ${contacts.ownerId}))`,
};

/** For a query on `users`: an active colleague or, while both companies allow it, outsider, with no block between. */
const canBeFollowedBy = ({ id, companyId }: Follower) => sql`(${users.deactivatedAt} is null
  and (${users.companyId} = ${companyId}
    or (select count(*) = 2 from ${companies} c where c.id in (${users.companyId}, ${companyId}) and c.external_chat))
  and not exists (select from ${blocks} where (blocker_id, blocked_id) in ((${users.id}, ${id}), (${id}, ${users.id}))))`;

const showsPhoneTo = ({ companyId }: Follower) =>
  sql`(${users.phoneSharedOutside} or ${users.companyId} = ${companyId})`;

const phoneShownTo = (follower: Follower) =>
  sql<string | null>`(case when ${showsPhoneTo(follower)} then ${users.phone} end)`;

const { id, ownerId, companyId, name, title, phone, email, version, updatedAt } = contactColumns;
const { linkedUserId, linkEnabled, linkedFields } = contactColumns;
const touchedColumns = {
  contact: { id, ownerId, companyId },
  fields: { name, title, phone, email, linkedUserId, linkEnabled, linkedFields, version, updatedAt },
};

/** A field that the profile fills, or has filled and now clears, follows it. Any other keeps the contact's value. */
const FOLLOWED = {
  name: sql`${users.displayName}`,
  email: sql`${users.email}`,
  title: sql`coalesce(${users.title}, case when 'title' <> all(${contacts.linkedFields}) then ${contacts.title} end)`,
  phone: sql`coalesce(${phoneShownTo(CONTACT_OWNER)},
    case when 'phone' <> all(${contacts.linkedFields}) or not ${showsPhoneTo(CONTACT_OWNER)} then ${contacts.phone} end)`,
  linkedFields: sql`array_remove(array['name', 'email', case when ${users.title} is not null then 'title' end,
    case when ${phoneShownTo(CONTACT_OWNER)} is not null then 'phone' end], null)`,
};

const DIFFERS_FROM_PROFILE = or(
  ...Object.entries(FOLLOWED).map(
    ([field, value]) => sql`${contacts[field as keyof typeof FOLLOWED]} is distinct from ${value}`,
  ),
);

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
