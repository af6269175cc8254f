import { createMiddleware } from 'hono/factory';
import { APP_VERSION_HEADER, OLDEST_APP_VERSION, UPDATE_REQUIRED } from '@/constants/versions';

/** An app that would misread this server is told to update. Other programs send no version and are served. */
export const refuseOutdatedApps = createMiddleware(async (c, next) =>
  Number(c.req.header(APP_VERSION_HEADER)) < OLDEST_APP_VERSION
    ? c.json({ error: 'app_outdated' }, UPDATE_REQUIRED)
    : next(),
);
