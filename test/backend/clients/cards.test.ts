import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { cardOf } from '@/domain/cards';
import { addEvent } from '../../support/calendar';
import { refusalOf } from '../../support/client';
import { addContact, openPractice } from '../../support/clients';
import { download, upload } from '../../support/files';
import { wholeHistory } from '../../support/history';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '100' });

const cardFor = (member, room, event) => member.api.cards.event.query({ roomId: room.id, eventId: event.id });
const invite = (member, room, event, choices) =>
  member.api.cards.inviteRoom.mutate({ id: event.id, roomId: room.id, ...choices });

test('a card holds only an id, invites the colleagues now in the room, and tells only invitees of a cancellation', async () => {
  const { mina, jun, hana, sora, room } = await openPractice(server);
  const event = await addEvent(mina, { title: 'Fee talks' });
  await invite(mina, room, event, { askForHelp: true });
  await (
    await mina.connect()
  ).say(room.id, undefined, { card: { kind: 'event', eventId: event.id, title: event.title } });
  await mina.api.rooms.addMembers.mutate({ roomId: room.id, memberIds: [hana.id], shareHistory: true });
  await jun.api.events.offerHelp.mutate({ id: event.id });

  expect((await wholeHistory(sora, room.id))[0].card).toEqual({ kind: 'event', eventId: event.id });
  expect((await cardFor(jun, room, event)).event).toMatchObject({
    title: 'Fee talks',
    inviteeIds: [jun.id],
    helperIds: [jun.id],
  });
  for (const other of [sora, hana]) expect(await cardFor(other, room, event)).toEqual({ state: 'private' });
  expect(await cardFor(sora, room, { id: randomUUID() })).toEqual({ state: 'private' });

  await mina.api.events.delete.mutate({ id: event.id });
  for (const knowing of [mina, jun]) expect(await cardFor(knowing, room, event)).toEqual({ state: 'cancelled' });
  for (const other of [sora, hana]) expect(await cardFor(other, room, event)).toEqual({ state: 'private' });
});

test('only editors in the room share, and outsiders come only when ticked and never to a company event', async () => {
  const { admin, mina, jun, hana, sora, room } = await openPractice(server);
  const event = await addEvent(mina);
  expect(await refusalOf(invite(jun, room, event))).toBe('NOT_FOUND event_not_found');
  expect(await refusalOf(invite(hana, room, await addEvent(hana)))).toBe('NOT_FOUND not_a_member');
  expect(await refusalOf(invite(mina, room, event, { outsiderIds: [hana.id] }))).toBe('NOT_FOUND person_not_found');
  await invite(mina, room, event, { outsiderIds: [sora.id] });
  expect((await cardFor(sora, room, event)).state).toBe('open');
  expect(await refusalOf(invite(jun, room, event))).toBe('FORBIDDEN calendar_read_only');

  await mina.api.rooms.addMembers.mutate({ roomId: room.id, memberIds: [admin.id] });
  const calendarId = (await admin.api.calendars.list.query()).find(({ scope }) => scope === 'company').id;
  const companys = await addEvent(admin, { calendarId });
  expect(await refusalOf(invite(admin, room, companys, { outsiderIds: [sora.id] }))).toBe(
    'FORBIDDEN outsider_on_company_calendar',
  );
});

test('one occurrence of a series can be shared, and its card shows that one to all', async () => {
  const { mina, jun, room } = await openPractice(server);
  const event = await addEvent(mina, { recurrence: { frequency: 'weekly' } });
  const originalStart = '2041-03-18T00:00:00.000Z';
  await invite(mina, room, event, { originalStart, askForHelp: true });
  for (const member of [mina, jun])
    expect(await cardFor(member, room, event)).toMatchObject({
      isInvitedToAll: false,
      event: { start: originalStart },
    });

  await invite(mina, room, event, { originalStart, scope: 'all' });
  expect(await cardFor(jun, room, event)).toMatchObject({ isInvitedToAll: true, event: { start: event.start } });
});

test('an event made from a message gives its guests its own copy of the file, and nothing of the room', async () => {
  const { mina, hana, sora, room } = await openPractice(server);
  const file = await upload(sora, 'ledger.csv');
  await (await sora.connect()).say(room.id, 'Friday 3pm', { attachmentId: file.id });
  expect(await refusalOf(addEvent(hana, { attachmentIds: [file.id] }))).toBe('NOT_FOUND attachment_not_found');

  const event = await addEvent(mina, { attachmentIds: [file.id], inviteeIds: [hana.id] });
  expect((await download(hana, event.attachmentIds[0])).status).toBe(200);
  expect((await download(hana, file.id)).status).toBe(404);
  expect((await download(sora, event.attachmentIds[0])).status).toBe(404);
});

test('a contact card carries only the chosen fields', async () => {
  const { mina, sora, room } = await openPractice(server);
  const bora = await addContact(mina, 'Bora', {
    phone: '010-5550-0141',
    email: 'b@miru.example',
    address: 'Hidden',
    memo: 'Slow',
  });
  const contact = cardOf(bora, ['phone']);
  const line = await mina.connect();
  const send = (fields) =>
    line.say(room.id, undefined, { card: { kind: 'contact', contact: { ...contact, ...fields } } });

  expect(cardOf(bora)).toMatchObject({ email: bora.email, address: null });
  expect(await send({ title: 'a\0b' })).toMatchObject({ type: 'message.refused', final: true });
  await send({ memo: bora.memo, id: bora.id });
  const history = await wholeHistory(sora, room.id);
  expect(history.map(({ card }) => card)).toEqual([{ kind: 'contact', contact }]);
  expect(JSON.stringify(history)).not.toMatch(/Slow|Hidden|miru/);
});
