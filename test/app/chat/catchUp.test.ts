import { QueryObserver } from '@tanstack/react-query';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { systemClock } from '@/lib/clock';
import { applyEvent, shedAround } from '@/stores/chat/reducer';
import { countUnreadMessages } from '@/stores/chat/state';
import { addColleague, createCompany, createRoom } from '../../support/accounts';
import { launchApp, newPhone } from '../../support/app';
import { until } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();

const loadOlder = (app, roomId) => app.chat.sync.loadBefore(roomId, app.room(roomId).thread[0].seq);
const neverOpens = () => ({ send() {}, close() {} });

/** A clock whose timers also wait for a condition. */
const heldClock = (isReleased) => ({
  ...systemClock,
  after: (milliseconds, task) => systemClock.after(milliseconds, () => until('the clock', isReleased).then(task)),
});

async function setUp() {
  const [mina, jun] = await createCompany(server, 'Hanul', ['Mina', 'Jun']);
  const { id: roomId } = await createRoom(mina, [jun]);
  const phone = newPhone(server);
  const app = await launchApp(phone, mina);
  await app.settled();
  const junLine = await jun.connect();

  const texts = () => app.room(roomId).thread.map(({ text }) => text);
  const junSays = (...lines) => Promise.all(lines.map((text) => junLine.say(roomId, text)));
  async function freshRoom() {
    const fresh = await launchApp(newPhone(server), mina);
    await fresh.settled();
    await loadOlder(fresh, roomId);
    return fresh.room(roomId);
  }
  return { mina, jun, roomId, phone, app, junLine, junSays, texts, freshRoom };
}

test('a snapshot plus events equals a fresh snapshot, however the events are repeated', async () => {
  const { app, roomId, junLine, junSays, texts, freshRoom } = await setUp();
  const snapshot = app.chat.store.getState();
  await junSays('one', 'two');
  await app.chat.queue.enqueue({ roomId, text: 'three' });
  await expect.poll(texts).toEqual(['one', 'two', 'three']);
  await junLine.flush();

  const events = junLine.received('message.new');
  const replayed = [...events.toReversed(), ...events, ...events].reduce(applyEvent, snapshot);
  expect(replayed.rooms[roomId]).toEqual(await freshRoom());
  expect(app.room(roomId)).toEqual(replayed.rooms[roomId]);
  expect(app.room(roomId).unreadCount).toBe(2);
});

test('what was written offline, or lost from an open socket, is caught up on', async () => {
  const { phone, junSays, texts } = await setUp();
  phone.setOnline(false);
  await junSays('while away');
  phone.setOnline(true);
  await expect.poll(texts).toEqual(['while away']);

  phone.loses = (event) => event.message?.text.startsWith('lost');
  await junSays('lost', 'after the gap');
  await expect.poll(texts).toEqual(['while away', 'lost', 'after the gap']);

  await junSays('lost last');
  phone.comeToForeground();
  await expect.poll(texts).toContain('lost last');
});

test('a message that arrives while a catch-up is under way is not undone by its reply', async () => {
  const { app, phone, junSays, texts } = await setUp();
  const { fetch } = phone;
  phone.fetch = async (url, init) => {
    phone.fetch = fetch;
    const reply = await fetch(url, init);
    await junSays('meanwhile');
    await expect.poll(texts).toEqual(['meanwhile']);
    return reply;
  };
  await app.chat.sync.catchUp();
  expect(texts()).toEqual(['meanwhile']);
});

test('a room that is far behind is reloaded, with its whole unread count', async () => {
  const { app, roomId, phone, junSays, freshRoom } = await setUp();
  await junSays('before');
  phone.setOnline(false);
  await junSays(...Array.from({ length: 250 }, (_, index) => `Note ${index}`));
  phone.setOnline(true);
  await app.settled();
  await loadOlder(app, roomId);

  expect(app.room(roomId).unreadCount).toBe(251);
  expect(app.room(roomId)).toEqual(await freshRoom());
});

test('a room sheds its older messages once it is out of view, and still counts them', async () => {
  const { app, roomId, junSays, texts } = await setUp();
  const junSaysMany = (count) => junSays(...Array.from({ length: count }, (_, index) => `Note ${index}`));
  const unread = () => app.room(roomId).unreadCount;
  const leave = app.chat.sync.view(roomId);
  await junSaysMany(160);
  await junSaysMany(160);
  await expect.poll(texts).toHaveLength(320);
  const { apart, thread } = shedAround(app.chat.store.getState(), roomId, 10).rooms[roomId];
  expect([apart[0].seq, apart.length, thread.length]).toEqual([1, 160, 50]);
  leave();
  expect([texts().length, unread()]).toEqual([50, 320]);

  await junSaysMany(251);
  await expect.poll(unread).toBe(571);
  expect(texts()).toHaveLength(50);
  app.chat.sync.markRead(roomId, 571);
  expect(unread()).toBe(0);
});

test('a returning user fetches everything once, also on a network that lets no socket through', async () => {
  const { app, roomId, phone, junSays } = await setUp();
  await Promise.all([app.queryClient.fetchQuery(app.trpc.calendars.list.queryOptions()), app.contacts.refresh()]);
  await expect.poll(() => [...phone.storage.entries.keys()].join()).toContain(roomId);
  app.quit();
  const calls = () => phone.requests.flatMap((path) => path.split('/api/trpc/')[1] ?? []).sort();

  for (const openSocket of [phone.openSocket, neverOpens]) {
    const [{ id }] = await junSays('While you were away');
    // However slow the machine, a socket that can open does so before the app tires of waiting.
    const clock = heldClock(() => openSocket === neverOpens || calls().includes('rooms.catchUp'));
    const again = await launchApp(Object.assign(phone, { openSocket, clock, requests: [] }));
    new QueryObserver(again.queryClient, again.trpc.calendars.list.queryOptions()).subscribe(() => {});
    await expect.poll(() => again.room(roomId).thread.at(-1)?.id).toBe(id);
    await expect.poll(calls).toContain('contacts.sync');
    expect(calls()).toEqual(['account.me', 'calendars.list', 'contacts.sync', 'rooms.catchUp']);
    again.quit();
  }
});

test('a change made between a first fetch and the opening of the socket is not missed', async () => {
  const [mina] = await createCompany(server, 'Hanul', ['Mina']);
  const phone = newPhone(server);
  const { fetch, openSocket } = phone;
  const app = await launchApp(Object.assign(phone, { openSocket: neverOpens }), mina);
  phone.fetch = async (url, init) => {
    const reply = await fetch(url, init);
    if (!url.endsWith('notifications.settings')) return reply;
    await mina.api.notifications.changeSettings.mutate({ showText: false });
    Object.assign(phone, { fetch, openSocket }).setOnline(true);
    await app.settled();
    return reply;
  };

  const settings = new QueryObserver(app.queryClient, app.trpc.notifications.settings.queryOptions());
  settings.subscribe(() => {});
  await expect.poll(() => settings.getCurrentResult().data?.showText).toBe(false);
});

test('a message whose ack is lost is stored once and leaves the queue', async () => {
  const { app, jun, roomId, phone } = await setUp();
  phone.loses = (event) => event.type === 'message.ack';
  await app.chat.queue.enqueue({ roomId, text: 'only once' });

  await expect.poll(app.unsent).toEqual([]);
  expect((await jun.api.messages.list.query({ roomId })).items).toHaveLength(1);
});

test('what is read offline, or on another device, ends up read everywhere', async () => {
  const { app, mina, roomId, phone, junSays, texts } = await setUp();
  await junSays('one', 'two', 'three');
  await expect.poll(texts).toHaveLength(3);
  const laptop = await launchApp(newPhone(server), mina);
  await laptop.settled();

  phone.setOnline(false);
  app.chat.sync.markRead(roomId, 1);
  expect(app.room(roomId).unreadCount).toBe(2);
  phone.setOnline(true);
  await expect.poll(() => laptop.room(roomId).unreadCount).toBe(2);
});

test('a name changed during a gap is picked up', async () => {
  const { app, jun, phone } = await setUp();
  phone.setOnline(false);
  await jun.api.account.updateProfile.mutate({ displayName: 'Jun Park' });
  phone.setOnline(true);
  await expect.poll(() => app.chat.store.getState().people[jun.id].displayName).toBe('Jun Park');
});

test('a new epoch drops the cache and keeps what is unsent', async () => {
  const { app, roomId, phone, junSays, texts } = await setUp();
  await junSays('gone with the restore');
  await expect.poll(texts).toHaveLength(1);
  phone.setOnline(false);
  await app.chat.queue.enqueue({ roomId, text: 'unsent' });

  const { db } = server.context;
  await db.execute(sql`update messages set text = 'from the backup' where room_id = ${roomId}`);
  await db.execute(sql`update server_state set epoch = gen_random_uuid()`);
  phone.setOnline(true);
  await app.settled();
  await expect.poll(texts).toContain('unsent');
  await loadOlder(app, roomId);
  expect(texts()).toEqual(['from the backup', 'unsent']);
});

test('a message that arrives while the new epoch is being fetched is not lost', async () => {
  const { app, phone, junSays, texts } = await setUp();
  await server.context.db.execute(sql`update server_state set epoch = gen_random_uuid()`);
  const { fetch } = phone;
  phone.fetch = async (url, init) => {
    phone.fetch = fetch;
    const reply = await fetch(url, init);
    await junSays('meanwhile');
    await expect.poll(texts).toEqual(['meanwhile']);
    return reply;
  };
  await app.chat.sync.catchUp();
  await expect.poll(texts).toEqual(['meanwhile']);
});

test('the app opens without a network on what it saved, and a damaged record is fetched again', async () => {
  const { app, roomId, phone, junSays } = await setUp();
  await junSays('saved');
  const record = () => [...phone.storage.entries].find(([, value]) => value.includes('"saved"'));
  await expect.poll(record).toBeDefined();
  app.quit();

  phone.setOnline(false);
  const offline = await launchApp(phone);
  expect(offline.room(roomId).thread).toMatchObject([{ text: 'saved' }]);
  offline.quit();

  phone.storage.entries.set(record()[0], '{"room": 5');
  phone.setOnline(true);
  const mended = await launchApp(phone);
  await mended.settled();
  expect(mended.room(roomId).thread).toMatchObject([{ text: 'saved' }]);
});

test.each([
  ['as they happen', true],
  ['after a gap', false],
])('edits, reactions, deletions and a new message arrive %s', async (_when, isOnline) => {
  const { app, jun, roomId, phone, junSays, texts, freshRoom } = await setUp();
  const [first, second] = await junSays('one', 'two');
  await expect.poll(texts).toHaveLength(2);

  phone.setOnline(isOnline);
  await jun.api.messages.edit.mutate({ id: first.id, text: 'one, edited' });
  await jun.api.messages.react.mutate({ id: first.id, emoji: '👍', on: true });
  await jun.api.messages.delete.mutate({ id: second.id });
  await junSays('three');
  phone.setOnline(true);

  await expect.poll(texts).toEqual(['one, edited', null, 'three']);
  expect(app.room(roomId)).toEqual(await freshRoom());
});

test('a quoted message far above the thread is erased here too when it is deleted', async () => {
  const { mina, jun, roomId, junSays } = await setUp();
  const [quoted] = await junSays('regretted', 'between', 'latest');
  const app = await launchApp(newPhone(server), mina);
  await app.settled();
  await app.chat.sync.loadQuoted(roomId, quoted.id);
  expect(app.room(roomId).apart).toMatchObject([{ text: 'regretted' }]);

  await jun.api.messages.delete.mutate({ id: quoted.id });
  await expect.poll(() => app.room(roomId).apart).toMatchObject([{ text: null, status: 'deleted' }]);
});

test('the badge clears though the newest message is deleted, and counts no room that was left', async () => {
  const { app, mina, jun, roomId, junLine, junSays } = await setUp();
  const badge = () => countUnreadMessages(app.chat.store.getState());
  const [, newest] = await junSays('one', 'two');
  await expect.poll(badge).toBe(2);
  await jun.api.messages.delete.mutate({ id: newest.id });
  await expect.poll(badge).toBe(1);
  app.chat.sync.markRead(roomId, 1);
  expect(badge()).toBe(0);

  const group = await createRoom(jun, [mina, await addColleague(server, mina, 'Hana')], 'Team');
  for (const id of [roomId, group.id]) await junLine.say(id, 'unread');
  await expect.poll(badge).toBe(2);
  for (const id of [roomId, group.id]) await mina.api.rooms.leave.mutate({ roomId: id });
  await expect.poll(badge).toBe(0);
});

test('a message marked failed is settled once the server shows that it has it', async () => {
  const { app, mina, jun, roomId, texts } = await setUp();
  await jun.api.blocks.set.mutate({ userId: mina.id, blocked: true });
  await app.chat.queue.enqueue({ roomId, text: 'got through' });
  await expect.poll(app.unsent).toMatchObject([{ failure: 'not_delivered' }]);

  await jun.api.blocks.set.mutate({ userId: mina.id, blocked: false });
  await (await mina.connect()).say(roomId, 'got through', { clientId: app.unsent()[0].clientId });
  await expect.poll(app.unsent).toEqual([]);
  expect(texts()).toEqual(['got through']);
});

test("a direct room turns read-only with its partner's deactivation, and back", async () => {
  const { app, mina, jun, roomId } = await setUp();
  await mina.api.company.deactivate.mutate({ userId: jun.id });
  await expect.poll(() => app.room(roomId).readOnly).toBe('partner_gone');
  await mina.api.company.reactivate.mutate({ userId: jun.id });
  await expect.poll(() => app.room(roomId).readOnly).toBeNull();
});
