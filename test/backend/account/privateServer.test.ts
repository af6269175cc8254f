import { expect, test } from 'vitest';
import { COMPANY_DETAILS, newAddress, signIn } from '../../support/accounts';
import { Client, refusalOf } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const FOUNDER = 'mina@hanul.example';
const password = 'a long password';

const server = await suiteServer({ FOUNDER_EMAILS: 'Mina@Hanul.example, yuna@daon.example' });
const { api } = new Client(server);
const askForCode = (email) => api.account.requestCode.mutate({ email, purpose: 'signUp' });
const createAccount = (email) =>
  api.account.create.mutate({ email, password, displayName: 'Someone', code: server.mail.latestCode(email) });

test('a stranger gets no code, even on an empty server, and only the mail says why', async () => {
  const email = newAddress();
  await askForCode(email);
  expect(server.mail.mailTo(email)).toMatchObject([{ subject: expect.stringContaining('need an invitation') }]);
});

test('a founder creates the company, and whoever they invite can only join it, while the invitation stands', async () => {
  await askForCode(FOUNDER);
  const founding = await createAccount(FOUNDER);
  const company = await api.company.create.mutate({ ...COMPANY_DETAILS, ...founding, name: 'Hanul Tax' });
  const admin = await signIn(server, { email: FOUNDER, password });
  const [invited, withdrawn] = [newAddress(), newAddress()];
  await admin.api.company.invite.mutate({ emails: [invited, withdrawn] });
  await Promise.all([invited, withdrawn].map(askForCode));

  await admin.api.company.revokeInvitation.mutate({ email: withdrawn });
  expect(await refusalOf(createAccount(withdrawn))).toBe('FORBIDDEN not_invited');

  const setup = await createAccount(invited);
  expect((await api.company.setupOptions.query(setup)).canCreate).toBe(false);
  const own = { ...COMPANY_DETAILS, ...setup, name: 'My own' };
  expect(await refusalOf(api.company.create.mutate(own))).toBe('FORBIDDEN founders_only');
  expect((await api.company.join.mutate({ ...setup, companyId: company.id })).name).toBe('Hanul Tax');
});
