import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { localPush } from '@/dev/standIns/localPush';
import { useOverlays } from '@/stores/overlays';
import { testPhone } from '../support/device';
import { createCompany, createRoom, eventually, expectShown, openPhoneApp, press, server } from './support/phoneApp';

const withPush = () => localPush(testPhone(server, globalThis.backend.network));
const heldSettings = ({ queryClient, trpc }) => queryClient.getQueryData(trpc.notifications.settings.queryKey());

const untilPushesArrive = (services) =>
  eventually(() => {
    expect(services.current.getState().workspace.socket.isOpen).toBe(true);
    expect(heldSettings(services)).toBeDefined();
  });

async function askForHelp(asker, helper) {
  const [{ id: calendarId }] = await asker.api.calendars.list.query();
  const day = { allDay: true, start: '2041-03-04', end: '2041-03-04', timeZone: 'UTC' };
  const request = { title: 'Stock count', inviteeIds: [helper.id], supportRequested: true };
  return asker.api.events.create.mutate({ calendarId, ...day, ...request });
}

test('a help request leads Home, and the push of another opens its event', async () => {
  const [mina, jun, hana] = await createCompany(server, 'Hanul Tax', ['Mina', 'Jun', 'Hana']);
  await askForHelp(hana, mina);
  const { services } = await openPhoneApp('/', mina, withPush());
  await expectShown('One colleague is asking for help.');
  await expectShown('No events today — add one');
  await untilPushesArrive(services);

  await askForHelp(jun, mina);
  await press('Open');
  await expectShown('Jun is asking for help');
});

test('pushes follow the settings, and open their room', async () => {
  const [mina, jun, hana] = await createCompany(server, 'Hanul Tax', ['Mina', 'Jun', 'Hana']);
  const [muted, group] = [await createRoom(jun, [mina]), await createRoom(jun, [mina, hana], 'Audit')];
  await mina.api.rooms.setPreferences.mutate({ roomId: muted.id, muted: true });
  const { services } = await openPhoneApp('/more/notifications', mina, withPush());
  await press('Other group messages', 'switch');
  await press(/^Show text/, 'switch');
  await eventually(() => expect(heldSettings(services)).toMatchObject({ groupPush: false, showText: false }));
  await untilPushesArrive(services);

  const alerts = [];
  const stopWatching = useOverlays.subscribe(({ toast }) => toast && alerts.push(toast.message));
  const line = await jun.connect();
  await line.say(muted.id, 'Muted');
  await line.say(group.id, 'For everyone');
  await line.say(group.id, 'For Mina', { mentionIds: [mina.id] });
  await eventually(() => expect(alerts).toEqual(['New message from Jun']));
  stopWatching();
  await press('Open');
  await expectShown('For everyone');
});

test('a notification tapped outside the app opens its event at once', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina', 'Jun']);
  const { id } = await askForHelp(jun, mina);
  const push = { register: jest.fn(), unregister: jest.fn(), onNotification: jest.fn(() => () => {}) };
  await openPhoneApp('/more', mina, { push });

  const handler = await eventually(() => push.onNotification.mock.lastCall[0]);
  handler({ wasTapped: true, news: { kind: 'helpRequest', id } });
  await expectShown('Jun is asking for help');
  expect(screen.queryByText('Open')).toBeNull();
});

test('a card is named in its push, and in a reply’s quote', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina', 'Jun']);
  const room = await createRoom(jun, [mina]);
  const { services } = await openPhoneApp('/more/notifications', mina, withPush());
  await expectShown('Other group messages');
  await untilPushesArrive(services);

  const line = await jun.connect();
  const { id } = await line.say(room.id, undefined, { card: { kind: 'event', eventId: randomUUID() } });
  await eventually(() => expect(useOverlays.getState().toast.message).toBe('New message from Jun\nShared an event'));
  await press('Open');
  await expectShown('Private event');
  await line.say(room.id, 'Can you come?', { replyToId: id });
  await eventually(() => expect(screen.getByLabelText(/^Quote of Jun: Shared an event/)).toBeOnTheScreen());
});
