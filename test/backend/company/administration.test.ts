import { expect, test } from 'vitest';
import { COMPANY_DETAILS, createCompany, createRoom, newAddress, signIn, signUp } from '../../support/accounts';
import { Client, refusalOf } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();
const newCompany = () => createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
const [yuna] = await createCompany(server, 'Daon Foods', ['Yuna Kang']);

test('members are refused every admin call, and another company’s admin finds nobody', async () => {
  const [mina, jun] = await newCompany();
  const aboutMina = ({ api }) => [
    api.company.setRole.mutate({ userId: mina.id, role: 'member' }),
    api.company.deactivate.mutate({ userId: mina.id }),
    api.company.reactivate.mutate({ userId: mina.id }),
  ];
  const { company } = jun.api;
  const calls = [
    ...aboutMina(jun),
    company.profile.query(),
    company.members.query(),
    company.log.query({}),
    company.update.mutate({ ...COMPANY_DETAILS, name: 'Mine' }),
    company.setExternalChat.mutate({ enabled: false }),
    company.revokeInvitation.mutate({ email: newAddress() }),
    company.delete.mutate({ password: jun.password }),
  ];
  expect(new Set(await Promise.all(calls.map(refusalOf)))).toEqual(new Set(['FORBIDDEN admins_only']));
  expect(new Set(await Promise.all(aboutMina(yuna).map(refusalOf)))).toEqual(new Set(['NOT_FOUND not_found']));
});

test('the last admin can neither step down, be deactivated nor delete their account', async () => {
  const [mina] = await newCompany();
  const calls = [
    mina.api.company.setRole.mutate({ userId: mina.id, role: 'member' }),
    mina.api.company.deactivate.mutate({ userId: mina.id }),
    mina.api.account.delete.mutate({ password: mina.password }),
  ];
  expect(new Set(await Promise.all(calls.map(refusalOf)))).toEqual(new Set(['FORBIDDEN last_admin']));
});

test.each([
  ['step down', (self) => self.api.company.setRole.mutate({ userId: self.id, role: 'member' })],
  ['demote each other', (self, other) => self.api.company.setRole.mutate({ userId: other.id, role: 'member' })],
  ['deactivate each other', (self, other) => self.api.company.deactivate.mutate({ userId: other.id })],
])('when two admins %s at once, one stays an admin', async (_what, act) => {
  const [mina, jun] = await newCompany();
  await mina.api.company.setRole.mutate({ userId: jun.id, role: 'admin' });
  const countAccepted = async (calls) =>
    (await Promise.all(calls.map(refusalOf))).filter((outcome) => outcome === 'accepted').length;

  expect(await countAccepted([act(mina, jun), act(jun, mina)])).toBe(1);
  expect(await countAccepted([mina, jun].map(({ api }) => api.company.members.query()))).toBe(1);
});

test('deactivation ends access at once and keeps the messages, and reactivation lets the member back in', async () => {
  const [mina, jun] = await newCompany();
  const room = await createRoom(jun, [mina]);
  const line = await jun.connect(await server.addInstance());
  await line.say(room.id, 'My last word');

  for (const successorId of [jun.id, yuna.id, crypto.randomUUID()]) {
    const refusal = await refusalOf(mina.api.company.deactivate.mutate({ userId: jun.id, successorId }));
    expect(refusal).toBe('BAD_REQUEST invalid_successor');
  }
  expect((await jun.api.account.me.query()).id).toBe(jun.id);
  await mina.api.company.deactivate.mutate({ userId: jun.id, successorId: mina.id });

  expect(await line.closed).toBe(4401);
  const login = await new Client(server).post('/auth/login', { email: jun.email, password: jun.password });
  expect(login).toMatchObject({ status: 403, body: { error: 'deactivated' } });
  expect((await mina.api.messages.list.query({ roomId: room.id })).items.at(-1).text).toBe('My last word');
  expect((await mina.api.company.members.query()).items).toMatchObject([
    { id: jun.id, active: false },
    { active: true },
  ]);

  await mina.api.company.reactivate.mutate({ userId: jun.id });
  expect(await refusalOf(jun.api.account.me.query())).toBe('UNAUTHORIZED unauthorized');
  expect((await signIn(server, jun)).user.companyName).toBe('Hanul Tax');
});

test('the members are sent again after any change that their list shows, and only then', async () => {
  const [mina, jun] = await newCompany();
  const { company } = mina.api;
  let { digest } = await company.members.query();
  expect(await refusalOf(jun.api.company.members.query({ digest }))).toBe('FORBIDDEN admins_only');

  for (const [change, shown] of [
    [() => jun.api.account.updateProfile.mutate({ title: 'Partner' }), { title: 'Partner' }],
    [() => company.setRole.mutate({ userId: jun.id, role: 'admin' }), { role: 'admin' }],
    [() => company.update.mutate({ ...COMPANY_DETAILS, name: 'Hanul Law' }), { companyName: 'Hanul Law' }],
    [() => company.deactivate.mutate({ userId: jun.id }), { active: false }],
  ]) {
    expect(await company.members.query({ digest })).toEqual({ digest, items: null });
    await change();
    const reply = await company.members.query({ digest });
    expect(reply.items[0]).toMatchObject({ id: jun.id, ...shown });
    digest = reply.digest;
  }
});

test('a revoked invitation cannot be used', async () => {
  const [mina] = await newCompany();
  const { email, setupToken } = await signUp(server, 'Hana Seo');
  await mina.api.company.invite.mutate({ emails: [email] });
  expect(await refusalOf(yuna.api.company.revokeInvitation.mutate({ email }))).toBe('NOT_FOUND invitation_gone');
  await mina.api.company.revokeInvitation.mutate({ email });

  const joining = new Client(server).api.company.join.mutate({ setupToken, companyId: mina.user.companyId });
  expect(await refusalOf(joining)).toBe('NOT_FOUND not_invited');
});

test('the log holds the acts of one company that took effect, the latest first, a page at a time', async () => {
  const [mina, jun] = await newCompany();
  const { company } = mina.api;
  for (let turn = 0; turn < 50; turn++) await company.setExternalChat.mutate({ enabled: turn % 2 === 1 });
  await company.update.mutate({ ...COMPANY_DETAILS, name: 'Hanul Partners' });
  await refusalOf(company.update.mutate({ ...COMPANY_DETAILS, name: 'Nowhere', region: 'ZZ' }));
  await company.setRole.mutate({ userId: jun.id, role: 'admin' });
  expect(await jun.api.account.me.query()).toMatchObject({ companyName: 'Hanul Partners', role: 'admin' });

  const first = await company.log.query({});
  expect(first.items.slice(0, 3)).toMatchObject([
    { kind: 'madeAdmin', actorName: 'Mina Kim', personName: 'Jun Park' },
    { kind: 'companyEdited' },
    { kind: 'externalChatOn' },
  ]);
  expect(await company.log.query({ cursor: first.nextCursor })).toMatchObject({
    items: [{ kind: 'externalChatOn' }, { kind: 'externalChatOff' }, { kind: 'invited', emails: [jun.email] }],
    nextCursor: null,
  });
  expect((await yuna.api.company.log.query({})).items).toEqual([]);
});
