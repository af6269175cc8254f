import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '@/constants/time';
import { freePort } from '@/dev/ports';
import { COMPANY_DETAILS, createCompany, newAddress, signIn, signUp } from '../../support/accounts';
import { Client, refusalOf } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();
const visitor = new Client(server);
const { account, company } = visitor.api;

async function mailedCode(email, purpose = 'signUp') {
  await account.requestCode.mutate({ email, purpose });
  return server.mail.latestCode(email);
}

const create = (email, code) =>
  refusalOf(account.create.mutate({ email, code, password: 'long enough', displayName: 'Ara' }));
const anotherCode = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const found = (setupToken, details) =>
  refusalOf(company.create.mutate({ ...COMPANY_DETAILS, name: 'Hanul', setupToken, ...details }));

test('a code works once, and neither it nor the password is stored readable', async () => {
  const email = newAddress();
  const code = await mailedCode(email);
  const stored = await server.context.db.execute(sql`select hash from mailed_codes where email = ${email}`);
  expect(stored.rows[0].hash).not.toContain(code);

  expect(await create(` ${email.toUpperCase()} `, code)).toBe('accepted');
  expect(await create(email, code)).toBe('BAD_REQUEST invalid_code');
  const users = await server.context.db.execute(sql`select password_hash from users where email = ${email}`);
  expect(users.rows[0].password_hash).toMatch(/^\$argon2id\$/);
});

test.each([
  [4, 'accepted'],
  [5, 'BAD_REQUEST invalid_code'],
])('after %i wrong guesses the right code is: %s', async (guesses, outcome) => {
  const email = newAddress();
  const code = await mailedCode(email);
  await Promise.all(Array.from({ length: guesses }, () => create(email, anotherCode(code))));
  expect(await create(email, code)).toBe(outcome);
});

test('a code serves one address and one purpose, for ten minutes', async () => {
  const email = newAddress();
  const code = await mailedCode(email);
  expect(await create(newAddress(), code)).toBe('BAD_REQUEST invalid_code');
  expect(await refusalOf(account.resetPassword.mutate({ email, code, password: 'long enough' }))).toBe(
    'BAD_REQUEST invalid_code',
  );
  server.advanceClock(10 * MINUTE + 1000);
  expect(await create(email, code)).toBe('BAD_REQUEST invalid_code');
});

test('replies do not tell whether an address has an account', async () => {
  const { email: known } = await signUp(server, 'Known');
  const unknown = newAddress();
  const ask = async (email, purpose) =>
    (await visitor.post('/api/trpc/account.requestCode', { json: { email, purpose } })).body;

  expect(await ask(known, 'signUp')).toEqual(await ask(unknown, 'signUp'));
  expect(server.mail.latestCode(known)).toBeUndefined();
  expect(await ask(known, 'resetPassword')).toEqual(await ask(unknown, 'resetPassword'));
  expect(server.mail.latestCode(unknown)).toBeUndefined();
});

test('one address gets five codes an hour', async () => {
  const email = newAddress();
  for (let count = 0; count < 5; count++) await mailedCode(email);
  expect(await refusalOf(mailedCode(email))).toBe('TOO_MANY_REQUESTS rate_limited');
  expect(server.mail.mailTo(email)).toHaveLength(5);
});

test('a setup token only sets up, once, within 15 minutes', async () => {
  const newcomer = await signUp(server, 'Mina');
  const { setupToken } = newcomer;
  expect(await refusalOf(new Client(server, setupToken).api.rooms.list.query())).toBe('UNAUTHORIZED unauthorized');
  server.advanceClock(16 * MINUTE);
  expect(await found(setupToken)).toBe('UNAUTHORIZED setup_expired');
  server.resetClock();

  expect((await Promise.all([found(setupToken), found(setupToken)])).sort()).toEqual([
    'UNAUTHORIZED setup_expired',
    'accepted',
  ]);
  expect((await signIn(server, newcomer)).user).toMatchObject({ role: 'admin', companyName: 'Hanul' });
});

test('a password reset ends a setup token', async () => {
  const { email, setupToken } = await signUp(server, 'Mina');
  await account.resetPassword.mutate({
    email,
    code: await mailedCode(email, 'resetPassword'),
    password: 'a newer one',
  });
  expect(await found(setupToken)).toBe('UNAUTHORIZED setup_expired');
});

test.each([
  [{ businessNumber: '123456789' }, 'invalid_business_number'],
  [{ region: 'XX' }, 'invalid_region'],
  [{ timeZone: 'Mars/Olympus' }, 'invalid_time_zone'],
  [{ name: ' ' }, 'required'],
  [{ name: 'a\0b' }, 'invalid_characters'],
])('a company with %j is refused, and the token still serves', async (details, reason) => {
  const { setupToken } = await signUp(server, 'Mina');
  expect(await found(setupToken, details)).toBe(`BAD_REQUEST ${reason}`);
  expect(await found(setupToken, { businessNumber: '123-45 67890' })).toBe('accepted');
});

test('only an admin invites, and only the invited address joins, within seven days', async () => {
  const [admin, member] = await createCompany(server, 'Hanul', ['Mina', 'Jun']);
  const { email, setupToken } = await signUp(server, 'Hana');
  const join = () => refusalOf(company.join.mutate({ setupToken, companyId: admin.user.companyId }));

  expect(await refusalOf(member.api.company.invite.mutate({ emails: [email] }))).toBe('FORBIDDEN admins_only');
  expect(await join()).toBe('NOT_FOUND not_invited');
  expect(await admin.api.company.invite.mutate({ emails: [email, email, member.email] })).toEqual({
    mailed: [email],
    unmailed: [],
    alreadyMembers: [member.email],
  });
  expect(await join()).toBe('accepted');

  const late = await signUp(server, 'Late');
  await admin.api.company.invite.mutate({ emails: [late.email] });
  server.advanceClock(7 * DAY + MINUTE);
  const { body } = await visitor.post('/auth/login', late);
  expect(await refusalOf(company.join.mutate({ ...body, companyId: admin.user.companyId }))).toBe(
    'NOT_FOUND not_invited',
  );
});

test('names stay text in an invitation', async () => {
  const [admin] = await createCompany(server, '%{link} $& Co', ['Mina\r\nBcc: spy@test.example']);
  const email = newAddress();
  await admin.api.company.invite.mutate({ emails: [email] });

  const [mail] = server.mail.mailTo(email);
  expect(mail.subject).toContain('%{link} $& Co');
  expect(mail.bcc).toBeUndefined();
  expect(server.mail.mailTo('spy@test.example')).toEqual([]);
});

test('with the mail server down, the caller is told and the invitation is kept', async () => {
  const [admin] = await createCompany(server, 'Hanul', ['Mina']);
  const mailless = await server.addInstance({ SMTP_URL: `smtp://127.0.0.1:${await freePort()}` });
  const { api } = new Client(mailless, admin.accessToken);
  const email = newAddress();

  expect(await refusalOf(api.account.requestCode.mutate({ email, purpose: 'signUp' }))).toBe(
    'SERVICE_UNAVAILABLE mail_failed',
  );
  expect(await api.company.invite.mutate({ emails: [email] })).toMatchObject({ mailed: [], unmailed: [email] });
  expect(await api.company.invitations.query()).toMatchObject([{ email }]);
});
