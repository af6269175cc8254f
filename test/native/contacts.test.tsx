import { screen } from '@testing-library/react-native';
import { standInAddressBook } from '@/dev/standIns/addressBook';
import { testPermissions } from '../support/deviceFiles';
import { createCompany, eventually, expectShown, openPhoneApp, press, server, type } from './support/phoneApp';

const withBook = (book) => standInAddressBook({ permissions: testPermissions() }, book);

test('from an empty list to a saved contact in a new group', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  await openPhoneApp('/contacts', mina);
  await expectShown('No contacts yet — add one');

  await press('New contact');
  await type('Name', 'Bora Han');
  await press('New group');
  await type('Group name', 'Banks');
  await press('Create');
  await eventually(() => expect(screen.queryAllByLabelText('Group name').length).toBe(0));
  await press('Save');
  await expectShown('Only you see this contact.');
  expect((await mina.api.contacts.list.query({})).items[0].groupIds).toHaveLength(1);
});

test('groups count their contacts, and the directory lists colleagues', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const { id } = await mina.api.contactGroups.create.mutate({ name: 'Banks' });
  await mina.api.contacts.create.mutate({ type: 'person', name: 'Bora Han', groupIds: [id] });
  await openPhoneApp('/contacts/groups', mina);
  await expectShown('1 contact');
  await press('Back');
  await press(/^Colleagues/);
  await expectShown('Jun Park');
});

test('limited access imports what it sees, and an export skips who is on the phone', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  await openPhoneApp(
    '/contacts/from-phone',
    mina,
    withBook({ access: 'limited', entries: [{ name: ['Dentist'], phone: ['02-555-0190'] }] }),
  );
  await expectShown('Choose more');
  await press('Import 1');
  await expectShown('1 contact imported');
  await press('Done');

  await press('Import, export and more');
  await press('Export to phone');
  await expectShown('On the phone');
});

test('a file with unknown columns is mapped and imported', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const { phone } = await openPhoneApp('/contacts/from-file', mina);
  phone.files.nextPick.push(phone.files.create('list.csv', 'Wer,Nummer\nBora Han,010-5550-0141'));
  await press('Choose a file');
  await press(/^Columns/);
  await press(/^Wer/);
  await press('Name', 'radio');
  await press('Apply');
  await press('Import 1');
  await expectShown('1 contact imported');
});
