import { getRandomValues } from 'expo-crypto';
import { AppState } from 'react-native';
import { v4 } from 'uuid';
import { systemClock } from '../clock';
import { realAddressBook } from './addressBook/realAddressBook';
import type { Device } from './Device';
import { realFiles } from './files/realFiles';
import { onNetworkChange } from './networkChanges';
import { realPermissions } from './permissions/realPermissions';
import { platform } from './platform';
import { realReminders } from './reminders/realReminders';
import { openWebSocket } from './webSocket';

export const realDevice: Device = {
  ...platform,
  files: realFiles,
  permissions: realPermissions,
  addressBook: realAddressBook,
  reminders: realReminders,
  clock: systemClock,
  fetch: (url, init) => fetch(url, init),
  openSocket: openWebSocket,
  locate: async () => (await import('./locate')).locate(),
  // Hermes has no global `crypto` for uuid to draw from.
  randomId: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
  onNetworkChange,
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};
