import { expect, test, vi } from 'vitest';
import { standInAddressBook } from '@/dev/standIns/addressBook';
import { planExport, planImport } from '@/services/contacts/phoneTransfers';
import { createCompany } from '../../support/accounts';
import { launchApp, newPhone } from '../../support/app';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '20' });

const held = (app) => app.queryClient.getQueryData(app.contacts.query.queryKey)?.contacts;
const newRows = ({ rows }) => new Set(rows.filter(({ duplicate }) => !duplicate).map(({ row }) => row));

async function partsFor(app, entries) {
  const { addressBook } = standInAddressBook(app.device, { entries });
  return { api: app.api, addressBook, book: await app.contacts.latest(), runId: app.device.randomId() };
}

test('contacts open without a network, and what changed meanwhile arrives on return', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina', 'Jun']);
  await mina.api.contacts.create.mutate({ type: 'person', name: 'Jun', email: jun.email, linkEnabled: true });
  const phone = newPhone(server);
  const first = await launchApp(phone, mina);
  const shared = await jun.api.contacts.create.mutate({ type: 'person', name: 'Bora', shared: true });
  await expect.poll(() => held(first)).toHaveLength(2);
  first.quit();
  phone.setOnline(false);

  await jun.api.account.updateProfile.mutate({ title: 'Partner' });
  await jun.api.contacts.share.mutate({ ids: [shared.id], shared: false });
  const second = await launchApp(phone);
  await expect.poll(() => held(second)).toMatchObject([{ title: null }, { title: null }]);
  phone.setOnline(true);
  await expect.poll(() => held(second)).toMatchObject([{ name: 'Jun', title: 'Partner' }]);
});

test('5,000 phone contacts come in once, also when run again, and later changes fetch and store only a slice', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina']);
  const phone = Object.assign(newPhone(server), { loses: ({ type }) => type === 'contacts.changed' });
  const app = await launchApp(phone, mina);
  const entries = Array.from({ length: 5000 }, (_, at) => ({
    name: [`Person ${at}`],
    phone: at ? [`010-5550-${1000 + at}`] : [],
  }));

  const plan = await planImport(await partsFor(app, entries));
  const progress = [];
  await plan.run(new Set([1, 2, 3]), () => {});
  await plan.run(newRows(plan), (done) => progress.push(done));
  expect([progress[0], progress.at(-1)]).toEqual([250, 5000]);
  await app.contacts.refresh();
  expect(newRows(await planImport(await partsFor(app, entries))).size).toBe(0);

  const { digests, contacts } = await app.contacts.latest();
  expect(contacts).toHaveLength(5000);
  expect(JSON.stringify(await mina.api.contacts.sync.query({ digests })).length).toBeLessThan(1000);

  const { id: groupId } = await mina.api.contactGroups.create.mutate({ name: 'Banks' });
  await mina.api.contactGroups.add.mutate({ groupId, ids: [contacts[0].id] });
  const writes = vi.spyOn(phone.storage, 'set');
  expect((await mina.api.contacts.sync.query({ digests })).contacts.length).toBeLessThan(200);
  await app.contacts.refresh();
  expect(app.contacts.find(contacts[0].id).groupIds).toEqual([groupId]);
  expect(held(app)).toHaveLength(5000);
  expect(writes.mock.calls.filter(([key]) => key.includes('/contacts/'))).toHaveLength(1);
});

test('an export writes name, numbers, emails and company to the phone, and skips who is there already', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina']);
  const bora = {
    name: 'Bora',
    phone: '010-5550-0141',
    email: 'bora@miru.example',
    orgName: 'Miru Bank',
    memo: 'Secret',
  };
  for (const fields of [bora, { name: 'Ara', phone: '010-5550-0101' }, { name: 'Cho', title: 'No number' }])
    await mina.api.contacts.create.mutate({ type: 'person', ...fields });
  const app = await launchApp(newPhone(server), mina);
  const entries = [{ name: ['Ara Moon'], phone: ['+821055500101'] }];

  const plan = await planExport(await partsFor(app, entries));
  await plan.run(newRows(plan), () => {});
  expect(entries.slice(1)).toEqual([
    { name: ['Bora'], phone: [bora.phone], email: [bora.email], orgName: [bora.orgName] },
    { name: ['Cho'], phone: [], email: [], orgName: [] },
  ]);
  expect(newRows(await planExport(await partsFor(app, entries))).size).toBe(0);
  expect((await mina.api.company.log.query({})).items[0]).toMatchObject({ kind: 'contactsExported', count: 2 });
});
