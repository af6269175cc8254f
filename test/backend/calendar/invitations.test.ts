import { expect, test } from 'vitest';
import { DAY, MINUTE } from '@/constants/time';
import { freePort } from '@/dev/ports';
import { addEvent, createTeam, listEvents, share } from '../../support/calendar';
import { Client, refusalOf } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '10' });

const eventMailsTo = (member) =>
  server.mail
    .mailTo(member.email)
    .filter(({ attachments }) => attachments.length > 0)
    .map(({ subject, text, attachments }) => ({ subject, text, ics: Buffer.from(attachments[0].content).toString() }));

test('help accepts, declining withdraws it, neither is an edit, and moving resets both', async () => {
  const [mina, jun, hana] = await createTeam(server);
  const { id, version } = await addEvent(mina, { inviteeIds: [jun.id, hana.id], supportRequested: true });
  const line = await mina.connect();
  async function state() {
    const event = await mina.api.events.get.query({ id });
    return [event.version, event.responses.map(({ answer }) => answer).join(), event.helperIds.toSorted()];
  }
  expect(await jun.api.events.invitations.query()).toMatchObject([{ id, inviterName: 'Mina', scope: 'all' }]);

  await Promise.all([jun, hana].map((member) => member.api.events.offerHelp.mutate({ id })));
  await line.next('calendar.changed');
  expect(await state()).toEqual([version, 'accepted,accepted', [jun.id, hana.id].sort()]);
  expect(await jun.api.events.invitations.query()).toEqual([]);
  expect(await refusalOf(mina.api.events.offerHelp.mutate({ id }))).toBe('FORBIDDEN invitees_only');

  await hana.api.events.respond.mutate({ id, answer: 'declined' });
  await mina.api.events.update.mutate({ id, version, title: 'Recount' });
  expect(await state()).toEqual([version + 1, 'accepted,declined', [jun.id]]);
  await mina.api.events.update.mutate({ id, version: version + 1, start: '2041-03-04T00:30:00Z' });
  expect(await state()).toEqual([version + 2, 'pending,pending', []]);
});

test('help can be asked for, and an answer given, for one occurrence', async () => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  const { id } = await addEvent(mina, { inviteeIds: [jun.id], recurrence: { frequency: 'daily', count: 3 } });
  const [, second, third] = await listEvents(jun);
  expect(await refusalOf(jun.api.events.offerHelp.mutate({ id }))).toBe('FORBIDDEN no_support_requested');

  await mina.api.events.update.mutate({ id, originalStart: second.originalStart, version: 1, supportRequested: true });
  await jun.api.events.offerHelp.mutate(second);
  await jun.api.events.respond.mutate({ ...third, answer: 'declined' });
  expect((await listEvents(jun)).map((each) => [each.answer, each.supportRequested, each.helperIds])).toEqual([
    ['pending', false, []],
    ['accepted', true, [jun.id]],
    ['declined', false, []],
  ]);
  expect(eventMailsTo(jun).at(-1)).toMatchObject({
    subject: 'Mina is asking for help: Stock count',
    ics: expect.stringContaining('RECURRENCE-ID:20410305T000000Z'),
  });
});

test('invitations, changes and cancellations are mailed with an .ics, to those whom they concern', async () => {
  const [mina, jun, hana] = await createTeam(server);
  await hana.api.account.updateProfile.mutate({ language: 'ko' });
  const { id } = await addEvent(mina, { inviteeIds: [jun.id] });
  await mina.api.events.update.mutate({ id, version: 1, inviteeIds: [jun.id, hana.id] });
  await mina.api.events.update.mutate({ id, version: 2, inviteeIds: [jun.id], location: 'Gate 2' });
  await mina.api.events.delete.mutate({ id });

  expect(eventMailsTo(hana)[0].text).toMatch(/요일 \d+:00/);
  const mails = eventMailsTo(jun);
  expect(mails.map(({ subject, ics }) => [subject, ...ics.match(/^(METHOD|SEQUENCE|UID):.*/gm)])).toEqual([
    ['Invitation: Stock count', 'METHOD:REQUEST', `UID:${id}`, 'SEQUENCE:0'],
    ['Changed: Stock count', 'METHOD:REQUEST', `UID:${id}`, 'SEQUENCE:2'],
    ['Cancelled: Stock count', 'METHOD:CANCEL', `UID:${id}`, 'SEQUENCE:3'],
  ]);
  expect(mails[0].text).toMatch(new RegExp(`March 4, 2041, 09:00.*Asia/Seoul[^]*/calendar/event/${id}`));
  expect(eventMailsTo(hana).map(({ subject }) => subject)).toEqual([
    '일정 초대: Stock count',
    '일정 취소: Stock count',
  ]);
  expect(JSON.stringify(eventMailsTo(hana))).not.toContain('Gate 2');
});

test('a mail failure loses nothing, and its sender can send again, a cancellation too', async () => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  const withoutMail = await server.addInstance({ SMTP_URL: `smtp://127.0.0.1:${await freePort()}` });
  const cutOff = Object.assign(new Client(withoutMail, mina.accessToken), { calendarId: mina.calendarId });

  const { id, unmailed } = await addEvent(cutOff, { inviteeIds: [jun.id] });
  expect([unmailed.names, await listEvents(jun)]).toMatchObject([['Jun'], [{ id }]]);
  expect(await refusalOf(jun.api.events.resendMail.mutate(unmailed))).toBe('BAD_REQUEST resend_expired');
  expect(await mina.api.events.resendMail.mutate(unmailed)).toEqual({ unmailed: null });
  await mina.api.events.resendMail.mutate((await cutOff.api.events.delete.mutate({ id })).unmailed);
  expect(eventMailsTo(jun).map(({ subject }) => subject)).toEqual([
    'Invitation: Stock count',
    'Cancelled: Stock count',
  ]);
});

test('reminders are each person’s own, the nearest 60, and end with access', async () => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  await share(mina, jun, 'view');
  const first = Math.floor(Date.now() / MINUTE) * MINUTE + DAY;
  const at = (time) => new Date(time).toISOString();
  const { id } = await addEvent(mina, { start: at(first), end: at(first), recurrence: { frequency: 'daily' } });
  const timesFor = async (member) =>
    (await member.api.events.reminders.query({ timeZone: 'Asia/Seoul' })).map(({ remindAt }) => remindAt);

  await jun.api.calendars.setReminder.mutate({ calendarId: mina.calendarId, minutes: 10 });
  expect(await timesFor(jun)).toEqual(Array.from({ length: 60 }, (_, day) => at(first + day * DAY - 10 * MINUTE)));
  expect(await timesFor(mina)).toEqual([]);

  const holiday = at(first + 5 * DAY).slice(0, 10);
  await addEvent(mina, { allDay: true, start: holiday, end: holiday });
  await jun.api.events.setReminder.mutate({ id, minutes: null });
  expect(await timesFor(jun)).toEqual([at(Date.parse(`${holiday}T08:50:00+09:00`))]);

  await jun.api.events.setReminder.mutate({ id, minutes: 5 });
  await share(mina, jun, 'busy');
  expect(await timesFor(jun)).toEqual([]);
});

test('someone who has blocked an organiser gets no more invitations or mail from them', async () => {
  const [mina] = await createTeam(server, ['Mina']);
  const [sora] = await createTeam(server, ['Sora'], 'Daon');
  const { id, version } = await addEvent(mina, { inviteeIds: [sora.id] });
  await sora.api.blocks.set.mutate({ userId: mina.id, blocked: true });

  await mina.api.events.update.mutate({ id, version, title: 'Answer me' });
  expect(await refusalOf(addEvent(mina, { inviteeIds: [sora.id] }))).toBe('NOT_FOUND person_not_found');
  expect(eventMailsTo(sora).map(({ subject }) => subject)).toEqual(['Invitation: Stock count']);
});
