import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { renditionSchema, type Rendition } from '@/types/files';

export type Content = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

const PARTS = [...renditionSchema.options, 'draft'] as const;

/** Node, the picture library and PostgreSQL all pass on the system's own words. */
export const isDiskFull = (error: unknown) =>
  error instanceof Error && /no space left on device|quota exceeded/i.test(error.message);

/** Opens the file only when the first chunk is asked for, so a reply that is never sent holds nothing open. */
async function* readLazily(path: string): AsyncGenerator<Uint8Array, void> {
  yield* createReadStream(path, { highWaterMark: 256 * 1024 });
}

/** Files in a folder, each under an id that the server chose. No name that a user gave ever reaches the disk. */
export function createFileStore(folder: string) {
  const pathOf = (id: string, part: (typeof PARTS)[number] = 'full') =>
    resolve(folder, id.slice(0, 2), `${id}.${part}`);

  return {
    pathOf,

    /** Resolves with the size, once the bytes would survive a power cut. */
    async write(id: string, rendition: Rendition, content: Content) {
      await mkdir(dirname(pathOf(id)), { recursive: true });
      const file = await open(pathOf(id, rendition), 'w', 0o600);
      try {
        for await (const chunk of content) await file.appendFile(chunk);
        await file.sync();
        return (await file.stat()).size;
      } finally {
        await file.close();
      }
    },

    /** For a library that writes to a path itself, and may be reading the rendition that it replaces. */
    async rewrite<Result>(id: string, rendition: Rendition, writeTo: (path: string) => Promise<Result>) {
      const draftPath = pathOf(id, 'draft');
      const draft = await open(draftPath, 'w', 0o600);
      try {
        const result = await writeTo(draftPath);
        await draft.sync();
        await rename(draftPath, pathOf(id, rendition));
        return result;
      } finally {
        await draft.close();
        await rm(draftPath, { force: true });
      }
    },

    async read(id: string, rendition: Rendition) {
      const path = pathOf(id, rendition);
      return { sizeBytes: (await stat(path)).size, chunks: readLazily(path) };
    },

    async remove(id: string) {
      await Promise.all(PARTS.map((part) => rm(pathOf(id, part), { force: true })));
    },
  };
}

export type FileStore = ReturnType<typeof createFileStore>;
