import { readFile } from 'node:fs/promises';
import { and, eq } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { attachments } from '@/backend/db/schema/files';
import { MINUTE } from '@/constants/time';
import { attachmentPath, type Attachment, type AttachmentUse, type Rendition } from '@/types/files';
import type { Actor, ServiceContext } from '../context';
import type { Allowance } from '../limiter';
import { notFound } from '../refusal';
import { READ_CHECKS } from './readChecks';

const MB_READ_PER_USER: Allowance = { name: 'megabytes-read', points: 1000, perMs: 10 * MINUTE, inMemory: true };

export type AttachmentRow = typeof attachments.$inferSelect;

export const toAttachment = (row: AttachmentRow): Attachment => ({
  id: row.id,
  ownerId: row.ownerId,
  kind: row.kind,
  name: row.name,
  sizeBytes: row.sizeBytes,
  mime: row.mime,
  url: attachmentPath(row.id),
  width: row.width,
  height: row.height,
});

export const isUsedBy = (use: AttachmentUse, useIds: readonly string[]) =>
  and(eq(attachments.use, use), isAnyId(attachments.useId, useIds));

/** The rows that the actor may read: their own unused uploads, and the files of whatever they can see. */
export async function keepReadable(db: Database, actor: Actor, rows: AttachmentRow[]) {
  const readable = rows.filter((row) => row.use === null && row.ownerId === actor.id);
  for (const [use, check] of Object.entries(READ_CHECKS)) {
    const used = rows.filter((row) => row.use === use);
    if (used.length === 0) continue;
    const useIds = used.flatMap((row) => row.useId ?? []);
    const allowed = new Set<string | null>(await check(db, actor, useIds));
    readable.push(...used.filter((row) => allowed.has(row.useId)));
  }
  return readable;
}

/** Fetches and authorises together: another's file and a missing one look the same. */
export async function requireAttachment(db: Database, actor: Actor, id: string) {
  const [row] = await keepReadable(db, actor, await db.select().from(attachments).where(eq(attachments.id, id)));
  if (!row) throw notFound('attachment_not_found');
  return row;
}

export async function openAttachment({ db, files }: ServiceContext, actor: Actor, id: string, rendition: Rendition) {
  const row = await requireAttachment(db, actor, id);
  if (rendition === 'thumbnail' && row.kind !== 'image') throw notFound('attachment_not_found');
  return { attachment: toAttachment(row), ...(await files.read(row.fileId, rendition)) };
}

/** A whole file in memory, for an importer. */
export async function readAttachment({ db, files, limiter }: ServiceContext, actor: Actor, id: string) {
  const row = await requireAttachment(db, actor, id);
  await limiter.spend(MB_READ_PER_USER, actor.id, Math.ceil(row.sizeBytes / 2 ** 20));
  return { attachment: toAttachment(row), bytes: await readFile(files.pathOf(row.fileId)) };
}
