import { DrizzleQueryError } from 'drizzle-orm';
import { isDiskFull } from '@/backend/adapters/fileStore';
import { isDatabaseAway } from '@/backend/db/database';
import type { ServiceContext } from './context';
import { Refusal } from './refusal';

/** What the caller may be told of an error: a refusal or an outage. All but a refusal is logged. */
export function refusalFor({ log }: Pick<ServiceContext, 'log'>, error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  log.error({ err: error }, 'A request failed');
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (isDiskFull(cause)) return new Refusal('SERVICE_UNAVAILABLE', 'server_disk_full');
  return isDatabaseAway(cause) ? new Refusal('SERVICE_UNAVAILABLE', 'server_unavailable') : undefined;
}
