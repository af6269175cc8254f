import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const randomId = () => uuid().primaryKey().defaultRandom();

/** To the millisecond, so that a value survives a trip through JavaScript, as in a page's cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
