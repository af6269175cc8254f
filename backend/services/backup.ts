import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { createFileStore, type FileStore } from '@/backend/adapters/fileStore';
import { runPostgresTool } from '@/backend/adapters/postgresTools';
import type { Database } from '@/backend/db/database';
import { holdBackErasing } from '@/backend/db/locks';
import { onlyRow, SNAPSHOT } from '@/backend/db/queries';
import { attachments } from '@/backend/db/schema/files';
import type { StorageSettings } from '@/backend/settings';

const dumpIn = (folder: string) => join(folder, 'database.dump');
const filesIn = (folder: string) => join(folder, 'files');

async function copyAttachedFiles(db: Database, from: FileStore, to: FileStore) {
  for (const { id, kind } of await db
    .selectDistinct({ id: attachments.fileId, kind: attachments.kind })
    .from(attachments)) {
    await cp(from.pathOf(id), to.pathOf(id));
    if (kind === 'image') await cp(from.pathOf(id, 'thumbnail'), to.pathOf(id, 'thumbnail'));
  }
}

/** Copies the database and its files as they are at one moment, while servers go on running. */
export async function backUp(db: Database, { DATABASE_URL, FILES_DIR }: StorageSettings, folder: string) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new Error(`${folder} is not empty`);
  await mkdir(filesIn(folder));
  const unfinished = `${dumpIn(folder)}.unfinished`;

  // The lock comes before the snapshot, so every file that the snapshot names is still there.
  await db.transaction(async (lock) => {
    await holdBackErasing(lock);
    await db.transaction(async (moment) => {
      const { id } = onlyRow((await moment.execute<{ id: string }>(sql`select pg_export_snapshot() as id`)).rows);
      // Without its epoch, a restored server starts with a new one, which makes clients drop their caches.
      const contents = [`--snapshot=${id}`, '--exclude-table-data=server_state'];
      await runPostgresTool('pg_dump', DATABASE_URL, ['--format=custom', ...contents, `--file=${unfinished}`]);
      await copyAttachedFiles(moment, createFileStore(FILES_DIR), createFileStore(filesIn(folder)));
    }, SNAPSHOT);
  });
  await rename(unfinished, dumpIn(folder));
}

/** Files first and the database in one transaction, so a restore that fails can simply be run again. */
export async function restore(db: Database, { DATABASE_URL, FILES_DIR }: StorageSettings, folder: string) {
  if (!existsSync(dumpIn(folder))) throw new Error(`${folder} holds no finished backup`);
  const tables = await db.execute(
    sql`select from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  if (tables.rowCount) throw new Error('DATABASE_URL must name an empty database');

  await cp(filesIn(folder), FILES_DIR, { recursive: true });
  await runPostgresTool('pg_restore', DATABASE_URL, ['--single-transaction', '--no-owner', '--no-acl', dumpIn(folder)]);
}
