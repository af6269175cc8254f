import { readdirSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '@/backend/db/migrate';
import { databaseUrl, withConnection } from '@/dev/postgres';
import { readHoldings } from '../releases/holdings';
import { signIn } from '../support/accounts';
import { launchApp, newPhone } from '../support/app';
import { download } from '../support/files';
import { wholeHistory } from '../support/history';
import { createInstallation } from '../support/installation';
import { startTestServer } from '../support/server';
import { writeRows } from '../support/tables';

const MIGRATIONS = 'backend/db/migrations';
const RELEASES = readdirSync('test/releases').filter((name) => name.endsWith('.json.br'));

async function migrateAsFarAs(count, url) {
  const folder = await mkdtemp(join(tmpdir(), 'madang-migrations-'));
  await cp(MIGRATIONS, folder, { recursive: true });
  const path = join(folder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(path, 'utf8'));
  await writeFile(path, JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }));
  await migrateDatabase(url, folder).finally(() => rm(folder, { recursive: true }));
}

/** Today's server, started on the database and files as the release left them. */
async function upgradeServer({ migrations, rows, files, secret, now }) {
  const { database, filesDir, remove } = await createInstallation();
  onTestFinished(remove);
  const url = databaseUrl(database);
  await migrateAsFarAs(migrations.length, url);
  await withConnection(url, (connection) => writeRows(connection, rows));
  for (const [path, content] of files) {
    await mkdir(dirname(join(filesDir, path)), { recursive: true });
    await writeFile(join(filesDir, path), content, 'base64');
  }

  const server = await startTestServer(
    { DATABASE_URL: url, FILES_DIR: filesDir, JWT_SECRET: secret },
    { now: () => new Date(now), timedJobs: [] },
  );
  onTestFinished(server.stop);
  return server;
}

function offlinePhoneWith({ storage, secrets, files }, server) {
  const phone = newPhone(server);
  for (const [key, value] of storage) phone.storage.entries.set(key, value);
  for (const [key, value] of secrets) phone.secrets.entries.set(key, value);
  for (const [uri, content] of files) phone.files.contents.set(uri, Buffer.from(content, 'base64'));
  phone.setOnline(false);
  return phone;
}

test.each(RELEASES)('what is stored in %s opens whole, on the server and on a phone', async (name) => {
  const release = JSON.parse(brotliDecompressSync(await readFile(`test/releases/${name}`)));
  const { migrations, holdings } = release;
  const today = readMigrationFiles({ migrationsFolder: MIGRATIONS }).map(({ hash }) => hash);
  expect(today.slice(0, migrations.length), 'a released migration has been edited').toEqual(migrations);

  const server = await upgradeServer(release);
  const mina = await signIn(server, release.credentials);
  expect(await readHoldings(mina, release.now)).toMatchObject(holdings);

  const { roomId, draft, unsent, file } = release.phone.typed;
  const phone = offlinePhoneWith(release.phone, server);
  const app = await launchApp(phone);
  expect(holdings.rooms.map(({ id }) => app.room(id)?.title)).toEqual(holdings.rooms.map(({ title }) => title));
  await expect.poll(() => holdings.contacts.map(({ id }) => app.contacts.find(id))).toMatchObject(holdings.contacts);
  expect(app.chat.drafts.store.getState()[roomId].text).toBe(draft);

  phone.setOnline(true);
  const newest = async () => (await wholeHistory(mina, roomId)).at(-1);
  await expect.poll(newest).toMatchObject({ text: unsent });
  expect(String((await download(mina, (await newest()).attachment.id)).bytes)).toBe(file);
});
