import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type * as z from 'zod';
import type { Caller } from '@/backend/services/context';
import { parseOrRefuse, Refusal } from '@/backend/services/refusal';
import { parseJson } from '@/domain/json';

const MAX_JSON_BYTES = 2 * 1024 * 1024;
const MAX_USER_AGENT_LENGTH = 300;

function refuseAsTooLarge(): never {
  throw new Refusal('PAYLOAD_TOO_LARGE', 'too_large');
}

const limitChunkedBody = bodyLimit({ maxSize: MAX_JSON_BYTES, onError: refuseAsTooLarge });

/** Hono's own limit opens the body, and a connection whose opened body then goes unread is cut after the reply. */
export const limitJsonBody: MiddlewareHandler = (c, next) => {
  if (c.req.header('transfer-encoding')) return limitChunkedBody(c, next);
  return Number(c.req.header('content-length')) > MAX_JSON_BYTES ? refuseAsTooLarge() : next();
};

export const callerOf = (c: Context): Caller => ({
  ip: c.get('clientAddress'),
  userAgent: (c.req.header('user-agent') ?? '').slice(0, MAX_USER_AGENT_LENGTH),
});

export const bearerTokenOf = (c: Context) => /^Bearer (.+)$/i.exec(c.req.header('authorization') ?? '')?.[1];

/** The request's JSON body, checked. No body counts as `{}`. */
export async function readBody<Body>(c: Context, schema: z.ZodType<Body>): Promise<Body> {
  return parseOrRefuse(schema, parseJson((await c.req.text()) || '{}'));
}
