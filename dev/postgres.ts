import { userInfo } from 'node:os';
import pg from 'pg';

const DEFAULT_URL = 'postgres://localhost:5432/madang_dev';

/** `DATABASE_URL` or its default, as the current system user unless it names another; or another database there. */
export function databaseUrl(database?: string) {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_URL);
  if (!url) throw new Error('DATABASE_URL is not an address such as postgres://user:password@host:5432/madang_dev.');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (database) url.pathname = database;
  return url.href;
}

export async function withConnection<Result>(url: string, work: (connection: pg.Client) => Promise<Result>) {
  const connection = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await connection.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot reach PostgreSQL at ${new URL(url).host} (${cause.message || cause.code}): start it, or give its ` +
        'address as DATABASE_URL=postgres://user:password@host:5432/madang_dev',
    );
  });
  try {
    return await work(connection);
  } finally {
    await connection.end();
  }
}

/** Runs a statement on the server's maintenance database, as creating or dropping another needs. */
export const onServer = (statement: string, values?: unknown[]) =>
  withConnection(databaseUrl('postgres'), (connection) => connection.query(statement, values));

export const createDatabase = (name: string) =>
  onServer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);

export const cutConnectionsTo = (database: string) =>
  onServer('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user', [
    database,
  ]);

/** Not `with (force)`, which refuses an ordinary role whenever autovacuum happens to be at work in the database. */
export async function dropDatabase(name: string) {
  await cutConnectionsTo(name);
  await onServer(`drop database if exists ${pg.escapeIdentifier(name)}`);
}
