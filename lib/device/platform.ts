import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import { openSettings } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import type { Device } from './Device';
import { noSiblings } from './tabs/SiblingTabs';

export type PlatformParts = Pick<
  Device,
  'defaultServerUrl' | 'secrets' | 'storage' | 'tabs' | 'openSettings' | 'identify'
>;

const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keysUnder = async (prefix: string) => (await Storage.getAllKeysAsync()).filter((key) => key.startsWith(prefix));

export const platform: PlatformParts = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ?? '',
  openSettings,
  identify: async () => (Platform.OS === 'android' ? getAndroidId() : getIosIdForVendorAsync()),
  secrets: {
    get: (key) => SecureStore.getItemAsync(key, THIS_DEVICE_ONLY),
    set: (key, value) => SecureStore.setItemAsync(key, value, THIS_DEVICE_ONLY),
    remove: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE_ONLY),
  },
  storage: {
    get: (key) => Storage.getItemAsync(key),
    set: (key, value) => Storage.setItemAsync(key, value),
    remove: (key) => Storage.removeItem(key),
    values: async (prefix) => (await Storage.multiGet(await keysUnder(prefix))).flatMap(([, value]) => value ?? []),
    clear: async (prefix) => Storage.multiRemove(await keysUnder(prefix)),
  },
  tabs: noSiblings,
};
