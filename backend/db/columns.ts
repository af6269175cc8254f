import { sql, type SQL } from 'drizzle-orm';
import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const randomId = () => uuid().primaryKey().defaultRandom();

/** To the millisecond, so that a value survives a trip through JavaScript, as in a page's cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** Each run of three characters in a text's words and the shorter runs that end them, with A to Z in lower case. */
export const trigramsOf = (text: SQL) => sql`trigrams_of(${text})`;

/** Every search reads the whole of a GIN index's pending list, so it is kept to this many kB. */
export const SHORT_PENDING_LIST = { gin_pending_list_limit: 64 };
