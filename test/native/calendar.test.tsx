import { screen } from '@testing-library/react-native';
import { useCalendarView } from '@/stores/calendarView';
import { createCompany, eventually, expectShown, openPhoneApp, press, server, type } from './support/phoneApp';

const DAY = '2041-03-06';

beforeEach(() => useCalendarView.setState({ view: 'list', focus: DAY }));

async function addEvent(member, fields) {
  const [{ id: calendarId }] = await member.api.calendars.list.query();
  const [start, end] = ['10', '11'].map((hour) => new Date(`${DAY}T${hour}:00`).toISOString());
  return member.api.events.create.mutate({ calendarId, allDay: false, start, end, timeZone: 'UTC', ...fields });
}

test('an invitation shows in every view, and is answered with help', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  await addEvent(jun, { title: 'Stock count', inviteeIds: [mina.id], supportRequested: true });
  await openPhoneApp('/calendar', mina);

  for (const view of ['Month', 'Week', 'Timeline', 'List']) {
    await press(view, 'radio');
    await expectShown('Stock count');
  }
  await press('Answer');
  await press(/From Jun Park/);
  await expectShown('Jun Park is asking for help');
  await press('Can help');
  await expectShown('You are helping');
  expect(screen.queryByLabelText('Edit')).toBeNull();
});

test('a repeating event puts its nearest reminders on the phone, and signing out removes them', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const { phone, services } = await openPhoneApp('/calendar/new', mina);

  await type('Title', 'Stand-up');
  await press(/^Starts/);
  await type('Time', '930');
  await press('Done');
  await expectShown('10:30');
  await press(/^Repeat/);
  await press('Daily', 'radio');
  await press('Done');
  await expectShown('Every day');
  await press(/^My reminder/);
  await press('10 minutes before', 'radio');
  await press('Save');
  await expectShown('Timeline');

  await eventually(() => expect(phone.reminders.scheduled).toHaveLength(60));
  const [{ at, path, ...words }] = phone.reminders.scheduled;
  expect([new Date(at).toTimeString().slice(0, 5), words]).toEqual([
    '09:20',
    { title: 'Stand-up', body: '09:30 – 10:30' },
  ]);
  expect(phone.permissions.statuses.notifications).toBe('granted');

  phone.reminders.listeners.onOpen(path);
  await press('Edit');
  await type('Title', 'Huddle');
  await press('Save');
  await press('All events');
  await eventually(() => expect(phone.reminders.scheduled[59].title).toBe('Huddle'));
  await press('Duplicate');
  await expectShown('New event');
  await expectShown('Every day');

  await services.account.signOut();
  await eventually(() => expect(phone.reminders.scheduled).toEqual([]));
});

test('a calendar is renamed, shared and exported', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const { phone } = await openPhoneApp('/calendar/calendars', mina);

  await press('Settings of My calendar');
  await press(/^Name and colour/);
  await type('Name', 'Clients');
  await press('Save');
  await expectShown('Clients');
  await press('Share with colleagues');
  await press(/^Jun Park/, 'checkbox');
  await press('Busy only', 'radio');
  await press('Share');
  await eventually(async () => expect((await jun.api.calendars.list.query())[2]?.access).toBe('busy'));

  await press(/^Export/);
  await eventually(() => expect(phone.files.saved[0]?.name).toBe('Clients.ics'));
});

test('a cancellation that could not be mailed is shown, and sent again', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const { id } = await addEvent(mina, { title: 'Audit', inviteeIds: [jun.id] });
  // The tests' mail server has no TLS.
  const withoutMail = await server.addInstance({ SMTP_URL: `${server.mail.url}?requireTLS=true` });
  const fetch = (url, { method, headers, body }) =>
    globalThis.backend.network.fetch(url.includes('events.delete') ? url.replace(server.url, withoutMail.url) : url, {
      method,
      headers,
      body,
    });
  await openPhoneApp(`/calendar/event/${id}`, mina, { fetch });

  await press('Delete');
  await expectShown('Delete this event?');
  await press('Delete');
  await expectShown('The email to Jun Park could not be sent.');
  await press('Resend');
  await eventually(() => expect(server.mail.mailTo(jun.email).at(-1).subject).toBe('Cancelled: Audit'));
});
