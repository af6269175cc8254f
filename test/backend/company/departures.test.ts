import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DAY } from '@/constants/time';
import { createCompany, createRoom, signIn } from '../../support/accounts';
import { Client, refusalOf } from '../../support/client';
import { addClient, pageOf } from '../../support/clients';
import { cameraPhoto, countStoredFiles, upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();
const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();
const contactsOf = async (member) => (await member.api.contacts.list.query({})).items;
const eventsOf = (member) => member.api.events.list.query({ from: inDays(0), to: inDays(7), timeZone: 'UTC' });
const rowsOf = async (query) => (await server.context.db.execute(query)).rows;

const linkTo = (member, { email }) =>
  member.api.contacts.create.mutate({ type: 'person', name: 'Linked', email, linkEnabled: true });

async function addEvent(member, extra) {
  const own = (await member.api.calendars.list.query()).find(
    ({ scope, ownerId }) => scope === 'personal' && ownerId === member.id,
  );
  const event = { title: 'Audit', allDay: false, start: inDays(2), end: inDays(3), timeZone: 'UTC' };
  return member.api.events.create.mutate({ ...event, calendarId: own.id, ...extra });
}

/** Jun owns a group and two contacts, is linked in Mina's contacts and helps with her event. */
async function busyMember() {
  const [mina, jun, hana] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park', 'Hana Seo']);
  const room = await createRoom(jun, [mina, hana], 'Tax team');
  await (await jun.connect()).say(room.id, 'The ledger is done');
  await jun.api.contacts.create.mutate({ type: 'person', name: 'A client', shared: true });
  await jun.api.contacts.create.mutate({ type: 'person', name: 'A friend' });
  await linkTo(mina, jun);
  const { id } = await addEvent(mina, { inviteeIds: [jun.id], supportRequested: true });
  await jun.api.events.offerHelp.mutate({ id });
  return { mina, jun, hana, room };
}

async function expectCompanyToCarryOn({ mina, hana, room }) {
  const [group] = (await mina.api.rooms.list.query({})).items;
  expect([mina.id, hana.id]).toContain(group.ownerId);
  const { items: messages } = await mina.api.messages.list.query({ roomId: room.id });
  expect(messages.map(({ text }) => text)).toContain('The ledger is done');
  expect((await contactsOf(mina)).map(({ name, linkEnabled }) => [name, linkEnabled]).sort()).toEqual([
    ['A client', false],
    ['Jun Park', false],
  ]);
  expect(await eventsOf(mina)).toMatchObject([{ helperIds: [] }]);
}

test('deactivation passes groups on, ends links and withdraws help', async () => {
  const company = await busyMember();
  await company.mina.api.company.deactivate.mutate({ userId: company.jun.id });
  await expectCompanyToCarryOn(company);
});

test('deleting an account does the same, erases what was private and frees the address', async () => {
  const company = await busyMember();
  const { mina, jun } = company;
  const filesBefore = await countStoredFiles(server);
  await jun.api.account.updateProfile.mutate({ title: 'Auditor', phone: '010-5550-0112' });
  await jun.api.account.setPhoto.mutate({ attachmentId: (await upload(jun, 'me.jpg', await cameraPhoto())).id });
  await addEvent(jun, { attachmentIds: [(await upload(jun)).id] });

  expect(await refusalOf(jun.api.account.delete.mutate({ password: 'a guess' }))).toBe('BAD_REQUEST wrong_password');
  await jun.api.account.delete.mutate({ password: jun.password });

  await expectCompanyToCarryOn(company);
  expect(await countStoredFiles(server)).toBe(filesBefore);
  expect(await rowsOf(sql`select name from contacts where owner_id = ${jun.id}`)).toEqual([{ name: 'A client' }]);
  const remains = JSON.stringify(await rowsOf(sql`select * from users where id = ${jun.id}`));
  const log = JSON.stringify(await mina.api.company.log.query({}));
  for (const detail of [jun.email, 'Jun Park', 'Auditor', '010-5550']) expect(remains + log).not.toContain(detail);
  expect(await refusalOf(mina.api.company.reactivate.mutate({ userId: jun.id }))).toBe('NOT_FOUND not_found');

  await mina.api.account.requestCode.mutate({ email: jun.email, purpose: 'signUp' });
  expect(server.mail.mailTo(jun.email).filter(({ subject }) => subject.includes('sign-up code'))).toHaveLength(2);
});

test('switching other companies off ends links both ways, and makes mixed rooms read-only until it is back on', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const [sora] = await createCompany(server, 'Daon Foods', ['Sora Yoon']);
  const room = await createRoom(mina, [sora]);
  const line = await mina.connect();
  await Promise.all([linkTo(mina, sora), linkTo(sora, mina)]);

  await mina.api.company.setExternalChat.mutate({ enabled: false });
  await line.next('stale');
  for (const member of [mina, sora]) expect(await contactsOf(member)).toMatchObject([{ linkEnabled: false }]);
  expect(await sora.api.people.findByEmail.query({ email: mina.email })).toBeNull();
  expect(await refusalOf(addEvent(sora, { inviteeIds: [mina.id] }))).toMatch(/^NOT_FOUND/);
  expect((await line.say(room.id, 'Hello?')).type).toBe('message.refused');

  await mina.api.company.setExternalChat.mutate({ enabled: true });
  expect((await line.say(room.id, 'Hello again')).type).toBe('message.ack');
});

test('only a sole member deletes the company, and takes their own chats and contacts to the next', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const [sora] = await createCompany(server, 'Daon Foods', ['Sora Yoon']);
  const room = await createRoom(mina, [sora]);
  const filesBefore = await countStoredFiles(server);
  await addEvent(mina, { attachmentIds: [(await upload(mina)).id] });
  const client = await addClient(mina, 'Mina’s client');
  await mina.api.clients.setKeeper.mutate({ clientId: client.id, userId: jun.id });
  await jun.api.contacts.create.mutate({ type: 'person', name: 'Jun’s friend' });
  await linkTo(sora, mina);
  const deleteCompany = () => mina.api.company.delete.mutate({ password: mina.password });

  expect(await refusalOf(deleteCompany())).toBe('FORBIDDEN company_has_members');
  await mina.api.company.deactivate.mutate({ userId: jun.id });
  const line = await sora.connect();
  const { setupToken } = await deleteCompany();

  expect((await line.next('person.updated')).person).toMatchObject({ displayName: 'Mina Kim', active: false });
  expect(await contactsOf(sora)).toMatchObject([{ linkEnabled: false }]);
  expect(await countStoredFiles(server)).toBe(filesBefore);
  expect(await rowsOf(sql`select from contacts where owner_id = ${jun.id}`)).toEqual([]);

  await sora.api.company.invite.mutate({ emails: [mina.email] });
  await new Client(server).api.company.join.mutate({ setupToken, companyId: sora.user.companyId });
  expect(await refusalOf(mina.api.account.me.query())).toBe('UNAUTHORIZED unauthorized');
  const moved = await signIn(server, mina);
  expect(moved.user).toMatchObject({ companyName: 'Daon Foods', role: 'member' });
  expect((await moved.api.rooms.list.query({})).items).toMatchObject([{ id: room.id }]);
  expect(await contactsOf(moved)).toMatchObject([{ name: 'Mina’s client', companyId: null }]);
  await moved.api.contacts.share.mutate({ ids: [client.id], shared: true });
  expect((await pageOf(sora, client)).keeper.id, 'not her former colleague').toBe(mina.id);
});

test('the last member’s account takes the company with it', async () => {
  const [ara] = await createCompany(server, 'Saebom Studio', ['Ara Moon']);
  await ara.api.contacts.create.mutate({ type: 'person', name: 'A client', shared: true });
  await ara.api.account.delete.mutate({ password: ara.password });
  expect(await rowsOf(sql`select from companies where id = ${ara.user.companyId}`)).toEqual([]);
  expect(await rowsOf(sql`select from contacts where owner_id = ${ara.id}`)).toEqual([]);
});
