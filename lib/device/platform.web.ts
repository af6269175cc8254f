import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { PlatformParts } from './platform';

const records = createStore('madang', 'records');
const keysUnder = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

const channel = new BroadcastChannel('madang');

export const platform: PlatformParts = {
  defaultServerUrl: window.location.origin,
  storage: {
    get: async (key) => (await get<string>(key, records)) ?? null,
    set: (key, value) => set(key, value, records),
    remove: (key) => del(key, records),
    values: (prefix) => records('readonly', (store) => promisifyRequest<string[]>(store.getAll(keysUnder(prefix)))),
    clear: (prefix) =>
      records('readwrite', (store) => {
        store.delete(keysUnder(prefix));
        return promisifyRequest(store.transaction);
      }),
  },
  tabs: {
    // A site on plain http has no Web Locks. Its tabs then all send and refresh, which the server takes in its stride.
    exclusive: async (name, task) => (window.isSecureContext ? navigator.locks.request(name, task) : task()),
    tell: (topic, detail) => channel.postMessage({ topic, detail }),
    listen(topic, listener) {
      const hear = ({ data }: MessageEvent<{ topic: string; detail?: string }>) => {
        if (data.topic === topic) listener(data.detail);
      };
      channel.addEventListener('message', hear);
      return () => channel.removeEventListener('message', hear);
    },
  },
};
