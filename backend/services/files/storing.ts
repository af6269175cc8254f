import { randomUUID } from 'node:crypto';
import { eq, sql, sum } from 'drizzle-orm';
import type { Content, FileStore } from '@/backend/adapters/fileStore';
import { redrawImage, removeLocation, type Output } from '@/backend/adapters/images';
import { onlyRow } from '@/backend/db/queries';
import { users } from '@/backend/db/schema/account';
import { attachments, storedFiles } from '@/backend/db/schema/files';
import { UNKNOWN_MIME } from '@/constants/files';
import { cleanFileName, withPictureExtension } from '@/domain/files/fileNames';
import type { Attachment } from '@/types/files';
import type { Actor, ServiceContext } from '../context';
import { badRequest, Refusal } from '../refusal';
import { eraseUnusedFiles } from './erasing';
import { toAttachment } from './gate';
import { releaseAttachments } from './uses';

const GB = 1024 ** 3;
const MIME = /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/;

export type NewFile = { name: string; mime: string; content: Content; isPhoto?: boolean };

async function writeRenditions(files: FileStore, fileId: string, { name, mime, content, isPhoto }: NewFile) {
  const sizeBytes = await files.write(fileId, 'full', content);
  const output: Output = (rendition, writeTo) => files.rewrite(fileId, rendition, writeTo);
  const image = await redrawImage(files.pathOf(fileId), output);
  if (image) return { kind: 'image', ...image, name: withPictureExtension(name, image.mime) } as const;
  // Whoever picks a photo expects it to show, and to lose all of its metadata.
  if (isPhoto) throw badRequest('photo_unreadable');
  await removeLocation(files.pathOf(fileId), output);
  return { kind: 'file', name, sizeBytes, mime: MIME.test(mime) ? mime : UNKNOWN_MIME } as const;
}

/** Stores a file. Until something uses it, only its owner can read it, for seven days. */
export async function storeFile(context: ServiceContext, ownerId: string, file: NewFile): Promise<Attachment> {
  const { db, files, now } = context;
  const fileId = randomUUID();
  const companyId = sql`(select company_id from ${users} where id = ${ownerId})`;
  await db.insert(storedFiles).values({ id: fileId, companyId, createdAt: now() });
  try {
    const details = await writeRenditions(files, fileId, file);
    await db.update(storedFiles).set({ sizeBytes: details.sizeBytes }).where(eq(storedFiles.id, fileId));
    const row = { ...details, fileId, ownerId, name: cleanFileName(details.name), createdAt: now() };
    return toAttachment(onlyRow(await db.insert(attachments).values(row).returning()));
  } catch (error) {
    await eraseUnusedFiles(context, [fileId]);
    throw error;
  }
}

/** Only uploads are held to the company's storage, so that a company at its limit can still export its data. */
export async function storeUpload(context: ServiceContext, actor: Actor, file: NewFile) {
  const { db, settings } = context;
  // Counted once it is stored, so that uploads that arrive together cannot pass the limit between them.
  const attachment = await storeFile(context, actor.id, file);
  const [used] = await db
    .select({ bytes: sum(storedFiles.sizeBytes) })
    .from(storedFiles)
    .where(eq(storedFiles.companyId, actor.companyId));
  if (Number(used?.bytes) <= settings.COMPANY_STORAGE_GB * GB) return attachment;

  await eraseUnusedFiles(context, await releaseAttachments(db, [attachment.id]));
  throw new Refusal('PAYLOAD_TOO_LARGE', 'company_storage_full');
}
