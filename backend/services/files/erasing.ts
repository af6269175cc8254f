import { and, eq, isNull, lt, notExists } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { mayErase } from '@/backend/db/locks';
import { isAnyId } from '@/backend/db/queries';
import { attachments, storedFiles } from '@/backend/db/schema/files';
import { DAY } from '@/constants/time';
import { ago } from '../clock';
import type { ServiceContext } from '../context';
import { releaseWhere } from './uses';

const UNUSED_UPLOAD_LIFE_MS = 7 * DAY;

const isUnused = (db: Database) =>
  notExists(db.select().from(attachments).where(eq(attachments.fileId, storedFiles.id)));

/** Erases those of these stored files that no attachment uses. It never rejects: the sweep makes up for a failure. */
export async function eraseUnusedFiles({ db, files, log }: ServiceContext, fileIds: readonly string[]) {
  if (fileIds.length === 0) return;
  await db
    .transaction(async (tx) => {
      if (!(await mayErase(tx))) return;
      const erased = await tx
        .delete(storedFiles)
        .where(and(isAnyId(storedFiles.id, fileIds), isUnused(tx)))
        .returning();
      for (const { id } of erased) await files.remove(id);
    })
    .catch((error: unknown) => log.error({ err: error }, 'Could not erase files'));
}

/** Removes uploads that were never used, and any bytes that a crash left behind. */
export async function sweepFiles(context: ServiceContext) {
  const { db } = context;
  const expired = await releaseWhere(
    db,
    and(isNull(attachments.use), lt(attachments.createdAt, ago(context, UNUSED_UPLOAD_LIFE_MS))),
  );
  // A younger file without an attachment may still be on its way in.
  const strays = await db
    .select()
    .from(storedFiles)
    .where(and(lt(storedFiles.createdAt, ago(context, DAY)), isUnused(db)));
  await eraseUnusedFiles(context, [...expired, ...strays.map(({ id }) => id)]);
}
