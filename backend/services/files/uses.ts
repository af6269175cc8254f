import { randomUUID } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { isAnyId } from '@/backend/db/queries';
import { attachments } from '@/backend/db/schema/files';
import type { Attachment, AttachmentUse } from '@/types/files';
import type { Actor } from '../context';
import { notFound } from '../refusal';
import { isUsedBy, keepReadable, toAttachment } from './gate';

/** `useId` is the id of the message, event or user that is to have the file. */
type Wish = { attachmentId: string; useId: string };

/**
 * Gives each use an attachment of its own, in the order asked, or refuses all unless the actor may read every file.
 * An upload's first use takes over its row and id, so that no spare row keeps the bytes once that use is gone.
 */
export async function attachFiles(
  db: Database,
  actor: Actor,
  use: AttachmentUse,
  wishes: Wish[],
): Promise<Attachment[]> {
  if (wishes.length === 0) return [];
  const ids = wishes.map((wish) => wish.attachmentId);

  return db.transaction(async (tx) => {
    const found = await tx
      .select()
      .from(attachments)
      .where(isAnyId(attachments.id, ids))
      .orderBy(attachments.id)
      .for('no key update');
    const sources = new Map((await keepReadable(tx, actor, found)).map((row) => [row.id, row]));
    const unusedIds = new Set(found.filter((row) => row.use === null).map((row) => row.id));

    const rows = wishes.map(({ attachmentId, useId }) => {
      const source = sources.get(attachmentId);
      if (!source) throw notFound('attachment_not_found');
      return { ...source, id: unusedIds.delete(source.id) ? source.id : randomUUID(), ownerId: actor.id, use, useId };
    });
    await tx
      .insert(attachments)
      .values(rows)
      .onConflictDoUpdate({ target: attachments.id, set: { use, useId: sql`excluded.use_id` } });
    return rows.map(toAttachment);
  });
}

/** Resolves with the ids of the stored files. Hand those to `eraseUnusedFiles` after the commit. */
export async function releaseWhere(db: Database, condition: SQL | undefined) {
  const rows = await db
    .delete(attachments)
    .where(condition ?? sql`false`)
    .returning({ fileId: attachments.fileId });
  return rows.map(({ fileId }) => fileId);
}

/** Releases all attachments of these messages, events or users. */
export const releaseUses = (db: Database, use: AttachmentUse, useIds: readonly string[]) =>
  releaseWhere(db, isUsedBy(use, useIds));

export const releaseAttachments = (db: Database, ids: readonly string[]) =>
  releaseWhere(db, isAnyId(attachments.id, ids));
