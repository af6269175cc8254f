import { sql, type SQL } from 'drizzle-orm';
import type { Database } from './database';
import { onlyRow } from './queries';

// These locks hold across server processes, until the transaction ends.

const keyOf = (name: string) => sql`hashtext(${`madang.${name}`})`;

async function wins(tx: Database, attempt: SQL) {
  const { rows } = await tx.execute<{ won: boolean }>(sql`select ${attempt} as won`);
  return onlyRow(rows).won;
}

export const awaitLock = (tx: Database, name: string) => tx.execute(sql`select pg_advisory_xact_lock(${keyOf(name)})`);

/** False if another transaction holds the lock. */
export const tryLock = (tx: Database, name: string) => wins(tx, sql`pg_try_advisory_xact_lock(${keyOf(name)})`);

/** Keeps every stored file from being erased, for a backup that may still need it. */
export const holdBackErasing = (tx: Database) => awaitLock(tx, 'backup');

/** False while a backup is being made. */
export const mayErase = (tx: Database) => wins(tx, sql`pg_try_advisory_xact_lock_shared(${keyOf('backup')})`);
