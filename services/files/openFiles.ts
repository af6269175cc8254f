import { MAX_FILE_BYTES } from '@/constants/files';
import { Failure } from '@/lib/api/failures';
import type { Device } from '@/lib/device/Device';
import type { LocalFile } from '@/lib/device/files/DeviceFiles';
import { tolerateCacheFailure } from '@/lib/records';
import { fileDetailsSchema, type FileDetails, type Rendition } from '@/types/files';
import type { Account } from '../account/Account';
import { storagePrefixes } from '../storagePrefixes';
import { createDownloads } from './downloads';
import { createTransfers, type TransferOptions } from './transfers';

/** One user's files on this device: copies of what they have yet to send, and what they have downloaded. */
export function openFiles(device: Device, account: Account, userId: string) {
  const { own, cache } = storagePrefixes(userId);
  const keptFolder = (id: string) => `${own}files/${id}/`;
  const cacheFolder = (rendition: Rendition) => `${cache}files/${rendition}/`;
  const transfers = createTransfers(device, account);
  const arrivingThumbnails = new Map<string, Promise<string>>();

  /** The `uri` of an attachment on this device, downloaded first if it is not here yet. */
  async function obtain(id: string, rendition: Rendition, options: TransferOptions = {}) {
    const key = `${cacheFolder(rendition)}${id}/content`;
    const held = await device.files.find(key);
    if (held) return held;

    await transfers.download(key, id, rendition, options);
    const uri = await device.files.find(key);
    if (!uri) throw new Failure('storage_failed');
    return uri;
  }

  return {
    upload: transfers.upload,
    obtain,
    downloads: createDownloads(device.files, (id, options) => obtain(id, 'full', options)),

    /** Many rows may show one picture at once, and they share its download. */
    thumbnail(id: string) {
      const uri = arrivingThumbnails.get(id) ?? obtain(id, 'thumbnail').finally(() => arrivingThumbnails.delete(id));
      arrivingThumbnails.set(id, uri);
      return uri;
    },

    /** Makes a copy that survives a restart and a forced sign-out. Store the result beside the id. */
    async keep(id: string, file: LocalFile): Promise<FileDetails> {
      if (file.sizeBytes > MAX_FILE_BYTES) throw new Failure('file_too_large');
      await device.files.keep(`${keptFolder(id)}content`, file).catch(() => {
        throw new Failure('storage_failed');
      });
      return fileDetailsSchema.parse(file);
    },

    async uploadKept(id: string, details: FileDetails, options?: TransferOptions) {
      const uri = await device.files.find(`${keptFolder(id)}content`);
      if (!uri) throw new Failure('file_unreadable');
      return transfers.upload({ ...details, uri }, options);
    },

    discardKept: (id: string) => device.files.clear(keptFolder(id)),

    start() {
      // Whole files are held for one run of the app, or they would fill the device. Thumbnails stay.
      device.files.clear(cacheFolder('full')).catch(tolerateCacheFailure);
      device.files.clearPicked?.().catch(tolerateCacheFailure);
      return transfers.stop;
    },
  };
}

export type Files = ReturnType<typeof openFiles>;
