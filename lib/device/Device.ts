import type { Coordinates } from '@/types/weather';
import type { Clock } from '../clock';
import type { Unsubscribe } from '../Signal';
import type { DevicePush } from './DevicePush';
import type { AddressBook } from './addressBook/AddressBook';
import type { DeviceFiles } from './files/DeviceFiles';
import type { DevicePermissions } from './permissions/DevicePermissions';
import type { DeviceReminders } from './reminders/DeviceReminders';
import type { SiblingTabs } from './tabs/SiblingTabs';

type SecretStore = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};

export type KeyValueStore = SecretStore & {
  /** The values of all keys that start with the prefix. */
  values(prefix: string): Promise<string[]>;
  clear(prefix: string): Promise<void>;
};

type SocketHandlers = { onOpen(): void; onFrame(text: string): void; onClose(code: number): void };
export type SocketLine = { send(text: string): void; close(): void };

/** All that the app needs from the phone or browser. An entry file hands it to `Root`. */
export type Device = {
  /** The address that the phone app was built with, or the site's own. */
  defaultServerUrl: string;
  /** Absent in a browser, where an HttpOnly cookie holds the refresh token. */
  secrets?: SecretStore;
  storage: KeyValueStore;
  files: DeviceFiles;
  permissions: DevicePermissions;
  /** Absent in a browser. */
  addressBook?: AddressBook;
  reminders: DeviceReminders;
  /** Absent unless the entry hands one in. Alerts then come by mail alone. */
  push?: DevicePush;
  tabs: SiblingTabs;
  clock: Clock;
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): SocketLine;
  onNetworkChange(listener: (isConnected: boolean) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
  randomId(): string;
  /** Call it only once the location permission is granted. */
  locate(): Promise<Coordinates>;
  /** The identifier that the phone's system gives this app. A browser has none. */
  identify?(): Promise<string | null>;
  openInBrowser(url: string): Promise<unknown>;
  /** Absent in a browser, which lets no page open its settings. */
  openSettings?(): Promise<void>;
};
