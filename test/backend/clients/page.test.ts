import { expect, test } from 'vitest';
import { readClientPage } from '@/backend/services/clients/page';
import { searchEverything } from '@/backend/services/search/everything';
import { createRoom } from '../../support/accounts';
import { addEvent, share } from '../../support/calendar';
import { refusalOf } from '../../support/client';
import { addClient, addContact, openPractice, pageOf, searchFor, tie, tieOf, timeZone } from '../../support/clients';
import { upload } from '../../support/files';
import { countQueries } from '../../support/queryCount';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '100' });
const LONG_AGO = { start: '2020-03-04T00:00:00.000Z', end: '2020-03-04T01:00:00.000Z' };

const titles = (events) => events.map(({ title }) => title);
const fileNames = ({ files }) => files.map(({ attachment }) => attachment.name);
const sendFile = async (member, room, name) =>
  (await member.connect()).say(room.id, undefined, { attachmentId: (await upload(member, name)).id });

test('a client’s page and the search show each person only what they could see anyway', async () => {
  const { admin, mina, jun, hana, sora, client, room } = await openPractice(server);
  const [known, secret] = [await addContact(mina, 'Known', { shared: true }), await addContact(mina, 'Secret')];
  for (const person of [known, secret]) await tie(mina, 'person', person, client);
  await tie(mina, 'room', room, client);
  await sendFile(sora, room, 'tax-early.csv');
  await mina.api.rooms.addMembers.mutate({ roomId: room.id, memberIds: [hana.id] });
  await sendFile(sora, room, 'tax-late.csv');
  await sora.api.messages.delete.mutate({ id: (await sendFile(sora, room, 'tax-deleted.csv')).id });
  await tie(mina, 'event', await addEvent(mina, { title: 'Tax review', inviteeIds: [jun.id] }), client);
  await tie(mina, 'event', await addEvent(mina, { title: 'Old visit', notes: 'On TAX', ...LONG_AGO }), client);
  await share(mina, hana, 'busy');

  const bothFiles = ['tax-late.csv', 'tax-early.csv'];
  for (const [viewer, personIds, roomIds, files, coming, past] of [
    [mina, [known.id, secret.id], [room.id], bothFiles, ['Tax review'], ['Old visit']],
    [jun, [known.id], [room.id], bothFiles, ['Tax review'], []],
    [hana, [known.id], [room.id], ['tax-late.csv'], [], []],
    [admin, [known.id], [], [], [], []],
  ]) {
    const page = await pageOf(viewer, client);
    expect(page).toMatchObject({ personIds, roomIds, keeper: { id: mina.id } });
    expect([fileNames(page), titles(page.coming), titles(page.past)]).toEqual([files, coming, past]);
    const found = await searchFor(viewer, 'tax');
    expect([fileNames(found), titles(found.events), found.messages]).toEqual([files, [...coming, ...past], []]);
  }
  expect(await refusalOf(pageOf(sora, client))).toBe('NOT_FOUND not_found');
  expect((await searchFor(sora, 'tax')).events).toEqual([]);
  expect(await searchFor(mina, '.* %')).toEqual({ messages: [], files: [], events: [], people: [] });
});

test('an outsider never learns of a tie, and each company and private client has its own', async () => {
  const { mina, jun, hana, sora, client, room } = await openPractice(server);
  const event = await addEvent(mina, { inviteeIds: [sora.id] });
  const line = await sora.connect();
  const seenBySora = () =>
    Promise.all([
      sora.api.rooms.list.query(),
      sora.api.events.get.query({ id: event.id }),
      tieOf(sora, 'room', room),
      tieOf(sora, 'event', event),
    ]);
  const before = await seenBySora();
  const junsOwn = await addClient(jun, 'Side job', false);
  await tie(jun, 'room', room, junsOwn);
  expect((await tieOf(mina, 'room', room)).clientId).toBeNull();
  await tie(mina, 'room', room, client);
  await tie(mina, 'event', event, client);
  await line.flush();
  expect(await seenBySora()).toEqual(before);
  expect(line.events).toEqual([{ type: 'pong' }]);

  const hanul = await addClient(sora, 'Hanul Tax');
  await tie(sora, 'room', room, hanul);
  await tie(sora, 'room', room, null);
  expect((await tieOf(jun, 'room', room)).clientId).toBe(client.id);
  expect(await refusalOf(tie(sora, 'room', room, client))).toBe('NOT_FOUND not_found');
  expect(await refusalOf(tie(sora, 'event', event, hanul))).toBe('FORBIDDEN calendar_read_only');
  expect(await refusalOf(tie(hana, 'room', room, client))).toBe('NOT_FOUND not_a_member');
  expect(await refusalOf(tie(mina, 'room', room, await addContact(mina, 'Someone')))).toBe(
    'BAD_REQUEST not_a_business',
  );
  expect((await tieOf(mina, 'room', room)).clientId).toBe(client.id);
});

test('a client is suggested to those who can see its linked person', async () => {
  const { mina, jun, sora, client, room } = await openPractice(server);
  await tie(mina, 'person', await addContact(mina, 'Sora', { email: sora.email, linkEnabled: true }), client);
  expect(await tieOf(mina, 'room', room)).toEqual({ clientId: null, suggestedId: client.id });
  expect(await tieOf(jun, 'room', room)).toEqual({ clientId: null, suggestedId: null });
});

test('a shared client’s editors name the colleague who looks after it', async () => {
  const { mina, jun, sora, client } = await openPractice(server);
  const assign = (member, { id: userId }) => member.api.clients.setKeeper.mutate({ clientId: client.id, userId });
  expect(await refusalOf(assign(jun, jun))).toBe('FORBIDDEN contact_not_editable');
  expect(await refusalOf(assign(mina, sora))).toBe('NOT_FOUND person_not_found');
  await assign(mina, jun);
  expect((await pageOf(mina, client)).keeper.id).toBe(jun.id);
});

test('a series stays tied when cut in two, and a guest of one occurrence finds only that', async () => {
  const { mina, jun, client } = await openPractice(server);
  const { id } = await addEvent(mina, { title: 'Weekly', recurrence: { frequency: 'weekly' } });
  await tie(mina, 'event', { id }, client);
  const change = (version, day, fields) =>
    mina.api.events.update.mutate({ id, version, originalStart: `${day}T00:00:00.000Z`, ...fields });
  await change(1, '2041-03-11', { scope: 'this', title: 'With Jun', inviteeIds: [jun.id] });
  await change(2, '2041-03-25', { scope: 'following', title: 'Later' });

  expect(titles((await pageOf(mina, client)).coming)).toEqual(['Weekly', 'Later']);
  expect(titles((await pageOf(jun, client)).coming)).toEqual(['With Jun']);
  expect((await searchFor(jun, 'weekly')).events).toEqual([]);
});

test('a series with nothing left is past and shows its last date, even before the day that it runs until', async () => {
  const { mina, room, client } = await openPractice(server);
  const series = [
    await addEvent(mina, { ...LONG_AGO, recurrence: { frequency: 'weekly', count: 3 } }),
    await addEvent(mina, { ...LONG_AGO, recurrence: { frequency: 'yearly', interval: 30, until: '2049-12-31' } }),
  ];
  for (const event of series) await tie(mina, 'event', event, client);

  const past = [{ start: '2020-03-18T00:00:00.000Z' }, { start: LONG_AGO.start }];
  expect(await pageOf(mina, client)).toMatchObject({ coming: [], past });
  expect((await searchFor(mina, 'stock')).events).toMatchObject(past);
  expect((await mina.api.cards.event.query({ roomId: room.id, eventId: series[0].id })).event).toMatchObject(past[0]);
});

test('the page and the search take no more queries for more rooms, files, people and events', async () => {
  const { mina, jun, sora, client } = await openPractice(server);
  async function grow() {
    const room = await createRoom(mina, [jun, sora], 'More');
    await tie(mina, 'room', room, client);
    await sendFile(mina, room, 'stock.csv');
    await tie(mina, 'person', await addContact(mina, 'Someone'), client);
    await tie(mina, 'event', await addEvent(mina, { recurrence: { frequency: 'daily' } }), client);
  }
  const count = (service, input) =>
    countQueries(server.context.settings.DATABASE_URL, service, mina, { ...input, timeZone });
  const counts = async () => [
    await count(readClientPage, { clientId: client.id }),
    await count(searchEverything, { query: 'stock' }),
  ];

  await grow();
  const before = await counts();
  for (let round = 0; round < 5; round++) await grow();
  expect(await counts()).toEqual(before);
});
