import { randomUUID } from 'node:crypto';
import type { Content, FileStore } from '@/backend/adapters/fileStore';
import { redrawImage } from '@/backend/adapters/images';
import { onlyRow } from '@/backend/db/queries';
import { attachments, storedFiles } from '@/backend/db/schema/files';
import { UNKNOWN_MIME } from '@/constants/files';
import { cleanFileName } from '@/domain/files/fileNames';
import type { Attachment } from '@/types/files';
import type { ServiceContext } from '../context';
import { eraseUnusedFiles } from './erasing';
import { toAttachment } from './gate';

const MIME = /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/;

export type NewFile = { name: string; mime: string; content: Content };

async function writeRenditions(files: FileStore, fileId: string, { mime, content }: NewFile) {
  const sizeBytes = await files.write(fileId, 'full', content);
  const image = await redrawImage(files.pathOf(fileId), (...output) => files.rewrite(fileId, ...output));
  if (image) return { kind: 'image', ...image } as const;
  return { kind: 'file', sizeBytes, mime: MIME.test(mime) ? mime : UNKNOWN_MIME } as const;
}

/** Stores an upload or a generated file. Until something uses it, only its owner can read it, for seven days. */
export async function storeFile(context: ServiceContext, ownerId: string, file: NewFile): Promise<Attachment> {
  const { db, files, now } = context;
  const fileId = randomUUID();
  await db.insert(storedFiles).values({ id: fileId, createdAt: now() });
  try {
    const details = await writeRenditions(files, fileId, file);
    const row = { ...details, fileId, ownerId, name: cleanFileName(file.name), createdAt: now() };
    return toAttachment(onlyRow(await db.insert(attachments).values(row).returning()));
  } catch (error) {
    await eraseUnusedFiles(context, [fileId]);
    throw error;
  }
}
