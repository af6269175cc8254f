import { expect, test } from 'vitest';
import { createRoom } from '../../support/accounts';
import { addEvent, listEvents, share } from '../../support/calendar';
import { listedRoom } from '../../support/chat';
import { refusalOf } from '../../support/client';
import { addClient, addContact, openPractice, pageOf, tie } from '../../support/clients';
import { download, upload } from '../../support/files';
import { wholeHistory } from '../../support/history';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '100' });

const deactivate = (admin, leaver, successor) =>
  admin.api.company.deactivate.mutate({ userId: leaver.id, successorId: successor?.id });
const preview = (admin, leaver) => admin.api.clients.previewHandover.query({ userId: leaver.id });
const textsIn = async (member, room) => (await wholeHistory(member, room.id)).flatMap(({ text }) => text ?? []);

test('a successor gets what is tied to shared clients, and nothing else', async () => {
  const { admin, mina, jun, hana, sora, client, room } = await openPractice(server);
  const ownClient = await addClient(mina, 'Side job', false);
  await addContact(mina, 'Shared', { shared: true });
  await addContact(mina, 'Dentist');
  await (await sora.connect()).say(room.id, 'From the start');
  await tie(mina, 'room', room, client);
  await tie(mina, 'room', await createRoom(mina, [sora]), client);
  await tie(mina, 'room', await createRoom(mina, [jun, sora], 'Private client'), ownClient);
  await tie(sora, 'room', await createRoom(mina, [jun, sora], 'Tied by Daon'), await addClient(sora, 'Hanul'));
  const event = await addEvent(mina, {
    title: 'Review',
    inviteeIds: [hana.id, sora.id],
    attachmentIds: [(await upload(mina)).id],
  });
  const past = await addEvent(mina, { start: '2020-03-04T00:00:00.000Z', end: '2020-03-04T01:00:00.000Z' });
  for (const tied of [event, past]) await tie(mina, 'event', tied, client);
  await tie(mina, 'event', await addEvent(mina, { title: 'For the side job' }), ownClient);
  await addEvent(mina, { title: 'Doctor' });
  await share(hana, jun, 'view');

  expect(await refusalOf(preview(admin, mina))).toBe('BAD_REQUEST member_still_active');
  await deactivate(admin, mina);
  expect(await refusalOf(preview(jun, mina))).toBe('FORBIDDEN admins_only');
  expect(await refusalOf(preview(sora, mina))).toBe('NOT_FOUND not_found');
  expect(await refusalOf(deactivate(admin, mina, sora))).toBe('BAD_REQUEST invalid_successor');
  expect(await preview(admin, mina)).toEqual({ clients: 1, contacts: 1, groups: 1, events: 1 });
  await deactivate(admin, mina, hana);

  const { items: contacts } = await hana.api.contacts.list.query({});
  expect(Object.fromEntries(contacts.map(({ name, ownerId }) => [name, ownerId]))).toEqual({
    'Daon Foods': hana.id,
    Shared: hana.id,
  });
  expect((await hana.api.rooms.list.query()).items).toMatchObject([{ id: room.id, unreadCount: 1 }]);
  expect(await textsIn(hana, room)).toEqual(['From the start']);
  expect((await wholeHistory(sora, room.id)).at(-1).notice).toEqual({ kind: 'handedOver', userIds: [hana.id] });
  expect(await listEvents(hana)).toMatchObject([{ id: event.id }]);
  expect(await hana.api.events.get.query({ id: event.id })).toMatchObject({ canEdit: true, inviteeIds: [sora.id] });
  expect((await download(hana, event.attachmentIds[0])).status).toBe(200);
  expect(await pageOf(hana, client)).toMatchObject({ keeper: { id: hana.id }, past: [] });
  expect(await listEvents(jun)).toEqual([]);
  expect(await pageOf(admin, client)).toMatchObject({ roomIds: [], coming: [] });
  expect(await preview(admin, mina)).toEqual({ clients: 0, contacts: 0, groups: 0, events: 0 });
  expect((await admin.api.company.log.query({})).items[0]).toMatchObject({
    kind: 'handedOver',
    personName: 'Mina Kim',
    successorName: 'Hana Seo',
  });
});

test('a successor sees a group from where they or the leaver did, and no further back', async () => {
  const { admin, mina, jun, hana, sora, client, room } = await openPractice(server);
  const joinedLate = await createRoom(jun, [admin, sora], 'Older');
  const line = await sora.connect();
  for (const [group, newcomer] of [
    [room, hana],
    [joinedLate, mina],
  ]) {
    await line.say(group.id, 'Early');
    await jun.api.rooms.addMembers.mutate({ roomId: group.id, memberIds: [newcomer.id] });
    await line.say(group.id, 'Late');
    await tie(jun, 'room', group, client);
  }
  await deactivate(admin, mina, hana);

  expect(await textsIn(hana, room)).toEqual(['Early', 'Late']);
  expect(await textsIn(hana, joinedLate)).toEqual(['Late']);
  expect(await listedRoom(hana, room.id)).toMatchObject({
    ownerId: hana.id,
    memberIds: expect.not.arrayContaining([mina.id]),
  });
});

test('a handed-over request for help stands, unless the successor was the only one asked', async () => {
  const { admin, mina, jun, hana, client } = await openPractice(server);
  const askFor = (invitee) => addEvent(mina, { inviteeIds: [invitee.id], supportRequested: true });
  const [toJun, toHana] = [await askFor(jun), await askFor(hana)];
  for (const event of [toJun, toHana]) await tie(mina, 'event', event, client);
  await jun.api.events.offerHelp.mutate({ id: toJun.id });
  await deactivate(admin, mina, hana);

  const read = ({ id }) => hana.api.events.get.query({ id });
  expect(await read(toJun)).toMatchObject({ supportRequested: true, helperIds: [jun.id] });
  expect(await read(toHana)).toMatchObject({ supportRequested: false, inviteeIds: [] });
});

test('a handover that fails half way changes nothing', async () => {
  const { admin, mina, hana, client, room } = await openPractice(server);
  await tie(mina, 'room', room, client);
  await tie(mina, 'event', await addEvent(mina), client);
  await server.context.db.execute(`alter table room_members add check (user_id <> '${hana.id}')`);

  expect(await refusalOf(deactivate(admin, mina, hana))).toBe('INTERNAL_SERVER_ERROR server_error');
  expect(await pageOf(mina, client)).toMatchObject({
    keeper: { id: mina.id },
    roomIds: [room.id],
    coming: [{ calendarId: mina.calendarId }],
  });
});
