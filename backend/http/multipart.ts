import type { IncomingMessage } from 'node:http';
import { finished, type Readable } from 'node:stream';
import { Busboy } from '@fastify/busboy';
import type { NewFile } from '@/backend/services/files/storing';
import { badRequest, Refusal } from '@/backend/services/refusal';
import { MAX_FILE_BYTES } from '@/constants/files';

// A client that is cut off while it sends never reads our answer, so an excess is heard out up to here.
const MAX_HEARD_BYTES = 3 * MAX_FILE_BYTES;
const MULTIPART = /^multipart\/form-data\s*;.*boundary=./i;

async function* withinLimit(part: Readable) {
  let size = 0;
  try {
    for await (const chunk of part as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > MAX_HEARD_BYTES) break;
      if (size <= MAX_FILE_BYTES) yield chunk;
    }
  } catch {
    throw badRequest('upload_broken');
  }
  if (size > MAX_FILE_BYTES) throw new Refusal('PAYLOAD_TOO_LARGE', 'file_too_large');
}

/** Resolves as soon as the form's `file` field begins. Its content fails if the upload breaks off or is too large. */
export function receiveFile(request: IncomingMessage) {
  return new Promise<NewFile>((resolve, reject) => {
    const contentType = request.headers['content-type'] ?? '';
    if (!MULTIPART.test(contentType)) throw badRequest('file_missing');
    const form = new Busboy({ headers: { 'content-type': contentType }, limits: { parts: 20 } });
    let file: Readable | undefined;

    function breakOff() {
      file?.destroy();
      reject(badRequest('upload_broken'));
    }

    form.on('file', (field, part, name = '', _encoding, mime) => {
      part.on('error', breakOff);
      if (field !== 'file' || file) return void part.resume();
      file = part;
      // Browsers write a quotation mark in a name this way.
      resolve({ name: name.replaceAll('%22', '"'), mime, content: withinLimit(part) });
    });
    form.on('error', breakOff).on('finish', () => reject(badRequest('file_missing')));
    finished(request, (error) => error && breakOff());
    request.pipe(form);
  });
}

/** Discards the rest of an upload that has failed on our side, so that its sender gets to read why. */
export async function hearOut(request: IncomingMessage) {
  if (Number(request.headers['content-length']) <= MAX_HEARD_BYTES) {
    await new Promise((resolve) => finished(request.unpipe().resume(), resolve));
  }
}
