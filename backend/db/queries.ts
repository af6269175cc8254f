import { sql, type SQLWrapper } from 'drizzle-orm';
import pg from 'pg';

/** Like `inArray`, but with one parameter however long the list is. */
export const isAnyId = (column: SQLWrapper, ids: readonly string[]) => sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** The row of a statement that always yields one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

export const isUniqueViolation = (error: unknown) =>
  error instanceof Error && error.cause instanceof pg.DatabaseError && error.cause.code === '23505';

/** Makes a transaction's queries all see the same moment. */
export const SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;
