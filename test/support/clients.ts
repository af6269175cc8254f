import { createRoom } from './accounts';
import { createTeam } from './calendar';

export const timeZone = 'Asia/Seoul';

export const addContact = (member, name, fields = {}) =>
  member.api.contacts.create.mutate({ type: 'person', name, ...fields });
export const addClient = (member, name, shared = true) => addContact(member, name, { type: 'corporation', shared });
export const tie = (member, kind, { id }, client) =>
  member.api.clients.tie.mutate({ kind, id, clientId: client?.id ?? null });
export const tieOf = (member, kind, { id }) => member.api.clients.tieOf.query({ kind, id });
export const pageOf = (member, client) => member.api.clients.page.query({ clientId: client.id, timeZone });
export const searchFor = (member, query) => member.api.search.everything.query({ query, timeZone });

/** Mina of Hanul looks after Daon Foods, and has a group with Jun and with Daon's Sora. Nothing is tied yet. */
export async function openPractice(server) {
  const [[admin, mina, jun, hana], [sora]] = await Promise.all([
    createTeam(server, ['Dae-ho Lim', 'Mina Kim', 'Jun Park', 'Hana Seo'], 'Hanul Tax'),
    createTeam(server, ['Sora Yoon'], 'Daon'),
  ]);
  const client = await addClient(mina, 'Daon Foods');
  return { admin, mina, jun, hana, sora, client, room: await createRoom(mina, [jun, sora], 'Year-end') };
}
