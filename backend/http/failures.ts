import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { ServiceContext } from '@/backend/services/context';
import { refusalFor } from '@/backend/services/faults';
import type { RefusalKind } from '@/backend/services/refusal';

const STATUS: Record<RefusalKind, ContentfulStatusCode> = {
  BAD_REQUEST: 400,
  UNAUTHORIZED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  CONFLICT: 409,
  PAYLOAD_TOO_LARGE: 413,
  TOO_MANY_REQUESTS: 429,
  SERVICE_UNAVAILABLE: 503,
};

/** What the caller is told of an error. A fault is logged, and its details stay here. */
export function describeFailure(context: ServiceContext, error: unknown) {
  const refusal = refusalFor(context, error);
  if (refusal) return { status: STATUS[refusal.kind], body: { error: refusal.reason, ...refusal.details } };
  return { status: 500, body: { error: 'server_error' } } as const;
}
