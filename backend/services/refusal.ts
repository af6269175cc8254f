import type * as z from 'zod';
import { describeInEnglish, type ErrorCode } from '@/constants/translations/errors';
import { errorCodeOf } from '@/types/fields';

/** Named as tRPC names them; the REST routes answer with the matching status. */
export type RefusalKind =
  | 'BAD_REQUEST'
  | 'UNAUTHORIZED'
  | 'FORBIDDEN'
  | 'NOT_FOUND'
  | 'CONFLICT'
  | 'PAYLOAD_TOO_LARGE'
  | 'TOO_MANY_REQUESTS'
  | 'SERVICE_UNAVAILABLE';

/** An expected "no", safe to show to the caller. Any other error is a fault, and is only logged. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    readonly reason: ErrorCode,
    readonly details?: Record<string, unknown>,
  ) {
    super(describeInEnglish(reason));
  }
}

export const badRequest = (reason: ErrorCode = 'bad_request') => new Refusal('BAD_REQUEST', reason);
export const unauthorized = (reason: ErrorCode = 'unauthorized') => new Refusal('UNAUTHORIZED', reason);
export const forbidden = (reason: ErrorCode = 'forbidden') => new Refusal('FORBIDDEN', reason);
/** Also for what exists but is not the caller's to see. */
export const notFound = (reason: ErrorCode = 'not_found') => new Refusal('NOT_FOUND', reason);
export const rateLimited = () => new Refusal('TOO_MANY_REQUESTS', 'rate_limited');

/** The value as the schema reads it, or a refusal that names the first check it failed. */
export function parseOrRefuse<Parsed>(schema: z.ZodType<Parsed>, value: unknown) {
  const result = schema.safeParse(value);
  if (!result.success) throw badRequest(errorCodeOf(result.error.issues[0]));
  return result.data;
}
