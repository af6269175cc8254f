import { Hono } from 'hono';
import type { ServiceContext } from '@/backend/services/context';
import { isDatabaseUp } from '@/backend/services/health';

export const healthRoutes = (context: ServiceContext) =>
  new Hono().get('/', async (c) =>
    (await isDatabaseUp(context)) ? c.json({ service: 'madang' }) : c.json({ error: 'server_unavailable' }, 503),
  );
