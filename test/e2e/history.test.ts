import { createCompany, createRoom } from '../support/accounts';
import { button, DESKTOP, expect, field, tab, test } from '../support/browser';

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
