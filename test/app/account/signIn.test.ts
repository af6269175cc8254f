import { expect, test } from 'vitest';
import { MINUTE } from '@/constants/time';
import { CANNED_PASSWORD, CANNED_USERS, createAccountStandIn } from '@/dev/standIns/accounts';
import { createCompany, createRoom } from '../../support/accounts';
import { launchApp, newPhone } from '../../support/app';
import { Client } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();
const visitor = new Client(server);

async function setUp() {
  const [mina, jun] = await createCompany(server, 'Hanul', ['Mina', 'Jun']);
  const { id: roomId } = await createRoom(mina, [jun]);
  const phone = newPhone(server);
  const app = await launchApp(phone, mina);
  await app.settled();
  await expect.poll(() => [...phone.storage.entries.keys()].join()).toContain(roomId);
  const { refreshToken } = JSON.parse(phone.secrets.entries.get('tokens'));
  return { mina, jun, roomId, phone, app, refreshToken };
}

const refreshesBy = ({ requests }) => requests.filter((path) => path === '/auth/refresh').length;

test('calls that get a 401 together share one refresh, and all succeed', async () => {
  const { app, phone, mina } = await setUp();
  server.advanceClock(16 * MINUTE);
  const users = await Promise.all([1, 2, 3, 4].map(() => app.api.account.me.query()));
  expect(users.map(({ id }) => id)).toEqual(Array(4).fill(mina.id));
  expect(refreshesBy(phone)).toBe(1);
});

test.each([
  ['a 500', async () => Response.json({ error: 'server_error' }, { status: 500 })],
  ["a proxy's own 401 page", async () => new Response('<h1>Log in to the Wi-Fi</h1>', { status: 401 })],
  ['no network', () => Promise.reject(new TypeError('Network request failed'))],
])('a refresh that meets %s keeps the user signed in', async (_name, answer) => {
  const [mina] = await createCompany(server, 'Hanul', ['Mina']);
  const phone = newPhone(server);
  let isFailing = true;
  const fetch = (url, init) => (isFailing && url.endsWith('/auth/refresh') ? answer() : phone.fetch(url, init));
  const app = await launchApp({ ...phone, fetch }, mina);
  server.advanceClock(16 * MINUTE);

  await expect(app.api.account.me.query()).rejects.toThrow();
  isFailing = false;
  expect((await app.api.account.me.query()).id).toBe(mina.id);
});

test('a forced sign-out clears tokens and cache, and keeps unsent messages for that user alone', async () => {
  const { app, phone, mina, jun, roomId, refreshToken } = await setUp();
  phone.setOnline(false);
  await app.chat.queue.enqueue({ roomId, text: 'not lost' });
  await visitor.post('/auth/logout', { refreshToken });
  phone.setOnline(true);

  await expect.poll(() => [...phone.storage.entries.keys()]).toEqual([expect.stringContaining('/unsent/')]);
  expect([app.user(), phone.secrets.entries.size]).toEqual([null, 0]);
  app.quit();

  const borrowed = await launchApp(phone, jun);
  expect(borrowed.unsent()).toEqual([]);
  await borrowed.account.signOut();
  borrowed.quit();

  await launchApp(phone, mina);
  await expect
    .poll(async () => (await jun.api.messages.list.query({ roomId })).items)
    .toMatchObject([{ text: 'not lost' }]);
});

test('a sign-out made offline clears the device at once, and reaches the server after a restart', async () => {
  const { app, phone, roomId, refreshToken } = await setUp();
  phone.setOnline(false);
  await app.chat.queue.enqueue({ roomId, text: 'discarded' });
  await app.account.signOut();
  expect([app.user(), phone.storage.entries.size]).toEqual([null, 0]);
  app.quit();

  phone.setOnline(true);
  expect((await launchApp(phone)).user()).toBeNull();
  await expect.poll(() => phone.secrets.entries.size).toBe(0);
  expect((await visitor.post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('against the stand-in: a token is renewed by its decoded expiry, a 410 passes through, a refused refresh signs out', async () => {
  const standIn = createAccountStandIn();
  const phone = newPhone(server);
  phone.setOnline(false);
  let aheadMs = 0;
  const clock = { ...phone.clock, now: () => Date.now() + aheadMs };
  const app = await launchApp(
    { ...phone, clock, fetch: standIn.fetch },
    { ...CANNED_USERS[0], password: CANNED_PASSWORD },
  );

  standIn.refuseNext('/qr/old', 410);
  expect((await app.account.transport('/qr/old')).status).toBe(410);
  expect(refreshesBy(standIn)).toBe(0);
  aheadMs = 15 * MINUTE;
  await app.account.transport('/health');
  expect(refreshesBy(standIn)).toBe(1);

  standIn.refuseNext('/health', 401);
  standIn.refuseNext('/auth/refresh', 401);
  await expect(app.account.transport('/health')).rejects.toThrow('unauthorized');
  await expect.poll(app.user).toBeNull();
});
