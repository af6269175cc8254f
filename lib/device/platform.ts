import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import { openSettings } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { takingTurns } from '@/domain/turns';
import type { Device } from './Device';
import { noSiblings } from './tabs/SiblingTabs';

export type PlatformParts = Pick<
  Device,
  'defaultServerUrl' | 'secrets' | 'storage' | 'tabs' | 'openSettings' | 'openInBrowser' | 'identify'
>;

const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// expo-sqlite runs calls side by side, so a write could overtake an earlier one. And `multiRemove` opens a second
// connection, which fails at once if the first is at work.
const inTurn = takingTurns(1);

const keysUnder = async (prefix: string) => (await Storage.getAllKeysAsync()).filter((key) => key.startsWith(prefix));

async function valuesUnder(prefix: string) {
  const entries = await Storage.multiGet(await keysUnder(prefix));
  return entries.map(([, value]) => value).filter((value) => value !== null);
}

export const platform: PlatformParts = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ?? '',
  openSettings,
  openInBrowser: (url) => openBrowserAsync(url),
  identify: async () => (Platform.OS === 'android' ? getAndroidId() : getIosIdForVendorAsync()),
  secrets: {
    // What the phone can no longer decrypt is as good as gone. Signing in again replaces it.
    get: (key) => SecureStore.getItemAsync(key, THIS_DEVICE_ONLY).catch(() => null),
    set: (key, value) => SecureStore.setItemAsync(key, value, THIS_DEVICE_ONLY),
    remove: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE_ONLY),
  },
  storage: {
    get: (key) => inTurn(() => Storage.getItemAsync(key)),
    set: (key, value) => inTurn(() => Storage.setItemAsync(key, value)),
    remove: (key) => inTurn(() => Storage.removeItem(key)),
    values: (prefix) => inTurn(() => valuesUnder(prefix)),
    clear: (prefix) => inTurn(async () => Storage.multiRemove(await keysUnder(prefix))),
  },
  tabs: noSiblings,
};
