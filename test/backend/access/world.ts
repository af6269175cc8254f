import { randomBytes } from 'node:crypto';
import { vi } from 'vitest';
import { createCompany, createRoom, newAddress, signIn, signUp } from '../../support/accounts';
import { addEvent, icsOf } from '../../support/calendar';
import { Client } from '../../support/client';
import { cameraPhoto, upload } from '../../support/files';
import { AT_MEETING, EDITORS, FIRST_IN_GROUP, HANUL, IN_GROUP, MEMBERS, OWNER, READERS } from './roles';

async function addPeople(server) {
  const [[admin, owner, editor, viewer, colleague, former], [stranger, outsider]] = await Promise.all([
    createCompany(server, 'Hanul', ['Admin', 'Owner', 'Editor', 'Viewer', 'Colleague', 'Former']),
    createCompany(server, 'Daon', ['Stranger', 'Outsider']),
  ]);
  const signedOut = Object.assign(new Client(server), { email: owner.email, password: 'a wrong guess' });
  return { owner, editor, viewer, colleague, admin, outsider, stranger, former, signedOut };
}

async function addAccountThings(server, { owner, admin, signedOut }, secretOf) {
  await owner.api.account.updateProfile.mutate({ phone: secretOf(HANUL, '010-5550-0199') });
  secretOf(HANUL, admin.email);
  secretOf([], '$argon2');
  const photo = await upload(owner, 'me.jpg', await cameraPhoto());
  await owner.api.account.setPhoto.mutate({ attachmentId: photo.id });

  const newcomer = await signUp(server, 'Newcomer');
  await admin.api.company.invite.mutate({ emails: [secretOf(['admin'], newcomer.email)] });

  const codeFor = async (email, ask) => ask(email).then(() => ({ email, code: server.mail.latestCode(email) }));
  const askFor = (purpose) => (email) => signedOut.api.account.requestCode.mutate({ email, purpose });
  const askToChange = (email) => owner.api.account.requestEmailChange.mutate({ email, password: owner.password });

  const [qr, approvedQr] = [(await signedOut.post('/qr')).body, (await signedOut.post('/qr')).body];
  await owner.post(`/qr/${approvedQr.id}/approve`, { deviceId: secretOf(OWNER) });
  secretOf([], qr.webNonce);
  await signIn(server, owner);

  return {
    photo,
    newcomer,
    qr,
    approvedQr,
    otherDevice: (await owner.api.account.devices.query())[1],
    signUpCode: await codeFor(newAddress(), askFor('signUp')),
    resetCode: await codeFor(owner.email, askFor('resetPassword')),
    changeCode: await codeFor(newAddress(), askToChange),
  };
}

async function addChats({ owner, editor, viewer, colleague, outsider, former }, secretOf, fileFor) {
  const line = await owner.connect();
  async function say(room, readers) {
    const file = await fileFor(readers);
    return { ...(await line.say(room.id, `note ${secretOf(readers)}`, { attachmentId: file.id })), file };
  }

  const group = await createRoom(owner, [editor, colleague, outsider, former], secretOf(IN_GROUP));
  const earlyMessage = await say(group, FIRST_IN_GROUP);
  await owner.api.rooms.addMembers.mutate({ roomId: group.id, memberIds: [viewer.id] });
  const message = await say(group, IN_GROUP);
  await line.say(group.id, 'A reply', { replyToId: earlyMessage.id });
  await colleague.api.rooms.leave.mutate({ roomId: group.id });
  await say(await createRoom(owner, [editor]), EDITORS);
  line.socket.close();
  return { group, earlyMessage, message };
}

async function addContacts({ owner, admin, outsider }, secretOf) {
  const add = (member, fields) => member.api.contacts.create.mutate({ type: 'person', ...fields });
  const personalGroup = await owner.api.contactGroups.create.mutate({ name: secretOf(OWNER) });
  await add(outsider, { name: 'Linked', email: owner.email, linkEnabled: true, memo: secretOf(['outsider']) });
  return {
    personalGroup,
    companyGroup: await admin.api.contactGroups.create.mutate({ name: secretOf(HANUL), scope: 'company' }),
    privateContact: await add(owner, { name: secretOf(OWNER), phone: '010-5550-0102' }),
    sharedContact: await add(owner, { name: secretOf(HANUL), shared: true, groupIds: [personalGroup.id] }),
    contactFile: await upload(owner, 'list.csv', `Name,Phone\n${secretOf(OWNER)},010-5550-0101\n`),
  };
}

async function addCalendars(server, { owner, editor, viewer, colleague, admin, outsider, former }, secretOf, fileFor) {
  const { id: calendarId } = await owner.api.calendars.create.mutate({ name: secretOf(READERS), color: '#2563EB' });
  const share = ({ id: userId }, access) => owner.api.calendars.share.mutate({ calendarId, userId, access });
  await Promise.all([share(editor, 'edit'), share(former, 'edit'), share(viewer, 'view'), share(colleague, 'view')]);
  await colleague.api.calendars.setReminder.mutate({ calendarId, minutes: 10 });
  await share(colleague, null);
  const companyCalendarId = (await admin.api.calendars.list.query()).find(({ scope }) => scope === 'company').id;

  const wordsFor = (readers) => ({ title: secretOf(readers), location: secretOf(readers), notes: secretOf(readers) });
  const addOwn = async (readers, fields) =>
    addEvent(owner, { calendarId, ...wordsFor(readers), attachmentIds: [(await fileFor(readers)).id], ...fields });

  // The meeting's mail fails, which leaves the owner a ticket to send it again.
  const sending = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('The mail server is down'));
  const meeting = await addOwn(AT_MEETING, { inviteeIds: [viewer.id, outsider.id, former.id], supportRequested: true });
  sending.mockRestore();

  return {
    calendarId,
    companyCalendarId,
    meeting,
    event: await addOwn(READERS),
    companyEvent: await addEvent(admin, { calendarId: companyCalendarId, ...wordsFor(HANUL) }),
  };
}

/** A client of the whole company, tied to things that only some of it may see. */
async function addClient({ owner }, { group, meeting, event, privateContact }, secretOf) {
  const client = await owner.api.contacts.create.mutate({ type: 'corporation', name: secretOf(HANUL), shared: true });
  const tie = (kind, id) => owner.api.clients.tie.mutate({ kind, id, clientId: secretOf(HANUL, client.id) });
  await tie('room', group.id);
  await tie('person', secretOf(OWNER, privateContact.id));
  await Promise.all([tie('event', meeting.id), tie('event', event.id)]);
  return client;
}

/** The nine roles and what they have. `secrets` has each planted text, with the roles that may come to know it. */
export async function buildWorld(server) {
  const secrets = new Map();
  function secretOf(readers, text = `secret${randomBytes(6).toString('hex')}`) {
    secrets.set(text, readers);
    return text;
  }

  const people = await addPeople(server);
  const fileFor = (readers) => upload(people.owner, `${secretOf(readers)}.txt`, secretOf(readers));
  const calendarFile = icsOf(['UID:one', 'DTSTART:20410305T000000Z', 'SUMMARY:Imported']);
  for (const role of MEMBERS) people[role].calendarFile = await upload(people[role], 'own.ics', calendarFile);
  const things = {
    plainFile: await upload(people.owner),
    ...(await addAccountThings(server, people, secretOf)),
    ...(await addChats(people, secretOf, fileFor)),
    ...(await addContacts(people, secretOf)),
    ...(await addCalendars(server, people, secretOf, fileFor)),
  };
  const client = await addClient(people, things, secretOf);
  await people.admin.api.company.deactivate.mutate({ userId: people.former.id });
  return { ...people, ...things, client, secrets };
}
