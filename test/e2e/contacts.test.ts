import { readFile } from 'node:fs/promises';
import { createCompany, createRoom } from '../support/accounts';
import { airplaneMode, button, DESKTOP, expect, field, shown, tab, test } from '../support/browser';

const add = (member, fields) => member.api.contacts.create.mutate({ type: 'person', ...fields });
const stored = async (member) => (await member.api.contacts.list.query({})).items;
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('acceptance check 5: an outsider in a group chat sees their own company’s contacts and none of ours', async ({
  server,
  visit,
}) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const [yuna, sora] = await createCompany(server, 'Daon Foods', ['Yuna Kang', 'Sora Yoon']);
  await createRoom(mina, [jun, sora], 'Year-end');
  for (const [admin, whose] of [
    [mina, 'Ours'],
    [yuna, 'Theirs'],
  ]) {
    const { id } = await admin.api.contactGroups.create.mutate({ name: `${whose}: group`, scope: 'company' });
    await add(admin, { name: `${whose}: person`, shared: true, groupIds: [id] });
    await add(admin, { name: `${whose}: business`, shared: true, type: 'corporation' });
    await add(admin, { name: `${whose}: private` });
  }

  const page = await visit('/chats', sora);
  await expect(shown(page, 'Year-end').first()).toBeVisible();
  await tab(page, 'Contacts').click();
  const names = () => shown(page, /^(Ours|Theirs):/).allTextContents();
  await expect.poll(names).toEqual(['Theirs: group', 'Theirs: person']);
  await radio(page, 'Businesses').click();
  await expect.poll(names).toEqual(['Theirs: group', 'Theirs: business']);
});

test('acceptance check 6: a corporation with a 9-digit business number is not saved', async ({ server, visit }) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const page = await visit('/contacts', mina);
  await expect(shown(page, 'No contacts yet — add one')).toBeVisible();
  await button(page, 'New contact').click();
  await field(page, 'Name').fill('Daon Foods');
  await expect(field(page, 'Business number')).toHaveCount(0);
  await radio(page, 'Corporation').click();
  await field(page, 'Business number').fill('123-45-6789');
  await button(page, 'Save').click();

  await expect(shown(page, 'Enter exactly 10 digits')).toBeVisible();
  await expect(field(page, 'Business number')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Business number')).toBeFocused();
  expect(await stored(mina)).toEqual([]);

  await field(page, 'Business number').fill('1234567890');
  await button(page, 'Save').click();
  await expect(shown(page, 'Corporation · 123-45-67890')).toBeVisible();
});

test('acceptance check 7: a linked contact shows the title that its user sets on the web', async ({
  server,
  visit,
}) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const [sora] = await createCompany(server, 'Daon Foods', ['Sora Yoon']);
  const page = await visit('/contacts/new', mina);
  const link = page.getByRole('switch', { name: /^Link/ });
  await expect(link).toBeDisabled();
  await field(page, 'Email').fill(sora.email);
  await link.click();
  await expect(field(page, 'Name')).toHaveValue('Sora Yoon');
  await expect(field(page, 'Name')).not.toBeEditable();
  await button(page, 'Save').click();
  await expect(shown(page, /^Linked$/)).toBeVisible();

  const web = await visit('/more/profile', sora, { viewport: DESKTOP });
  await web.locator('input[autocomplete=organization-title]').fill('Chief financial officer');
  await button(web, 'Save').click();
  await expect(shown(page, 'Chief financial officer').last()).toBeVisible();

  await button(page, 'Chat').click();
  await expect(field(page, 'Message')).toBeVisible();
});

test('several contacts are grouped, shared, deleted and restored, and are searched offline', async ({
  server,
  visit,
}) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  for (const name of ['김민수', 'Bora Han', 'Theo Brandt']) await add(mina, { name });
  const offline = airplaneMode();
  const page = await visit('/contacts', mina, { viewport: DESKTOP, ...offline });
  const names = shown(page, /^(김민수|Bora Han|Theo Brandt)$/);
  async function selectTwo(action) {
    await button(page, '김민수').click({ button: 'right' });
    await page.getByRole('checkbox', { name: 'Bora Han' }).click();
    await button(page, action).click();
  }

  await selectTwo('Group');
  await button(page, 'New group').click();
  await field(page, 'Group name').fill('Banks');
  await button(page, 'Create').click();
  await radio(page, 'Banks').click();
  await expect(names).toHaveCount(2);

  await selectTwo('Share');
  await button(page, 'Share with the company').click();
  await expect.poll(() => stored(jun)).toHaveLength(2);
  await selectTwo('Delete');
  await expect(names).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(names).toHaveCount(2);

  await button(page, 'Groups…').click();
  await button(page, 'Rename Banks').click();
  await field(page, 'Group name').fill('Lenders');
  await button(page, 'Rename').click();
  await button(page, 'Delete Lenders').click();
  await button(page, 'Delete').click();
  await expect(names).toHaveCount(3);

  await offline.set(true);
  await page.getByRole('searchbox').fill('ㄱㅁㅅ');
  await expect(names).toHaveText(['김민수']);
  await page.getByRole('searchbox').clear();
  await button(page, /^Colleagues/).click();
  await expect(button(page, /^Jun Park/)).toBeVisible();
});

test('saving over a newer change shows it, keeps what was typed, and then loses neither', async ({ server, visit }) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const { id, version } = await add(jun, { name: 'Bora Han', shared: true });
  const page = await visit(`/contacts/${id}`, jun);
  await button(page, 'Edit').click();
  await field(page, 'Phone').fill('010-5550-0141');
  await mina.api.contacts.update.mutate({ id, version, orgName: 'Miru Bank' });

  await button(page, 'Save').click();
  await expect(shown(page, /Company: Miru Bank/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('link', { name: 'Phone, 010-5550-0141' })).toBeVisible();
  expect(await stored(mina)).toMatchObject([{ phone: '010-5550-0141', orgName: 'Miru Bank' }]);
});

test('a file is mapped, previewed row by row, imported and exported', async ({ server, visit }) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  await add(mina, { name: 'Bora Han', email: 'bora@miru.example' });
  const page = await visit('/contacts', mina, { viewport: DESKTOP });
  await button(page, 'Import, export and more').click();
  await expect(button(page, /^Import from/)).toHaveText(['Import from a file']);
  await button(page, 'Import from a file').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const buffer = Buffer.from('Kunde;Email\nAra Moon;ara@saebom.example\nB. Han;BORA@miru.example\nEun-ji Noh;eunji@');
  await (await chooser).setFiles({ name: 'kunden.csv', mimeType: 'text/csv', buffer });

  await expect(shown(page, /No column of names or companies was recognised/)).toBeVisible();
  await button(page, /^Columns/).click();
  await button(page, /^Kunde/).click();
  await radio(page, 'Name').click();
  await button(page, 'Apply').click();
  await expect(shown(page, 'Row 3 · Same email as Bora Han')).toBeVisible();
  await button(page, 'Import 1').click();
  await expect(shown(page, '1 contact imported')).toBeVisible();
  await expect(shown(page, 'Row 4 · Email: Enter a valid email address')).toBeVisible();

  await button(page, 'Import, export and more').click();
  await button(page, 'Export to a file').click();
  const download = page.waitForEvent('download');
  await button(page, /^vCard/).click();
  expect((await readFile(await (await download).path(), 'utf8')).match(/^FN:.*/gm)).toEqual([
    'FN:Ara Moon',
    'FN:Bora Han',
  ]);
});
