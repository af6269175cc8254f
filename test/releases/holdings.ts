import { hash } from 'node:crypto';
import { DAY } from '@/constants/time';
import { download } from '../support/files';
import { wholeHistory } from '../support/history';

/** What a member gets from the server. A later release may add to it, and must give no less. */
export async function readHoldings(member, now) {
  const { api } = member;
  const rooms = (await api.rooms.list.query()).items;
  const messages = (await Promise.all(rooms.map(({ id }) => wholeHistory(member, id)))).flat();
  const [from, to] = [-30, 30].map((days) => new Date(now + days * DAY).toISOString());
  const occurrences = await api.events.list.query({ from, to, timeZone: 'Asia/Seoul' });
  const eventIds = [...new Set(occurrences.filter(({ busyOnly }) => !busyOnly).map(({ id }) => id))].sort();
  const events = await Promise.all(eventIds.map((id) => api.events.get.query({ id })));
  const attachments = [
    ...messages.flatMap(({ attachment }) => attachment ?? []),
    ...events.flatMap((event) => event.attachments),
  ];

  return {
    user: await api.account.me.query(),
    members: (await api.company.members.query()).items,
    settings: await api.notifications.settings.query(),
    rooms,
    messages,
    hits: (await api.messages.search.query({ query: 'the' })).items.map(({ id }) => id),
    contacts: (await api.contacts.list.query()).items,
    calendars: await api.calendars.list.query(),
    occurrences: occurrences.map(({ start, end, title }) => `${start} ${end} ${title}`).sort(),
    events,
    files: await Promise.all(attachments.map(async ({ id }) => hash('sha1', (await download(member, id)).bytes))),
  };
}
