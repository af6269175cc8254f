import { expect, test, vi } from 'vitest';
import { HOUR, MINUTE } from '@/constants/time';
import { addEvent, createTeam } from '../../support/calendar';
import { refusalOf } from '../../support/client';
import { choose, quietNow, runMailJobs, watchMail } from '../../support/notifications';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({}, { timedJobs: [] });

const subjectsOf = (mails) => mails.map(({ subject }) => subject).sort();
const filesOf = ({ attachments }) => attachments.map(({ content }) => Buffer.from(content).toString());

async function office() {
  const [jun, mina] = await createTeam(server, ['Jun', 'Mina']);
  return {
    mina,
    invite: (title, fields) => addEvent(jun, { title, inviteeIds: [mina.id], ...fields }),
    change: ({ id, version }, fields) => jun.api.events.update.mutate({ id, version, ...fields }),
    cancel: ({ id }, target) => jun.api.events.delete.mutate({ id, ...target }),
    newMail: watchMail(server, mina),
  };
}

test('each kind of event mail has its own switch', async () => {
  const { mina, invite, change, cancel, newMail } = await office();
  await choose(mina, { invitationMail: false, eventChangeMail: false });
  const event = await invite('Review');
  expect(event.unmailed).toBeNull();
  await cancel(await change(event, { title: 'Long review' }));
  await invite('Count', { supportRequested: true });
  expect(subjectsOf(newMail())).toEqual(['Jun is asking for help: Count']);

  await choose(mina, { invitationMail: true, helpRequestMail: false });
  await invite('Move', { supportRequested: true });
  await invite('Lunch');
  expect(subjectsOf(newMail())).toEqual(['Invitation: Lunch']);
});

test('hidden text is in neither subject, body nor file', async () => {
  const { mina, invite, change, cancel, newMail } = await office();
  await choose(mina, { showText: false });
  const words = { location: 'Secret room', notes: 'Secret notes' };
  const event = await invite('Secret merger', { ...words, recurrence: { frequency: 'daily' } });
  await cancel(
    await change(event, { title: 'Secret sale', scope: 'following', originalStart: '2041-03-06T00:00:00Z' }),
  );

  const mails = newMail();
  expect(mails.flatMap(filesOf)).toEqual(Array(4).fill(expect.stringContaining('SUMMARY:Event in Madang')));
  expect(mails.flatMap((mail) => [mail.subject, mail.text, ...filesOf(mail)]).join()).not.toContain('Secret');
});

test('after quiet hours, each event that still matters is mailed once, as it then stands', async () => {
  const { mina, invite, change, cancel, newMail } = await office();
  const daily = { recurrence: { frequency: 'daily' } };
  const [dropped, restored] = [await invite('Dropped'), await invite('Restored')];
  const [skipped, cut] = [await invite('Skipped', daily), await invite('Cut', daily)];
  newMail();
  await choose(mina, { quietHours: quietNow() });

  const originalStart = '2041-03-06T00:00:00Z';
  await cancel(dropped);
  await cancel(skipped, { originalStart });
  await change(cut, { title: 'Cut and renamed', scope: 'following', originalStart });
  await change(await change(restored, { title: 'Oops' }), { title: 'Restored' });
  await change(await invite('Draft'), { title: 'Final' });
  await cancel(await invite('Mistake'));
  await mina.api.events.respond.mutate({ id: (await invite('Answered')).id, answer: 'accepted' });
  const soon = new Date(Date.now() + 20 * MINUTE).toISOString();
  await invite('Over by morning', { start: soon, end: soon });
  await runMailJobs(server);
  expect(newMail()).toEqual([]);

  const send = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('Connection refused'));
  server.advanceClock(2 * HOUR);
  await runMailJobs(server);
  send.mockRestore();
  await Promise.all([server, await server.addInstance()].map(runMailJobs));
  const mails = newMail();
  expect(subjectsOf(mails)).toEqual([
    'Cancelled: Dropped',
    'Cancelled: Skipped',
    'Changed: Cut and renamed',
    'Invitation: Final',
  ]);
  const filesAbout = (title) => filesOf(mails.find(({ subject }) => subject.includes(title)));
  expect(filesAbout('Skipped')).toEqual([expect.stringContaining('RECURRENCE-ID:20410306T000000Z')]);
  expect(filesAbout('Cut')).toEqual([expect.stringContaining('Cut and renamed'), expect.stringContaining('UNTIL=')]);
});

test('no event is mailed twice when news follows the quiet hours at once, or the mail server fails halfway', async () => {
  const { mina, invite, change, newMail } = await office();
  await choose(mina, { quietHours: quietNow() });
  await change(await invite('Draft'), { title: 'First' });
  const second = await invite('Sketch');
  await choose(mina, { quietHours: null });
  const renamed = await change(second, { title: 'Second' });

  const { mailer } = server.context;
  const deliver = mailer.send;
  const send = vi.spyOn(mailer, 'send').mockImplementation(async (mail) => {
    if (mail.subject.includes('Second')) throw new Error('Connection refused');
    await deliver(mail);
  });
  await runMailJobs(server);
  send.mockRestore();
  await runMailJobs(server);
  expect(subjectsOf(newMail())).toEqual(['Invitation: First', 'Invitation: Second']);

  await change(renamed, { title: 'Third' });
  expect(subjectsOf(newMail())).toEqual(['Changed: Third']);
});

test('whoever is taken off an event in their quiet hours learns only that, and nothing of what followed', async () => {
  const { mina, invite, change, newMail } = await office();
  const event = await invite('Review');
  newMail();
  await choose(mina, { quietHours: quietNow() });
  await change(await change(event, { inviteeIds: [] }), { title: 'Secret' });
  await choose(mina, { quietHours: null });
  await runMailJobs(server);
  expect(subjectsOf(newMail())).toEqual(['Cancelled: Review']);
});

test.each([{ from: '25:00' }, { to: '22:00' }, { timeZone: 'Mars/Olympus' }])(
  'quiet hours with %o are refused',
  async (fault) => {
    const { mina } = await office();
    const quietHours = { from: '22:00', to: '07:00', timeZone: 'Asia/Seoul', ...fault };
    expect(await refusalOf(choose(mina, { quietHours }))).toMatch(/^BAD_REQUEST/);
    expect((await mina.api.notifications.settings.query()).quietHours).toBeNull();
  },
);
