import { createFileStore } from '@/backend/adapters/fileStore';

const noSpace = () => Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });

/** The real file store, on a disk that takes files up to `room` bytes and then has none for a redrawn picture. */
export function smallDisk(folder) {
  const store = createFileStore(folder);

  async function* whileItFits(content) {
    let size = 0;
    for await (const chunk of content) {
      size += chunk.length;
      if (size > disk.room) throw noSpace();
      yield chunk;
    }
  }

  const disk = {
    ...store,
    room: Infinity,
    write: (id, rendition, content) => store.write(id, rendition, whileItFits(content)),
    rewrite: (id, rendition, writeTo) =>
      store.rewrite(id, rendition, disk.room === Infinity ? writeTo : () => Promise.reject(noSpace())),
  };
  return disk;
}
