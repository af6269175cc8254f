import { randomUUID } from 'node:crypto';
import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { logScope } from '@/backend/adapters/logger';

/** Gives the request an id, which its reply and all its log lines carry, and logs how it ended. */
export const logRequests = (log: Logger) =>
  createMiddleware((c, next) => {
    const requestId = randomUUID();
    const start = performance.now();
    return logScope.run({ requestId }, async () => {
      await next();
      c.res.headers.set('X-Request-Id', requestId);
      // Never the address as it was asked for: a query can hold a token or a search, and a path a QR code.
      const route = c.req.path.startsWith('/api/trpc/') ? c.req.path : routePath(c);
      const ms = Math.round(performance.now() - start);
      log.info({ method: c.req.method, route, status: c.res.status, ms }, 'Request');
    });
  });
