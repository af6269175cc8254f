import { sql } from 'drizzle-orm';
import type { Database } from './database';

const LOCK = sql`hashtext('madang.backup')`;

/** Until this transaction ends, no stored file is erased. */
export const holdBackErasing = (tx: Database) => tx.execute(sql`select pg_advisory_xact_lock(${LOCK})`);

/** False while a backup is being made, which may still need the files. */
export async function mayErase(tx: Database) {
  const { rows } = await tx.execute<{ won: boolean }>(sql`select pg_try_advisory_xact_lock_shared(${LOCK}) as won`);
  return rows[0]?.won === true;
}
