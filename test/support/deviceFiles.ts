import { randomUUID } from 'node:crypto';
import { request as httpRequest } from 'node:http';

/** What the user has decided. A prompt is answered from `answers`, and otherwise granted. */
export function testPermissions(statuses = {}, answers = {}) {
  return {
    statuses,
    answers,
    status: async (name) => statuses[name] ?? 'notAsked',
    request: async (name) => (statuses[name] ??= answers[name] ?? 'granted'),
  };
}

/** A phone's files in memory, with real transfers to the server. `dial(url)` throws while the phone is offline. */
export function testFiles(dial) {
  const contents = new Map();
  const uriOf = (key) => `memory://${key}`;

  function exchange({ url, headers, signal, onProgress }, body) {
    return new Promise((resolve, reject) => {
      dial(url);
      const request = httpRequest(url, { method: body ? 'POST' : 'GET', headers, agent: false }, (reply) => {
        onProgress(1, 2);
        reply.toArray().then((chunks) => resolve({ status: reply.statusCode, bytes: Buffer.concat(chunks) }), reject);
      });
      const abort = () => request.destroy(new Error('Aborted'));
      request.on('error', reject);
      signal.addEventListener('abort', abort);
      if (signal.aborted) abort();
      else request.end(body);
    });
  }

  const files = {
    /** Bytes by `uri`. */
    contents,
    /** What the next picker returns, from `create`. */
    nextPick: [],
    /** What has left the app, each as `{ name, bytes }`. */
    saved: [],
    shared: [],

    /** A file somewhere on the phone, as a picker would describe it. */
    create(name, content = `The content of ${name}`, mime = 'application/octet-stream') {
      const uri = uriOf(`picked/${randomUUID()}`);
      contents.set(uri, Buffer.from(content));
      return { uri, name, mime, sizeBytes: contents.get(uri).length };
    },

    pick: async () => files.nextPick.splice(0),
    keep: async (key, { uri }) => void contents.set(uriOf(key), contents.get(uri)),
    find: async (key) => (contents.has(uriOf(key)) ? uriOf(key) : null),
    share: async ({ name, uri }) => void files.shared.push({ name, bytes: contents.get(uri) }),

    async save({ name, uri }) {
      files.saved.push({ name, bytes: contents.get(uri) });
      return true;
    },

    async clear(prefix) {
      for (const uri of contents.keys()) if (uri.startsWith(uriOf(prefix))) contents.delete(uri);
    },

    async upload({ uri, mime }, request) {
      const boundary = randomUUID();
      const head = `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="content"\r\nContent-Type: ${mime}\r\n\r\n`;
      const body = Buffer.concat([Buffer.from(head), contents.get(uri), Buffer.from(`\r\n--${boundary}--\r\n`)]);
      const headers = { ...request.headers, 'content-type': `multipart/form-data; boundary=${boundary}` };
      const { status, bytes } = await exchange({ ...request, headers }, body);
      return { status, text: String(bytes) };
    },

    async download(key, request) {
      const { status, bytes } = await exchange(request);
      if (status === 200) contents.set(uriOf(key), bytes);
      return { status };
    },
  };
  return files;
}
