import { randomUUID } from 'node:crypto';
import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { ServiceContext } from '@/backend/services/context';

declare module 'hono' {
  interface ContextVariableMap {
    services: ServiceContext;
  }
}

/** Gives the request an id, which its reply and all that its services log carry, and logs how it ended. */
export const logRequests = (context: ServiceContext) =>
  createMiddleware(async (c, next) => {
    const requestId = randomUUID();
    const start = performance.now();
    // Handed down, since before Node 24 an AsyncLocalStorage slows every promise, and so every send.
    const log = context.log.child({ requestId });
    c.set('services', { ...context, log });
    await next();

    c.res.headers.set('X-Request-Id', requestId);
    // Never the address as it was asked for: a query can hold a token or a search, and a path a QR code.
    const route = c.req.path.startsWith('/api/trpc/') ? c.req.path : routePath(c);
    const ms = Math.round(performance.now() - start);
    log.info({ method: c.req.method, route, status: c.res.status, ms }, 'Request');
  });
