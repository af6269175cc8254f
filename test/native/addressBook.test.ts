import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { BLANK_DETAILS } from '@/domain/contacts/details';
import { reasonOf } from '@/lib/api/failures';
import { realAddressBook } from '@/lib/device/addressBook/realAddressBook';
import { realPermissions } from '@/lib/device/permissions/realPermissions';
import { planExport, planImport } from '@/services/contacts/phoneTransfers';

// The answers below have the shapes of the module's Swift and Kotlin records.
jest.mock('expo-contacts', () => ({
  ContactField: {
    FULL_NAME: 'fullName',
    COMPANY: 'company',
    JOB_TITLE: 'jobTitle',
    PHONES: 'phones',
    EMAILS: 'emails',
  },
  ContactsSortOrder: { UserDefault: 'userDefault' },
  Contact: { getAllDetails: jest.fn(), create: jest.fn(), presentAccessPicker: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({}));

const NOBODY = { fullName: null, company: null, jobTitle: null, phones: null, emails: null };

function partsWith(onPhone, saved = []) {
  Contact.getAllDetails.mockImplementation(async (_fields, { offset, limit }) =>
    onPhone.slice(offset, offset + limit).map((details) => ({ ...NOBODY, ...details })),
  );
  return {
    api: { contacts: { recordPhoneExport: { mutate: async () => {} } } },
    addressBook: realAddressBook,
    book: { region: 'KR', contacts: saved.map((details) => ({ ...BLANK_DETAILS, ...details })) },
  };
}

test.each([
  ['granted', { status: 'granted', granted: true, accessPrivileges: 'all' }],
  ['limited', { status: 'granted', granted: true, accessPrivileges: 'limited' }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('access that is %s is reported so', async (status, answer) => {
  requestPermissionsAsync.mockResolvedValue(answer);
  getPermissionsAsync.mockResolvedValue(answer);
  expect([await realPermissions.request('contacts'), await realPermissions.status('contacts')]).toEqual([
    status,
    status,
  ]);
});

test('contacts are listed by name, without faxes or what several accounts repeat', async () => {
  const phones = [
    { label: 'mobile', number: '01055500101' },
    { label: null, number: '010-5550-0101' },
    { label: 'faxWork', number: '02-555-0199' },
  ];
  const emails = [{ address: 'theo@miru.example' }, { address: 'theo@miru.example' }];
  const { rows } = await planImport(
    partsWith([
      { fullName: 'Theo Brandt', jobTitle: 'Buyer', phones, emails },
      { fullName: '', company: 'Daon Foods' },
    ]),
  );
  expect(rows).toMatchObject([
    { type: 'corporation', name: 'Daon Foods', phones: [] },
    { name: 'Theo Brandt', title: 'Buyer', phones: ['010-5550-0101'], emails: ['theo@miru.example'] },
  ]);
});

test('every page of a long book is read, and a page that fails is reported', async () => {
  const parts = partsWith(Array.from({ length: 1000 }, (_, at) => ({ fullName: `Person ${at}` })));
  expect((await planImport(parts)).rows).toHaveLength(1000);
  Contact.getAllDetails.mockRejectedValueOnce(new Error('Access denied'));
  expect(await planImport(parts).catch(reasonOf)).toBe('address_book_failed');
});

test('an export that fails halfway goes on where it stopped', async () => {
  const bora = { name: 'Bora', phone: '010-5550-0141', email: 'bora@miru.example', orgName: 'Miru Bank' };
  const plan = await planExport(partsWith([], [{ name: 'Ara' }, bora]));
  const run = () => plan.run(new Set([0, 1]), () => {});
  Contact.create.mockResolvedValueOnce({}).mockRejectedValueOnce(new Error('No room'));

  expect(await run().catch(reasonOf)).toBe('address_book_failed');
  await run();
  expect(Contact.create.mock.calls.map(([{ givenName }]) => givenName)).toEqual(['Ara', 'Bora', 'Bora']);
  expect(Contact.create).toHaveBeenLastCalledWith({
    givenName: 'Bora',
    company: 'Miru Bank',
    phones: [{ label: 'work', number: bora.phone }],
    emails: [{ label: 'work', address: bora.email }],
  });
});

test('choosing more contacts can be cancelled, and fails where the system has no such picker', async () => {
  Contact.presentAccessPicker.mockResolvedValueOnce([]).mockRejectedValueOnce(new Error('Unavailable'));
  await expect(realAddressBook.widenAccess()).resolves.toEqual([]);
  await expect(realAddressBook.widenAccess()).rejects.toThrow('Unavailable');
});
