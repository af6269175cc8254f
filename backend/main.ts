import { fileURLToPath } from 'node:url';
import { createLogger } from './adapters/logger';
import { openDatabase } from './db/database';
import { siteRoutes } from './http/site';
import { startServer } from './server';
import { backUp, restore } from './services/backup';
import { readSettings, readStorageSettings } from './settings';

const log = createLogger();
const besideBundle = (path: string) => fileURLToPath(new URL(path, import.meta.url).href);

async function serve() {
  // Node would print the whole error, with the values of the statement that failed.
  process.on('uncaughtException', (error) => {
    log.fatal({ err: error }, 'Madang has crashed');
    process.exit(1);
  });
  const server = await startServer({
    settings: readSettings(process.env),
    log,
    migrationsFolder: besideBundle('migrations'),
    site: { routes: siteRoutes(besideBundle('../site')) },
  });
  log.info({ port: server.port }, 'Madang is listening');

  await new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
  await server.close();
}

async function transfer(direction: typeof backUp, folder: string | undefined) {
  if (!folder) throw new Error("name the backup's folder after --");
  const settings = readStorageSettings(process.env);
  const { db, pool } = openDatabase(settings.DATABASE_URL, log);
  await direction(db, settings, folder).finally(() => pool.end());
  log.info({ folder }, 'Done');
}

async function run(command: string | undefined, folder: string | undefined) {
  if (command === 'backup') return transfer(backUp, folder);
  if (command === 'restore') return transfer(restore, folder);
  if (command) throw new Error(`"${command}" is neither backup nor restore`);
  return serve();
}

run(process.argv[2], process.argv[3]).catch((error: unknown) => {
  process.stderr.write(`Madang cannot run: ${error instanceof Error ? error.message : String(error)}\n`);
  process.exit(1);
});
