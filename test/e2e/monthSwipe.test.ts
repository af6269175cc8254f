import { button, expect, test } from '../support/browser';
import { createTeam } from '../support/calendar';

const month = (within, name) => within.getByRole('radiogroup', { name });

/** Draws a finger from the middle of the grid. */
async function swipe(grid, [dx, dy]) {
  await grid.hover();
  const { x, y, width, height } = await grid.boundingBox();
  const screen = await grid.page().context().newCDPSession(grid.page());
  const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  const pointAt = (share) => ({ x: x + width / 2 + share * dx, y: y + height / 2 + share * dy });

  await touch('touchStart', pointAt(0));
  for (const share of [0.25, 0.5, 0.75, 1]) await touch('touchMove', pointAt(share));
  await touch('touchEnd');
}

test('a sideways swipe turns the month, in the calendar and in the date picker', async ({ server, visit }) => {
  const [mina] = await createTeam(server, ['Mina']);
  const prepare = (page) => page.clock.install({ time: '2041-03-15T12:00:00Z' });
  const page = await visit('/calendar', mina, { hasTouch: true, prepare });

  await swipe(month(page, 'March 2041'), [60, -120]);
  await swipe(month(page, 'March 2041'), [-160, 10]);
  await swipe(month(page, 'April 2041'), [160, 10]);
  await expect(month(page, 'March 2041')).toBeVisible();

  await button(page, /Go to a date$/).click();
  const picker = page.getByRole('dialog');
  await swipe(month(picker, 'March 2041'), [160, 0]);
  await expect(month(picker, 'February 2041')).toBeVisible();
});
