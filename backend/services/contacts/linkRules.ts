import { or, sql, type SQL } from 'drizzle-orm';
import { blocks, users } from '@/backend/db/schema/account';
import { companies } from '@/backend/db/schema/company';
import { contacts } from '@/backend/db/schema/contacts';

type Follower = { id: SQL | string; companyId: SQL | string };

/** For a query on `contacts`: its owner, in the company that can see it. */
export const CONTACT_OWNER: Follower = {
  id: sql`${contacts.ownerId}`,
  companyId: sql`coalesce(${contacts.companyId}, (select company_id from ${users} owner where owner.id = ${contacts.ownerId}))`,
};

/** For a query on `users`: an active colleague or, while both companies allow it, outsider, with no block between. */
export const canBeFollowedBy = ({ id, companyId }: Follower) => sql`(${users.deactivatedAt} is null
  and (${users.companyId} = ${companyId}
    or (select count(*) = 2 from ${companies} c where c.id in (${users.companyId}, ${companyId}) and c.external_chat))
  and not exists (select from ${blocks} where (blocker_id, blocked_id) in ((${users.id}, ${id}), (${id}, ${users.id}))))`;

const showsPhoneTo = ({ companyId }: Follower) =>
  sql`(${users.phoneSharedOutside} or ${users.companyId} = ${companyId})`;

export const phoneShownTo = (follower: Follower) =>
  sql<string | null>`(case when ${showsPhoneTo(follower)} then ${users.phone} end)`;

/** A field that the profile fills, or has filled and now clears, follows it. Any other keeps the contact's value. */
export const FOLLOWED = {
  name: sql`${users.displayName}`,
  email: sql`${users.email}`,
  title: sql`coalesce(${users.title}, case when 'title' <> all(${contacts.linkedFields}) then ${contacts.title} end)`,
  phone: sql`coalesce(${phoneShownTo(CONTACT_OWNER)},
    case when 'phone' <> all(${contacts.linkedFields}) or not ${showsPhoneTo(CONTACT_OWNER)} then ${contacts.phone} end)`,
  linkedFields: sql`array_remove(array['name', 'email', case when ${users.title} is not null then 'title' end,
    case when ${phoneShownTo(CONTACT_OWNER)} is not null then 'phone' end], null)`,
};

export const DIFFERS_FROM_PROFILE = or(
  ...Object.entries(FOLLOWED).map(
    ([field, value]) => sql`${contacts[field as keyof typeof FOLLOWED]} is distinct from ${value}`,
  ),
);
