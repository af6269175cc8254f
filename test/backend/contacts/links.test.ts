import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { contacts } from '@/backend/db/schema/contacts';
import { createCompany } from '../../support/accounts';
import { refusalOf } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '20' });

const link = (member, { email }, fields = {}) =>
  member.api.contacts.create.mutate({ type: 'person', name: 'Typed', email, linkEnabled: true, ...fields });
const current = async (member, { id }) => (await member.api.contacts.list.query({})).items.find((one) => one.id === id);
const change = async (member, contact, fields) =>
  member.api.contacts.update.mutate({ id: contact.id, version: (await current(member, contact)).version, ...fields });
const setProfile = (member, changes) => member.api.account.updateProfile.mutate(changes);

async function twoCompanies() {
  const [[mina, jun], [yuna, sora]] = await Promise.all([
    createCompany(server, 'Hanul Tax', ['Mina', 'Jun']),
    createCompany(server, 'Daon Foods', ['Yuna', 'Sora']),
  ]);
  return { mina, jun, yuna, sora };
}

test('a link copies at once, follows the profile on every server, and keeps the last values when turned off', async () => {
  const { mina, jun, yuna, sora } = await twoCompanies();
  const contact = await link(mina, { email: sora.email.toUpperCase() }, { title: 'Typed title', shared: true });
  expect(contact).toMatchObject({ name: 'Sora', title: 'Typed title', linkedUserId: sora.id, linkEnabled: true });
  const [colleagueLine, strangerLine] = [await jun.connect(await server.addInstance()), await yuna.connect()];

  await setProfile(sora, { title: 'CFO' });
  expect(await colleagueLine.next('contact.updated')).toMatchObject({ id: contact.id, fields: { title: 'CFO' } });
  await strangerLine.flush();
  expect(strangerLine.received('contact.updated')).toEqual([]);
  expect(await refusalOf(change(mina, contact, { title: 'Other' }))).toBe('BAD_REQUEST contact_field_linked');

  await setProfile(sora, { title: null, displayName: 'Sora Yoon' });
  await change(mina, contact, { linkEnabled: false });
  await setProfile(sora, { displayName: 'Someone else' });
  expect(await current(mina, contact)).toMatchObject({ name: 'Sora Yoon', title: null, linkedUserId: null });
});

test('a phone number follows for colleagues, and for outsiders only while its owner allows it', async () => {
  const { mina, yuna, sora } = await twoCompanies();
  await setProfile(sora, { phone: '010-5550-0122' });
  expect(await link(yuna, sora)).toMatchObject({ phone: '010-5550-0122' });
  expect(await mina.api.contacts.linkableProfile.query({ email: sora.email })).toMatchObject({ phone: null });
  const contact = await link(mina, sora, { phone: '02-555-0100' });
  expect(contact.phone).toBe('02-555-0100');

  await setProfile(sora, { phoneSharedOutside: true });
  expect(await current(mina, contact)).toMatchObject({ phone: '010-5550-0122' });
  await setProfile(sora, { phoneSharedOutside: false, phone: '010-5550-0999' });
  expect(await current(mina, contact)).toMatchObject({ phone: '010-5550-0122', linkedFields: ['name', 'email'] });
});

test('only a person with a member’s email can be linked, and becoming a business ends the link', async () => {
  const { mina, sora } = await twoCompanies();
  expect(await refusalOf(link(mina, { email: 'nobody@test.example' }))).toBe('BAD_REQUEST contact_not_linkable');
  expect(await refusalOf(link(mina, sora, { type: 'corporation' }))).toBe('BAD_REQUEST contact_not_linkable');
  expect((await mina.api.contacts.list.query({})).items).toEqual([]);
  expect(await change(mina, await link(mina, sora), { type: 'corporation' })).toMatchObject({ linkEnabled: false });
});

const block = (member, other) => member.api.blocks.set.mutate({ userId: other.id, blocked: true });
const closeCompany = (admin) => admin.api.company.setExternalChat.mutate({ enabled: false });

test.each([
  ['being blocked', ({ sora, mina }) => block(sora, mina)],
  ['blocking', ({ sora, mina }) => block(mina, sora)],
  ['deactivation', ({ yuna, sora }) => yuna.api.company.deactivate.mutate({ userId: sora.id })],
  ['deleting the account', ({ sora }) => sora.api.account.delete.mutate({ password: sora.password })],
  ['their company closing itself', ({ yuna }) => closeCompany(yuna)],
  ['our company closing itself', ({ mina }) => closeCompany(mina)],
])('%s ends that link alone, keeps its values and refuses a new one', async (_cause, end) => {
  const people = await twoCompanies();
  const { mina, jun, sora } = people;
  const [outside, inside] = [await link(mina, sora), await link(mina, jun)];
  await end(people);

  expect(await current(mina, outside)).toMatchObject({ name: 'Sora', email: sora.email, linkEnabled: false });
  expect(await current(mina, inside)).toEqual(inside);
  expect(await refusalOf(link(mina, sora))).toBe('BAD_REQUEST contact_not_linkable');
});

test('deleting an account erases its private contacts and leaves the shared ones', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina', 'Jun']);
  await jun.api.contacts.create.mutate({ type: 'person', name: 'Private' });
  const shared = await jun.api.contacts.create.mutate({ type: 'person', name: 'Shared', shared: true });
  await jun.api.account.delete.mutate({ password: jun.password });

  expect(await current(mina, shared)).toEqual(shared);
  expect(await server.context.db.$count(contacts, eq(contacts.ownerId, jun.id))).toBe(1);
});
