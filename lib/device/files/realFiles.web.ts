import { createStore, get, promisifyRequest, set } from 'idb-keyval';
import type { DeviceFiles, LocalFile, TransferRequest } from './DeviceFiles';
import { pickFiles } from './pickFiles';

const blobs = createStore('madang-files', 'blobs');
const addresses = new Map<string, string>();

const contentOf = async ({ uri }: LocalFile) => (await fetch(uri)).blob();

/** Unlike `fetch`, XMLHttpRequest reports an upload's progress. */
function exchange({ url, headers, signal, onProgress }: TransferRequest, form?: FormData) {
  return new Promise<{ status: number; body: Blob }>((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(form ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (form ? request.upload : request).onprogress = ({ loaded, total }) => onProgress(loaded, total);
    request.onload = () => resolve({ status: request.status, body: request.response });
    request.onerror = request.onabort = () => reject(new Error('The transfer broke off'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export const realFiles: DeviceFiles = {
  pick: pickFiles,

  async keep(key, file) {
    // A picked file only points at the user's disk, where it may change or go.
    const content = await contentOf(file);
    await set(key, new Blob([await content.arrayBuffer()], { type: content.type }), blobs);
  },

  async find(key) {
    const blob = await get<Blob>(key, blobs);
    if (!blob) return null;
    const address = addresses.get(key) ?? URL.createObjectURL(blob);
    addresses.set(key, address);
    return address;
  },

  async clear(prefix) {
    for (const [key, address] of addresses) {
      if (!key.startsWith(prefix)) continue;
      URL.revokeObjectURL(address);
      addresses.delete(key);
    }
    await blobs('readwrite', (store) => {
      store.delete(IDBKeyRange.bound(prefix, `${prefix}\uffff`));
      return promisifyRequest(store.transaction);
    });
  },

  async upload(file, request) {
    const form = new FormData();
    form.append('file', new Blob([await contentOf(file)], { type: file.mime }), file.name);
    const { status, body } = await exchange(request, form);
    return { status, text: await body.text() };
  },

  async download(key, request) {
    const { status, body } = await exchange(request);
    if (status === 200) await set(key, body, blobs);
    return { status };
  },

  async save({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return true;
  },
};
