import { trpcServer } from '@hono/trpc-server';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import { attachmentRoutes } from './http/attachments';
import { refuseOutdatedApps } from './http/appVersion';
import { authRoutes } from './http/auth';
import { findClientAddress } from './http/clientAddress';
import { describeFailure } from './http/failures';
import { healthRoutes } from './http/health';
import { requireOwnOrigin } from './http/origin';
import { qrLoginRoutes } from './http/qrLogin';
import { logRequests } from './http/requestLog';
import { bearerTokenOf, callerOf, limitJsonBody } from './http/requests';
import { weatherRoutes } from './http/weather';
import type { ServiceContext } from './services/context';
import type { CallContext } from './trpc/procedures';
import { apiRouter } from './trpc/router';

export function createHonoApp(context: ServiceContext, site: Hono) {
  const api = trpcServer({
    endpoint: '/api/trpc',
    router: apiRouter,
    // The app posts its queries, so that no input stands in an address or is bound by an address's length.
    allowMethodOverride: true,
    maxBatchSize: 20,
    createContext: (_options, c): CallContext => ({
      services: c.var.services,
      caller: callerOf(c),
      accessToken: bearerTokenOf(c),
    }),
  });

  return new Hono()
    .use(logRequests(context), findClientAddress(context.settings.TRUSTED_PROXIES))
    .use(
      secureHeaders({
        strictTransportSecurity: context.settings.PUBLIC_URL.startsWith('https:') && 'max-age=15552000',
      }),
    )
    .use(async (c, next) => {
      requireOwnOrigin(context.settings, { origin: c.req.header('origin'), host: c.req.header('host') });
      await next();
      if (!c.res.headers.has('Cache-Control')) c.res.headers.set('Cache-Control', 'no-store');
    })
    .use(refuseOutdatedApps)
    .route('/health', healthRoutes)
    .route('/auth', authRoutes)
    .route('/qr', qrLoginRoutes)
    .route('/weather', weatherRoutes())
    .route('/attachments', attachmentRoutes)
    .use('/api/trpc/*', limitJsonBody, compress(), api)
    .route('/', site)
    .notFound((c) => c.json({ error: 'not_found' }, 404))
    .onError((error, c) => {
      const { body, status } = describeFailure(c.var.services, error);
      return c.json(body, status);
    });
}
