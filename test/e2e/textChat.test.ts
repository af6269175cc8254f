import { createCompany, createRoom } from '../support/accounts';
import { button, DESKTOP, expect, field, shown, tab, test } from '../support/browser';

test('acceptance check 1: a fresh account has an empty chat list', async ({ server, visit }) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const page = await visit('/', mina);
  await tab(page, 'Chats').click();

  await expect(shown(page, 'No conversations yet — start one')).toBeVisible();
  await expect(page.getByTestId('room')).toHaveCount(0);
});

test('acceptance check 2: a colleague receives "Hi" within 3 s, and it reads as sent', async ({ server, visit }) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const [a, b] = [await visit('/chats', mina), await visit('/chats', jun)];

  await button(a, 'New chat').first().click();
  await a.getByRole('checkbox', { name: 'Jun Park' }).click();
  await button(a, 'Start chat').click();
  await field(a, 'Message').fill('Hi');
  await button(a, 'Send').click();

  await expect(button(b, 'Mina Kim, 1 unread, Hi')).toBeVisible({ timeout: 3000 });
  await expect(a.getByTestId('message')).toContainText([/Hi.*Sent/]);

  await tab(b, 'Home').click();
  await button(b, '1 Unread chat').click();
  await button(b, /^Mina Kim/).click();
  await expect.poll(async () => (await jun.api.rooms.list.query()).items[0].unreadCount).toBe(0);
  await button(b, 'Back').click();
  await expect(button(b, 'Mina Kim, Hi')).toBeVisible();
});

test('a group needs a title, and takes an outsider found by their whole address', async ({ server, visit }) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const [sora] = await createCompany(server, 'Daon Foods', ['Sora Yoon']);
  const page = await visit('/chats/new', mina);

  await page.getByRole('checkbox', { name: 'Jun Park' }).click();
  await page.getByRole('searchbox').fill('Sora');
  await expect(shown(page, 'Nobody found')).toBeVisible();
  await page.getByRole('searchbox').fill(sora.email.toUpperCase());
  await page.getByRole('checkbox', { name: 'Sora Yoon' }).click();
  await button(page, 'Create group of 3').click();
  await expect(shown(page, 'Give the group a title')).toBeVisible();
  await field(page, 'Group title').fill('Daon year-end');
  await button(page, 'Create group of 3').click();

  await expect(shown(page, '3 members · 1 external')).toBeVisible();
  await expect(shown(page, 'People from Daon Foods are in this chat')).toBeVisible();
});

test('the list puts the latest room first and filters by title', async ({ server, visit }) => {
  const [mina, jun, hana] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park', 'Hana Seo']);
  const direct = await createRoom(mina, [jun]);
  await createRoom(mina, [jun, hana], 'Tax team');
  const page = await visit('/chats', mina, { viewport: DESKTOP });
  const top = async (name) => (await button(page, name).boundingBox()).y;
  expect(await top(/^Tax team/)).toBeLessThan(await top(/^Jun Park/));

  await (await jun.connect()).say(direct.id, 'Lunch?');
  await expect.poll(async () => (await top(/^Jun Park/)) < (await top(/^Tax team/))).toBe(true);

  await field(page, 'Search chats').fill('TAX');
  await expect(page.getByTestId('room')).toHaveText([/Tax team/]);
});

test('a pasted address opens a long room at its end, and history pages in up to the first message', async ({
  server,
  visit,
}) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const room = await createRoom(mina, [jun]);
  const line = await mina.connect();
  await Promise.all(Array.from({ length: 130 }, (_, index) => line.say(room.id, `Note ${index + 1}.`)));

  const page = await visit(`/chats/${room.id}`, mina);
  const thread = page.getByRole('log');
  await expect(thread.getByText('Note 129.')).toBeInViewport();
  await expect(thread.getByText('Note 130.')).toBeInViewport();
  await thread.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2500);
    await expect(thread.getByText('Note 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });

  // The rows have been reused many times, and still stand in the document as they do on the screen.
  await expect(thread.getByText('Note 3.')).toBeInViewport();
  const notes = await thread.getByText(/^Note/).allTextContents();
  expect(notes.slice(0, 3)).toEqual(['Note 1.', 'Note 2.', 'Note 3.']);
  expect(notes).toEqual(notes.toSorted(new Intl.Collator('en', { numeric: true }).compare));
});

test('a text over 2,000 characters stays in the box, with the reason', async ({ server, visit }) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const room = await createRoom(mina, [jun]);
  const page = await visit(`/chats/${room.id}`, mina, { viewport: DESKTOP });

  await field(page, 'Message').fill('가'.repeat(2001));
  await page.keyboard.press('Enter');
  await expect(shown(page, 'A message can have up to 2,000 characters')).toBeVisible();
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');

  await expect(shown(page, /^Sent/)).toBeVisible();
  expect((await jun.api.messages.list.query({ roomId: room.id })).items).toMatchObject([{ text: '가'.repeat(2000) }]);
});
