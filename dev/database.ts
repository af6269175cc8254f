import { randomBytes } from 'node:crypto';
import { createDatabase, databaseUrl, onServer, withConnection } from './postgres';

/** Creates the development database if needed. The `dev` schema marks one that was set up here. */
export async function prepareDevDatabase(url = databaseUrl()) {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  const existing = await onServer('select from pg_database where datname = $1', [name]);
  if (!existing.rowCount) await createDatabase(name);

  return withConnection(url, async (connection) => {
    const { rows: tables } = await connection.query<{ name: string }>(
      `select schemaname || '.' || tablename as name from pg_tables
       where schemaname not in ('pg_catalog', 'information_schema')`,
    );
    if (tables.length === 0) {
      await connection.query(`
        create schema dev;
        create table dev.sample_parts (name text primary key);
        create table dev.madang as select '${randomBytes(32).toString('hex')}'::text as secret`);
    } else if (!tables.some((table) => table.name === 'dev.madang')) {
      throw new Error(
        `The database "${name}" holds data that "npm run dev" did not set up: name an empty one in DATABASE_URL.`,
      );
    }
    // Kept in the database, so that sign-ins outlast a restart.
    const { rows } = await connection.query<{ secret: string }>('select secret from dev.madang');
    return { url, secret: rows[0]?.secret };
  });
}
