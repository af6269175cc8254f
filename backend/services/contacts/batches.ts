import { sql } from 'drizzle-orm';
import { v5 } from 'uuid';
import { contactGroups, contacts, groupedContacts } from '@/backend/db/schema/contacts';
import { HOUR } from '@/constants/time';
import type { ContactDetails } from '@/types/contacts/details';
import type { Actor, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { announceChange } from './announce';
import { groupHolderId } from './gate';

export const ADDED_PER_USER: Allowance = { name: 'contacts-added', points: 200_000, perMs: HOUR };

/**
 * Adds private contacts from a JSON array of checked details, which only PostgreSQL has to parse. Each joins those of
 * the actor's personal groups that its `groups` names.
 */
export const insertBatch = ({ db, now }: ServiceContext, actor: Actor, json: string) =>
  db.execute(sql`
    with incoming as materialized (
      select coalesce("fixedId", gen_random_uuid()) as id, * from json_to_recordset(${json}::json) as given("fixedId" uuid,
        type text, name text, phone text, email text, "morePhones" text[], "moreEmails" text[], "orgName" text,
        title text, "businessNumber" text, representative text, industry text, address text, memo text, groups text[])
    ), added as (
      insert into ${contacts} (id, owner_id, updated_at, type, name, phone, email, more_phones, more_emails, org_name,
        title, business_number, representative, industry, address, memo)
      select id, ${actor.id}, ${now()}, type, name, phone, email, "morePhones", "moreEmails", "orgName",
        title, "businessNumber", representative, industry, address, memo
      from incoming
      on conflict do nothing
    )
    insert into ${groupedContacts} (group_id, contact_id)
    select distinct ${contactGroups.id}, incoming.id
    from incoming, unnest(groups) as wanted
    join ${contactGroups} on ${groupHolderId} = ${actor.id} and lower(${contactGroups.name}) = lower(wanted)`);

/** A contact's `key` decides its id, so that sending it again after a lost reply adds nothing. */
export async function createContacts(
  context: ServiceContext,
  actor: Actor,
  batch: (ContactDetails & { key?: string })[],
) {
  await context.limiter.spend(ADDED_PER_USER, actor.id, batch.length);
  const rows = batch.map(({ key, ...details }) => ({ ...details, fixedId: key && v5(Buffer.from(key), actor.id) }));
  await insertBatch(context, actor, JSON.stringify(rows));
  await announceChange(context, actor);
}
