import { MINUTE } from '@/constants/time';
import { catalogFor } from '@/constants/translations';
import { signUp } from '../support/accounts';
import { expect, shown, submitSignIn, test } from '../support/browser';
import { openLongNamedOffice } from '../support/longNames';
import { watchForFaults } from '../support/pageFaults';
import { addressOf, NOT_FOUND_ROUTE, ROUTES } from '../support/routes';
import { visitSheets, waysToSheets } from '../support/sheets';

const LOOKS = [
  { language: 'ko', locale: 'ko-KR', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  { language: 'en', locale: 'en-US', colorScheme: 'light', viewport: { width: 1440, height: 900 } },
];

test.describe.configure({ mode: 'parallel' });

async function waitUntilLoaded(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => document.fonts.size > 0 && document.fonts.status)).toBe('loaded');
}

for (const { language, ...look } of LOOKS) {
  test(`every route and its sheets are sound at ${look.viewport.width}, ${look.colorScheme}, ${look.locale}`, async ({
    server,
    visit,
  }) => {
    test.setTimeout(20 * MINUTE);
    const texts = catalogFor(language);
    const office = await openLongNamedOffice(server);
    const { prepare, take } = watchForFaults(server);
    const faults = [];

    async function inspect(page, name, part) {
      await waitUntilLoaded(page);
      faults.push(...(await take(page, part)).map((fault) => `${name}: ${fault}`));
      const { crash, loadFailed, missingPage } = texts.common;
      for (const apology of [crash.title, loadFailed, ...(name === NOT_FOUND_ROUTE ? [] : [missingPage.title])]) {
        if (await shown(page, apology).count()) faults.push(`${name}: ${apology}`);
      }
    }

    const visitor = await visit('/', null, { ...look, prepare });
    for (const route of ['/sign-up', '/reset-password', '/']) {
      await visitor.goto(route);
      await inspect(visitor, `${route} signed out`);
    }
    await visitor.close();

    const newcomer = await visit('/', null, look);
    await submitSignIn(newcomer, await signUp(server, 'Ara Moon'));
    await newcomer.getByText(texts.account.signIn.continueSetup, { exact: true }).click();
    await expect(newcomer.getByRole('heading', { name: texts.company.setup.create, exact: true })).toBeVisible();
    // The browser logs the 403 that leads to this page, so it is watched only from here on.
    prepare(newcomer);
    await inspect(newcomer, '/set-up without a company');
    await newcomer.close();

    const page = await visit('/', office.member, { ...look, prepare });
    for (const route of ROUTES) {
      await test.step(route, async () => {
        await page.goto(addressOf(route, office));
        await inspect(page, route);
        const ways = waysToSheets(texts)[route] ?? [];
        await visitSheets(page, ways, (sheet) => inspect(page, `${route} > ${sheet}`, '[role=dialog]'));
      });
    }

    const segmentsOf = { '/admin': texts.admin.sections, '/calendar': texts.calendar.views };
    for (const [route, segments] of Object.entries(segmentsOf)) {
      await page.goto(route);
      for (const [segment, name] of Object.entries(segments).slice(1)) {
        await page.getByRole('radio', { name, exact: true }).click();
        await inspect(page, `${route} ${segment}`);
      }
    }
    expect(faults).toEqual([]);
  });
}
