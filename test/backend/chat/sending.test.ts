import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createCompany, createRoom } from '../../support/accounts';
import { refusalOf, until } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '10' });
const second = await server.addInstance();
const { db } = server.context;
const [mina, jun, hana] = await createCompany(server, 'Hanul', ['Mina', 'Jun', 'Hana']);
const [sora] = await createCompany(server, 'Daon', ['Sora']);

const newRoomId = async () => (await createRoom(mina, [jun, hana], 'Team')).id;
const numbers = (count) => Array.from({ length: count }, (_, index) => index + 1);

async function history(roomId) {
  const messages = [];
  let cursor;
  do {
    const page = await mina.api.messages.list.query({ roomId, cursor });
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages.reverse();
}

test('a message reaches the members on every process as it is stored, and nobody else', async () => {
  const roomId = await newRoomId();
  const [near, far, stranger] = [await jun.connect(), await hana.connect(second), await sora.connect(second)];
  const ack = await (await mina.connect()).say(roomId, '안녕 "friend" \\ <b>'.normalize('NFD'));

  const [stored] = await history(roomId);
  expect(stored).toMatchObject({ id: ack.id, seq: 1, senderId: mina.id, text: '안녕 "friend" \\ <b>', status: 'sent' });
  expect((await near.next('message.new')).message).toEqual(stored);
  expect((await far.next('message.new')).message).toEqual(stored);
  await stranger.flush();
  expect(stranger.received('message.new')).toEqual([]);
});

test("a burst through two processes is numbered without gaps, in each sender's order", async () => {
  const roomId = await newRoomId();
  const lines = [await mina.connect(), await jun.connect(second)];
  await Promise.all(lines.flatMap((line) => numbers(400).map((number) => line.say(roomId, String(number)))));

  const messages = await history(roomId);
  expect(messages.map(({ seq }) => seq)).toEqual(numbers(800));
  for (const sender of [mina, jun]) {
    expect(messages.filter(({ senderId }) => senderId === sender.id).map(({ text }) => Number(text))).toEqual(
      numbers(400),
    );
  }
  for (const line of lines) await expect.poll(() => line.received('message.new').length).toBe(800);
});

test('a send repeated in one batch, on another process or later is stored once', async () => {
  const roomId = await newRoomId();
  const lines = [await mina.connect(), await mina.connect(), await mina.connect(second)];
  for (const round of numbers(20)) {
    const repeat = { clientId: randomUUID() };
    const acks = await Promise.all(lines.map((line) => line.say(roomId, `Round ${round}`, repeat)));
    acks.push(await lines[0].say(roomId, `Round ${round}`, repeat));
    expect(acks).toEqual(Array(4).fill({ type: 'message.ack', ...repeat, id: acks[0].id }));
  }
  expect((await history(roomId)).map(({ seq }) => seq)).toEqual(numbers(20));
});

test.each([
  ['an over-long text', { text: '😀'.repeat(2001) }, 'message_too_long'],
  ['a blank text', { text: ' \n' }, 'empty_message'],
  ['a NUL', { text: 'a\0b' }, 'invalid_characters'],
  ['half a surrogate pair', { text: 'a\ud83d' }, 'invalid_characters'],
  ['a text that is a number', { text: 5 }, 'bad_request'],
  ['a malformed room id', { roomId: 'lobby' }, 'bad_request'],
  ['an unknown room', { roomId: randomUUID() }, 'not_a_member'],
])('%s is refused for good, and the sends around it go through', async (_name, flaw, reason) => {
  const roomId = await newRoomId();
  const line = await mina.connect();
  const [, refusal] = await Promise.all([
    line.say(roomId, 'Before'),
    line.say(roomId, 'Bad', flaw),
    line.say(roomId, '😀'.repeat(2000)),
  ]);

  expect(refusal).toMatchObject({ type: 'message.refused', reason, final: true });
  expect((await history(roomId)).map(({ text }) => text)).toEqual(['Before', '😀'.repeat(2000)]);
});

test('a malformed frame gets an error, and the socket stays open', async () => {
  const line = await mina.connect();
  const frames = [
    '{',
    'null',
    '[]',
    '{"type":"nonsense"}',
    '{"type":"message.send","clientId":7}',
    Buffer.from([255, 0]),
  ];
  frames.forEach((frame) => line.socket.send(frame));
  await line.flush();
  expect(line.received('error')).toEqual(frames.map(() => ({ type: 'error', error: 'bad_request' })));
});

test("another's room can be neither written, read, marked nor caught up on", async () => {
  const roomId = await newRoomId();
  const line = await sora.connect();

  expect(await line.say(roomId, 'Let me in')).toMatchObject({ reason: 'not_a_member', final: true });
  expect(await refusalOf(sora.api.messages.list.query({ roomId }))).toBe('NOT_FOUND not_a_member');
  line.write({ type: 'room.read', roomId });
  expect(await line.next('error')).toMatchObject({ error: 'not_a_member' });
  const { epoch } = await sora.api.rooms.catchUp.query({ epoch: null, rooms: {}, peopleVersion: null });
  const reply = await sora.api.rooms.catchUp.query({
    epoch,
    rooms: { [roomId]: { rev: 0, readSeq: 0 } },
    peopleVersion: null,
  });
  expect(reply).toMatchObject({ marks: [], changes: [], people: [] });
  expect(await history(roomId)).toEqual([]);
});

test('a send that waited behind a change of members is judged by the new members', async () => {
  const roomId = await newRoomId();
  const [staying, leaving] = [await mina.connect(), await hana.connect()];
  let sends;
  await db.transaction(async (tx) => {
    await tx.execute(sql`update rooms set rev = rev + 1, members_rev = rev + 1 where id = ${roomId}`);
    await tx.execute(sql`delete from room_members where room_id = ${roomId} and user_id = ${hana.id}`);
    sends = Promise.all([staying.say(roomId, 'After Hana left'), leaving.say(roomId, 'Too late')]);
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await until('the send to wait for the lock', async () => (await db.execute(waiting)).rowCount);
  });

  expect(await sends).toMatchObject([{ type: 'message.ack' }, { reason: 'not_a_member' }]);
  await leaving.flush();
  expect(leaving.received('message.new')).toEqual([]);
});

test('a process that lost its LISTEN connection has its clients reconnect, and then hears again', async () => {
  const roomId = await newRoomId();
  const lines = [await mina.connect(), await jun.connect(second)];
  await db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
                       where datname = current_database() and application_name = 'madang-listener'`);
  expect(await Promise.all(lines.map((line) => line.closed))).toEqual([1012, 1012]);

  const far = await jun.connect(second);
  await (await mina.connect()).say(roomId, 'Still there?');
  expect((await far.next('message.new')).message.text).toBe('Still there?');
});
