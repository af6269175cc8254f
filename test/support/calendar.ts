import { createCompany } from './accounts';
import { download, upload } from './files';

const ownCalendar = async (member) => (await member.api.calendars.list.query())[0];

/** A company whose members each know their own `calendarId`. The first is its admin. */
export async function createTeam(server, names = ['Mina', 'Jun', 'Hana'], company = 'Hanul') {
  const members = await createCompany(server, company, names);
  for (const member of members) member.calendarId = (await ownCalendar(member)).id;
  return members;
}

/** An hour on Monday 4 March 2041 at 09:00 in Seoul, unless `fields` say otherwise. */
export const addEvent = (member, fields = {}) =>
  member.api.events.create.mutate({
    calendarId: member.calendarId,
    title: 'Stock count',
    allDay: false,
    start: '2041-03-04T00:00:00.000Z',
    end: '2041-03-04T01:00:00.000Z',
    timeZone: 'Asia/Seoul',
    ...fields,
  });

export const share = (owner, member, access) =>
  owner.api.calendars.share.mutate({ calendarId: owner.calendarId, userId: member.id, access });

export const listEvents = (member, from = '2041-03-01', to = '2041-04-01', timeZone = 'Asia/Seoul') =>
  member.api.events.list.query({ from, to, timeZone });

export async function importText(member, content, { timeZone = 'Asia/Seoul', calendarId = member.calendarId } = {}) {
  const { id } = await upload(member, 'calendar.ics', content);
  return member.api.calendars.importFile.mutate({ calendarId, attachmentId: id, timeZone });
}

export async function exportText(member, calendarId = member.calendarId) {
  const { id } = await member.api.calendars.exportFile.mutate({ calendarId });
  return (await download(member, id)).bytes.toString();
}

/** A file with a VEVENT for each list of lines. */
export const icsOf = (...events) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
