import { ADMINS, CALLER, CALLERS_COMPANY, HANUL, MEMBERS, OWNER } from '../roles';

const person = { type: 'person', name: 'Ara Moon' };
const toldTo = (audience) => ({ hears: { 'contacts.changed': audience } });

const PRIVATE = { allowed: OWNER, ...toldTo(OWNER) };
const SHARED = { allowed: ['owner', 'admin'], forbidden: HANUL, ...toldTo(HANUL) };

const changesTo = (of, contactIn, access) =>
  Object.entries({
    'contacts.update': ({ id, version }) => ({ id, version, memo: 'Changed' }),
    'contacts.delete': ({ id }) => ({ ids: [id] }),
    'contacts.restore': ({ id }) => ({ ids: [id] }),
  }).map(([name, inputFor]) => ({ name, of, input: (world) => inputFor(contactIn(world)), ...access }));

const changesToGroup = (of, groupIn, access) =>
  Object.entries({
    'contactGroups.rename': (id) => ({ id, name: 'Renamed' }),
    'contactGroups.delete': (id) => ({ id }),
    'contactGroups.add': (groupId, ids) => ({ groupId, ids }),
    'contactGroups.remove': (groupId, ids) => ({ groupId, ids }),
  }).map(([name, inputFor]) => ({
    name,
    of,
    input: (world) => inputFor(groupIn(world).id, [world.sharedContact.id]),
    ...access,
  }));

export const rows = [
  { name: 'contacts.list', allowed: MEMBERS },
  { name: 'contacts.sync', input: () => ({ digests: [] }), allowed: MEMBERS },
  { name: 'contacts.linkableProfile', input: ({ owner }) => ({ email: owner.email }), allowed: MEMBERS },
  {
    name: 'contacts.create',
    of: 'a linked contact',
    input: ({ owner }) => ({ ...person, email: owner.email, linkEnabled: true }),
    allowed: MEMBERS,
    ...toldTo(CALLER),
  },
  {
    name: 'contacts.create',
    of: 'a shared contact',
    input: () => ({ ...person, shared: true }),
    allowed: MEMBERS,
    ...toldTo(CALLERS_COMPANY),
  },
  {
    name: 'contacts.create',
    of: 'a contact in a personal group',
    input: ({ personalGroup }) => ({ ...person, groupIds: [personalGroup.id] }),
    ...PRIVATE,
  },
  {
    name: 'contacts.createMany',
    input: ({ privateContact }) => ({ contacts: [{ ...privateContact, ...person }] }),
    allowed: MEMBERS,
    ...toldTo(CALLER),
  },

  ...changesTo('a private contact', ({ privateContact }) => privateContact, PRIVATE),
  ...changesTo('a shared contact', ({ sharedContact }) => sharedContact, SHARED),
  {
    name: 'contacts.share',
    input: ({ privateContact }) => ({ ids: [privateContact.id], shared: true }),
    allowed: OWNER,
    ...toldTo(HANUL),
  },
  {
    name: 'contacts.share',
    of: 'a contact that is taken back',
    input: ({ sharedContact }) => ({ ids: [sharedContact.id], shared: false }),
    ...SHARED,
    allowed: OWNER,
  },

  { name: 'contacts.previewFile', input: ({ contactFile }) => ({ attachmentId: contactFile.id }), allowed: OWNER },
  { name: 'contacts.importFile', input: ({ contactFile }) => ({ attachmentId: contactFile.id }), ...PRIVATE },
  { name: 'contacts.exportFile', input: () => ({ format: 'vcf' }), allowed: MEMBERS },
  {
    name: 'contacts.exportFile',
    of: 'a private contact',
    input: ({ privateContact }) => ({ format: 'csv', ids: [privateContact.id] }),
    allowed: OWNER,
  },
  { name: 'contacts.recordPhoneExport', input: () => ({ count: 1 }), allowed: MEMBERS },

  { name: 'contactGroups.create', input: () => ({ name: 'Clients' }), allowed: MEMBERS, ...toldTo(CALLER) },
  {
    name: 'contactGroups.create',
    of: 'a company group',
    input: () => ({ name: 'Clients', scope: 'company' }),
    allowed: ADMINS,
    forbidden: MEMBERS,
    ...toldTo(CALLERS_COMPANY),
  },
  ...changesToGroup('a personal group', ({ personalGroup }) => personalGroup, PRIVATE),
  ...changesToGroup('a company group', ({ companyGroup }) => companyGroup, { ...SHARED, allowed: ['admin'] }),
];
