import { COMPANY_DETAILS, newAddress } from '../../../support/accounts';
import { ADMINS, ANYONE, AT_MEETING, CALLERS_COMPANY, except, IN_GROUP, MEMBERS } from '../roles';

const details = { ...COMPANY_DETAILS, name: 'Saebom' };
const PLAIN_MEMBERS = except(MEMBERS, ADMINS);
const FOR_EACH_ADMIN = { allowed: ADMINS, forbidden: PLAIN_MEMBERS };
const FOR_HANULS_ADMIN = { allowed: ['admin'], forbidden: PLAIN_MEMBERS };
const OWNERS_PARTNERS = except(IN_GROUP, ['owner']);

const SETUP_INPUTS = {
  'company.setupOptions': () => ({}),
  'company.create': () => details,
  'company.join': ({ admin }) => ({ companyId: admin.user.companyId }),
};

export const rows = [
  ...Object.entries(SETUP_INPUTS).map(([name, inputIn]) => ({
    name,
    of: 'an access token passed off as a setup token',
    input: (world, caller) => ({ ...inputIn(world), setupToken: caller.accessToken ?? '' }),
    others: 'UNAUTHORIZED',
  })),
  ...['company.create', 'company.join'].map((name) => ({
    name,
    input: (world) => ({ ...SETUP_INPUTS[name](world), setupToken: world.newcomer.setupToken }),
    allowed: ANYONE,
  })),
  {
    name: 'company.join',
    of: 'a company that sent no invitation',
    input: ({ newcomer, stranger }) => ({ setupToken: newcomer.setupToken, companyId: stranger.user.companyId }),
    needsSignIn: false,
  },

  { name: 'company.profile', ...FOR_EACH_ADMIN },
  { name: 'company.members', ...FOR_EACH_ADMIN },
  { name: 'company.invitations', ...FOR_EACH_ADMIN },
  { name: 'company.log', input: () => ({}), ...FOR_EACH_ADMIN },
  { name: 'company.invite', input: () => ({ emails: [newAddress()] }), ...FOR_EACH_ADMIN },
  { name: 'company.update', input: () => details, ...FOR_EACH_ADMIN, hears: { stale: CALLERS_COMPANY } },
  {
    name: 'company.setExternalChat',
    input: () => ({ enabled: false }),
    ...FOR_EACH_ADMIN,
    hears: { stale: CALLERS_COMPANY, 'contact.updated': ['outsider'] },
  },
  { name: 'company.delete', input: (_, caller) => ({ password: caller.password }), forbidden: MEMBERS },

  { name: 'company.revokeInvitation', input: ({ newcomer }) => ({ email: newcomer.email }), ...FOR_HANULS_ADMIN },
  {
    name: 'company.setRole',
    input: ({ owner }) => ({ userId: owner.id, role: 'admin' }),
    ...FOR_HANULS_ADMIN,
    hears: { 'person.updated': IN_GROUP },
  },
  {
    name: 'company.deactivate',
    input: ({ owner }) => ({ userId: owner.id }),
    ...FOR_HANULS_ADMIN,
    hears: {
      closed: ['owner'],
      'message.new': OWNERS_PARTNERS,
      'room.updated': OWNERS_PARTNERS,
      'person.updated': OWNERS_PARTNERS,
      'contact.updated': ['outsider'],
    },
    hearsAtMost: { 'calendar.changed': AT_MEETING },
  },
  {
    name: 'company.reactivate',
    input: ({ former }) => ({ userId: former.id }),
    ...FOR_HANULS_ADMIN,
    hears: { 'person.updated': IN_GROUP },
  },
];
