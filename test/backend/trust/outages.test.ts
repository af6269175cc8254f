import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { runJob } from '@/backend/jobs/scheduler';
import { MINUTE } from '@/constants/time';
import { createCompany, createRoom } from '../../support/accounts';
import { launchApp, newPhone } from '../../support/app';
import { Client, refusalOf } from '../../support/client';
import { startDatabaseRelay } from '../../support/databaseRelay';
import { cameraPhoto, countStoredFiles, postFile } from '../../support/files';
import { wholeHistory } from '../../support/history';
import { smallDisk } from '../../support/smallDisk';
import { suiteServer } from '../../support/suiteServer';

const direct = await suiteServer();
const relay = await startDatabaseRelay(direct.context.settings.DATABASE_URL);
const disk = smallDisk(direct.filesDir);
const server = await direct.addInstance({ DATABASE_URL: relay.url }, { files: disk });
afterEach(relay.comeBack);
afterAll(relay.close);

const [mina, jun] = await createCompany(server, 'Hanul', ['Mina', 'Jun']);
const { id: roomId } = await createRoom(mina, [jun]);
const timesStored = async (text) => (await wholeHistory(jun, roomId)).filter((each) => each.text === text).length;
const addContact = () => refusalOf(mina.api.contacts.create.mutate({ type: 'person', name: 'Ara' }));

test('with the disk full, an upload says so and leaves nothing, and the next one works once there is room', async () => {
  const photo = await cameraPhoto();
  const full = { status: 503, body: { error: 'server_disk_full' } };
  disk.room = photo.length;
  expect(await postFile(mina, 'video.mp4', Buffer.alloc(8_000_000))).toMatchObject(full);
  expect(await postFile(mina, 'photo.jpg', photo)).toMatchObject(full);
  expect(await countStoredFiles(direct)).toBe(0);

  disk.room = Infinity;
  expect((await postFile(mina, 'photo.jpg', photo)).body).toMatchObject({ kind: 'image' });
});

test('with the database’s disk full, a send is refused for now, and is stored once when repeated', async () => {
  const { db } = direct.context;
  const [line, clientId] = [await mina.connect(), randomUUID()];
  await db.execute(sql`
    create function fail() returns trigger language plpgsql as $$
      begin raise disk_full using message = 'could not extend file "base/1/2": No space left on device'; end $$;
    create trigger full_disk before insert on messages execute function fail()`);
  expect(await line.say(roomId, 'no room', { clientId })).toMatchObject({ reason: 'server_disk_full', final: false });

  await db.execute(sql`drop function fail cascade`);
  expect(await line.say(roomId, 'no room', { clientId })).toMatchObject({ type: 'message.ack' });
  expect(await timesStored('no room')).toBe(1);
});

test('connections that break as a transaction begins do not use up the pool', async () => {
  relay.cutAt('begin');
  for (let count = 0; count <= server.context.db.$client.options.max; count++)
    expect(await addContact()).toBe('SERVICE_UNAVAILABLE server_unavailable');
  relay.comeBack();
  expect(await addContact()).toBe('accepted');
});

test('with the database away, every way in says so and nobody is signed out; then all works unaided', async () => {
  const away = { status: 503, body: { error: 'server_unavailable' } };
  const [line, app] = [await mina.connect(), await launchApp(newPhone(server), mina)];
  await app.settled();

  relay.goAway();
  expect(await mina.request('/health')).toMatchObject(away);
  expect(await mina.post('/auth/login', { email: mina.email, password: mina.password })).toMatchObject(away);
  expect(await mina.post('/auth/refresh', { refreshToken: mina.refreshToken })).toMatchObject(away);
  expect(await postFile(mina, 'notes.txt', 'Notes')).toMatchObject(away);
  expect(await refusalOf(app.api.account.me.query())).toBe('SERVICE_UNAVAILABLE server_unavailable');
  expect(await line.say(roomId, 'away')).toMatchObject({ reason: 'server_unavailable', final: false });
  await expect(mina.connect()).rejects.toThrow('503');
  await (await jun.connect(direct)).say(roomId, 'meanwhile');

  relay.comeBack();
  await expect.poll(() => app.room(roomId).thread.at(-1)?.text).toBe('meanwhile');
  await app.chat.queue.enqueue({ roomId, text: 'back' });
  await expect.poll(() => timesStored('back')).toBe(1);
});

test('connections that fall silent are given up, so that calls get an answer and then work again', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const quiet = await direct.addInstance({ DATABASE_URL: relay.url }, { timedJobs: [] });
  const call = () => refusalOf(new Client(quiet, mina.accessToken).api.account.me.query());
  expect(await Promise.all([call(), call()])).toEqual(['accepted', 'accepted']);

  relay.fallSilent();
  const hanging = call();
  vi.advanceTimersByTime(MINUTE / 4);
  expect(await hanging).toBe('SERVICE_UNAVAILABLE server_unavailable');
  expect(await call()).toBe('accepted');
  relay.goAway();
});

test('a socket closes though the process that ended its sign-in could tell nobody', async () => {
  const [hana] = await createCompany(direct, 'Daon', ['Hana']);
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const other = await direct.addInstance({}, { timedJobs: [] });
  const [ended, standing] = [await hana.connect(other), await jun.connect(other)];

  vi.spyOn(direct.context.publisher, 'disconnect').mockResolvedValueOnce();
  await new Client(direct, hana.accessToken).post('/auth/logout');
  vi.advanceTimersByTime(MINUTE / 2);
  expect(await ended.closed).toBe(4401);
  await standing.flush();
});

test('a timed job runs in one process at a time, and one that fails leaves it to the next', async () => {
  const runs = [];
  const runIn = ({ context }, name, meanwhile = async () => {}) =>
    runJob(context, { name: 'shared', everyMs: MINUTE, run: () => meanwhile(runs.push(name)) });

  const failing = runIn(direct, 'first', () => runIn(server, 'during').then(() => Promise.reject(new Error('Failed'))));
  await expect(failing).rejects.toThrow('Failed');
  await runIn(server, 'after');
  expect(runs).toEqual(['first', 'after']);
});
