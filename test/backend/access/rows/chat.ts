import { randomUUID } from 'node:crypto';
import { CALLER, except, FIRST_IN_GROUP, IN_GROUP, MEMBERS, OWNER, READERS } from '../roles';

const inGroup =
  (fieldsIn = () => ({})) =>
  (world) => ({ roomId: world.group.id, ...fieldsIn(world) });

const OTHERS_IN_GROUP = (role) => except(IN_GROUP, [role]);
const WITH_ADMIN = [...IN_GROUP, 'admin'];

/** Whoever joined after a message learns only that the room has changed. */
const changesTo = (of, messageIn, readers) => {
  const row = (name, fields, allowed, event) => ({
    name,
    of,
    input: (world) => ({ id: messageIn(world).id, ...fields }),
    allowed,
    forbidden: readers,
    hears: { [event]: readers, 'room.updated': except(IN_GROUP, readers) },
  });
  return [
    row('messages.edit', { text: 'Edited' }, OWNER, 'message.updated'),
    row('messages.react', { emoji: '👍', on: true }, readers, 'message.updated'),
    row('messages.delete', {}, OWNER, 'message.deleted'),
  ];
};

export const rows = [
  { name: 'ping', allowed: MEMBERS },
  {
    name: 'message.send',
    input: inGroup(({ earlyMessage }) => ({ clientId: randomUUID(), text: 'Hi', replyToId: earlyMessage.id })),
    allowed: IN_GROUP,
    hears: { 'message.new': IN_GROUP },
  },
  {
    name: 'message.send',
    of: 'a file that not all may read',
    input: inGroup(({ plainFile }) => ({ clientId: randomUUID(), attachmentId: plainFile.id })),
    allowed: OWNER,
    hears: { 'message.new': IN_GROUP },
  },
  {
    name: 'room.read',
    input: inGroup(),
    allowed: IN_GROUP,
    hears: { 'room.marked': CALLER, 'room.seen': OTHERS_IN_GROUP },
  },
  { name: 'room.typing', input: inGroup(), allowed: IN_GROUP, hears: { 'room.typing': OTHERS_IN_GROUP } },

  { name: 'rooms.list', allowed: MEMBERS },
  {
    name: 'rooms.catchUp',
    async input({ group, owner }) {
      const { epoch } = await owner.api.rooms.catchUp.query({ epoch: null, rooms: {}, peopleVersion: null });
      return { epoch, rooms: { [group.id]: { rev: 0, readSeq: 0 } }, peopleVersion: null };
    },
    allowed: MEMBERS,
  },
  {
    name: 'rooms.create',
    input: ({ editor, viewer, outsider }) => ({ memberIds: [editor.id, viewer.id, outsider.id], title: 'New' }),
    allowed: MEMBERS,
    hears: { 'room.updated': (role) => [role, 'editor', 'viewer', 'outsider'] },
  },
  { name: 'rooms.readers', input: inGroup(), allowed: IN_GROUP },
  {
    name: 'rooms.setPreferences',
    input: inGroup(() => ({ muted: true })),
    allowed: IN_GROUP,
    hears: { 'room.marked': CALLER },
  },
  {
    name: 'rooms.rename',
    input: inGroup(() => ({ title: 'Renamed' })),
    allowed: IN_GROUP,
    hears: { 'message.new': IN_GROUP, 'room.updated': IN_GROUP },
  },
  {
    name: 'rooms.addMembers',
    input: inGroup(({ admin }) => ({ memberIds: [admin.id] })),
    allowed: IN_GROUP,
    hears: { 'message.new': WITH_ADMIN, 'room.updated': WITH_ADMIN },
  },
  {
    name: 'rooms.addMembers',
    of: 'someone who is to see earlier messages',
    input: inGroup(({ admin }) => ({ memberIds: [admin.id], shareHistory: true })),
    allowed: READERS,
    forbidden: ['outsider'],
    hears: { 'message.new': WITH_ADMIN, 'room.updated': WITH_ADMIN },
  },
  {
    name: 'rooms.removeMember',
    input: inGroup(({ outsider }) => ({ userId: outsider.id })),
    allowed: OWNER,
    forbidden: IN_GROUP,
    hears: { 'message.new': OTHERS_IN_GROUP('outsider'), 'room.updated': IN_GROUP },
  },
  {
    name: 'rooms.leave',
    input: inGroup(),
    allowed: IN_GROUP,
    hears: { 'message.new': OTHERS_IN_GROUP, 'room.updated': IN_GROUP },
  },

  { name: 'messages.list', input: inGroup(), allowed: IN_GROUP },
  { name: 'messages.files', input: inGroup(), allowed: IN_GROUP },
  { name: 'messages.quoted', input: inGroup(({ earlyMessage }) => ({ id: earlyMessage.id })), allowed: IN_GROUP },
  { name: 'messages.search', input: () => ({ query: 'secret' }), allowed: MEMBERS },
  { name: 'messages.search', of: 'one room', input: inGroup(() => ({ query: 'secret' })), allowed: IN_GROUP },
  ...changesTo('a message', ({ message }) => message, IN_GROUP),
  ...changesTo('an early message', ({ earlyMessage }) => earlyMessage, FIRST_IN_GROUP),

  { name: 'blocks.list', allowed: MEMBERS },
  {
    name: 'blocks.set',
    input: ({ former }) => ({ userId: former.id, blocked: true }),
    allowed: MEMBERS,
    hears: { stale: CALLER },
  },
];
