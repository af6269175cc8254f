import { sql } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { onlyRow, SNAPSHOT } from '@/backend/db/queries';
import { companies } from '@/backend/db/schema/company';
import { listDigests } from '@/backend/db/schema/digests';
import type { ListCheck } from '@/types/fields';
import { listColleagues } from '../account/people';
import type { Actor, ServiceContext } from '../context';
import { requireAdmin } from './gate';
import { listMembers } from './members';

/** Changes with anything that a list of the company's people shows. */
async function readDigest(db: Database, { companyId }: Actor) {
  const { rows } = await db.execute<{ digest: string }>(sql`
    select to_hex(hashtextextended((select name from ${companies} where id = ${companyId}), bit_xor(hash))) as digest
    from ${listDigests} where list = 'users' and holder_id = ${companyId}`);
  return onlyRow(rows).digest;
}

const unlessHeld =
  <Item>(list: (context: ServiceContext, actor: Actor) => Promise<Item[]>) =>
  (context: ServiceContext, actor: Actor, held?: string) =>
    context.db.transaction(async (db): Promise<ListCheck<Item>> => {
      const digest = await readDigest(db, actor);
      return { digest, items: digest === held ? null : await list({ ...context, db }, actor) };
    }, SNAPSHOT);

export const checkColleagues = unlessHeld(listColleagues);

export function checkMembers(context: ServiceContext, actor: Actor, held?: string) {
  requireAdmin(actor);
  return unlessHeld(listMembers)(context, actor, held);
}
