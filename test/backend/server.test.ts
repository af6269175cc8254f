import { expect, test } from 'vitest';
import { readSettings } from '@/backend/settings';
import { createCompany } from '../support/accounts';
import { suiteServer } from '../support/suiteServer';

const server = await suiteServer();
const [mina] = await createCompany(server, 'Hanul', ['Mina']);
const postRaw = (path, body) =>
  mina.request(path, { method: 'POST', body, headers: { 'content-type': 'application/json' } });

const GOOD = {
  DATABASE_URL: 'postgres://localhost/madang',
  JWT_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'http://localhost:3000/',
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'Madang <madang@example.com>',
};

test.each(Object.keys(GOOD))('a missing or bad %s stops the start by name', (name) => {
  expect(readSettings(GOOD)).toMatchObject({ PORT: 3000, PUBLIC_URL: 'http://localhost:3000' });
  expect(() => readSettings({ ...GOOD, [name]: '' })).toThrow(`${name} is not set`);
  expect(() => readSettings({ ...GOOD, [name]: 'nonsense' })).toThrow(`${name}: must`);
});

test.each(['{"email":', '[]', 'null', '{"email":5}', ''])('the body %j gets a 400 and no stack trace', async (body) => {
  for (const path of ['/auth/login', '/api/trpc/rooms.create']) {
    const reply = await postRaw(path, body);
    expect(reply.status).toBe(400);
    expect(reply.bytes.toString()).not.toMatch(/node_modules|"stack"/);
  }
});

test('a huge body is refused', async () => {
  expect(await postRaw('/auth/login', ' '.repeat(2.1 * 2 ** 20))).toMatchObject({
    status: 413,
    body: { error: 'too_large' },
  });
});

test("another site's page can neither call nor open a socket", async () => {
  const foreign = { origin: 'http://elsewhere.example' };
  expect((await mina.post('/auth/logout', {}, foreign)).status).toBe(403);
  await expect(mina.connect(server, foreign)).rejects.toThrow('403');
  await expect(mina.connect(server, { origin: server.url })).resolves.toBeDefined();
});

test('a query can be sent by GET, with no input', async () => {
  const { body } = await mina.request('/api/trpc/rooms.list');
  expect(body.result.data.json).toEqual({ items: [], nextCursor: null });
});
