import { BLANK_DETAILS } from '@/domain/contacts/details';
import { createCompany, createRoom } from '../support/accounts';
import { button, DESKTOP, expect, field, tab, test } from '../support/browser';
import { addEvent } from '../support/calendar';
import { openPractice, tie } from '../support/clients';

test('Back closes a menu or a question along with the screen that opened it', async ({ server, visit }) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const { id } = await createRoom(mina, [jun]);
  await (await mina.connect()).say(id, 'Hello');
  const page = await visit('/', mina, { viewport: DESKTOP });

  async function goBackFrom(title) {
    await expect(page.getByRole('dialog', { name: title })).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await tab(page, 'Chats').click();
  await button(page, /^Jun Park/).click({ button: 'right' });
  await goBackFrom('Jun Park');

  await page.goForward();
  await button(page, /^Jun Park/).click();
  await page.getByTestId('message').getByText('Hello').click({ button: 'right' });
  await button(page, 'Delete').click();
  await goBackFrom('Delete this message?');
});

async function beginEditingProfile(server, visit) {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const page = await visit('/more', mina);
  await button(page, /^Mina Kim/).click();
  await field(page, 'Name').fill('Mina Lee');
  return page;
}

test('Back asks before it drops what was typed', async ({ server, visit }) => {
  const page = await beginEditingProfile(server, visit);
  await page.evaluate(() => history.back());
  await button(page.getByRole('dialog'), 'Cancel').click();
  await expect(field(page, 'Name')).toHaveValue('Mina Lee');
  await expect(page).toHaveURL('/more/profile');

  await page.evaluate(() => history.back());
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(page).toHaveURL('/more');
  await expect(field(page, 'Name')).toHaveCount(0);
});

test("leaving by the screen's own arrow asks only once", async ({ server, visit }) => {
  const page = await beginEditingProfile(server, visit);
  await button(page, /^(Back|Close)$/).click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(page).toHaveURL('/more');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Back retraces a way that led across tabs', async ({ server, visit }) => {
  const { mina, client, room } = await openPractice(server);
  const event = await addEvent(mina, { title: 'Filing' });
  await tie(mina, 'room', room, client);
  await (await mina.connect()).say(room.id, undefined, { card: { kind: 'event', eventId: event.id } });

  const page = await visit('/', mina);
  await button(page, 'Search everything').click();
  await page.getByRole('searchbox', { name: /^A name/ }).fill('daon');
  await button(page, /^Daon Foods/).click();
  await button(page, /^Year-end/).click();
  await button(page, /^Filing/).click();
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Late filing');
  await button(page, 'Save').click();

  for (const path of [`/chats/${room.id}`, `/contacts/${client.id}`, '/']) {
    await button(page, 'Back').click();
    await expect(page).toHaveURL((url) => url.pathname === path);
  }
  await tab(page, 'Chats').click();
  await button(page, /^Year-end/).click();
  await button(page, 'Back').click();
  await expect(page).toHaveURL((url) => url.pathname === '/chats');

  await page.goto(`/chats/${room.id}`);
  for (const leave of [() => page.goBack(), () => button(page, 'Back').click()]) {
    await button(page, /^Late filing/).click();
    await expect(button(page, 'Edit')).toBeVisible();
    await expect(page).toHaveURL(/\/calendar\/event\//);
    await leave();
    await expect(button(page, 'Chat menu')).toBeVisible();
  }
});

test('under an opened contact, the list keeps its place and draws no more rows', async ({ server, visit }) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const contacts = Array.from({ length: 200 }, (_, index) => ({ ...BLANK_DETAILS, name: `Person ${100 + index}` }));
  await mina.api.contacts.createMany.mutate({ contacts });
  const page = await visit('/contacts', mina);
  const row = button(page, /^Person 299/);
  await button(page, /^Person 100/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await row.click();
  await button(page, 'Back').click();
  await expect(row).toBeInViewport();
  expect(await button(page, /^Person/).count()).toBeLessThan(50);
});
