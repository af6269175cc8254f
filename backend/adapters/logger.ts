import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type LevelWithSilent } from 'pino';

function describe(error: unknown) {
  // Drizzle's own message and PostgreSQL's detail quote the statement's values, which can be people's text.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? { message: cause.message, stack: cause.stack } : { message: String(cause) };
}

export const createLogger = (level: LevelWithSilent = 'info') => pino({ level, serializers: { err: describe } });
