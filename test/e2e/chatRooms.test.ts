import { MINUTE, SECOND } from '@/constants/time';
import { createCompany, createRoom } from '../support/accounts';
import { button, DESKTOP, expect, field, shown, tab, test } from '../support/browser';
import { listedRoom } from '../support/chat';
import { wholeHistory } from '../support/history';
import { download, upload } from '../support/files';

async function setUp(server) {
  const [mina, jun, hana] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park', 'Hana Seo']);
  const { id: roomId } = await createRoom(mina, [jun, hana], 'Tax team');
  return { mina, jun, hana, roomId, path: `/chats/${roomId}`, junLine: await jun.connect() };
}

const inThread = (page, text) => page.getByRole('log').getByText(text, { exact: true });

/** Presses these buttons, each in the sheet that the one before it opened. */
async function choose(page, ...names) {
  for (const name of names) await button(page.getByRole('dialog').last(), name).click();
}

async function fromRoomMenu(page, ...names) {
  await button(page, 'Chat menu').click();
  await choose(page, ...names);
}

test('an outsider added to an old group finds no earlier text, file, quote or search hit', async ({
  server,
  visit,
}) => {
  const { mina, jun, roomId, path, junLine } = await setUp(server);
  const [sora] = await createCompany(server, 'Daon Foods', ['Sora Yoon']);
  const file = await upload(jun, 'secret-fee.txt');
  const { id: replyToId } = await junLine.say(roomId, 'Our secret fee');
  await junLine.say(roomId, undefined, { attachmentId: file.id });

  const host = await visit(path, mina);
  await fromRoomMenu(host, 'Add members');
  await host.getByRole('searchbox').fill(sora.email);
  await host.getByRole('checkbox', { name: 'Sora Yoon' }).click();
  await choose(host, 'Add');
  await expect(shown(host, 'People from Daon Foods are in this chat')).toBeVisible();
  await junLine.say(roomId, 'The fee is agreed', { replyToId });
  await expect(button(host, 'Quote of Jun Park: Our secret fee')).toBeVisible();

  const guest = await visit(`${path}?seq=1`, sora);
  await expect(inThread(guest, 'Mina Kim added Sora Yoon')).toBeVisible();
  await expect(guest.getByTestId('message')).toHaveText([/Not available.*The fee is agreed/]);
  await fromRoomMenu(guest, 'Files');
  await expect(shown(guest, 'No files yet')).toBeVisible();
  await choose(guest, 'Close');
  await expect(guest.locator('body')).not.toContainText('secret');
  expect((await download(sora, file.id)).status).toBe(404);

  await button(guest, 'Search messages').click();
  await field(guest, 'Words or a file name').fill('fee');
  await expect(button(guest, /The fee is agreed/)).toBeVisible();
  await expect(guest.locator('body')).not.toContainText('secret');
});

test('a message is answered with a mention, reacted to, read, edited, copied and deleted', async ({
  server,
  visit,
}) => {
  const { mina, jun, hana, roomId, path, junLine } = await setUp(server);
  const question = await junLine.say(roomId, 'Who files it?');
  await junLine.say(roomId, 'See https://tax.example/vat.');
  const page = await visit(path, mina, { viewport: DESKTOP, permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(inThread(page, 'New messages')).toBeVisible();
  await expect(page.getByRole('log').getByRole('link')).toHaveAttribute('href', 'https://tax.example/vat');

  await inThread(page, 'Who files it?').click({ button: 'right' });
  await choose(page, 'React with 👍');
  await expect(button(page, '👍 1')).toBeVisible();
  await inThread(page, 'Who files it?').hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).not.toContainText('Delete');
  await page.mouse.up();
  await choose(page, 'Reply');
  await expect(field(page, 'Message')).toBeFocused();
  await page.keyboard.type('You, @ju');
  await button(page, 'Mention Jun Park').click();
  await page.keyboard.type('or @h');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  const reply = { text: 'You, @Jun Park or @Hana Seo', replyToId: question.id, mentionIds: [jun.id, hana.id] };
  await expect.poll(async () => (await wholeHistory(jun, roomId)).at(-1)).toMatchObject(reply);

  junLine.write({ type: 'room.read', roomId });
  junLine.write({ type: 'room.typing', roomId });
  await expect(shown(page, 'Jun Park is typing…')).toBeVisible();
  const own = page.getByTestId('message').filter({ hasText: 'Read by 1' });
  const fromOwnMenu = (...names) =>
    button(own, 'Actions for this message')
      .click()
      .then(() => choose(page, ...names));
  await fromOwnMenu('Who has read this');
  await expect(page.getByRole('dialog')).toContainText(/Read by 1.*Jun Park.*Not read yet.*Hana Seo/);
  await choose(page, 'Close');

  await fromOwnMenu('Edit');
  await expect(field(page, 'Message')).toBeFocused();
  await page.keyboard.type('!');
  await expect(field(page, 'Message')).toHaveValue(`${reply.text}!`);
  await page.keyboard.press('Escape');
  await expect(field(page, 'Message')).toHaveValue('');
  await fromOwnMenu('Edit');
  await field(page, 'Message').fill('I will');
  await button(page, 'Save').click();
  await expect(own).toContainText(/I will.*Edited/);
  await fromOwnMenu('Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('I will');
  await fromOwnMenu('Delete', 'Delete');
  await expect(own).toHaveText(/^Message deleted/);
});

test('on a desktop a menu opens at its button, and the keyboard keeps its place through sheets', async ({
  server,
  visit,
}) => {
  const { mina, path } = await setUp(server);
  const page = await visit(path, mina, { viewport: DESKTOP });

  await field(page, 'Message').press('Control+k');
  await expect(page.getByRole('dialog').getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('Tax team');
  await expect(button(page, 'Tax team')).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await expect(button(page, 'Tax team')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(field(page, 'Message')).toBeFocused();

  const opener = button(page, 'Chat menu');
  await opener.press('Enter');
  await expect(button(page, 'Members')).toBeFocused();
  const [from, first] = [await opener.boundingBox(), await button(page, 'Members').boundingBox()];
  expect(Math.hypot(first.x - from.x, first.y - from.y)).toBeLessThan(100);
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(field(page, 'Group title')).toBeFocused();
  await page.keyboard.type('Audit\n');
  await expect(page.getByRole('heading', { name: 'Audit', exact: true })).toBeVisible();
  await expect(opener).toBeFocused();

  await tab(page, 'Home').press('Space');
  await button(page, 'Search everything').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Audit');
  await button(page, 'Audit').click();
  await expect(opener).toBeVisible();
  // Home still lies beneath, and comes first in the document.
  await button(page, 'Profile').press('Tab');
  await expect(button(page, 'Search messages').first()).toBeFocused();
});

test('keys that overtake a busy page’s timers still replace a selected title whole', async ({ server, visit }) => {
  const { mina, path } = await setUp(server);
  const page = await visit(path, mina, { viewport: DESKTOP, prepare: (opening) => opening.clock.install() });
  await button(page, 'Chat menu').click();
  await expect(button(page, 'Members')).toBeFocused();

  await page.clock.pauseAt(Date.now() + MINUTE);
  await button(page, 'Rename').press('Enter');
  await expect(field(page, 'Group title')).toBeFocused();
  await page.keyboard.type('Au');
  await page.clock.runFor(SECOND);
  await page.keyboard.type('dit');
  await expect(field(page, 'Group title')).toHaveValue('Audit');
});

test('a link or a quote opens the thread at an old message without loading those between', async ({
  server,
  visit,
}) => {
  const { mina, roomId, path, junLine } = await setUp(server);
  const acks = await Promise.all(Array.from({ length: 400 }, (_, index) => junLine.say(roomId, `Note ${index + 1}`)));
  await junLine.say(roomId, 'As I said', { replyToId: acks[9].id });
  const pages = [];
  const prepare = (page) =>
    page.on('request', (request) => request.url().includes('messages.list') && pages.push(request));

  const page = await visit(`${path}?seq=150`, mina, { prepare });
  await expect(inThread(page, 'Note 150')).toBeInViewport();
  expect(pages.length).toBeLessThan(3);
  expect((await listedRoom(mina, roomId)).unreadCount).toBeGreaterThan(200);
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(inThread(page, /^Note (19|2\d)\d$/).first()).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await button(page, 'Jump to latest').click();
  await expect(inThread(page, 'Note 399')).toBeInViewport();
  await button(page, 'Quote of Jun Park: Note 10').click();
  await expect(inThread(page, 'Note 11')).toBeInViewport();
  await field(page, 'Message').fill('Found it');
  await button(page, 'Send').click();
  await expect(inThread(page, 'Found it')).toBeInViewport();
});

test('the owner renames a group, blocks and removes a member, and leaves', async ({ server, visit }) => {
  const { mina, jun, roomId, path } = await setUp(server);
  const page = await visit(path, mina, { viewport: DESKTOP });
  await fromRoomMenu(page, 'Rename');
  await field(page, 'Group title').fill('VAT');
  await choose(page, 'Save');
  await expect(page.getByRole('heading', { name: 'VAT' })).toBeVisible();

  for (const action of ['Block', 'Remove from group']) {
    await button(page.getByRole('complementary'), /^Hana Seo/).click();
    await choose(page, action, action);
  }
  await expect(inThread(page, 'Mina Kim removed Hana Seo')).toBeVisible();
  await fromRoomMenu(page, 'Leave', 'Leave');
  await expect(shown(page, 'No chat is open')).toBeVisible();
  await expect(page.getByTestId('room')).toHaveCount(0);
  expect(await listedRoom(jun, roomId)).toMatchObject({ ownerId: jun.id, memberIds: [jun.id] });

  await page.goto('/more/blocked');
  await button(page, 'Unblock').click();
  await expect(shown(page, 'Nobody is blocked')).toBeVisible();
});

test('a swipe marks a room read, mutes it and leaves it, and its menu pins it', async ({ server, visit }) => {
  const { mina, jun, roomId, junLine } = await setUp(server);
  await junLine.say(roomId, 'Hello');
  await createRoom(mina, [jun]);
  const page = await visit('/chats', mina);
  const row = button(page, /^Tax team/);

  async function swipeTo(action) {
    await row.hover({ position: { x: 330, y: 30 } });
    const { y } = await row.boundingBox();
    // Sent together, since a pause between the two would be a long press.
    await Promise.all([page.mouse.down(), page.mouse.move(60, y + 30, { steps: 8 })]);
    await page.mouse.up();
    await button(page, action).click();
  }

  await swipeTo('Mark read');
  await swipeTo('Mute');
  await row.click({ button: 'right' });
  await choose(page, 'Pin');
  await expect(row).toHaveAccessibleName('Tax team, Pinned, Muted, Jun Park: Hello');
  const top = async (room) => (await room.boundingBox()).y;
  await expect.poll(async () => (await top(row)) < (await top(button(page, /^Jun Park/)))).toBe(true);
  await swipeTo('Leave');
  await choose(page, 'Leave');
  await expect(row).toHaveCount(0);
});
