import { once } from 'node:events';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { serve } from '@hono/node-server';
import { siteRoutes } from '@/backend/http/site';
import { writeServiceWorker } from '@/scripts/serviceWorker';
import { createCompany, createRoom } from '../support/accounts';
import { button, expect, shown, test } from '../support/browser';

const untilKept = (page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

const cachedPaths = (page) =>
  page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('the site opens with its server gone, pages never visited too, and keeps no API reply', async ({
  server,
  visit,
}) => {
  const [ana, ben] = await createCompany(server, 'Acme', ['Ana', 'Ben']);
  await (await ben.connect()).say((await createRoom(ben, [ana])).id, 'See you at the plant');
  const page = await visit('/chats', ana);
  await expect(shown(page, 'See you at the plant')).toBeVisible();
  await untilKept(page);
  expect(await (await page.goto('/health')).json()).toMatchObject({ service: 'madang' });

  await server.halt();
  try {
    await page.goto('/chats/search');
    await expect(shown(page, 'Find a message or a file')).toBeVisible();
    const ownFile = /^\/(_expo\/|assets\/|fonts\/|index\.html$|favicon\.ico$)/;
    expect((await cachedPaths(page)).filter((path) => !ownFile.test(path))).toEqual([]);
  } finally {
    await server.start();
  }
});

test('a part of the site that failed to download comes after Retry', async ({ visit }) => {
  const prepare = (page) => page.route(/SignUpScreen/, (route) => route.abort(), { times: 1 });
  const page = await visit('/sign-up', null, { prepare, serviceWorkers: 'block' });
  await button(page, 'Retry').click();
  await expect(shown(page, 'Create your account')).toBeVisible();
});

test('a new build takes over at a reload, but not while another tab is open', async ({ visit }, testInfo) => {
  const folder = testInfo.outputPath('site');
  await cp('dist/site', folder, { recursive: true, filter: (path) => !/\.(gz|br)$/.test(path) });
  const site = serve({ fetch: siteRoutes(folder).fetch, hostname: '127.0.0.1', port: 0, overrideGlobalObjects: false });
  await once(site, 'listening');
  const url = `http://127.0.0.1:${site.address().port}/`;

  try {
    const page = await visit(url);
    await untilKept(page);
    const otherTab = await page.context().newPage();
    await otherTab.goto(url);

    const html = await readFile(`${folder}/index.html`, 'utf8');
    await writeFile(`${folder}/index.html`, html.replace('<body', '<body data-build="next"'));
    await rm(`${folder}/sw.js`);
    await writeServiceWorker(folder);
    // The browser also looks by itself, and a look that began before the build was whole answers for ours too.
    const lookForBuild = () =>
      page.evaluate(async () => void (await Promise.allSettled([(await navigator.serviceWorker.ready).update()])));
    const isWaiting = () => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
    await expect.poll(() => lookForBuild().then(isWaiting)).toBe(true);

    await page.reload();
    await expect(page.locator('input[autocomplete=username]')).toBeVisible();
    expect(await isWaiting()).toBe(true);

    await otherTab.close();
    await expect(async () => {
      await page.reload({ waitUntil: 'commit' });
      await expect(page.locator('body')).toHaveAttribute('data-build', 'next');
    }).toPass();
  } finally {
    site.close();
  }
});
