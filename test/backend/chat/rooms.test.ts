import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCompany, createRoom, signUp } from '../../support/accounts';
import { refusalOf } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();
const newTeam = () => createCompany(server, 'Hanul', ['Mina', 'Jun', 'Hana']);

test('a pair has one direct room, even when both start it at once', async () => {
  const [mina, jun] = await newTeam();
  const rooms = await Promise.all([1, 2, 3].flatMap(() => [createRoom(mina, [jun]), createRoom(jun, [mina])]));

  expect(new Set(rooms.map(({ id }) => id)).size).toBe(1);
  expect((await jun.api.rooms.list.query()).items).toMatchObject([
    { type: 'direct', memberIds: [mina.id, jun.id].sort() },
  ]);
});

test('a refused room leaves nothing behind', async () => {
  const [mina, jun, hana] = await newTeam();
  const crowd = Array.from({ length: 100 }, () => ({ id: randomUUID() }));

  expect(await refusalOf(createRoom(mina, [jun, hana]))).toBe('BAD_REQUEST room_title_required');
  expect(await refusalOf(createRoom(mina, [jun, hana], '  '))).toBe('BAD_REQUEST room_title_required');
  expect(await refusalOf(createRoom(mina, [jun, hana], 'x'.repeat(51)))).toBe('BAD_REQUEST room_title_too_long');
  expect(await refusalOf(createRoom(mina, [mina]))).toBe('BAD_REQUEST no_members');
  expect(await refusalOf(createRoom(mina, crowd, 'Crowd'))).toBe('BAD_REQUEST too_many_members');
  expect(await refusalOf(createRoom(mina, [jun, crowd[0]], 'Ghost'))).toBe('NOT_FOUND person_not_found');
  expect((await mina.api.rooms.list.query()).items).toEqual([]);
  expect(await createRoom(mina, [jun, hana], '😀'.repeat(50))).toMatchObject({ type: 'group' });
});

test('an outsider is found by their exact address only, and without their phone', async () => {
  const [mina] = await newTeam();
  const [sora] = await createCompany(server, 'Daon', ['Sora']);
  await sora.api.account.updateProfile.mutate({ phone: '010-5550-0122' });
  const find = (email) => mina.api.people.findByEmail.query({ email });

  expect((await mina.api.people.colleagues.query()).items.map((person) => person.displayName)).toEqual([
    'Hana',
    'Jun',
    'Mina',
  ]);
  expect(await find(sora.email)).toMatchObject({ id: sora.id, companyName: 'Daon' });
  expect(JSON.stringify(await find(sora.email))).not.toContain('5550-0122');
  expect(await find(sora.email.slice(1))).toBeNull();
  expect(await find((await signUp(server, 'Companyless')).email)).toBeNull();
});

test('the room list pages without gaps or repeats, the latest first', async () => {
  const [mina, jun, hana] = await newTeam();
  const created = await Promise.all(
    Array.from({ length: 105 }, (_, index) => createRoom(mina, [jun, hana], `Room ${index}`)),
  );
  await (await jun.connect()).say(created[0].id, 'Bump');

  const first = await mina.api.rooms.list.query({});
  const second = await mina.api.rooms.list.query({ cursor: first.nextCursor });
  expect(first.items[0]).toMatchObject({ id: created[0].id, unreadCount: 1 });
  expect(second.nextCursor).toBeNull();
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(created.map(({ id }) => id).sort());
  expect(await refusalOf(mina.api.rooms.list.query({ cursor: "'; --" }))).toBe('BAD_REQUEST bad_request');
});

test("unread leaves out one's own messages, and the mark only moves forward, up to the last", async () => {
  const [mina, jun] = await newTeam();
  const { id: roomId } = await createRoom(mina, [jun]);
  const [minaLine, junLine] = [await mina.connect(), await jun.connect()];
  for (const line of [junLine, minaLine, junLine, junLine]) await line.say(roomId, 'Hello');

  const unread = async () => (await mina.api.rooms.list.query()).items[0].unreadCount;
  async function read(seq) {
    minaLine.events.length = 0;
    minaLine.write({ type: 'room.read', roomId, seq });
    await minaLine.next('room.marked');
    return unread();
  }

  expect(await unread()).toBe(3);
  expect(await read(3)).toBe(1);
  expect(await read(1)).toBe(1);
  expect(await read(9e15)).toBe(0);
  await junLine.say(roomId, 'One more');
  expect(await unread()).toBe(1);
  expect(await read(undefined)).toBe(0);
});
