import * as Application from 'expo-application';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import { realDevice } from '@/lib/device/realDevice';
import { Account } from '@/services/account/Account';

jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-application', () => ({ getAndroidId: () => 'android-id', getIosIdForVendorAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(0xab) }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

// As in the module's Swift and Kotlin, calls run side by side, and a second connection finds the file locked.
jest.mock('expo-sqlite/kv-store', () => {
  const rows = new Map();
  let writes = 0;
  return {
    getAllKeysAsync: async () => [...rows.keys()],
    getItemAsync: async (key) => rows.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    removeItem: async (key) => void rows.delete(key),
    async setItemAsync(key, value) {
      if (value === 'Too much') throw new Error('database or disk is full');
      writes++;
      await new Promise((resume) => setTimeout(resume, 5));
      rows.set(key, value);
      writes--;
    },
    async multiRemove(keys) {
      if (writes > 0) throw new Error('database is locked');
      keys.forEach((key) => rows.delete(key));
    },
  };
});

const { server, createCompany } = globalThis.backend;
const { storage, secrets } = realDevice;

test('a draft that is written and then removed stays removed', async () => {
  await Promise.all([storage.set('mina/draft', 'Hello'), storage.remove('mina/draft')]);
  expect(await storage.get('mina/draft')).toBeNull();
});

test('clearing takes one user’s records, also those still being written, and outlasts a failed write', async () => {
  const outcomes = await Promise.allSettled([
    storage.set('jun/room', 'Kept'),
    storage.set('mina/photo', 'Too much'),
    storage.set('mina/room', 'Cleared'),
    storage.clear('mina/'),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled', 'fulfilled']);
  expect([await storage.values('mina/'), await storage.values('jun/')]).toEqual([[], ['Kept']]);
});

test('secrets stay out of backups, and the app starts even when they cannot be decrypted', async () => {
  await secrets.set('tokens', '{}');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', '{}', { keychainAccessible: 1 });

  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  await storage.set('user', JSON.stringify(await mina.api.account.me.query()));
  SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));
  const account = new Account(realDevice);
  const restored = new Promise((resolve) => account.store.subscribe(resolve));
  account.start();
  expect(await restored).toMatchObject({ restored: true });
});

test('the phone names itself by its system’s identifier, which iOS lacks until it is first unlocked', async () => {
  Application.getIosIdForVendorAsync.mockResolvedValueOnce(null).mockResolvedValueOnce('vendor-id');
  expect([await realDevice.identify(), await realDevice.identify()]).toEqual(
    Platform.select({ ios: [null, 'vendor-id'], android: ['android-id', 'android-id'] }),
  );
});

test('ids draw on the phone’s own randomness', () => {
  expect(realDevice.randomId()).toBe('abababab-abab-4bab-abab-abababababab');
});

test('a change of network is passed on, and a change in signal strength is not', () => {
  const listener = jest.fn();
  realDevice.onNetworkChange(listener);
  const cellular = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
  const states = [cellular, cellular, { ...cellular, type: 'WIFI' }, { type: 'NONE', isConnected: false }, cellular];

  states.forEach(addNetworkStateListener.mock.lastCall[0]);
  expect(listener.mock.calls.flat()).toEqual([true, true, false, true]);
});

test('only becoming active counts as coming to the foreground', () => {
  const listener = jest.fn();
  realDevice.onForeground(listener);
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(listener).toHaveBeenCalledTimes(1);
});
