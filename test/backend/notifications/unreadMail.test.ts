import { afterEach, expect, test, vi } from 'vitest';
import { HOUR, MINUTE } from '@/constants/time';
import { cardOf } from '@/domain/cards';
import { createCompany, createRoom } from '../../support/accounts';
import { addEvent } from '../../support/calendar';
import { addContact } from '../../support/clients';
import { choose, quietNow, runMailJobs, watchMail } from '../../support/notifications';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({}, { timedJobs: [] });
afterEach(() => vi.restoreAllMocks());

async function runJobsAfter(milliseconds, instances = [server]) {
  server.advanceClock(milliseconds);
  await Promise.all(instances.map(runMailJobs));
  server.resetClock();
}

async function office() {
  const [jun, mina, hana] = await createCompany(server, 'Hanul', ['Jun', 'Mina', 'Hana']);
  const [direct, group] = [await createRoom(jun, [mina]), await createRoom(jun, [mina, hana], 'Audit')];
  const line = await jun.connect();
  const say = (text) => line.say(direct.id, text);
  const mention = (text, room = group) => line.say(room.id, text, { mentionIds: [mina.id] });
  return { jun, mina, hana, direct, group, line, say, mention, newMail: watchMail(server, mina) };
}

async function read(member, roomId) {
  const line = await member.connect();
  line.write({ type: 'room.read', roomId });
  await line.next('room.marked');
}

test('direct messages and mentions come in one mail after ten minutes, also with two servers', async () => {
  const { jun, hana, direct, group, line, say, mention, newMail } = await office();
  const others = [jun, hana].map((member) => watchMail(server, member));
  await say('Are you in?\nIt is urgent');
  await line.say(group.id, 'Lunch, anyone?');
  await mention('@Mina the draft');

  await runJobsAfter(8 * MINUTE);
  expect(newMail()).toEqual([]);
  await runJobsAfter(11 * MINUTE, [server, await server.addInstance()]);
  const [mail, ...more] = newMail();
  expect(mail.subject).toBe('Unread in Madang, from Jun');
  expect(mail.text).toContain('A message from Jun\n> Jun: Are you in?\n> It is urgent\n');
  expect(mail.text).toContain('A mention by Jun · Audit\n> Jun: @Mina the draft\n');
  expect(mail.text).toContain(`/chats/${direct.id}`);
  expect(mail.text).not.toContain('Lunch');
  expect([...more, ...others.flatMap((mailOf) => mailOf())]).toEqual([]);
});

test('a card is mailed as its kind, and tells nothing of what it holds', async () => {
  const { jun, direct, line, newMail } = await office();
  const [{ id: calendarId }] = await jun.api.calendars.list.query();
  const event = await addEvent(jun, { calendarId, title: 'Fee talks' });
  const contact = cardOf(await addContact(jun, 'Bora', { phone: '010-5550-0141' }));
  await line.say(direct.id, undefined, { card: { kind: 'event', eventId: event.id } });
  await line.say(direct.id, undefined, { card: { kind: 'contact', contact } });

  await runJobsAfter(11 * MINUTE);
  const [{ text }] = newMail();
  expect(text.match(/^> .*/gm)).toEqual(['> Jun: Shared an event', '> Jun: Shared a contact']);
  expect(text).not.toMatch(/Fee talks|010-5550/);
});

test('a room that was mailed about stays silent until it is read, or the message is deleted', async () => {
  const { jun, mina, direct, say, newMail } = await office();
  async function quotedAfter(text) {
    const { id } = await say(text);
    await runJobsAfter(11 * MINUTE);
    return { id, quotes: newMail().flatMap((mail) => mail.text.match(/^> .*/gm)) };
  }

  expect((await quotedAfter('One')).quotes).toEqual(['> Jun: One']);
  expect((await quotedAfter('Two')).quotes).toEqual([]);
  await read(mina, direct.id);
  const { id, quotes } = await quotedAfter('Three');
  expect(quotes).toEqual(['> Jun: Three']);
  await jun.api.messages.delete.mutate({ id });
  expect((await quotedAfter('Four')).quotes).toEqual(['> Jun: Four']);
});

test.each([
  ['read', ({ mina, group }) => read(mina, group.id)],
  ['deleted', ({ jun }, id) => jun.api.messages.delete.mutate({ id })],
  ['in a muted room', ({ mina, group }) => mina.api.rooms.setPreferences.mutate({ roomId: group.id, muted: true })],
  ['in a room that was left', ({ mina, group }) => mina.api.rooms.leave.mutate({ roomId: group.id })],
  ['by someone blocked', ({ jun, mina }) => mina.api.blocks.set.mutate({ userId: jun.id, blocked: true })],
  ['of someone deactivated', ({ jun, mina }) => jun.api.company.deactivate.mutate({ userId: mina.id })],
  ['of someone who switched that off', ({ mina }) => choose(mina, { mentionMail: false })],
])('a mention is not mailed when it is %s', async (_name, act) => {
  const scene = await office();
  await act(scene, (await scene.mention('@Mina look')).id);
  await runJobsAfter(11 * MINUTE);
  expect(scene.newMail()).toEqual([]);
});

test('a kind that is switched off does not hurry the mail about another', async () => {
  const { mina, say, mention, newMail } = await office();
  await choose(mina, { mentionMail: false });
  await mention('Old');
  server.advanceClock(8 * MINUTE);
  await say('Young');
  await runJobsAfter(3 * MINUTE);
  expect(newMail()).toEqual([]);
  await runJobsAfter(19 * MINUTE);
  expect(newMail().flatMap(({ text }) => text.match(/^> .*/gm))).toEqual(['> Jun: Young']);
});

test('what was said before someone joined is not mailed to them', async () => {
  const { jun, mina, group, mention, newMail } = await office();
  await mina.api.rooms.leave.mutate({ roomId: group.id });
  await mention('Behind her back');
  await jun.api.rooms.addMembers.mutate({ roomId: group.id, memberIds: [mina.id] });
  await mention('Welcome');
  await runJobsAfter(11 * MINUTE);
  expect(newMail().flatMap(({ text }) => text.match(/^> .*/gm))).toEqual(['> Jun: Welcome']);
});

test('a mail that the mail server did not take goes out once it is back', async () => {
  const { say, newMail } = await office();
  await say('Still there?');
  const send = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('Connection refused'));
  await runJobsAfter(11 * MINUTE);
  expect(send).toHaveBeenCalled();

  send.mockRestore();
  await runJobsAfter(12 * MINUTE);
  await runJobsAfter(13 * MINUTE);
  expect(newMail().map(({ text }) => text)).toEqual([expect.stringContaining('Still there?')]);
});

test('quiet hours put the mail off, and hidden text stays out of it', async () => {
  const { mina, say, mention, newMail } = await office();
  await choose(mina, { quietHours: quietNow() });
  await choose(mina, { showText: false });
  await say('Secret figure');
  await say('Secret plan');
  await mention('Secret draft');
  await runJobsAfter(30 * MINUTE);
  expect(newMail()).toEqual([]);

  await runJobsAfter(2 * HOUR);
  const [{ subject, text }] = newMail();
  expect(text).toContain('2 messages from Jun');
  expect(text).toContain('A mention by Jun');
  expect(subject + text).not.toMatch(/Secret|Audit/);
});
