import { isDeepStrictEqual } from 'node:util';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { events, SHORT_SPAN_MS } from '@/backend/db/schema/calendar';
import { spanOf } from '../time/repetition';
import type { EventRow, Series } from './series';

function toStored(row: EventRow) {
  const { spanStart, spanEnd } = spanOf(row);
  return { ...row, spanStart, spanEnd, hasLongSpan: spanEnd - spanStart > SHORT_SPAN_MS };
}

/** No access check: for events that a gate has let through. */
export async function withExceptions(db: Database, rows: EventRow[]): Promise<Series[]> {
  const byId = new Map(rows.map((event): [string, Series] => [event.id, { event, exceptions: [] }]));
  const repeating = rows.filter((row) => row.repetition).map((row) => row.id);
  const exceptions = await db.select().from(events).where(isAnyId(events.seriesId, repeating));
  for (const exception of exceptions) byId.get(exception.seriesId ?? '')?.exceptions.push(exception);
  return [...byId.values()];
}

/** Writes the difference. An event must come before its exceptions, and be locked by the caller. */
export async function replaceRows(tx: Database, before: EventRow[], after: EventRow[]) {
  const stored = new Map(before.map((row) => [row.id, row]));
  for (const row of after) {
    const old = stored.get(row.id);
    stored.delete(row.id);
    if (!old) await tx.insert(events).values(toStored(row));
    else if (!isDeepStrictEqual(old, row)) await tx.update(events).set(toStored(row)).where(eq(events.id, row.id));
  }
  if (stored.size > 0) await tx.delete(events).where(isAnyId(events.id, [...stored.keys()]));
}

/** Any number of rows as one parameter, which is several times faster than the query builder's one for each value. */
export async function insertRows(tx: Database, rows: EventRow[]) {
  const fields = Object.keys(getTableColumns(events)) as (keyof typeof events.$inferSelect)[];
  const columns = fields.map((field) => [toSnakeCase(field), field] as const);
  const records = rows
    .map(toStored)
    .map((row) => Object.fromEntries(columns.map(([name, field]) => [name, row[field]])));
  await tx.execute(
    sql`insert into ${events} select * from json_populate_recordset(null::${events}, ${JSON.stringify(records)})`,
  );
}
