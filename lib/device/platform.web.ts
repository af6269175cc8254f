import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { PlatformParts } from './platform';
import { browserTabs } from './tabs/browserTabs';

const records = createStore('madang', 'records');
const keysUnder = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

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
  tabs: browserTabs,
};
