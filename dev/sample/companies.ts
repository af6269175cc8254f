import { logIn } from '@/backend/services/account/login';
import { updateProfile } from '@/backend/services/account/profile';
import { createAccount, requestCode } from '@/backend/services/account/registration';
import { authenticate, logOut } from '@/backend/services/account/signIns';
import { invite } from '@/backend/services/company/invitations';
import { createCompany, joinCompany } from '@/backend/services/company/setup';
import type { Caller, ServiceContext } from '@/backend/services/context';
import type { MailServer } from '../standIns/mailServer';

export const PASSWORD = 'open-courtyard';
const CALLER: Caller = { ip: '127.0.0.1', userAgent: 'Sample data' };

/** All invented. */
export const PEOPLE = {
  mina: { email: 'mina@hanul.example', displayName: 'Mina Kim', title: 'Senior accountant', phone: '010-5550-0111' },
  jun: { email: 'jun@hanul.example', displayName: 'Jun Park', title: 'Auditor', phone: '010-5550-0112' },
  hana: { email: 'hana@hanul.example', displayName: 'Hana Seo', title: 'Tax associate', phone: '010-5550-0113' },
  daeho: { email: 'daeho@hanul.example', displayName: '임대호', title: '사무장', phone: '010-5550-0114' },
  yuna: { email: 'yuna@daon.example', displayName: 'Yuna Kang', title: 'Managing director', phone: '010-5550-0121' },
  sora: { email: 'sora@daon.example', displayName: 'Sora Yoon', title: 'Finance lead', phone: '010-5550-0122' },
  theo: { email: 'theo@daon.example', displayName: 'Theo Brandt', title: 'Export buyer', phone: '010-5550-0123' },
  ara: { email: 'ara@saebom.example', displayName: 'Ara Moon', title: null, phone: null },
};

export type Nickname = keyof typeof PEOPLE;

const COMPANIES: { name: string; businessNumber: string; admin: Nickname; members: Nickname[] }[] = [
  { name: 'Hanul Tax', businessNumber: '2148800001', admin: 'mina', members: ['jun', 'hana', 'daeho'] },
  { name: 'Daon Foods', businessNumber: '1234567890', admin: 'yuna', members: ['sora', 'theo'] },
  { name: 'Saebom Studio', businessNumber: '1058700002', admin: 'ara', members: [] },
];

/** The sample person as the services know a signed-in member. It leaves no sign-in behind. */
export async function actAs(context: ServiceContext, nickname: Nickname) {
  const { accessToken } = await logIn(context, CALLER, { email: PEOPLE[nickname].email, password: PASSWORD });
  const actor = await authenticate(context, accessToken);
  await logOut(context, { accessToken });
  return actor;
}

export async function addCompanies(context: ServiceContext, mailServer: MailServer) {
  async function signUp(nickname: Nickname) {
    const { email, displayName } = PEOPLE[nickname];
    await requestCode(context, CALLER, { email, purpose: 'signUp', language: 'en' });
    const code = mailServer.latestCode(email) ?? '';
    return (await createAccount(context, { email, code, displayName, password: PASSWORD, language: 'en' })).setupToken;
  }

  for (const { admin, members, ...details } of COMPANIES) {
    const company = await createCompany(context, await signUp(admin), {
      ...details,
      region: 'KR',
      timeZone: 'Asia/Seoul',
    });
    for (const member of members) {
      await invite(context, await actAs(context, admin), [PEOPLE[member].email]);
      await joinCompany(context, await signUp(member), company.id);
    }
    for (const nickname of [admin, ...members]) {
      const { title, phone } = PEOPLE[nickname];
      await updateProfile(context, await actAs(context, nickname), { title, phone });
    }
  }
}

export function describeLogins() {
  const lines = COMPANIES.map(({ name, admin, members }) => {
    const others = members.map((member) => PEOPLE[member].email).join(', ') || 'an account with nothing in it';
    return `  ${name.padEnd(14)} ${PEOPLE[admin].email} (admin), ${others}`;
  });
  return [`Test logins, all with the password ${PASSWORD}`, ...lines].join('\n');
}
