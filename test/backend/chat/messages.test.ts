import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createCompany, createRoom } from '../../support/accounts';
import { listedRoom } from '../../support/chat';
import { wholeHistory } from '../../support/history';
import { refusalOf } from '../../support/client';
import { countStoredFiles, download, upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '10' });
const second = await server.addInstance();
const [mina, jun, hana] = await createCompany(server, 'Hanul', ['Mina', 'Jun', 'Hana']);
const [sora] = await createCompany(server, 'Daon', ['Sora']);

async function setUp() {
  const { id: roomId } = await createRoom(mina, [jun, hana], 'Team');
  return { roomId, minaLine: await mina.connect(), junLine: await jun.connect(second) };
}

test('only the sender edits or deletes, and deleting erases all but who and when', async () => {
  const { roomId, minaLine, junLine } = await setUp();
  const filesBefore = await countStoredFiles(server);
  const file = await upload(mina);
  const { id } = await minaLine.say(roomId, 'For @Jun', { attachmentId: file.id, mentionIds: [jun.id] });

  expect(await refusalOf(jun.api.messages.edit.mutate({ id, text: 'Mine' }))).toBe('FORBIDDEN forbidden');
  expect(await refusalOf(jun.api.messages.delete.mutate({ id }))).toBe('FORBIDDEN forbidden');
  expect(await refusalOf(sora.api.messages.delete.mutate({ id }))).toBe('NOT_FOUND not_found');
  await mina.api.messages.edit.mutate({ id, text: 'For @Hana', mentionIds: [hana.id] });
  const edited = { text: 'For @Hana', mentionIds: [hana.id], editedAt: expect.any(String) };
  expect((await junLine.next('message.updated')).message).toMatchObject(edited);

  await Promise.all([1, 2].map(() => mina.api.messages.delete.mutate({ id })));
  expect(await junLine.next('message.deleted')).toMatchObject({ roomId, id });
  const [deleted] = await wholeHistory(jun, roomId);
  expect(deleted).toMatchObject({ senderId: mina.id, status: 'deleted', text: null, attachment: null });
  expect(deleted.mentionIds).toBeUndefined();
  expect((await download(mina, file.id)).status).toBe(404);
  expect(await countStoredFiles(server)).toBe(filesBefore);
  expect(await refusalOf(mina.api.messages.edit.mutate({ id, text: 'Back' }))).toBe('NOT_FOUND not_found');
});

test('reactions made at once all count, and a repeat counts once', async () => {
  const { roomId, minaLine } = await setUp();
  const { id } = await minaLine.say(roomId, 'Filed', { reactions: [{ emoji: '🙏', userIds: [jun.id] }] });
  const react = (member, emoji, on) => member.api.messages.react.mutate({ id, emoji, on });
  await Promise.all([mina, jun, hana, jun].map((member) => react(member, '👍', true)));
  await react(mina, '👍', false);
  await react(mina, '✅', false);

  const [{ reactions }] = await wholeHistory(jun, roomId);
  expect(reactions.map(({ emoji, userIds }) => [emoji, userIds.sort()])).toEqual([['👍', [jun.id, hana.id].sort()]]);
  expect(await refusalOf(react(mina, '<b>', true))).toBe('BAD_REQUEST bad_request');
});

test('a file keeps its place among texts and its Korean name, and a replay adds no attachment', async () => {
  const { roomId, minaLine, junLine } = await setUp();
  const file = await upload(mina, '계약서.pdf'.normalize('NFD'));
  const withFile = { attachmentId: file.id, clientId: randomUUID() };
  await Promise.all([
    minaLine.say(roomId, 'before'),
    minaLine.say(roomId, undefined, withFile),
    minaLine.say(roomId, undefined, withFile),
    minaLine.say(roomId, 'after'),
  ]);

  const history = await wholeHistory(jun, roomId);
  expect(history.map(({ text, attachment }) => text ?? attachment.name)).toEqual(['before', '계약서.pdf', 'after']);
  expect((await junLine.next('message.new', ({ message }) => message.seq === 2)).message).toEqual(history[1]);
  expect((await jun.api.messages.files.query({ roomId })).items).toEqual([history[1]]);
  expect((await server.context.db.execute(sql`select from attachments where name = '계약서.pdf'`)).rowCount).toBe(1);
});

test('a room’s files come in pages, each file once', async () => {
  const { roomId, minaLine } = await setUp();
  const { id: attachmentId } = await upload(mina);
  for (let count = 0; count < 52; count++) await minaLine.say(roomId, undefined, { attachmentId });

  const first = await jun.api.messages.files.query({ roomId });
  expect(first.items).toHaveLength(50);
  expect(await jun.api.messages.files.query({ roomId, cursor: first.nextCursor })).toMatchObject({
    items: [{ seq: 2 }, { seq: 1 }],
    nextCursor: null,
  });
});

test('a file can be passed on only by someone who may read it, and then outlives the first message', async () => {
  const { roomId, minaLine, junLine } = await setUp();
  const { id: attachmentId } = await upload(mina);
  const { id } = await minaLine.say(roomId, '', { attachmentId });
  const direct = await createRoom(jun, [sora]);

  const refusal = await (await sora.connect()).say(direct.id, 'Mine now', { attachmentId });
  expect(refusal).toMatchObject({ reason: 'attachment_not_found', final: true });
  await junLine.say(direct.id, undefined, { attachmentId });
  await mina.api.messages.delete.mutate({ id });
  const [forwarded] = await wholeHistory(sora, direct.id);
  expect(forwarded.seq).toBe(1);
  expect((await download(sora, forwarded.attachment.id)).status).toBe(200);
});

test('a long backlog is counted exactly as it grows, loses messages and is partly read', async () => {
  const { roomId, minaLine, junLine } = await setUp();
  const unread = async () => (await listedRoom(jun, roomId)).unreadCount;
  const sayMany = (line, count) => Promise.all(Array.from({ length: count }, () => line.say(roomId, 'Note')));
  const [first] = await sayMany(minaLine, 30);
  const [own] = await sayMany(junLine, 5);
  expect(await unread()).toBe(30);
  await sayMany(junLine, 25);
  const last = (await sayMany(minaLine, 3)).at(-1);
  expect(await unread()).toBe(33);

  for (const [member, { id }] of [
    [mina, first],
    [jun, own],
    [mina, last],
  ])
    await member.api.messages.delete.mutate({ id });
  expect(await unread()).toBe(31);
  junLine.write({ type: 'room.read', roomId, seq: 32 });
  await expect.poll(unread).toBe(2);
});

test('the others hear who reads and who types; pin and mute stay private', async () => {
  const { roomId, minaLine, junLine } = await setUp();
  await minaLine.say(roomId, 'Seen?');
  await jun.api.rooms.setPreferences.mutate({ roomId, muted: true });
  await jun.api.rooms.setPreferences.mutate({ roomId, pinned: true });
  junLine.write({ type: 'room.read', roomId });
  junLine.write({ type: 'room.typing', roomId });

  const reader = { userId: jun.id, joinedSeq: 0, readSeq: 1 };
  expect(await minaLine.next('room.seen')).toEqual({ type: 'room.seen', roomId, reader });
  expect(await minaLine.next('room.typing')).toMatchObject({ roomId, userId: jun.id });
  expect(await mina.api.rooms.readers.query({ roomId })).toContainEqual(reader);
  expect(await refusalOf(sora.api.rooms.readers.query({ roomId }))).toBe('NOT_FOUND not_a_member');
  expect(await listedRoom(jun, roomId)).toMatchObject({ muted: true, pinned: true });
  expect(await listedRoom(mina, roomId)).toMatchObject({ muted: false, pinned: false });
});
