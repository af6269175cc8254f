import { createCompany } from '../support/accounts';
import { button, expect, shown, test } from '../support/browser';

test.use({ entry: 'dev' });

const withBook = (book) => ({
  prepare: (page) => page.addInitScript((given) => (globalThis.standInBook = given), book),
});

test('acceptance check 8: of two phone contacts one is imported, and the duplicate is flagged and skipped', async ({
  server,
  visit,
}) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  await mina.api.contacts.create.mutate({ type: 'person', name: 'Bora Han', phone: '010-5550-0141' });
  const entries = [
    { name: ['Ara Moon'], phone: ['010-5550-0101'] },
    { name: ['Bora at the bank'], phone: ['+82 10 5550 0141'] },
  ];
  const page = await visit('/contacts', mina, withBook({ entries }));
  const sent = [];
  page.on('request', (request) => sent.push(request.postData()));
  await button(page, 'Import, export and more').click();
  await button(page, 'Import from phone').click();

  const duplicate = page.getByRole('checkbox', { name: 'Bora at the bank, Same phone as Bora Han' });
  await expect(duplicate).toContainText('Duplicate');
  await expect(duplicate).not.toBeChecked();
  await duplicate.click();
  await expect(button(page, 'Import 2')).toBeVisible();
  await button(page, 'Select none').click();
  await button(page, 'Select all new').click();
  await button(page, 'Import 1').click();

  await expect(shown(page, '1 contact imported')).toBeVisible();
  await expect(shown(page, '1 duplicate skipped')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, /^(Ara|Bora)/)).toHaveCount(2);
  expect(sent.join()).toContain('Ara Moon');
  expect(sent.join()).not.toContain('at the bank');
});

test('denied access greys out both transfers, with a note and a way to the settings', async ({ server, visit }) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const page = await visit('/contacts', mina, withBook({ access: 'denied' }));
  await button(page, 'Import, export and more').click();

  await expect(button(page, 'Import from phone')).toBeDisabled();
  await expect(button(page, 'Export to phone')).toBeDisabled();
  await expect(button(page, 'Open settings')).toBeVisible();
  await expect(button(page, 'Import from a file')).toBeEnabled();
});
