import { sql } from 'drizzle-orm';
import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import type { Database } from '@/backend/db/database';
import { SNAPSHOT } from '@/backend/db/queries';
import { contactGroups, contacts, groupedContacts } from '@/backend/db/schema/contacts';
import { BOOK_SLICES } from '@/constants/contacts';
import type { BookChanges } from '@/types/contacts/contact';
import { readCompany } from '../company/gate';
import type { Actor, ServiceContext } from '../context';
import { isContactVisibleTo, isGroupVisibleTo } from './gate';
import { listGroups } from './groups';
import { selectContacts } from './views';

const CONTACTS_PER_REPLY = 2500;

const SLICE_OF_ID = sql.raw(`get_byte(uuid_send(id), 0) % ${BOOK_SLICES}`);

/**
 * A digest of each slice's ids, versions and group memberships. It is worked out from the rows rather than counted by
 * those who write them, so that removals, handovers and a restored database need no bookkeeping.
 */
async function summariseSlices(db: Database, actor: Actor) {
  const { rows } = await db.execute<{ slice: number; digest: string; size: number }>(sql`
    select ${SLICE_OF_ID} as slice, right(to_hex(bit_xor(hash)), 8) as digest, sum(size)::int as size
    from (
      select id, uuid_hash_extended(id, version) as hash, 1 as size from ${contacts} where ${isContactVisibleTo(actor)}
      union all
      select contact_id, uuid_hash_extended(contact_id, uuid_hash_extended(group_id, 0)), 0
      from ${groupedContacts} join ${contactGroups} on id = group_id where ${isGroupVisibleTo(actor)}
    ) facts
    group by 1`);
  const bySlice = new Map(rows.map((row) => [row.slice, row]));
  return Array.from({ length: BOOK_SLICES }, (_, slice) => bySlice.get(slice) ?? { slice, digest: '', size: 0 });
}

/** The slices that differ from those that the app holds, as many as make a modest reply. */
export const readBookChanges = ({ db }: ServiceContext, actor: Actor, held: string[]) =>
  db.transaction(async (tx): Promise<BookChanges> => {
    const slices = await summariseSlices(tx, actor);
    const digests = slices.map(({ slice }) => held[slice] ?? '');
    const stale = slices.filter(({ slice, digest }) => digest !== digests[slice]);
    const sent: number[] = [];
    let room = CONTACTS_PER_REPLY;
    for (const { slice, digest, size } of stale) {
      if (room <= 0) break;
      room -= size;
      sent.push(slice);
      digests[slice] = digest;
    }

    const { region } = await readCompany(tx, actor.companyId);
    return {
      digests,
      hasMore: sent.length < stale.length,
      contacts: sent.length > 0 ? await selectContacts(tx, actor, sql`${SLICE_OF_ID} in ${sent}`) : [],
      groups: await listGroups(tx, actor),
      region,
      callingCode: isSupportedCountry(region) ? getCountryCallingCode(region) : '',
    };
  }, SNAPSHOT);
