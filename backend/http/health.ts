import { Hono } from 'hono';
import { isDatabaseUp } from '@/backend/services/health';

export const healthRoutes = new Hono().get('/', async (c) =>
  (await isDatabaseUp(c.var.services)) ? c.json({ service: 'madang' }) : c.json({ error: 'server_unavailable' }, 503),
);
