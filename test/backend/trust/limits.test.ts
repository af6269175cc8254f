import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createCompany, createRoom, signIn } from '../../support/accounts';
import { Client, refusalOf } from '../../support/client';
import { countStoredFiles, postFile, upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const KB = 1024;
const server = await suiteServer({ COMPANY_STORAGE_GB: String((100 * KB) / KB ** 3) });
const [mina, jun] = await createCompany(server, 'Hanul', ['Mina', 'Jun']);
const { id: roomId } = await createRoom(mina, [jun]);
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));

test('an office of 200 behind one address signs in and connects at once, a quarter of them after a typo', async () => {
  await server.context.db.execute(sql`
    insert into users (email, display_name, password_hash, company_id, language, created_at)
    select 'desk' || desk || '@test.example', 'Desk ' || desk, password_hash, company_id, language, created_at
    from users, generate_series(0, 199) desk where id = ${mina.id}`);

  const ids = await times(200, async (desk) => {
    const email = `desk${desk}@test.example`;
    if (desk % 4 === 0)
      expect((await new Client(server).post('/auth/login', { email, password: 'typo' })).status).toBe(401);
    const member = await signIn(server, { email, password: mina.password });
    (await member.connect()).socket.close();
    return member.id;
  });
  expect(new Set(ids).size).toBe(200);
}, 180_000);

test('wrong passwords from one IPv6 network count together, whichever of its addresses they come from', async () => {
  const proxy = new Client(await server.addInstance({ TRUSTED_PROXIES: '127.0.0.1' }));
  const logIn = async (password, from) =>
    (await proxy.post('/auth/login', { email: jun.email, password }, { 'x-forwarded-for': from })).status;
  await times(10, (count) => logIn('wrong', `2001:db8::${count}`));
  expect(await logIn(jun.password, '2001:db8:0:0:1:2:3:4')).toBe(429);
  expect(await logIn(jun.password, '2001:db8:0:1::1')).toBe(200);
});

test('guessers on many networks use up an account’s tries, and its owner still gets in', async () => {
  // Two misses for each network, and twenty for the account.
  const proxy = await server.addInstance({ TRUSTED_PROXIES: '127.0.0.1', RATE_LIMIT_SCALE: '0.2' });
  const [{ email, password, accessToken, api }] = await createCompany(server, 'Daon', ['Yuna']);
  const post = async (path, json, from, token) =>
    (await new Client(proxy, token).post(path, json, { 'x-forwarded-for': from })).status;
  const logIn = (password, from) => post('/auth/login', { email, password }, from);
  const [office, hotel, train] = ['198.51.100.1', '198.51.100.2', '198.51.100.3'];

  expect(await logIn(password, office)).toBe(200);
  await times(20, (network) => logIn('wrong', `203.0.113.${network}`));
  expect(await logIn(password, hotel)).toBe(429);
  expect(await logIn('typo', office), 'as for an address with no account').toBe(429);
  expect(await logIn(password, office)).toBe(200);

  const change = { json: { password, newPassword: 'a newer one' } };
  expect(await post('/api/trpc/account.changePassword', change, train, accessToken)).toBe(200);

  await api.account.requestCode.mutate({ email, purpose: 'resetPassword' });
  const reset = { json: { email, password, code: server.mail.latestCode(email) } };
  await post('/api/trpc/account.resetPassword', reset, hotel);
  expect(await logIn(password, hotel)).toBe(200);
  expect(await logIn(password, '203.0.113.99')).toBe(429);
});

test('a company’s files are held to its storage, which deleting frees; it can still export, and others upload', async () => {
  const [yuna] = await createCompany(server, 'Daon', ['Yuna']);
  const post = (member) => postFile(member, 'scan.pdf', Buffer.alloc(50 * KB));
  const sent = await (await mina.connect()).say(roomId, '', { attachmentId: (await post(mina)).body.id });
  await upload(jun, 'rest.pdf', Buffer.alloc(50 * KB));

  expect(await post(jun)).toMatchObject({ status: 413, body: { error: 'company_storage_full' } });
  expect(await countStoredFiles(server)).toBe(2);
  const together = await times(5, () => post(yuna));
  expect(together.filter(({ status }) => status === 200).length).toBeLessThanOrEqual(2);

  await mina.api.messages.delete.mutate({ id: sent.id });
  expect((await post(jun)).status).toBe(200);
  expect(await refusalOf(jun.api.contacts.exportFile.mutate({ format: 'csv' }))).toBe('accepted');
  const [ara] = await createCompany(server, 'Saebom', ['Ara']);
  expect((await post(ara)).status).toBe(200);
});

const strict = await server.addInstance({ RATE_LIMIT_SCALE: '0.01' });
const isTaken = async (reply) => (await reply).body.error ?? 'accepted';
const isAnswered = async (call) => (await refusalOf(call)).replace('TOO_MANY_REQUESTS ', '');

test.each([
  ['calls', 60, ({ api }) => isAnswered(api.account.me.query())],
  ['look-ups', 2, ({ api }) => isAnswered(api.people.findByEmail.query({ email: jun.email }))],
  ['link look-ups', 4, ({ api }) => isAnswered(api.contacts.linkableProfile.query({ email: jun.email }))],
  ['invitations', 10, ({ api }) => isAnswered(api.company.invite.mutate({ emails: ['new@test.example'] }))],
  ['new rooms', 3, (member) => isAnswered(createRoom(member, [jun]))],
  ['uploads', 6, (member) => isTaken(postFile(member, 'notes.txt', 'Notes'))],
  ['QR codes', 20, (member) => isTaken(member.post('/qr'))],
  [
    'sockets',
    1,
    (member) =>
      member.connect().then(
        () => 'accepted',
        ({ message }) => message.endsWith('429') && 'rate_limited',
      ),
  ],
])('at a hundredth of the limits, %s are refused past %i', async (_what, allowed, act) => {
  const [{ accessToken }] = await createCompany(server, 'Daon', ['Yuna']);
  const outcomes = await times(allowed + 1, () => act(new Client(strict, accessToken)));
  expect(outcomes.sort()).toEqual([...Array(allowed).fill('accepted'), 'rate_limited']);
});

test('sends past the limit are refused for now, and a frame past the size closes its socket', async () => {
  const line = await jun.connect(strict);
  const answers = await times(7, () => line.say(roomId, 'Hi'));
  expect(answers.filter(({ type }) => type !== 'message.ack')).toMatchObject([
    { reason: 'rate_limited', final: false },
  ]);

  line.socket.send('x'.repeat(256 * KB + 1));
  expect(await line.closed).toBe(1009);
});

test('a client that stops reading is dropped, while the same person’s other device gets everything', async () => {
  const [stalled, reading] = [await mina.connect(), await mina.connect()];
  const megabytes = 48;
  stalled.socket.pause();
  for (let count = 0; count < megabytes; count++) {
    server.context.publisher.deliverHere([
      { userIds: [mina.id], event: { type: 'error', error: 'x'.repeat(KB * KB) } },
    ]);
    await reading.flush();
  }

  stalled.socket.resume();
  expect(await stalled.closed).toBe(1006);
  expect(stalled.events.length).toBeLessThan(megabytes);
  expect(reading.received('error').length).toBe(megabytes);
});
