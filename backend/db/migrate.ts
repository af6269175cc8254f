import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { connectionOptions } from './database';
import { serverState } from './schema/server';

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
