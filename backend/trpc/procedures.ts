import { initTRPC, TRPCError } from '@trpc/server';
import superjson from 'superjson';
import * as z from 'zod';
import { authenticate } from '@/backend/services/account/signIns';
import type { Caller, ServiceContext } from '@/backend/services/context';
import { refusalFor } from '@/backend/services/faults';
import { Refusal } from '@/backend/services/refusal';
import { describeInEnglish, type ErrorCode } from '@/constants/translations/errors';
import { errorCodeOf } from '@/types/fields';

export type CallContext = { services: ServiceContext; caller: Caller; accessToken: string | undefined };

type Explanation = { reason: ErrorCode; message: string; details?: Record<string, unknown> };

function explain({ cause, code, message }: TRPCError): Explanation {
  if (cause instanceof Refusal) return cause;
  if (code === 'INTERNAL_SERVER_ERROR') return { reason: 'server_error', message: describeInEnglish('server_error') };
  const issue = cause instanceof z.ZodError ? cause.issues[0] : undefined;
  if (!issue) return { reason: 'bad_request', message };

  const reason = errorCodeOf(issue);
  const problem = reason === 'bad_request' ? issue.message : describeInEnglish(reason);
  return { reason, message: `${issue.path.join('.') || 'input'}: ${problem}` };
}

const trpc = initTRPC.context<CallContext>().create({
  transformer: superjson,
  isDev: false,
  errorFormatter({ shape, error }) {
    const { reason, message, details } = explain(error);
    return { ...shape, message, data: { ...shape.data, reason, details } };
  },
});

export const router = trpc.router;

export const publicProcedure = trpc.procedure.use(async ({ ctx, next }) => {
  const result = await next();
  if (result.ok || result.error.code !== 'INTERNAL_SERVER_ERROR') return result;
  const cause = refusalFor(ctx.services, result.error.cause);
  if (cause) throw new TRPCError({ code: cause.kind, cause });
  return result;
});

export const memberProcedure = publicProcedure.use(async ({ ctx, next }) =>
  next({ ctx: { actor: await authenticate(ctx.services, ctx.accessToken) } }),
);
