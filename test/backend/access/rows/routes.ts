import { download, postFile } from '../../../support/files';
import { openSocket } from '../calls';
import { ANYONE, AT_MEETING, CALLER, FIRST_IN_GROUP, HANUL, IN_GROUP, MEMBERS, OWNER, READERS } from '../roles';

const downloadOf = (of, idIn, allowed) => ({
  name: 'GET /attachments/:id',
  of,
  request: (world, caller) => download(caller, idIn(world)),
  allowed,
});

export const rows = [
  { name: 'GET /health', request: (_, caller) => caller.request('/health'), allowed: ANYONE },
  { name: 'GET /weather', request: (_, caller) => caller.request('/weather?lat=37.5&lng=127'), allowed: MEMBERS },
  { name: 'GET /ws', request: (_, caller) => openSocket(caller), allowed: MEMBERS },

  {
    name: 'POST /auth/login',
    request: (_, caller) => caller.post('/auth/login', { email: caller.email, password: caller.password }),
    allowed: MEMBERS,
    forbidden: ['former'],
  },
  {
    name: 'POST /auth/refresh',
    request: (_, caller) => caller.post('/auth/refresh', { refreshToken: caller.refreshToken }),
    allowed: MEMBERS,
  },
  {
    name: 'POST /auth/logout',
    request: (_, caller) => caller.post('/auth/logout'),
    // Ending a sign-in that has ended already is no error.
    allowed: [...MEMBERS, 'former'],
    hears: { closed: (role) => (role === 'former' ? [] : CALLER(role)) },
  },

  { name: 'POST /qr', request: (_, caller) => caller.post('/qr'), allowed: ANYONE },
  { name: 'GET /qr/:id', request: ({ qr }, caller) => caller.request(`/qr/${qr.id}`), allowed: MEMBERS },
  { name: 'POST /qr/:id/approve', request: ({ qr }, caller) => caller.post(`/qr/${qr.id}/approve`), allowed: MEMBERS },
  { name: 'POST /qr/:id/reject', request: ({ qr }, caller) => caller.post(`/qr/${qr.id}/reject`), allowed: MEMBERS },
  {
    name: 'POST /qr/:id/redeem',
    of: 'a code whose nonce only the owner’s browser has',
    request: ({ approvedQr, qr, owner }, caller) =>
      caller.post(`/qr/${approvedQr.id}/redeem`, { webNonce: (caller === owner ? approvedQr : qr).webNonce }),
    allowed: OWNER,
    needsSignIn: false,
  },

  { name: 'POST /attachments', request: (_, caller) => postFile(caller, 'notes.txt', 'Notes'), allowed: MEMBERS },
  downloadOf('an unused upload', ({ contactFile }) => contactFile.id, OWNER),
  downloadOf('a message’s file', ({ message }) => message.file.id, IN_GROUP),
  downloadOf('an early message’s file', ({ earlyMessage }) => earlyMessage.file.id, FIRST_IN_GROUP),
  downloadOf('an event’s file', ({ event }) => event.attachmentIds[0], READERS),
  downloadOf('a meeting’s file', ({ meeting }) => meeting.attachmentIds[0], AT_MEETING),
  downloadOf('a profile photo', ({ photo }) => photo.id, [...HANUL, 'outsider']),
  downloadOf('a thumbnail', ({ photo }) => `${photo.id}?size=thumbnail`, [...HANUL, 'outsider']),
];
