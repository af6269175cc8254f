import { AT_MEETING, CALLER, EDITORS, HANUL, INVITEES, MEMBERS, OWNER, READERS } from '../roles';

const timeZone = 'Asia/Seoul';
const newEvent = { title: 'New', allDay: true, start: '2041-03-06', end: '2041-03-06', timeZone };
const toldTo = (audience, invitees = []) => ({ hears: { 'calendar.changed': audience, 'event.news': invitees } });

function callsOnCalendar(of, idIn, { readers, editors, managers }) {
  const row = (name, fields, allowed, events) => ({
    name,
    of,
    input: (world) => ({ calendarId: idIn(world), ...fields }),
    allowed,
    forbidden: readers,
    ...events,
  });
  return [
    row('calendars.update', { name: 'Renamed' }, managers, toldTo(readers)),
    row('calendars.shares', {}, managers),
    row('calendars.exportFile', {}, readers),
    row('calendars.setReminder', { minutes: 10 }, readers, toldTo(CALLER)),
    row('events.create', newEvent, editors, toldTo(readers)),
    {
      ...row('calendars.importFile', {}, editors, toldTo(readers)),
      input: (world, caller) => ({
        calendarId: idIn(world),
        attachmentId: (caller.calendarFile ?? world.plainFile).id,
        timeZone,
      }),
    },
  ];
}

function callsOnEvent(of, eventIn, { readers, editors, invitees = [] }) {
  const row = (name, fields, allowed, events) => ({
    name,
    of,
    input: (world) => ({ id: eventIn(world).id, version: eventIn(world).version, ...fields }),
    allowed,
    forbidden: readers,
    ...events,
  });
  return [
    row('events.get', {}, readers),
    row('events.setReminder', { minutes: 10 }, readers, toldTo(CALLER)),
    row('events.update', { end: '2041-03-04T02:00:00.000Z' }, editors, toldTo(readers, invitees)),
    row('events.delete', {}, editors, toldTo(readers, invitees)),
    row('events.respond', { answer: 'accepted' }, invitees, toldTo(readers)),
    row('events.offerHelp', {}, invitees, toldTo(readers)),
    row('events.withdrawHelp', {}, invitees, toldTo(readers)),
  ];
}

const PERSONAL = { readers: READERS, editors: EDITORS, managers: OWNER };
const THE_COMPANYS = { readers: HANUL, editors: ['admin'], managers: ['admin'] };

export const rows = [
  { name: 'calendars.list', allowed: MEMBERS },
  { name: 'calendars.create', input: () => ({ name: 'Trips', color: '#2563EB' }), allowed: MEMBERS, ...toldTo(CALLER) },
  {
    name: 'calendars.delete',
    input: ({ calendarId }) => ({ calendarId }),
    allowed: OWNER,
    forbidden: READERS,
    ...toldTo(AT_MEETING, INVITEES),
  },
  {
    name: 'calendars.share',
    input: ({ calendarId, colleague }) => ({ calendarId, userId: colleague.id, access: 'edit' }),
    allowed: OWNER,
    forbidden: READERS,
    ...toldTo(['owner', 'colleague']),
  },
  {
    name: 'calendars.share',
    of: 'a calendar with an outsider',
    input: ({ calendarId, outsider }) => ({ calendarId, userId: outsider.id, access: 'view' }),
    forbidden: ['editor', 'viewer'],
  },
  ...callsOnCalendar('a personal calendar', ({ calendarId }) => calendarId, PERSONAL),
  ...callsOnCalendar('the company calendar', ({ companyCalendarId }) => companyCalendarId, THE_COMPANYS),

  { name: 'events.list', input: () => ({ from: '2041-03-01', to: '2041-04-01', timeZone }), allowed: MEMBERS },
  { name: 'events.invitations', allowed: MEMBERS },
  { name: 'events.reminders', input: () => ({ timeZone }), allowed: MEMBERS },
  { name: 'home.agenda', input: () => ({ firstDay: '2041-03-03', timeZone }), allowed: MEMBERS },
  {
    name: 'events.resendMail',
    input: ({ meeting }) => ({ ticket: meeting.unmailed.ticket }),
    allowed: OWNER,
    others: 'BAD_REQUEST',
  },
  {
    name: 'events.create',
    of: 'an event with a file that not all may read',
    input: ({ calendarId, plainFile }) => ({ ...newEvent, calendarId, attachmentIds: [plainFile.id] }),
    allowed: OWNER,
    forbidden: ['viewer'],
    ...toldTo(READERS),
  },
  ...callsOnEvent('a personal event', ({ event }) => event, PERSONAL),
  ...callsOnEvent('a meeting', ({ meeting }) => meeting, { ...PERSONAL, readers: AT_MEETING, invitees: INVITEES }),
  ...callsOnEvent('a company event', ({ companyEvent }) => companyEvent, THE_COMPANYS),
];
