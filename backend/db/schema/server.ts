import { bigint, boolean, integer, pgTable, uuid, varchar } from 'drizzle-orm/pg-core';

/** One row. Clients drop their cache when its epoch changes. */
export const serverState = pgTable('server_state', {
  singleton: boolean().primaryKey().default(true),
  epoch: uuid().notNull().defaultRandom(),
});

/** rate-limiter-flexible's table, with the columns in the order that it writes them. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
