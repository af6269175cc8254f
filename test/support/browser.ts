import { test as base, expect } from '@playwright/test';
import { startBuiltServer } from './builtServer';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 760 };
// On a busy machine a sliding sheet can stall, pass for being in place, and move on in the middle of a click.
const USUAL_BROWSER = { viewport: PHONE, locale: 'en-US', reducedMotion: 'reduce' };

/** One that is busy would ignore a press, so it is not found until it is done. */
export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).and(page.locator(':not([aria-busy=true])'));
export const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });
export const tab = (page, name) => page.getByRole('tab', { name });
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export async function submitSignIn(page, { email, password }) {
  await page.locator('input[autocomplete=username]').fill(email);
  await page.locator('input[autocomplete=current-password]').fill(password);
  await page.keyboard.press('Enter');
}

export const test = base.extend({
  /** `test.use({ entry: 'dev' })` at the top of a file serves the site with the dev entry's stand-ins. */
  entry: ['production', { option: true, scope: 'worker' }],

  server: [
    async ({ entry }, provide) => {
      const server = await startBuiltServer({}, entry);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens a browser of its own at a path, signed in if a member is given. An uncaught error fails the test. */
  async visit({ browser, server }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async (path, member, options = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...USUAL_BROWSER, ...options });
      contexts.push(context);
      context.on('weberror', (error) => errors.push(error.error().stack));
      const page = await context.newPage();
      await options.prepare?.(page);
      await page.goto(path);
      if (member) {
        await submitSignIn(page, member);
        await expect(page.locator('input[autocomplete=username]')).toHaveCount(0);
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

/**
 * Pass the result as `visit`'s options, then call `set(true)`. Playwright's own offline mode leaves open sockets
 * hanging, so they are closed here too.
 */
export function airplaneMode() {
  const sockets = new Set();
  let context;
  let isOn = false;
  return {
    async prepare(page) {
      context = page.context();
      await context.routeWebSocket(/\/ws\?/, (socket) => {
        if (isOn) return socket.close();
        sockets.add(socket).add(socket.connectToServer());
      });
    },
    async set(on) {
      isOn = on;
      await context.setOffline(on);
      if (on) await Promise.all([...sockets].map((socket) => socket.close()));
      sockets.clear();
    },
  };
}
