import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('expo-contacts', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// expo-notifications itself runs. Only the system beneath it is answered here, which must be in place before it loads.
const scheduler = { scheduleNotificationAsync: jest.fn(), cancelAllScheduledNotificationsAsync: jest.fn() };
const presenter = { dismissAllNotificationsAsync: jest.fn() };
const emitter = { getLastNotificationResponse: jest.fn(), clearLastNotificationResponse: jest.fn() };
const permissions = { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() };
Object.assign(globalThis.expo.modules, {
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationPresenter: presenter,
  ExpoNotificationsEmitter: { ...emitter, removeListeners() {} },
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
});
const { realPermissions } = jest.requireActual('@/lib/device/permissions/realPermissions');
const { realReminders } = jest.requireActual('@/lib/device/reminders/realReminders');

const NOW = Date.parse('2041-03-04T00:00:00Z');
const reminder = (title, inMs = 60_000) => ({ at: NOW + inMs, title, body: '09:30', path: `/calendar/event/${title}` });
const renew = (...reminders) => realReminders.replaceAll(reminders, 'Reminders');

let held;
const heldTitles = () => held.map(({ content }) => content.title);

beforeEach(() => {
  held = [];
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  // On iOS, the library remarks that channels are Android's.
  jest.spyOn(console, 'debug').mockReturnValue();
  scheduler.scheduleNotificationAsync.mockImplementation(async (id, content, trigger) =>
    held.push({ content, trigger }),
  );
  scheduler.cancelAllScheduledNotificationsAsync.mockImplementation(async () => held.splice(0));
});

test('the system holds the latest renewal alone, less what has passed, until it is cleared', async () => {
  await Promise.all([renew(reminder('Old'), reminder('Older')), renew(reminder('Past', 0), reminder('Audit'))]);
  expect(held).toEqual([
    {
      content: { title: 'Audit', body: '09:30', sound: true, data: { reminderPath: '/calendar/event/Audit' } },
      trigger: { type: 'date', timestamp: NOW + 60_000, channelId: 'reminders' },
    },
  ]);

  await Promise.all([renew(reminder('Audit')), realReminders.clear()]);
  expect(held).toEqual([]);
  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a reminder whose time passes during a renewal does not cost the later ones', async () => {
  scheduler.scheduleNotificationAsync.mockImplementationOnce(async () => {
    Date.now.mockReturnValue(NOW + 10);
    throw new Error('time interval must be greater than 0');
  });
  await renew(reminder('Imminent', 5), reminder('Audit'));
  expect(heldTitles()).toEqual(['Audit']);
});

test('a failure is passed on, and the next renewal works', async () => {
  scheduler.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not allowed'));
  await expect(renew(reminder('Audit'))).rejects.toThrow('Not allowed');
  await renew(reminder('Audit'));
  expect(heldTitles()).toEqual(['Audit']);
});

test('the reminder that launched the app opens its event, once', () => {
  const content = { data: { reminderPath: '/calendar/event/Audit' } };
  emitter.getLastNotificationResponse.mockReturnValue({ notification: { request: { content } } });
  emitter.clearLastNotificationResponse.mockImplementation(() =>
    emitter.getLastNotificationResponse.mockReturnValue(null),
  );
  const onOpen = jest.fn();
  const stops = [1, 2].map(() => realReminders.listen({ onOpen, onDue() {} }));
  stops.forEach((stop) => stop());
  expect(onOpen.mock.calls).toEqual([['/calendar/event/Audit']]);
});

test.each(['granted', 'denied'])('the permission is unasked at first, and then %s', async (status) => {
  await AsyncStorage.clear();
  // Android says "denied" before anyone was asked.
  permissions.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
  expect(await realPermissions.status('notifications')).toBe('notAsked');

  const answer = { status, granted: status === 'granted', canAskAgain: true };
  permissions.requestPermissionsAsync.mockResolvedValue(answer);
  permissions.getPermissionsAsync.mockResolvedValue(answer);
  expect(await realPermissions.request('notifications')).toBe(status);
  expect(await realPermissions.status('notifications')).toBe(status);
});
