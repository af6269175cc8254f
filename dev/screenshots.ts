import { mkdir } from 'node:fs/promises';
import { chromium, expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import sharp from 'sharp';
import { createLogger } from '@/backend/adapters/logger';
import { siteRoutes } from '@/backend/http/site';
import { startServer } from '@/backend/server';
import { readSettings } from '@/backend/settings';
import { runCommand } from '@/scripts/runCommand';
import { chromiumOptions } from '@/test/support/chromium';
import { createInstallation } from '@/test/support/installation';
import { prepareDevDatabase } from './database';
import { freePort } from './ports';
import { addSampleData } from './sample';
import { PASSWORD, PEOPLE } from './sample/companies';

const FOLDER = 'docs/screenshots';
const DESKTOP = { viewport: { width: 1440, height: 760 }, deviceScaleFactor: 1.25 };
const PHONE = { viewport: { width: 390, height: 760 }, deviceScaleFactor: 1.25, hasTouch: true };

async function signIn(browser: Browser, options: BrowserContextOptions) {
  const page = await browser.newPage({ locale: 'en-US', ...options });
  await page.goto('/');
  await page.locator('input[autocomplete=username]').fill(PEOPLE.mina.email);
  await page.locator('input[autocomplete=current-password]').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await page.getByRole('tab', { name: 'Chats' }).waitFor();
  return page;
}

/** Saves the page once it shows the text and nothing on it is loading. */
async function photograph(page: Page, name: string, text: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 30_000 });
  const file = `${FOLDER}/${name}.webp`;
  await sharp(await page.screenshot({ animations: 'disabled' }))
    .webp({ quality: 85 })
    .toFile(file);
  console.log(file);
}

async function takeScreenshots(browser: Browser, baseURL: string) {
  const phone = await signIn(browser, { ...PHONE, baseURL });
  for (const [name, path, text] of [
    ['home', '/', 'Mina'],
    ['chats', '/chats', 'Daon year-end'],
    ['contacts', '/contacts', 'Bora Han'],
    ['calendar', '/calendar', 'Year-end review'],
  ] as const) {
    await phone.goto(path);
    await photograph(phone, name, text);
  }

  const desktop = await signIn(browser, { ...DESKTOP, baseURL });
  await desktop.goto('/chats');
  await desktop.getByText('Daon year-end').filter({ visible: true }).click();
  await desktop.mouse.move(0, 0);
  await photograph(desktop, 'desktop', 'Filing check');
}

runCommand(async () => {
  await mkdir(FOLDER, { recursive: true });
  const browser = await chromium.launch(chromiumOptions());
  const installation = await createInstallation();
  const settings = installation.settingsFor(await freePort());
  await prepareDevDatabase(settings.DATABASE_URL);
  const server = await startServer({
    log: createLogger('warn'),
    migrationsFolder: 'backend/db/migrations',
    site: { routes: siteRoutes('dist/site') },
    settings: readSettings(settings),
  });
  try {
    await addSampleData(server.context, installation.mail);
    await takeScreenshots(browser, settings.PUBLIC_URL);
  } finally {
    await browser.close();
    await server.close();
    await installation.remove();
  }
});
