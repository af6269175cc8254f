import { randomUUID } from 'node:crypto';
import { systemClock } from '@/lib/clock';
import { noSiblings } from '@/lib/device/tabs/SiblingTabs';
import { Signal } from '@/lib/Signal';
import { testFiles, testPermissions } from './deviceFiles';

function memoryStore() {
  const entries = new Map();
  const keysUnder = (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix)).sort();
  return {
    entries,
    get: async (key) => entries.get(key) ?? null,
    set: async (key, value) => void entries.set(key, value),
    remove: async (key) => void entries.delete(key),
    values: async (prefix) => keysUnder(prefix).map((key) => entries.get(key)),
    clear: async (prefix) => keysUnder(prefix).forEach((key) => entries.delete(key)),
  };
}

/** A phone whose storage is in memory, and whose network a test can cut. `network` is Node's fetch and a WebSocket. */
export function testPhone(server, network) {
  const networkChanged = new Signal();
  const foregrounded = new Signal();
  const sockets = new Set();
  let isOnline = true;

  function dial(url) {
    if (!isOnline) throw new TypeError('Network request failed');
    phone.requests.push(url.replace(server.url, ''));
  }

  const phone = {
    defaultServerUrl: server.url,
    storage: memoryStore(),
    secrets: memoryStore(),
    files: testFiles(dial),
    permissions: testPermissions(),
    reminders: {
      scheduled: [],
      replaceAll: async (reminders) => void (phone.reminders.scheduled = reminders),
      clear: () => phone.reminders.replaceAll([]),
      listen(listeners) {
        phone.reminders.listeners = listeners;
        return () => {};
      },
    },
    tabs: noSiblings,
    clock: systemClock,
    randomId: randomUUID,
    locate: async () => ({ lat: 37.56651, lng: 126.97801 }),
    identify: async () => 'test-phone',
    onNetworkChange: (listener) => networkChanged.listen(listener),
    onForeground: (listener) => foregrounded.listen(listener),

    /** The paths asked for so far. */
    requests: [],
    /** Events for which this is true are lost on their way to the phone. */
    loses: (_event) => false,
    comeToForeground: () => foregrounded.emit(),
    setOnline(online) {
      isOnline = online;
      if (!online) sockets.forEach((socket) => socket.terminate());
      networkChanged.emit(online);
    },

    async fetch(url, { method, headers, body }) {
      dial(url);
      return network.fetch(url, { method, headers, body });
    },

    openSocket(url, { onOpen, onFrame, onClose }) {
      const socket = new network.WebSocket(url);
      sockets.add(socket);
      socket
        .on('open', onOpen)
        .on('close', onClose)
        .on('error', () => {});
      socket.on('message', (data) => phone.loses(JSON.parse(data)) || onFrame(String(data)));
      if (!isOnline) socket.terminate();
      return socket;
    },
  };
  return phone;
}
