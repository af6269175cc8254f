import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { Logger } from 'pino';
import { HOUR, MINUTE, SECOND } from '@/constants/time';
import { createFileStore, type FileStore } from './adapters/fileStore';
import { createSmtpMailer } from './adapters/mailer';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createHonoApp } from './hono';
import { jobs } from './jobs';
import { scheduleJobs, type Job } from './jobs/scheduler';
import { Hub } from './realtime/Hub';
import { startPublisher } from './realtime/publisher';
import { startSockets } from './realtime/sockets';
import type { ServiceContext } from './services/context';
import { Limiter } from './services/limiter';
import type { Settings } from './settings';

// Within the ten seconds that a container is given to stop.
const CLOSE_GRACE_MS = 8 * SECOND;
const IDLE_SWEEP_MS = 100;
// Long enough to upload the largest file on a poor signal.
const REQUEST_TIMEOUT_MS = HOUR;
// A transfer that stands still holds a file open.
const STANDSTILL_MS = 5 * MINUTE;
// Longer than proxies keep an idle connection: a request that is sent on one just as we close it is lost.
const KEEP_ALIVE_MS = 3 * MINUTE;
// After a restart every client connects at once, and those beyond this many wait for TCP's ever slower retries.
const WAITING_CONNECTIONS = 8192;

export type ServerParts = {
  settings: Settings;
  log: Logger;
  migrationsFolder: string;
  /** Answers whatever the API does not. */
  site: { routes: Hono; upgrade?(request: IncomingMessage, stream: Duplex, head: Buffer): void };
  now?: () => Date;
  files?: FileStore;
  timedJobs?: Job[];
};

/** Migrates the database, then serves the API, the socket and the site on one port. */
export async function startServer({ settings, log, migrationsFolder, site, ...optional }: ServerParts) {
  const { now = () => new Date(), files = createFileStore(settings.FILES_DIR), timedJobs = jobs } = optional;
  await migrateDatabase(settings.DATABASE_URL, migrationsFolder);
  const { db, pool, dropConnections } = openDatabase(settings.DATABASE_URL, log);
  const hub = new Hub();
  const { publisher, stop: stopPublisher } = await startPublisher({ db, log, settings }, hub, dropConnections);
  const context: ServiceContext = {
    db,
    settings,
    publisher,
    log,
    now,
    files,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    limiter: new Limiter(pool, settings.RATE_LIMIT_SCALE),
  };

  const sockets = startSockets(context, hub);
  const http = createServer(getRequestListener(createHonoApp(context, site.routes).fetch));
  http.requestTimeout = REQUEST_TIMEOUT_MS;
  http.timeout = STANDSTILL_MS;
  http.keepAliveTimeout = KEEP_ALIVE_MS;
  http.on('upgrade', (request, stream, head) => {
    if (request.url?.split('?')[0] === '/ws') void sockets.upgrade(request, stream, head);
    else if (site.upgrade) site.upgrade(request, stream, head);
    else stream.destroy();
  });
  await once(http.listen(settings.PORT, settings.HOST, WAITING_CONNECTIONS), 'listening');
  const stopJobs = scheduleJobs(context, timedJobs);

  function dropStragglers() {
    http.closeAllConnections();
    for (const { socket } of hub.connections()) socket.terminate();
  }

  /** Finishes what is in flight, within a few seconds. */
  async function close() {
    const closed = once(http.close(), 'close');
    const deadline = setTimeout(dropStragglers, CLOSE_GRACE_MS);
    const sweeping = setInterval(() => http.closeIdleConnections(), IDLE_SWEEP_MS);
    await Promise.all([sockets.close(), stopJobs(), closed]);
    clearTimeout(deadline);
    clearInterval(sweeping);
    await stopPublisher();
    await pool.end();
  }

  return { context, port: (http.address() as AddressInfo).port, close };
}
