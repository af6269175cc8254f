import { expect, test } from 'vitest';
import { nameDevice } from '@/backend/services/account/deviceNames';
import { isSameNetwork } from '@/backend/services/account/networks';
import { createCompany, signIn } from '../../support/accounts';
import { Client, until } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const CHROME =
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36';
const EXPIRED = { status: 410, body: { error: 'qr_expired' } };

const server = await suiteServer();
const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
const browser = new Client(server);

async function showCode() {
  const { id, webNonce } = (await browser.post('/qr', {}, { 'user-agent': CHROME })).body;
  return { path: `/qr/${id}`, webNonce, redeem: (extra) => browser.post(`/qr/${id}/redeem`, { webNonce, ...extra }) };
}

test('an approved code signs its browser in once, and the owner is told by mail', async () => {
  const { path, webNonce, redeem } = await showCode();
  expect((await redeem()).status).toBe(202);

  const asked = await mina.request(path);
  expect(asked.body).toMatchObject({ browser: 'Chrome', system: 'Windows', sameNetwork: true, state: 'pending' });
  expect(String(asked.bytes)).not.toContain(webNonce);
  await mina.post(`${path}/approve`, { deviceId: 'phone-1', lat: 37.5, lng: 127 });
  expect((await redeem({ webNonce: 'a guess' })).status).toBe(404);

  const replies = await Promise.all([redeem(), redeem(), redeem()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
  const { body } = replies.find(({ status }) => status === 200);
  expect(body).toMatchObject({ lowerTrust: false, user: { id: mina.id, deviceId: 'phone-1' } });
  const [own] = await new Client(server, body.accessToken).api.account.devices.query();
  expect(own).toMatchObject({ current: true, browser: 'Chrome', method: 'qr' });

  expect(await jun.request(path)).toMatchObject(EXPIRED);
  expect(await jun.post(`${path}/approve`)).toMatchObject(EXPIRED);
  const mail = await until('the mail', () => server.mail.mailTo(mina.email).find(({ subject }) => /QR/.test(subject)));
  expect(mail.text).toContain('Chrome, Windows');
});

test('without a device id the sign-in has lower trust, and a browser gets its refresh token as a cookie', async () => {
  const { path, redeem } = await showCode();
  await mina.post(`${path}/approve`);
  const { body, headers } = await redeem({ cookie: true });
  expect(body.lowerTrust).toBe(true);
  expect(body).not.toHaveProperty('refreshToken');
  expect(headers.get('set-cookie')).toMatch(/^madang_refresh=.*HttpOnly/);
});

test('a rejected code stays rejected', async () => {
  const { path, redeem } = await showCode();
  await mina.post(`${path}/reject`);
  expect(await mina.post(`${path}/approve`)).toMatchObject(EXPIRED);
  expect((await redeem()).status).toBe(403);
});

test('after 120 seconds a code cannot be read, approved or redeemed, though it was read or approved in time', async () => {
  const [read, approved] = [await showCode(), await showCode()];
  server.advanceClock(60_000);
  expect((await mina.request(read.path)).body.ageSeconds).toBeGreaterThanOrEqual(60);
  expect((await mina.post(`${approved.path}/approve`)).status).toBe(200);

  server.advanceClock(60_000);
  expect(await mina.request(read.path)).toMatchObject(EXPIRED);
  expect(await mina.post(`${read.path}/approve`)).toMatchObject(EXPIRED);
  expect(await read.redeem()).toMatchObject(EXPIRED);
  server.advanceClock(10_000);
  expect(await approved.redeem()).toMatchObject(EXPIRED);
});

test('an approval dies with the sign-in that gave it', async () => {
  const { path, redeem } = await showCode();
  const stolenPhone = await signIn(server, jun);
  await stolenPhone.post(`${path}/approve`);
  await stolenPhone.post('/auth/logout');
  expect(await redeem()).toMatchObject(EXPIRED);
});

test('strangers, foreign codes and impossible coordinates are refused, and leave the code open', async () => {
  const { path, redeem } = await showCode();
  expect((await browser.request(path)).status).toBe(401);
  expect((await browser.post(`${path}/approve`)).status).toBe(401);
  expect((await browser.post(`${path}/reject`)).status).toBe(401);
  expect((await mina.post(`${path}/approve`, { lat: 91, lng: 0 })).status).toBe(400);
  for (const id of ['not-ours', crypto.randomUUID()]) {
    expect(await mina.request(`/qr/${id}`)).toMatchObject({ status: 404, body: { error: 'qr_unknown' } });
  }
  expect((await redeem()).status).toBe(202);
});

test.each([
  ['203.0.113.5', '::ffff:203.0.113.5', true],
  ['203.0.113.5', '203.0.113.6', false],
  ['192.168.0.5', '192.168.0.77', true],
  ['2001:db8:1:2::1', '2001:db8:1:2:aa::9', true],
  ['2001:db8:1:2::1', '2001:db8:1:3::1', false],
  ['', '', false],
])('%s and %s on one network: %s', (first, second, expected) => {
  expect(isSameNetwork(first, second)).toBe(expected);
});

test('a browser cannot put words of its own into the question on the phone', () => {
  expect(nameDevice('IT support says approve this/1.0 ').browser).toBeNull();
  expect(nameDevice('okhttp/4.12.0')).toEqual({ browser: 'Madang', system: 'Android' });
});
