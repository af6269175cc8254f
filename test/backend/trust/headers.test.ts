import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { siteRoutes } from '@/backend/http/site';
import { APP_VERSION_HEADER } from '@/constants/versions';
import { createCompany } from '../../support/accounts';
import { upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const site = await mkdtemp(join(tmpdir(), 'madang-site-'));
await writeFile(join(site, 'index.html'), '<!doctype html>');
afterAll(() => rm(site, { recursive: true }));

const server = await suiteServer({ PUBLIC_URL: 'https://madang.example' }, { site: { routes: siteRoutes(site) } });
const [mina] = await createCompany(server, 'Hanul', ['Mina']);
const { url: filePath } = await upload(mina, 'page.html', '<script></script>', 'text/html');
const headersOf = async (path, init) => Object.fromEntries((await mina.request(path, init)).headers);

test.each([
  ['a page', '/chats', {}, 'no-cache'],
  ['a call', '/api/trpc/account.me', {}, 'no-store'],
  ['a download', filePath, {}, 'no-store'],
  ['a refusal', '/auth/refresh', { method: 'POST' }, 'no-store'],
  ['the reply to an outdated app', '/health', { headers: { [APP_VERSION_HEADER]: '0' } }, 'no-store'],
])('%s carries the security headers, and no cache may reuse it unasked', async (_what, path, init, caching) => {
  expect(await headersOf(path, init)).toMatchObject({
    'strict-transport-security': 'max-age=15552000',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    'cache-control': caching,
  });
});

test('a page runs only the site’s own scripts and cannot be framed, and a download runs nothing', async () => {
  expect((await headersOf('/'))['content-security-policy'].split('; ')).toEqual(
    expect.arrayContaining(["default-src 'self'", "script-src 'self' 'wasm-unsafe-eval'", "frame-ancestors 'none'"]),
  );
  expect((await headersOf(filePath))['content-security-policy']).toBe("sandbox; default-src 'none'");
});

test('another site is granted nothing, and the refresh cookie stays with this one', async () => {
  const asked = await mina.request('/auth/refresh', {
    method: 'OPTIONS',
    headers: { origin: 'https://other.example' },
  });
  expect([asked.status, asked.headers.get('access-control-allow-origin')]).toEqual([403, null]);

  const { headers } = await mina.post('/auth/login', { email: mina.email, password: mina.password, cookie: true });
  expect(headers.get('set-cookie').split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict']),
  );
});
