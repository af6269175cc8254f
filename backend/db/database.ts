import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '@/constants/time';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export const connectionOptions = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: 10 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
  // Our statements are short, and compiling one takes far longer than running it. The stock cost of a page is that of
  // a spinning disk, at which the planner would sooner read all rooms than look up one person's.
  options: '-c jit=off -c random_page_cost=1.1',
});

// The network's codes, then PostgreSQL's for a broken connection, a shutdown or start-up, and too many connections.
const AWAY_CODES = /^(ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08|57P0|53300)/;
// The driver gives its own errors no code.
const AWAY_MESSAGES = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a conn)/;

export const isDatabaseAway = (error: unknown) =>
  error instanceof Error &&
  (AWAY_CODES.test((error as NodeJS.ErrnoException).code ?? '') || AWAY_MESSAGES.test(error.message));

/** Drizzle never returns a connection on which `begin` failed, so each outage would shrink the pool for good. */
function reclaimBrokenConnections(pool: pg.Pool) {
  const lent = new Set<pg.PoolClient>();
  pool.on('acquire', (connection) => lent.add(connection));
  pool.on('release', (_error, connection) => lent.delete(connection));
  pool.on('connect', (connection) =>
    connection.on('error', (error) => {
      if (!lent.has(connection)) return;
      connection.release(error);
      // Its borrower may yet release it, and the pool throws at a second release.
      connection.release = () => {};
    }),
  );
}

export function openDatabase(url: string, log: Logger) {
  const pool = new pg.Pool({ ...connectionOptions(url), max: 12 });
  pool.on('error', (error) => log.warn({ err: error }, 'Lost an idle database connection'));
  reclaimBrokenConnections(pool);

  const connections = new Set<pg.PoolClient>();
  pool.on('connect', (connection) => connections.add(connection));
  pool.on('remove', (connection) => connections.delete(connection));
  /** Left to itself, the system takes a quarter of an hour to give up on a peer that has fallen silent. */
  function dropConnections() {
    for (const connection of connections) connection.emit('error', new Error('Connection terminated for silence'));
  }

  return { pool, dropConnections, db: drizzle(pool, { casing: 'snake_case' }) };
}
