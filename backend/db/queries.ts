import { sql, type Placeholder, type SQLWrapper } from 'drizzle-orm';
import pg from 'pg';
import type { Database } from './database';

/** Like `inArray`, but with one parameter however long the list is. */
export const isAnyId = (column: SQLWrapper, ids: readonly string[] | Placeholder) =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** A JSON object of these columns, for a statement that returns more than one kind of row. */
export function jsonOf(columns: Record<string, SQLWrapper>) {
  const pairs = Object.entries(columns).map(([name, column]) => sql`'${sql.raw(name)}', ${column}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** As `toISOString` writes it. */
export const isoText = (instant: SQLWrapper) =>
  sql<string>`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The row of a statement that always yields one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** Builds a frequent statement once for each pool. Drizzle takes longer to build a small one than PostgreSQL to run it. */
export function preparedOnce<Statement>(prepare: (db: Database) => Statement) {
  const statements = new WeakMap<Database, Statement>();
  return (db: Database) => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}

export const isUniqueViolation = (error: unknown) =>
  error instanceof Error && error.cause instanceof pg.DatabaseError && error.cause.code === '23505';

/** Makes a transaction's queries all see the same moment. */
export const SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;
