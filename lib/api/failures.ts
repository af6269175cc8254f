import { isTRPCClientError } from '@trpc/client';
import type { ApiRouter } from '@/backend/trpc/router';
import type { ErrorCode } from '@/constants/translations/errors';

/** Something did not work, for a reason that the user can be told. */
export class Failure extends Error {
  constructor(
    readonly reason: ErrorCode,
    /** The server's reply, when it gave one. */
    readonly reply?: { status: number; body: Record<string, unknown> },
  ) {
    super(reason);
  }
}

/** The code of whatever a call threw; `errors.<code>` has its words. */
export function reasonOf(error: unknown): ErrorCode {
  if (error instanceof Failure) return error.reason;
  if (!isTRPCClientError<ApiRouter>(error)) return 'server_error';
  return error.data?.reason ?? (error.cause instanceof Failure ? error.cause.reason : 'unreachable');
}

/** The server itself refused the token, as opposed to failing or being out of reach. */
export const isTokenRefused = (error: unknown) => error instanceof Failure && error.reason === 'unauthorized';
