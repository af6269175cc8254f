import type { Database } from '@/backend/db/database';
import { attachments } from '@/backend/db/schema/files';
import type { Actor } from '../../context';
import { isUsedBy, toAttachment, type AttachmentRow } from '../../files/gate';
import { attachFiles, releaseAttachments } from '../../files/uses';
import type { EventRow } from './series';

async function attachmentsOf(db: Database, rows: EventRow[]) {
  const ids = rows.filter((row) => row.fileIds.length > 0).map((row) => row.id);
  return ids.length > 0 ? db.select().from(attachments).where(isUsedBy('event', ids)) : [];
}

/** A stored row's files, in the order in which they were added. */
export async function readEventFiles(db: Database, row: EventRow) {
  const held = await attachmentsOf(db, [row]);
  return row.fileIds.flatMap((id) => held.find(({ fileId }) => fileId === id) ?? []).map(toAttachment);
}

/**
 * Gives every row an attachment of its own for each of its files, since rows differ in who may see them. `offered` are
 * the files new to the event. Resolves with what to hand to `eraseUnusedFiles` after the commit.
 */
export async function syncEventFiles(
  tx: Database,
  actor: Actor,
  { before, after, offered = [] }: { before: EventRow[]; after: EventRow[]; offered?: AttachmentRow[] },
) {
  const held = await attachmentsOf(tx, before);
  const sources = new Map([...held, ...offered].map(({ fileId, id }) => [fileId, id]));
  const spare = new Map(held.map(({ useId, fileId, id }) => [`${useId} ${fileId}`, id]));
  const wishes = after.flatMap(({ id: useId, fileIds }) =>
    fileIds.flatMap((fileId) => {
      const attachmentId = sources.get(fileId);
      const isHeld = spare.delete(`${useId} ${fileId}`);
      return attachmentId && !isHeld ? { attachmentId, useId } : [];
    }),
  );
  await attachFiles(tx, actor, 'event', wishes);
  return spare.size > 0 ? releaseAttachments(tx, [...spare.values()]) : [];
}
