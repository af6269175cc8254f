import { expect, test } from 'vitest';
import { insertBatch } from '@/backend/services/contacts/batches';
import { eraseDeletedContacts } from '@/backend/services/contacts/removal';
import { DAY } from '@/constants/time';
import { BLANK_DETAILS } from '@/domain/contacts/details';
import { createCompany } from '../../support/accounts';
import { refusalOf } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '20' });
const [admin, owner, colleague] = await createCompany(server, 'Hanul Tax', ['Mina', 'Jun', 'Hana']);
const [outsider] = await createCompany(server, 'Daon Foods', ['Sora']);

const add = (member, fields = {}) => member.api.contacts.create.mutate({ type: 'person', name: 'Bora', ...fields });
const change = (member, { id, version }, fields) => member.api.contacts.update.mutate({ id, version, ...fields });
const seenBy = async (member, { id }) => (await member.api.contacts.list.query({})).items.find((one) => one.id === id);
const addGroup = (member, name, scope) => member.api.contactGroups.create.mutate({ name, scope });

test.each([
  [{ name: '  ' }, 'BAD_REQUEST required'],
  [{ name: '😀'.repeat(60) }, 'accepted'],
  [{ name: 'x'.repeat(61) }, 'BAD_REQUEST name_too_long'],
  [{ name: 'a\0b' }, 'BAD_REQUEST invalid_characters'],
  [{ email: 'bora@' }, 'BAD_REQUEST invalid_email'],
  [{ moreEmails: ['bora@miru.example', 'nope'] }, 'BAD_REQUEST invalid_email'],
  [{ phone: 'ask her' }, 'BAD_REQUEST invalid_phone'],
  [{ phone: '02-555-0100 ext. 12' }, 'accepted'],
  [{ type: 'corporation', businessNumber: '123-45-6789' }, 'BAD_REQUEST invalid_business_number'],
  [{ type: 'individualBusiness', businessNumber: '12345678901' }, 'BAD_REQUEST invalid_business_number'],
  [{ type: 'corporation', businessNumber: '' }, 'accepted'],
])('a contact with %j: %s', async (fields, outcome) => {
  expect(await refusalOf(add(owner, fields))).toBe(outcome);
});

test('changing the type keeps hidden values, which block saving only once they show', async () => {
  const person = await add(owner, { businessNumber: '123456789', industry: 'Food', title: 'Owner' });
  expect(await refusalOf(change(owner, person, { type: 'corporation' }))).toBe('BAD_REQUEST invalid_business_number');

  const business = await change(owner, person, { type: 'corporation', businessNumber: '123-45 67890' });
  expect(business).toMatchObject({ businessNumber: '1234567890', industry: 'Food', title: 'Owner', version: 2 });
});

test('of two saves over one version, only one is taken', async () => {
  const contact = await add(owner, { shared: true });
  const outcomes = await Promise.all([owner, admin].map((who) => refusalOf(change(who, contact, { memo: who.id }))));
  expect(outcomes.sort()).toEqual(['CONFLICT contact_changed', 'accepted']);
});

test.each([
  ['the owner', false, 'accepted', owner],
  ['an admin', false, 'NOT_FOUND not_found', admin],
  ['an admin', true, 'accepted', admin],
  ['a colleague', false, 'NOT_FOUND not_found', colleague],
  ['a colleague', true, 'FORBIDDEN contact_not_editable', colleague],
  ['an outsider', true, 'NOT_FOUND not_found', outsider],
])('%s and a contact with shared %s: %s', async (_who, shared, outcome, member) => {
  const contact = await add(owner, { shared });
  const ids = [contact.id];
  expect(Boolean(await seenBy(member, contact))).toBe(!outcome.startsWith('NOT_FOUND'));
  expect(await refusalOf(change(member, contact, { memo: 'Changed' }))).toBe(outcome);
  expect(await refusalOf(member.api.contacts.delete.mutate({ ids }))).toBe(outcome);
  expect(await refusalOf(member.api.contacts.restore.mutate({ ids }))).toBe(outcome);
});

test('a deleted contact comes back whole within a day, and is erased after it', async () => {
  const contact = await add(owner, { groupIds: [(await addGroup(owner, 'Banks')).id] });
  const ids = [contact.id];
  await owner.api.contacts.delete.mutate({ ids });
  expect(await seenBy(owner, contact)).toBeUndefined();
  await eraseDeletedContacts(server.context);
  await owner.api.contacts.restore.mutate({ ids });
  expect(await seenBy(owner, contact)).toEqual(contact);

  await owner.api.contacts.delete.mutate({ ids });
  await eraseDeletedContacts({ ...server.context, now: () => new Date(Date.now() + 2 * DAY) });
  expect(await refusalOf(owner.api.contacts.restore.mutate({ ids }))).toBe('NOT_FOUND not_found');
});

test('a group is renamed and deleted by its owner alone, and its contacts stay', async () => {
  const { id } = await addGroup(owner, 'Suppliers');
  const contact = await add(owner, { groupIds: [id] });
  expect(await refusalOf(addGroup(owner, 'SUPPLIERS'))).toBe('BAD_REQUEST contact_group_exists');
  expect(await refusalOf(admin.api.contactGroups.delete.mutate({ id }))).toBe('NOT_FOUND not_found');
  expect(await refusalOf(add(admin, { groupIds: [id] }))).toBe('NOT_FOUND not_found');

  await owner.api.contactGroups.rename.mutate({ id, name: 'Vendors' });
  const { groups } = await owner.api.contacts.sync.query({ digests: [] });
  expect(groups).toContainEqual({ id, ownerId: owner.id, scope: 'personal', name: 'Vendors' });
  await owner.api.contactGroups.delete.mutate({ id });
  expect(await seenBy(owner, contact)).toMatchObject({ groupIds: [] });
});

test('company groups are the admins’ and hold shared contacts; personal groups stay each person’s own', async () => {
  expect(await refusalOf(addGroup(owner, 'Clients', 'company'))).toBe('FORBIDDEN admins_only');
  const clients = await addGroup(admin, 'Clients', 'company');
  const hers = await addGroup(colleague, 'Mine');
  const contact = await add(owner, { shared: true });
  const ids = [contact.id];

  expect(await refusalOf(add(admin, { groupIds: [clients.id] }))).toBe('BAD_REQUEST contact_not_shared');
  expect(await refusalOf(change(owner, contact, { groupIds: [clients.id] }))).toBe('FORBIDDEN admins_only');
  expect(await refusalOf(owner.api.contactGroups.delete.mutate(clients))).toBe('FORBIDDEN admins_only');
  await admin.api.contactGroups.add.mutate({ groupId: clients.id, ids });
  await change(colleague, contact, { groupIds: [hers.id] });
  expect(await change(owner, contact, { groupIds: [] })).toMatchObject({ groupIds: [clients.id], version: 1 });
  expect((await seenBy(colleague, contact)).groupIds).toEqual([clients.id, hers.id].sort());

  expect(await refusalOf(admin.api.contacts.share.mutate({ ids, shared: false }))).toBe('FORBIDDEN contact_not_owned');
  await owner.api.contacts.share.mutate({ ids, shared: false });
  expect(await seenBy(colleague, contact)).toBeUndefined();
  await owner.api.contacts.share.mutate({ ids, shared: true });
  expect(await seenBy(colleague, contact)).toMatchObject({ groupIds: [] });
});

test('the list gives every contact once, page by page', async () => {
  const contacts = Array.from({ length: 230 }, (_, index) => ({ ...BLANK_DETAILS, name: `Person ${index}` }));
  await outsider.api.contacts.createMany.mutate({ contacts });
  const first = await outsider.api.contacts.list.query({});
  const last = await outsider.api.contacts.list.query({ cursor: first.nextCursor });
  expect(last.nextCursor).toBeNull();
  expect([...first.items, ...last.items].map(({ name }) => name).sort()).toEqual(
    contacts.map(({ name }) => name).sort(),
  );
});

test('a long import holds up no other save, and the digests count both', async () => {
  const [member] = await createCompany(server, 'Miru Bank', ['Ara']);
  const { sync, createMany } = member.api.contacts;
  const contacts = Array.from({ length: 200 }, (_, index) => ({ ...BLANK_DETAILS, name: `Person ${index}` }));
  await createMany.mutate({ contacts });

  const during = await server.context.db.transaction(async (db) => {
    await insertBatch({ ...server.context, db }, member, JSON.stringify(contacts));
    await createMany.mutate({ contacts });
    return sync.query({ digests: [] });
  });
  const after = await sync.query({ digests: during.digests });
  const ids = [...new Set([...during.contacts, ...after.contacts].map(({ id }) => id))];
  expect([during.contacts.length, ids.length]).toEqual([400, 600]);

  await member.api.contacts.delete.mutate({ ids });
  expect(new Set((await sync.query({ digests: after.digests })).digests)).toEqual(new Set(['']));
});

test('after a restore, a device is sent a contact that has reached its held version by another edit', async () => {
  const [member] = await createCompany(server, 'Nuri Law', ['Bo']);
  const { sync } = member.api.contacts;
  const contact = await add(member);
  await change(member, contact, { name: 'Lost with the old server' });
  const { digests } = await sync.query({ digests: [] });

  await server.context.db.execute(
    `update contacts set version = 1 where id = '${contact.id}'; update server_state set epoch = gen_random_uuid()`,
  );
  await change(member, contact, { name: 'Edited since' });
  expect((await sync.query({ digests })).contacts).toMatchObject([{ name: 'Edited since' }]);
});
