import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '@/constants/time';
import { serverState } from './schema/server';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export const connectionOptions = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: 10 * SECOND,
  keepAlive: true,
  // Our statements are short, and compiling one takes far longer than running it.
  options: '-c jit=off',
});

export function openDatabase(url: string, log: Logger) {
  const pool = new pg.Pool({ ...connectionOptions(url), max: 12 });
  pool.on('error', (error) => log.warn({ err: error }, 'Lost an idle database connection'));
  // A connection that breaks while in use fails its query; unheard, the event would also end the process.
  pool.on('connect', (connection) => connection.on('error', () => {}));
  return { pool, db: drizzle(pool, { casing: 'snake_case' }) };
}

async function refuseNewerDatabase(connection: pg.Client, migrationsFolder: string) {
  const newestKnown = readMigrationFiles({ migrationsFolder }).at(-1)?.folderMillis;
  const unknown = await connection.query('select from drizzle.__drizzle_migrations where created_at > $1', [
    newestKnown,
  ]);
  if (unknown.rowCount) throw new Error('DATABASE_URL: this database has been used by a newer version of Madang');
}

export async function migrateDatabase(url: string, migrationsFolder: string) {
  const connection = new pg.Client(connectionOptions(url));
  await connection.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`DATABASE_URL: cannot connect (${cause.message || cause.code})`, { cause });
  });
  try {
    // Held until the connection ends, so processes that start together migrate one after the other.
    await connection.query(`select pg_advisory_lock(hashtext('madang.migrations'))`);
    const db = drizzle(connection, { casing: 'snake_case' });
    await migrate(db, { migrationsFolder });
    await refuseNewerDatabase(connection, migrationsFolder);
    await db.insert(serverState).values({}).onConflictDoNothing();
  } finally {
    await connection.end();
  }
}
