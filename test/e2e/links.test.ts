import { UPDATE_REQUIRED } from '@/constants/versions';
import { createCompany, createRoom } from '../support/accounts';
import { button, DESKTOP, expect, field, shown, tab, test } from '../support/browser';
import { addContact } from '../support/clients';

/** Notes where the page would send the user, and lets nothing leave. */
const holdingExits = {
  prepare: (page) =>
    page.addInitScript(() => {
      window.exits = [];
      window.open = (...request) => void window.exits.push(request.join(' '));
      navigation.addEventListener('navigate', (event) => {
        if (event.destination.url.startsWith(location.origin)) return;
        event.preventDefault();
        window.exits.push(event.destination.url);
      });
    }),
};
const expectExits = (page, exits) => expect.poll(() => page.evaluate(() => window.exits)).toEqual(exits);

test('Call and Email hand over to the device, and a credit opens in a tab of its own', async ({ server, visit }) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const { id } = await addContact(mina, 'Bora Han', { phone: '02-555-0100~3', email: 'bora+tax@miru.example' });
  const page = await visit(`/contacts/${id}`, mina, holdingExits);
  await button(page, 'Call').click();
  await button(page, 'Email').click();
  await expectExits(page, ['tel:025550100', 'mailto:bora%2Btax@miru.example']);

  await page.goto('/more/about');
  await page.getByRole('link', { name: /^Icons/ }).click();
  await expectExits(page, ['https://lucide.dev _blank noopener,noreferrer']);
});

test('a link into another tab has that screen’s plain address, and Back returns', async ({ server, visit }) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const { id } = await addContact(mina, 'Jun Park', { email: jun.email });
  const page = await visit(`/contacts/${id}`, mina);
  await button(page, 'Chat').click();
  await expect(field(page, 'Message')).toBeVisible();
  await expect(page).toHaveURL(/\/chats\/[\w-]+$/);
  await page.goBack();
  await expect(page).toHaveURL(`/contacts/${id}`);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/contacts');

  await page.setViewportSize(DESKTOP);
  await button(page, 'Profile').click();
  await expect(field(page, 'Job title')).toBeVisible();
  await expect(page).toHaveURL('/more/profile');
});

test('the chat at which the site was opened can be opened again from the list', async ({ server, visit }) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const page = await visit(`/chats/${(await createRoom(mina, [jun])).id}`, mina, { viewport: DESKTOP });
  await button(page.getByRole('heading', { name: 'Chats' }).locator('..'), 'New chat').click();
  await expect(button(page, 'Start chat')).toBeVisible();
  await page.getByTestId('room').click();
  await expect(field(page, 'Message')).toBeVisible();
});

test('the one search hands its query to a message search that is already open', async ({ server, visit }) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const [room, line] = [await createRoom(jun, [mina]), await jun.connect()];
  for (const month of ['March', 'April', 'May', 'June']) await line.say(room.id, `Ledger for ${month}`);
  const page = await visit('/chats/search?q=receipt', mina, { viewport: DESKTOP });
  await expect(shown(page, 'Nothing matches')).toBeVisible();

  await button(page, 'Search everything').click();
  await field(page, 'A name, words or a number').fill('ledger');
  await button(page, 'Show more').click();
  await expect(field(page, 'Words or a file name')).toHaveValue('ledger');
  await expect(page.getByTestId('hit')).toHaveCount(4);
});

test('the notice of an update keeps the address for the reload', async ({ server, visit }) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const page = await visit('/more/notifications', mina, { serviceWorkers: 'block' });
  await expect(shown(page, 'Show text')).toBeVisible();

  await page.route('**/api/trpc/**', (route) => route.fulfill({ status: UPDATE_REQUIRED, json: {} }));
  await page.reload();
  await expect(shown(page, 'Update Madang to continue')).toBeVisible();
  await expect(page).toHaveURL('/more/notifications');
});

test('a crash keeps the address for Retry, and offers Home', async ({ server, visit }) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const prepare = (page) => page.route(/laterScreens/, (route) => route.abort());
  const page = await visit('/calendar', mina, { prepare, serviceWorkers: 'block' });
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  await Promise.all([page.waitForEvent('load'), button(page, 'Retry').click()]);
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  await expect(page).toHaveURL('/calendar');

  await button(page, 'Go to Home').click();
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});
