import { randomUUID } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { WebSocket } from 'ws';
import { advanceSearchIndex } from '@/backend/services/search/indexing';
import { addSampleData } from '@/dev/sample';
import { PEOPLE } from '@/dev/sample/companies';
import { version } from '@/package.json';
import { runCommand } from '@/scripts/runCommand';
import { createServices } from '@/services/createServices';
import { signIn } from '../support/accounts';
import { Client, until } from '../support/client';
import { testPhone } from '../support/device';
import { startTestServer } from '../support/server';
import { readRows, tablesOf } from '../support/tables';
import { readHoldings } from './holdings';

async function takeOverAccount(server, email) {
  const { api } = new Client(server);
  const credentials = { email, password: randomUUID() };
  await api.account.requestCode.mutate({ email, purpose: 'resetPassword' });
  await api.account.resetPassword.mutate({ ...credentials, code: server.mail.latestCode(email) });
  return credentials;
}

/** A signed-in phone that went offline with a draft, and with a message and its file unsent. */
async function recordPhone(server, credentials, roomId) {
  const phone = testPhone(server, { fetch, WebSocket });
  const services = createServices(phone);
  const quit = services.start();
  await until('the stored sign-in', () => services.account.store.getState().restored);
  await services.account.signIn(credentials);
  const { chat, socket } = await until('the workspace', () => services.current.getState().workspace);
  for (const part of [roomId, 'contacts'])
    await until('the cache', () => [...phone.storage.entries.keys()].some((key) => key.includes(part)));

  phone.setOnline(false);
  await until('the socket to close', () => !socket.isOpen);
  const typed = { roomId, draft: 'Half typed', unsent: 'Written offline', file: 'December' };
  chat.drafts.change(roomId, { text: typed.draft });
  await chat.queue.enqueue({ roomId, text: typed.unsent }, phone.files.create('ledger.csv', typed.file));
  quit();

  const files = [...phone.files.contents].map(([uri, bytes]) => [uri, bytes.toString('base64')]);
  return { typed, storage: [...phone.storage.entries], secrets: [...phone.secrets.entries], files };
}

async function readFolder(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => join(parentPath, name));
  return Promise.all(paths.map(async (path) => [relative(folder, path), await readFile(path, 'base64')]));
}

async function record(server) {
  const { db, settings } = server.context;
  await db.execute(sql`create schema dev; create table dev.sample_parts (name text primary key)`);
  await addSampleData(server.context, server.mail);
  await advanceSearchIndex(server.context);

  const credentials = await takeOverAccount(server, PEOPLE.mina.email);
  const now = Date.now();
  const holdings = await readHoldings(await signIn(server, credentials), now);
  return {
    now,
    credentials,
    holdings,
    secret: settings.JWT_SECRET,
    migrations: readMigrationFiles({ migrationsFolder: 'backend/db/migrations' }).map(({ hash }) => hash),
    phone: await recordPhone(server, credentials, holdings.rooms[0].id),
    rows: await readRows(db.$client, await tablesOf(db.$client)),
    files: await readFolder(server.filesDir),
  };
}

// Records what this version stores, on the server and on a phone, for every later version to open.
runCommand(async () => {
  const server = await startTestServer({}, { timedJobs: [] });
  const stored = await record(server).finally(server.stop);
  await writeFile(`test/releases/${version}.json.br`, brotliCompressSync(JSON.stringify(stored)));
});
