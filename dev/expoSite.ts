import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';
import type { ServerParts } from '@/backend/server';

// After `npm start` on the same port, the browser would go on showing that build from its service worker.
const RETIRING_WORKER = `
  skipWaiting();
  onactivate = async () => {
    await registration.unregister();
    for (const tab of await clients.matchAll()) tab.navigate(tab.url);
  };`;

/** The site as Expo serves it while developing, passed through the backend so that both share an origin. */
export function expoSite(expoPort: number): ServerParts['site'] {
  const routes = new Hono();
  routes.get('/sw.js', (c) => c.body(RETIRING_WORKER, 200, { 'Content-Type': 'text/javascript' }));
  routes.use(serveStatic({ root: 'public' })).all('*', (c) => {
    const { pathname, search } = new URL(c.req.url);
    return proxy(`http://localhost:${expoPort}${pathname}${search}`, {
      raw: c.req.raw,
      headers: { ...c.req.header(), origin: undefined },
    });
  });

  return {
    routes,
    // Fast refresh runs over sockets of Expo's own.
    upgrade(request, stream, head) {
      const expo = connect(expoPort, 'localhost');
      const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
      expo.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
      expo.write(head);
      pipeline(stream, expo, stream, () => {});
    },
  };
}
