import { MAX_FILE_BYTES } from '@/constants/files';
import { SECOND } from '@/constants/time';
import { Failure } from '@/lib/api/failures';
import { readReply } from '@/lib/api/http';
import type { Device } from '@/lib/device/Device';
import type { LocalFile, TransferRequest } from '@/lib/device/files/DeviceFiles';
import { attachmentPath, attachmentSchema, type Attachment, type Rendition } from '@/types/files';
import type { Account } from '../account/Account';

const STALLED_AFTER_MS = 60 * SECOND;

/** Progress runs from 0 to 1. An aborted transfer fails with `transfer_cancelled`. */
export type TransferOptions = { signal?: AbortSignal; onProgress?(progress: number): void };

/** Moves files to and from the server. Every failure is a `Failure`. */
export function createTransfers({ files, clock }: Device, account: Account) {
  const underWay = new Set<() => void>();

  async function run<Reply extends { status: number }>(
    path: string,
    { signal, onProgress }: TransferOptions,
    send: (request: TransferRequest) => Promise<Reply>,
  ) {
    const line = new AbortController();
    const cut = () => line.abort();
    let cancelWatchdog = clock.after(STALLED_AFTER_MS, cut);

    function report(doneBytes: number, totalBytes: number) {
      if (!underWay.has(cut)) return;
      cancelWatchdog();
      cancelWatchdog = clock.after(STALLED_AFTER_MS, cut);
      if (totalBytes > 0) onProgress?.(Math.min(1, doneBytes / totalBytes));
    }

    if (signal?.aborted) cut();
    signal?.addEventListener('abort', cut);
    underWay.add(cut);
    try {
      const request = { url: account.serverUrl + path, signal: line.signal, onProgress: report };
      return await account.withAccess((token) => send({ ...request, headers: { authorization: `Bearer ${token}` } }));
    } catch (error) {
      if (signal?.aborted) throw new Failure('transfer_cancelled');
      throw error instanceof Failure ? error : new Failure('unreachable');
    } finally {
      cancelWatchdog();
      signal?.removeEventListener('abort', cut);
      underWay.delete(cut);
    }
  }

  async function upload(file: LocalFile, options: TransferOptions = {}): Promise<Attachment> {
    if (file.sizeBytes > MAX_FILE_BYTES) throw new Failure('file_too_large');
    const naming = { 'x-file': String(new URLSearchParams({ name: file.name, ...(file.isPhoto && { as: 'photo' }) })) };
    const reply = await run('/attachments', options, (request) =>
      files.upload(file, { ...request, headers: { ...request.headers, ...naming } }),
    );
    return readReply(reply, attachmentSchema);
  }

  async function download(key: string, id: string, rendition: Rendition, options: TransferOptions) {
    const path = attachmentPath(id) + (rendition === 'full' ? '' : `?size=${rendition}`);
    const { status } = await run(path, options, (request) => files.download(key, request));
    if (status !== 200) throw new Failure(status === 404 ? 'attachment_not_found' : 'unreachable');
  }

  return { upload, download, stop: () => underWay.forEach((cut) => cut()) };
}
