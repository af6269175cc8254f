import { ADMINS, AT_MEETING, EDITORS, except, HANUL, IN_GROUP, MEMBERS, OWNER, READERS } from '../roles';

const timeZone = 'Asia/Seoul';
const TOLD_TO_HANUL = { hears: { 'contacts.changed': HANUL } };
const FOR_HANULS_ADMIN = { allowed: ['admin'], forbidden: except(MEMBERS, ADMINS) };
const AFTER_HANDOVER = [...except(IN_GROUP, OWNER), 'colleague'];

const tiesOf = (kind, subjectIn, { readers, editors }) => [
  { name: 'clients.tieOf', of: `the ${kind}`, input: (world) => ({ kind, id: subjectIn(world).id }), allowed: readers },
  {
    name: 'clients.tie',
    of: `the ${kind}`,
    input: (world) => ({ kind, id: subjectIn(world).id, clientId: world.client.id }),
    allowed: editors,
    forbidden: kind === 'event' ? readers : [],
    ...TOLD_TO_HANUL,
  },
];

export const rows = [
  { name: 'clients.page', input: ({ client }) => ({ clientId: client.id, timeZone }), allowed: HANUL },
  ...tiesOf('room', ({ group }) => group, { readers: IN_GROUP, editors: except(IN_GROUP, ['outsider']) }),
  ...tiesOf('event', ({ meeting }) => meeting, { readers: AT_MEETING, editors: EDITORS }),
  ...tiesOf('person', ({ privateContact }) => privateContact, { readers: OWNER, editors: OWNER }),
  {
    name: 'clients.setKeeper',
    input: ({ client, editor }) => ({ clientId: client.id, userId: editor.id }),
    allowed: ['owner', 'admin'],
    forbidden: HANUL,
    ...TOLD_TO_HANUL,
  },
  { name: 'clients.previewHandover', input: ({ former }) => ({ userId: former.id }), ...FOR_HANULS_ADMIN },
  {
    name: 'company.deactivate',
    of: 'a member with a successor',
    input: ({ owner, colleague }) => ({ userId: owner.id, successorId: colleague.id }),
    ...FOR_HANULS_ADMIN,
    hears: { closed: OWNER, 'message.new': AFTER_HANDOVER, 'contact.updated': ['outsider'] },
    hearsAtMost: {
      'room.updated': [...AFTER_HANDOVER, 'owner'],
      'person.updated': IN_GROUP,
      'contacts.changed': HANUL,
      'calendar.changed': [...AT_MEETING, 'colleague'],
    },
  },

  { name: 'cards.event', input: ({ event, group }) => ({ eventId: event.id, roomId: group.id }), allowed: IN_GROUP },
  {
    name: 'cards.inviteRoom',
    input: ({ event, group }) => ({ id: event.id, roomId: group.id }),
    allowed: EDITORS,
    forbidden: READERS,
    hears: { 'calendar.changed': READERS, 'event.news': (role) => except(READERS, [role]) },
  },
  { name: 'search.everything', input: () => ({ query: 'secret', timeZone }), allowed: MEMBERS },
];
