import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Contacts from 'expo-contacts';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { locate } from '@/lib/device/locate';
import { realPermissions } from '@/lib/device/permissions/realPermissions';

jest.mock('expo-contacts', () => ({ getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const UNDECIDED = { status: 'undetermined', granted: false, canAskAgain: true };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };

beforeEach(() => AsyncStorage.clear());

test.each([
  ['location', Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync],
  ['contacts', Contacts.getPermissionsAsync, Contacts.requestPermissionsAsync],
  ['photos', ImagePicker.getMediaLibraryPermissionsAsync, ImagePicker.requestMediaLibraryPermissionsAsync],
  ['notifications', Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync],
])('%s is read without a prompt, refused, then changed in the settings', async (name, read, ask) => {
  function statusAt(answer) {
    read.mockResolvedValue(answer);
    return realPermissions.status(name);
  }
  expect(await statusAt(UNDECIDED)).toBe('notAsked');
  expect(ask).not.toHaveBeenCalled();

  ask.mockResolvedValue(DENIED);
  expect(await realPermissions.request(name)).toBe('denied');
  expect(await statusAt(DENIED)).toBe('denied');
  expect(await statusAt({ ...GRANTED, accessPrivileges: 'limited' })).toBe('limited');
  expect(await statusAt(GRANTED)).toBe('granted');
});

test('notifications, which Android calls denied from the start, have not been asked for', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(DENIED);
  expect(await realPermissions.status('notifications')).toBe('notAsked');
});

test('a recent position serves, and with location switched off no dialog of the system opens', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 37.5, longitude: 127 } });
  expect(await locate()).toEqual({ lat: 37.5, lng: 127 });

  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is off'));
  await expect(locate()).rejects.toThrow('Location is off');
  expect(Location.getCurrentPositionAsync.mock.calls).toMatchObject([[{ mayShowUserSettingsDialog: false }]]);
});
