import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

// These files are named after their content or version.
const NEVER_CHANGES = /^\/(_expo|assets|fonts)\//;
const NAMES_A_FILE = /\.\w+$/;

/** Serves the exported web site. Every page is the same document, and the app's router takes it from there. */
export function siteRoutes(folder: string) {
  const document = serveStatic({ root: folder, path: 'index.html', precompressed: true });
  return new Hono()
    .get('*', async (c, next) => {
      await next();
      const isImmutable = c.res.ok && NEVER_CHANGES.test(c.req.path);
      c.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', serveStatic({ root: folder, precompressed: true }))
    .get('*', (c, next) => (NAMES_A_FILE.test(c.req.path) ? next() : document(c, next)));
}
