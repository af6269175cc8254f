import { between, or, sql } from 'drizzle-orm';
import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import { MAX, NIL } from 'uuid';
import type { Database } from '@/backend/db/database';
import { SNAPSHOT } from '@/backend/db/queries';
import { contactGroups, contacts } from '@/backend/db/schema/contacts';
import { listDigests } from '@/backend/db/schema/digests';
import { serverState } from '@/backend/db/schema/server';
import { BOOK_SLICES, SLICE_WIDTH } from '@/constants/contacts';
import type { BookChanges } from '@/types/contacts/contact';
import { readCompany } from '../company/gate';
import type { Actor, ServiceContext } from '../context';
import { isGroupVisibleTo } from './gate';
import { listGroups } from './groups';
import { selectContacts } from './views';

const CONTACTS_PER_REPLY = 2500;

const withFirstByte = (id: string, byte: number) => byte.toString(16).padStart(2, '0') + id.slice(2);

const isInSlice = (slice: number) =>
  between(contacts.id, withFirstByte(NIL, slice * SLICE_WIDTH), withFirstByte(MAX, (slice + 1) * SLICE_WIDTH - 1));

/** A digest of each slice's ids, versions and group memberships, and of the epoch, as versions repeat after a restore. */
async function summariseSlices(db: Database, actor: Actor) {
  const { rows } = await db.execute<{ slice: number; digest: string; size: number }>(sql`
    select slice, right(to_hex(uuid_hash_extended((select epoch from ${serverState}), bit_xor(hash))), 8) as digest,
      sum(case list when 'contacts' then size else 0 end)::int as size
    from ${listDigests}
    where list = 'contacts' and holder_id in (${actor.id}, ${actor.companyId})
      or list = 'grouped_contacts' and holder_id = any(array(select id from ${contactGroups} where ${isGroupVisibleTo(actor)}))
    group by slice`);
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
      contacts: sent.length > 0 ? await selectContacts(tx, actor, or(...sent.map(isInSlice))) : [],
      groups: await listGroups(tx, actor),
      region,
      callingCode: isSupportedCountry(region) ? getCountryCallingCode(region) : '',
    };
  }, SNAPSHOT);
