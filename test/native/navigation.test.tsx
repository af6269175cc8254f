import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Linking, Platform } from 'react-native';
import {
  createCompany,
  createRoom,
  eventually,
  expectShown,
  openPhoneApp,
  press,
  server,
  type,
} from './support/phoneApp';

const listenForLinks = jest.spyOn(Linking, 'addEventListener');
afterEach(() => listenForLinks.mockClear());

function openLink(path) {
  for (const [, listener] of listenForLinks.mock.calls) listener({ url: `madang:/${path}` });
}

/** By the system's button on Android, and by the screen's own on iOS. */
const goBack = (button = 'Back') =>
  Platform.OS === 'android' ? eventually(() => DeviceEventEmitter.emit('hardwareBackPress')) : press(button);

const expectGone = (text) => eventually(() => expect(screen.queryAllByText(text).length).toBe(0));

let mina, roomPath, otherRoomPath, eventPath;
beforeAll(async () => {
  const members = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park', 'Hana Seo']);
  [mina] = members;
  [roomPath, otherRoomPath] = await Promise.all(
    members.slice(1).map(async (other, index) => {
      const room = await createRoom(mina, [other]);
      await (await other.connect()).say(room.id, ['Returns are due', 'Lunch?'][index]);
      return `/chats/${room.id}`;
    }),
  );
  const [{ id: calendarId }] = await mina.api.calendars.list.query();
  const day = { allDay: true, start: '2041-03-04', end: '2041-03-04', timeZone: 'UTC' };
  eventPath = `/calendar/event/${(await mina.api.events.create.mutate({ calendarId, title: 'Audit', ...day })).id}`;
  await mina.api.contacts.create.mutate({ type: 'person', name: 'Bora Han' });
});

test('a link that comes while signed out opens after sign-in, above its list', async () => {
  await openPhoneApp('/', null);
  await type('Email', mina.email);
  openLink(roomPath);
  await type('Password', mina.password);
  await press('Sign in');

  await type('Message', 'On it');
  await goBack();
  await expectShown('Lunch?');
});

test('a link opens over a sheet or the search, and Back returns to where the user was', async () => {
  await openPhoneApp('/', mina);
  await press('Search everything');
  await type('A name, words or a number', 'b');
  openLink(roomPath);
  await press('Chat menu');
  await expectShown('Add members');

  for (const [path, text] of [
    [otherRoomPath, 'Lunch?'],
    [eventPath, 'Audit'],
  ]) {
    openLink(path);
    await expectShown(text);
    await expectGone('Add members');
    await goBack();
    await expectShown('Add members');
  }
  await goBack('Close');
  await expectGone('Add members');
  await type('Message', 'Still here');
});

test('a reminder opens over a changed form, which is kept and then asks before it is left', async () => {
  const { phone } = await openPhoneApp('/contacts/new', mina);
  await type('Name', 'Theo');
  phone.reminders.listeners.onOpen(eventPath);
  await expectShown('Audit');

  await goBack();
  await eventually(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue('Theo'));
  await goBack('Close');
  await press('Discard');
  await expectShown('Bora Han');
});

test('a reminder that launches the app opens its event, above the calendar', async () => {
  const reminders = { replaceAll: async () => {}, listen: ({ onOpen }) => void onOpen(eventPath) };
  await openPhoneApp('/', mina, { reminders });
  await expectShown('Audit');
  await goBack();
  await expectShown('Timeline');
});

if (Platform.OS === 'android') {
  test('Back ends a selection before it leaves the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await openPhoneApp('/contacts', mina);
    await expectShown('Bora Han');
    await press('Import, export and more');
    await press(/^Select/);
    await press(/^Bora Han/, 'checkbox');
    await expectShown('1 selected');

    await goBack();
    await expectGone('1 selected');
    expect(exitApp).not.toHaveBeenCalled();
    await goBack();
    expect(exitApp).toHaveBeenCalled();
  });
}
