import { createStore, promisifyRequest } from 'idb-keyval';
import type { PlatformParts } from './platform';
import { browserTabs } from './tabs/browserTabs';

const records = createStore('madang', 'records');
const keysUnder = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

/** Commits at once. Left to itself, a transaction ends only when its tab runs again, and a frozen tab would lock out the rest. */
const transact = <Result>(mode: IDBTransactionMode, ask: (store: IDBObjectStore) => IDBRequest<Result>) =>
  records(mode, async (store) => {
    const request = ask(store);
    store.transaction.commit();
    await promisifyRequest(store.transaction);
    return request.result;
  });

export const platform: PlatformParts = {
  defaultServerUrl: window.location.origin,
  // Expo would open a small pop-up, whose page keeps a handle on this one.
  openInBrowser: async (url) => window.open(url, '_blank', 'noopener,noreferrer'),
  storage: {
    get: async (key) => (await transact<string | undefined>('readonly', (store) => store.get(key))) ?? null,
    set: async (key, value) => void (await transact('readwrite', (store) => store.put(value, key))),
    remove: (key) => transact('readwrite', (store) => store.delete(key)),
    values: (prefix) => transact<string[]>('readonly', (store) => store.getAll(keysUnder(prefix))),
    clear: (prefix) => transact('readwrite', (store) => store.delete(keysUnder(prefix))),
  },
  tabs: browserTabs,
};
