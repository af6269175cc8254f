import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { departFromChats } from '@/backend/services/chat/departure';
import { createCompany, createRoom } from '../../support/accounts';
import { listedRoom } from '../../support/chat';
import { wholeHistory } from '../../support/history';
import { refusalOf } from '../../support/client';
import { countStoredFiles, download, upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '10' });
const { db } = server.context;
const [mina, jun, hana, daeho] = await createCompany(server, 'Hanul', ['Mina', 'Jun', 'Hana', 'Daeho']);
const [sora, theo] = await createCompany(server, 'Daon', ['Sora', 'Theo']);

const newGroupId = async (others = [jun, hana]) => (await createRoom(mina, others, 'Team')).id;
const add = (adder, roomId, person, shareHistory) =>
  adder.api.rooms.addMembers.mutate({ roomId, memberIds: [person.id], shareHistory });
const textsFor = async (member, roomId) => (await wholeHistory(member, roomId)).flatMap(({ text }) => text ?? []);

test('someone added later gets nothing of earlier messages, whatever then happens to them', async () => {
  const roomId = await newGroupId();
  const [line, newcomer] = [await mina.connect(), await sora.connect()];
  const file = await upload(mina, 'secret.txt');
  const { id } = await line.say(roomId, 'secret fee', { attachmentId: file.id });
  await add(jun, roomId, sora);
  await line.say(roomId, 'As I said', { replyToId: id });
  await mina.api.messages.edit.mutate({ id, text: 'secret fee, raised' });
  await jun.api.messages.react.mutate({ id, emoji: '👍', on: true });
  await newcomer.flush();

  const nothing = { epoch: null, rooms: {}, peopleVersion: null };
  const { epoch } = await sora.api.rooms.catchUp.query(nothing);
  const seen = [
    newcomer.events,
    await wholeHistory(sora, roomId),
    await sora.api.messages.list.query({ roomId, cursor: '2' }),
    await sora.api.messages.quoted.query({ roomId, id }),
    await sora.api.messages.files.query({ roomId }),
    await sora.api.rooms.catchUp.query({ ...nothing, epoch, rooms: { [roomId]: { rev: 1, readSeq: 0 } } }),
  ];
  expect(JSON.stringify(seen)).toContain('As I said');
  expect(JSON.stringify(seen)).not.toContain('secret');
  expect((await download(sora, file.id)).status).toBe(404);
  expect(await refusalOf(sora.api.messages.react.mutate({ id, emoji: '👍', on: true }))).toBe('NOT_FOUND not_found');
  expect(await listedRoom(sora, roomId)).toMatchObject({ unreadCount: 1 });
});

test("only the owner's company shares earlier messages, and no more than the sharer sees", async () => {
  const roomId = await newGroupId([jun, sora]);
  const line = await mina.connect();
  await line.say(roomId, 'first');
  await add(mina, roomId, hana);
  await line.say(roomId, 'second');

  expect(await refusalOf(add(sora, roomId, theo, true))).toBe('FORBIDDEN history_not_yours');
  await add(hana, roomId, theo, true);
  await add(jun, roomId, daeho, true);
  expect(await textsFor(theo, roomId)).toEqual(['second']);
  expect(await textsFor(daeho, roomId)).toEqual(['first', 'second']);
});

test('joins, renames and exits show in the thread without being unread, and only the owner removes', async () => {
  const roomId = await newGroupId();
  await add(jun, roomId, sora);
  await jun.api.rooms.rename.mutate({ roomId, title: 'Year-end' });
  expect(await refusalOf(jun.api.rooms.removeMember.mutate({ roomId, userId: sora.id }))).toBe('FORBIDDEN forbidden');
  await mina.api.rooms.removeMember.mutate({ roomId, userId: sora.id });
  await jun.api.rooms.leave.mutate({ roomId });

  const history = await wholeHistory(hana, roomId);
  expect(history.map(({ notice }) => notice.kind)).toEqual(['added', 'renamed', 'removed', 'left']);
  expect(await listedRoom(hana, roomId)).toMatchObject({ type: 'group', title: 'Year-end', unreadCount: 0 });
  expect(await refusalOf(mina.api.messages.delete.mutate({ id: history[2].id }))).toBe('FORBIDDEN forbidden');
  for (const gone of [sora, jun]) expect(await refusalOf(wholeHistory(gone, roomId))).toBe('NOT_FOUND not_a_member');
});

test('ownership passes to the longest-standing colleague, else member, and the last to leave deletes all', async () => {
  const roomId = await newGroupId([sora, theo]);
  const filesBefore = await countStoredFiles(server);
  await (await mina.connect()).say(roomId, undefined, { attachmentId: (await upload(mina)).id });
  await theo.api.rooms.leave.mutate({ roomId });
  await add(mina, roomId, hana);
  await add(mina, roomId, jun);

  for (const [leaver, heir] of [
    [mina, hana],
    [hana, jun],
    [jun, sora],
  ]) {
    await leaver.api.rooms.leave.mutate({ roomId });
    expect((await listedRoom(sora, roomId)).ownerId).toBe(heir.id);
  }
  await sora.api.rooms.leave.mutate({ roomId });
  expect((await db.execute(sql`select from rooms where id = ${roomId}`)).rowCount).toBe(0);
  expect(await countStoredFiles(server)).toBe(filesBefore);
});

test('a group is deleted also when everyone leaves at once', async () => {
  const roomId = await newGroupId();
  await Promise.all([mina, jun, hana].map((member) => member.api.rooms.leave.mutate({ roomId })));
  expect((await db.execute(sql`select from rooms where id = ${roomId}`)).rowCount).toBe(0);
});

test('a deactivated owner keeps their place and a deleted one leaves; their messages stay', async () => {
  const [owner] = await createCompany(server, 'Oh Bakery', ['Oh']);
  const { id: roomId } = await createRoom(owner, [mina, jun], 'Bakery');
  await (await owner.connect()).say(roomId, 'Goodbye');
  await db.execute(sql`update users set deactivated_at = now() where id = ${owner.id}`);

  await departFromChats(server.context, owner.id, 'deactivated');
  const { ownerId, memberIds } = await listedRoom(mina, roomId);
  expect([mina.id, jun.id]).toContain(ownerId);
  expect(memberIds).toContain(owner.id);
  await departFromChats(server.context, owner.id, 'deleted');
  expect((await listedRoom(mina, roomId)).memberIds).not.toContain(owner.id);
  expect(await textsFor(mina, roomId)).toEqual(['Goodbye']);
});

test('a direct room has no rename or additions, and leaving hides it until it is used again', async () => {
  const { id: roomId } = await createRoom(mina, [jun]);
  const line = await jun.connect();
  await line.say(roomId, 'one');
  expect(await refusalOf(mina.api.rooms.rename.mutate({ roomId, title: 'Us' }))).toBe('BAD_REQUEST groups_only');
  expect(await refusalOf(add(mina, roomId, hana))).toBe('BAD_REQUEST groups_only');

  await mina.api.rooms.leave.mutate({ roomId });
  expect(await listedRoom(mina, roomId)).toBeUndefined();
  await line.say(roomId, 'two');
  expect(await listedRoom(mina, roomId)).toMatchObject({ unreadCount: 1 });
  await mina.api.rooms.leave.mutate({ roomId });
  await createRoom(mina, [jun]);
  expect(await listedRoom(mina, roomId)).toMatchObject({ unreadCount: 0 });
});
