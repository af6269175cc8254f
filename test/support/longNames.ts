import { HOUR } from '@/constants/time';
import { createRoom, newAddress } from './accounts';
import { addEvent, createTeam, share } from './calendar';
import { addContact, tie } from './clients';
import { cameraPhoto, upload } from './files';

const UNBROKEN = 'Donaudampfschifffahrtsgesellschaftskapitaenswitwe';
const SENTENCE = 'Quarterly review of the consolidated statements with every overseas subsidiary and their auditors';
const OUR_NAMES = [
  'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff Montgomery',
  '박하늘별님구름햇님보다사랑스러우리 국제조세 총괄 수석 세무사',
  'Leopoldine Hohenlohe-Waldenburg-Schillingsfuerst',
];
const THEIR_NAMES = ['Bartholomew Featherstonehaugh-Cholmondeley of Northumberland', UNBROKEN];
const THEIR_COMPANY = '주식회사 다온 글로벌 푸드 앤드 베버리지 인터내셔널 홀딩스 아시아태평양';

async function addContacts(member, outsider) {
  const group = await member.api.contactGroups.create.mutate({ name: UNBROKEN });
  const details = { memo: SENTENCE, shared: true, groupIds: [group.id] };
  const client = await addContact(member, THEIR_COMPANY, {
    ...details,
    type: 'corporation',
    email: newAddress(UNBROKEN),
  });
  const person = await addContact(member, THEIR_NAMES[0], { ...details, email: outsider.email, linkEnabled: true });
  await tie(member, 'person', person, client);
  return client;
}

/** They are under way, so that Home and the calendar show them at any time of day. */
async function addEvents(member, colleague) {
  const [start, end] = [-HOUR, HOUR].map((offset) => new Date(Date.now() + offset).toISOString());
  const details = { start, end, location: UNBROKEN, notes: SENTENCE, supportRequested: true };
  await share(member, colleague, 'edit');
  await share(colleague, member, 'edit');
  await addEvent(colleague, { ...details, title: UNBROKEN, inviteeIds: [member.id] });
  const file = await upload(member, `${SENTENCE}.txt`);
  return addEvent(member, { ...details, title: SENTENCE, inviteeIds: [colleague.id], attachmentIds: [file.id] });
}

async function addChat(member, colleague, outsider) {
  const room = await createRoom(member, [colleague, outsider], UNBROKEN);
  const socket = await outsider.connect();
  const photo = await upload(outsider, `${UNBROKEN}.jpg`, await cameraPhoto(), 'image/jpeg');
  const file = await upload(outsider, `${UNBROKEN}.txt`);
  await socket.say(room.id, undefined, { attachmentId: photo.id });
  const message = await socket.say(room.id, `${SENTENCE} https://daon.example/${UNBROKEN}`, { attachmentId: file.id });
  return { room, message };
}

/** An admin who has something on every screen, all of it with names too long to fit. */
export async function openLongNamedOffice(server) {
  const [[member, colleague, leaver], [outsider, blocked]] = await Promise.all([
    createTeam(server, OUR_NAMES, 'Hanul International Tax, Audit and Advisory Partners Limited'),
    createTeam(server, THEIR_NAMES, THEIR_COMPANY),
  ]);
  await member.api.account.updateProfile.mutate({ title: UNBROKEN });
  await member.api.company.invite.mutate({ emails: [newAddress(UNBROKEN)] });
  await member.api.company.deactivate.mutate({ userId: leaver.id });
  await createRoom(blocked, [member]);
  await member.api.blocks.set.mutate({ userId: blocked.id, blocked: true });

  const client = await addContacts(member, outsider);
  const event = await addEvents(member, colleague);
  const { room, message } = await addChat(member, colleague, outsider);
  await tie(member, 'room', room, client);
  await tie(member, 'event', event, client);
  await (await member.connect()).say(room.id, undefined, { card: { kind: 'event', eventId: event.id } });

  return {
    member,
    ids: { roomId: room.id, contactId: client.id, eventId: event.id, calendarId: member.calendarId },
    queries: { '/chats/[roomId]/event': `message=${message.id}`, '/chats/search': 'q=Quarterly' },
  };
}
