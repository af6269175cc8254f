import { createRoom } from '../support/accounts';
import { button, expect, field, PHONE, test } from '../support/browser';
import { addEvent, createTeam } from '../support/calendar';

const ON_SMALL_PHONE = { viewport: { width: 320, height: 568 }, timezoneId: 'UTC' };

/** Every evening, so that each day looks the same whenever the test runs. */
const nightlyFrom = (hour) => ({
  start: `2025-01-01T${hour}:00:00.000Z`,
  end: '2025-01-01T23:00:00.000Z',
  timeZone: 'UTC',
  recurrence: { frequency: 'daily' },
});

const firstEvent = (page, title) => button(page, new RegExp(`^${title}, `)).first();

for (const view of ['Week', 'Timeline']) {
  test(`${view} leads to the events after the hours in view, and leaves overlapping ones room for a word`, async ({
    server,
    visit,
  }) => {
    const [mina] = await createTeam(server, ['Mina Kim', 'Jun Park']);
    await addEvent(mina, { title: 'Dinner', ...nightlyFrom(21) });
    await addEvent(mina, { title: 'Call', ...nightlyFrom(22) });
    const page = await visit('/calendar', mina, ON_SMALL_PHONE);
    await page.getByRole('radio', { name: view, exact: true }).click();

    await button(page, 'Show 14 events later in the day').click();
    await expect(button(page, /later in the day$/)).toHaveCount(0);
    for (const title of ['Dinner', 'Call']) {
      await expect(firstEvent(page, title)).toBeInViewport();
      expect((await firstEvent(page, title).boundingBox()).width).toBeGreaterThan(30);
    }
  });
}

test('the date sheet shows six weeks and Done without scrolling', async ({ server, visit }) => {
  const [mina] = await createTeam(server, ['Mina Kim']);
  const page = await visit('/calendar/new', mina, ON_SMALL_PHONE);
  await button(page, /^Starts, /).click();

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('radio').nth(6 * 7 - 1)).toBeInViewport({ ratio: 0.9 });
  await expect(button(sheet, 'Done')).toBeInViewport({ ratio: 0.9 });
});

test('the typed time keeps the focus as a keyboard shortens the screen', async ({ server, visit }) => {
  const [mina] = await createTeam(server, ['Mina Kim']);
  const page = await visit('/calendar/new', mina);
  await button(page, /^Starts, /).click();

  const sheet = page.getByRole('dialog');
  await field(sheet, 'Time').click();
  await page.setViewportSize({ ...PHONE, height: 500 });
  await expect(button(sheet, 'Cancel')).toHaveCount(0);
  await expect(field(sheet, 'Time')).toBeFocused();
});

test('a run of own messages has one note for those that were read, and one for the rest', async ({ server, visit }) => {
  const [mina, jun] = await createTeam(server, ['Mina Kim', 'Jun Park']);
  const { id: roomId } = await createRoom(mina, [jun]);
  const [minaLine, junLine] = [await mina.connect(), await jun.connect()];
  for (const text of ['One', 'Two']) await minaLine.say(roomId, text);
  junLine.write({ type: 'room.read', roomId });
  const page = await visit(`/chats/${roomId}`, mina, ON_SMALL_PHONE);
  const message = (text) => page.getByTestId('message').filter({ hasText: text });
  await expect(message('Two')).toContainText('Read by 1');
  for (const text of ['Three', 'Four']) await minaLine.say(roomId, text);

  await expect(message('Four')).toContainText('Sent');
  await expect(message('Two')).toContainText('Read by 1');
  for (const text of ['One', 'Three']) await expect(message(text)).not.toContainText(/Sent|Read by/);
});
