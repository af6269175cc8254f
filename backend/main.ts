import { fileURLToPath } from 'node:url';
import { createLogger } from './adapters/logger';
import { siteRoutes } from './http/site';
import { startServer } from './server';
import { readSettings } from './settings';

const besideBundle = (path: string) => fileURLToPath(new URL(path, import.meta.url).href);

async function main() {
  const log = createLogger();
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

main().catch((error: unknown) => {
  process.stderr.write(`Madang cannot run: ${error instanceof Error ? error.message : String(error)}\n`);
  process.exit(1);
});
