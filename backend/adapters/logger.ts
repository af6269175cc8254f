import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

const BAD_VALUE_IN_POSTGRESQL = /^22/;

/** Leaves out what can quote people's text: Drizzle's message, PostgreSQL's detail, and a value that could not be read. */
function describe(error: unknown) {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return { message: String(cause) };
  const { code, message, stack } = cause as NodeJS.ErrnoException;
  const quotesValue = cause instanceof SyntaxError || BAD_VALUE_IN_POSTGRESQL.test(code ?? '');
  const safeMessage = quotesValue ? message.replace(/".*"/s, '"…"') : message;
  return { code, message: safeMessage, stack: stack?.replace(message, () => safeMessage) };
}

export const createLogger = (level: LevelWithSilent = 'info', destination?: DestinationStream) =>
  pino({ level, serializers: { err: describe } }, destination);
