import { newAddress } from '../../../support/accounts';
import { ADMINS, ANYONE, AT_MEETING, CALLER, CALLERS_PARTNERS, except, MEMBERS, OWNER } from '../roles';

const password = 'another password';
// The outsider keeps a contact that is linked to the owner.
const LINKED_TO_CALLER = (role) => (role === 'owner' ? ['outsider'] : []);
const PROFILE_CHANGED = { 'person.updated': CALLERS_PARTNERS, 'contact.updated': LINKED_TO_CALLER };

export const rows = [
  { name: 'account.requestCode', input: ({ owner }) => ({ email: owner.email, purpose: 'signUp' }), allowed: ANYONE },
  {
    name: 'account.create',
    input: ({ signUpCode }) => ({ ...signUpCode, password, displayName: 'New' }),
    allowed: ANYONE,
  },
  {
    name: 'account.resetPassword',
    input: ({ resetCode }) => ({ ...resetCode, password }),
    allowed: ANYONE,
    hears: { closed: OWNER },
  },

  { name: 'account.me', allowed: MEMBERS },
  { name: 'account.devices', allowed: MEMBERS },
  { name: 'account.signOutDevice', input: ({ otherDevice }) => ({ id: otherDevice.id }), allowed: OWNER },
  { name: 'account.updateProfile', input: () => ({ title: 'Partner' }), allowed: MEMBERS, hears: PROFILE_CHANGED },
  {
    name: 'account.setPhoto',
    input: ({ photo }) => ({ attachmentId: photo.id }),
    allowed: except(MEMBERS, ['stranger']),
    hears: { 'person.updated': CALLERS_PARTNERS },
  },
  {
    name: 'account.changePassword',
    input: (_, caller) => ({ password: caller.password, newPassword: password }),
    allowed: MEMBERS,
  },
  {
    name: 'account.requestEmailChange',
    input: (_, caller) => ({ email: newAddress(), password: caller.password }),
    allowed: MEMBERS,
  },
  {
    name: 'account.changeEmail',
    input: ({ changeCode }, caller) => ({ ...changeCode, password: caller.password }),
    allowed: MEMBERS,
    hears: PROFILE_CHANGED,
  },
  {
    name: 'account.delete',
    input: (_, caller) => ({ password: caller.password }),
    allowed: except(MEMBERS, ADMINS),
    forbidden: ADMINS,
    hears: { closed: CALLER, 'contact.updated': LINKED_TO_CALLER },
    hearsAtMost: {
      'message.new': CALLERS_PARTNERS,
      'room.updated': CALLERS_PARTNERS,
      'person.updated': CALLERS_PARTNERS,
      'calendar.changed': AT_MEETING,
    },
  },

  { name: 'people.colleagues', allowed: MEMBERS },
  { name: 'people.findByEmail', input: ({ owner }) => ({ email: owner.email }), allowed: MEMBERS },

  { name: 'notifications.settings', allowed: MEMBERS },
  {
    name: 'notifications.changeSettings',
    input: () => ({ showText: false }),
    allowed: MEMBERS,
    hears: { 'notifications.changed': CALLER },
  },
];
