import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { numberedName } from '@/domain/files/fileNames';
import type { DeviceFiles } from './DeviceFiles';
import { pickFiles } from './pickFiles';

const ROOT = 'files';
// In the cache folder, where Expo's pickers copy what is picked, and iOS's uploads put their forms together.
const PICKED_FOLDERS = ['DocumentPicker', 'ImagePicker', 'uploads'];

// The system may empty its cache folder at any time, so what exists nowhere else lies with the documents.
const fileAt = (key: string) => new File(key.includes('/cache/') ? Paths.cache : Paths.document, ROOT, key);

function withFolder(file: File) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function removeFolder(folder: Directory) {
  if (folder.exists) folder.delete();
}

/** Null if the user cancels, which the picker reports as an error. */
const pickFolder = () =>
  Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (!String(error).includes('cancelled by the user')) throw error;
    return null;
  });

function freeNameIn(folder: Directory, name: string) {
  const taken = new Set(folder.list().map((entry) => entry.name.normalize('NFC')));
  let free = name;
  for (let copy = 1; taken.has(free); copy++) free = numberedName(name, copy);
  return free;
}

let downloadCount = 0;

export const realFiles: DeviceFiles = {
  pick: pickFiles,
  keep: async (key, { uri }) => new File(uri).copy(withFolder(fileAt(key)), { overwrite: true }),

  async find(key) {
    const file = fileAt(key);
    return file.exists ? file.uri : null;
  },

  async clear(prefix) {
    for (const base of [Paths.cache, Paths.document]) removeFolder(new Directory(base, ROOT, prefix));
  },

  async clearPicked() {
    for (const name of PICKED_FOLDERS) removeFolder(new Directory(Paths.cache, name));
  },

  async upload({ uri, mime }, { url, headers, signal, onProgress }) {
    const { status, body } = await new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: mime,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    });
    return { status, text: body };
  },

  async download(key, { url, headers, signal, onProgress }) {
    // Android writes as it reads, so a broken download must not lie under the key itself.
    const partial = withFolder(fileAt(`${key}.part${downloadCount++}`));
    try {
      await File.downloadFileAsync(url, partial, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
      });
    } catch (error) {
      if (partial.exists) partial.delete();
      // expo-file-system reports a refusal's status only in its message.
      const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status) };
    }
    await partial.move(fileAt(key), { overwrite: true });
    return { status: 200 };
  },

  async save({ uri, name, mime }) {
    const folder = await pickFolder();
    if (!folder) return false;
    const copy = folder.createFile(freeNameIn(folder, name), mime);
    copy.write(await new File(uri).bytes());
    return true;
  },

  async share({ uri, name, mime }) {
    const original = new File(uri);
    const folder = Paths.join(original.parentDirectory, 'shared');
    // The receiving app shows the name on disk. `Paths.join` leaves brackets bare, which Android refuses in an address.
    const named = withFolder(new File(`${folder}/${encodeURIComponent(name)}`));
    await original.copy(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: mime });
  },
};
