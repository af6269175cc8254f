import { AsyncLocalStorage } from 'node:async_hooks';
import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type LevelWithSilent } from 'pino';

function describe(error: unknown) {
  // Drizzle's own message and PostgreSQL's detail quote the statement's values, which can be people's text.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? { message: cause.message, stack: cause.stack } : { message: String(cause) };
}

/** Fields that every line logged within the scope carries. */
export const logScope = new AsyncLocalStorage<{ requestId: string }>();

export const createLogger = (level: LevelWithSilent = 'info') =>
  pino({ level, mixin: () => ({ ...logScope.getStore() }), serializers: { err: describe } });
