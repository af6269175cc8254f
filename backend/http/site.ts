import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

// These files are named after their content or version.
const NEVER_CHANGES = /^\/(_expo|assets|fonts)\//;
const NAMES_A_FILE = /\.\w+$/;

// React Native for Web writes its styles inline, and the QR decoder is WebAssembly. No other script can run.
const CONTENT_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob:",
  "object-src 'none'",
  "frame-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the exported web site. Every page is the same document, and the app's router takes it from there. */
export function siteRoutes(folder: string) {
  const document = serveStatic({ root: folder, path: 'index.html', precompressed: true });
  return new Hono()
    .get('*', async (c, next) => {
      await next();
      c.header('Content-Security-Policy', CONTENT_POLICY);
      const isImmutable = c.res.ok && NEVER_CHANGES.test(c.req.path);
      c.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', serveStatic({ root: folder, precompressed: true }))
    .get('*', (c, next) => (NAMES_A_FILE.test(c.req.path) ? next() : document(c, next)));
}
