import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '@/backend/adapters/logger';
import { createCompany, createRoom, newAddress, signUp } from '../../support/accounts';
import { Client, refusalOf } from '../../support/client';
import { postFile } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const lines = [];
const log = createLogger('trace', { write: (line) => lines.push(line) });
const server = await suiteServer({}, { log });
const { db } = server.context;

const WORDS = 'confidential';
const linesWith = (secret) => lines.filter((line) => new RegExp(`\\b${secret}\\b`).test(line));

test('no token, code, password or text is logged, whether calls succeed, are refused or fail', async () => {
  const newcomer = await signUp(server, 'Ara');
  const [mina, jun] = await createCompany(server, 'Hanul', ['Mina', 'Jun']);
  const { id: roomId } = await createRoom(mina, [jun]);
  const { email, password, accessToken, refreshToken } = mina;
  const { body: qr } = await mina.post('/qr');

  async function useEverything() {
    const line = await mina.connect();
    line.socket.send(`{"text": ${WORDS}`);
    await line.say(roomId, WORDS);
    await mina.post('/auth/login', { email, password });
    await mina.post('/auth/login', { email: password, password });
    await mina.request('/auth/login', { method: 'POST', body: `{"password": ${password}` });
    await mina.post('/auth/refresh', { refreshToken });
    await mina.request(`/ws?token=${accessToken}`);
    await mina.request(`/api/trpc/messages.search?input={"json":{"query":"${WORDS}"}}`);
    await mina.request(`/api/trpc/messages.search?input=${WORDS}`);
    await mina.post(`/qr/${qr.id}/redeem`, qr);
    await refusalOf(mina.api.company.setupOptions.query(newcomer));
    await refusalOf(mina.api.contacts.create.mutate({ type: 'person', name: WORDS }));
    return postFile(mina, `${WORDS}.txt`, WORDS);
  }

  await useEverything();
  // PostgreSQL now refuses each write, and quotes the whole row as it does.
  for (const table of ['messages', 'contacts', 'attachments', 'sign_ins'])
    await db.execute(sql.raw(`alter table ${table} add constraint broken check (false) not valid`));
  const failed = await useEverything();

  expect(linesWith('broken')).toHaveLength(5);
  expect(linesWith(failed.headers.get('x-request-id')).map((line) => JSON.parse(line))).toMatchObject([
    { err: { code: '23514' } },
    { method: 'POST', route: '/attachments', status: 500 },
  ]);
  const code = server.mail.latestCode(newcomer.email);
  const secrets = [WORDS, email, password, accessToken, refreshToken, newcomer.setupToken, qr.id, qr.webNonce];
  expect(lines.filter((line) => secrets.some((secret) => line.includes(secret)))).toEqual([]);
  expect(linesWith(`(?<!"pid":)${code}`)).toEqual([]);
});

test('a mail server’s refusal is logged without the subject that it quotes', async () => {
  let subject;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      subject = /^Subject: .*/m.exec(await readText(stream))[0];
      done(Object.assign(new Error(`Taken for spam: ${subject}`), { responseCode: 554 }));
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  onTestFinished(() => smtp.close());
  await once(listener, 'listening');

  const { api } = new Client(await server.addInstance({ SMTP_URL: `smtp://127.0.0.1:${listener.address().port}` }));
  await refusalOf(api.account.requestCode.mutate({ email: newAddress(), purpose: 'signUp' }));
  expect(subject).toMatch(/\d{6}/);
  expect(linesWith('answered 554')).toHaveLength(1);
  expect(linesWith('Subject')).toEqual([]);
});

test('an error that quotes a value that could not be read is logged without it', async () => {
  const logged = (error) => log.error({ err: error }, 'Unreadable');
  await db.execute(sql`select ${WORDS}::uuid`).catch(logged);
  await Promise.resolve(WORDS).then(JSON.parse).catch(logged);
  expect(linesWith('Unreadable')).toHaveLength(2);
  expect(linesWith(WORDS)).toEqual([]);
});
