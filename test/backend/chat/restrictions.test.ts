import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createCompany, createRoom } from '../../support/accounts';
import { listedRoom } from '../../support/chat';
import { refusalOf } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '10' });
const { db } = server.context;

async function setUp() {
  const [mina, jun, hana] = await createCompany(server, 'Hanul', ['Mina', 'Jun', 'Hana']);
  const [sora] = await createCompany(server, 'Daon', ['Sora']);
  const [direct, group] = [await createRoom(mina, [sora]), await createRoom(mina, [jun, sora], 'Year-end')];
  return { mina, jun, hana, sora, direct, group };
}

const outcomeOf = async (member, room) => (await (await member.connect()).say(room.id, 'Hello')).reason ?? 'sent';

test('someone blocked cannot write directly, start a chat or add, and is not told why; groups go on', async () => {
  const { mina, jun, hana, sora, direct, group } = await setUp();
  const { id } = await (await sora.connect()).say(direct.id, 'Before');
  const other = await createRoom(sora, [jun, hana], 'Other');
  await mina.api.blocks.set.mutate({ userId: sora.id, blocked: true });

  expect(await mina.api.blocks.list.query()).toMatchObject([{ id: sora.id }]);
  expect(await outcomeOf(sora, direct)).toBe('not_delivered');
  expect(await refusalOf(sora.api.messages.edit.mutate({ id, text: 'After' }))).toBe('FORBIDDEN not_delivered');
  expect(await refusalOf(createRoom(sora, [mina]))).toBe('NOT_FOUND person_not_found');
  const addition = sora.api.rooms.addMembers.mutate({ roomId: other.id, memberIds: [mina.id] });
  expect(await refusalOf(addition)).toBe('NOT_FOUND person_not_found');
  expect((await listedRoom(sora, direct.id)).readOnly).toBeNull();
  expect((await listedRoom(mina, direct.id)).readOnly).toBe('partner_blocked');
  expect(await outcomeOf(sora, group)).toBe('sent');

  await mina.api.blocks.set.mutate({ userId: sora.id, blocked: false });
  expect(await outcomeOf(sora, direct)).toBe('sent');
});

test('with chat with other companies off, mixed rooms are read-only for that company', async () => {
  const { mina, jun, hana, sora, direct, group } = await setUp();
  await db.execute(sql`update companies set external_chat = false where id = ${mina.user.companyId}`);

  expect(await outcomeOf(mina, direct)).toBe('external_chat_off');
  expect(await outcomeOf(jun, group)).toBe('external_chat_off');
  expect((await listedRoom(jun, group.id)).readOnly).toBe('external_chat_off');
  const addition = jun.api.rooms.addMembers.mutate({ roomId: group.id, memberIds: [hana.id] });
  expect(await refusalOf(addition)).toBe('FORBIDDEN external_chat_off');
  expect(await outcomeOf(jun, await createRoom(jun, [mina]))).toBe('sent');

  await mina.api.rooms.removeMember.mutate({ roomId: group.id, userId: sora.id });
  expect(await outcomeOf(jun, group)).toBe('sent');
});

test('a deactivated member sends nothing, even on a socket still open, and gets no direct messages', async () => {
  const { mina, sora, direct, group } = await setUp();
  const line = await sora.connect();
  await db.execute(sql`update users set deactivated_at = now() where id = ${sora.id}`);

  expect(await line.say(group.id, 'Still here')).toMatchObject({ type: 'message.refused', final: true });
  expect(await outcomeOf(mina, direct)).toBe('partner_gone');
  expect(await outcomeOf(mina, group)).toBe('sent');
});

test("a block ends the blocked person's contact link", async () => {
  const { mina, sora } = await setUp();
  const contact = { type: 'person', name: 'Mina', email: mina.email, linkEnabled: true };
  expect(await sora.api.contacts.create.mutate(contact)).toMatchObject({ linkEnabled: true });
  await mina.api.blocks.set.mutate({ userId: sora.id, blocked: true });
  expect((await sora.api.contacts.list.query({})).items).toMatchObject([{ name: 'Mina', linkEnabled: false }]);
});
