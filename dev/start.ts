import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { createLogger } from '@/backend/adapters/logger';
import { startServer } from '@/backend/server';
import { readSettings } from '@/backend/settings';
import { spawnExpo } from '@/scripts/expo';
import { runCommand } from '@/scripts/runCommand';
import { prepareDevDatabase } from './database';
import { expoSite } from './expoSite';
import { freePort, requireFreePort } from './ports';
import { addSampleData } from './sample';
import { describeLogins } from './sample/companies';
import { startMailServer, type ReceivedMail } from './standIns/mailServer';
import { startWeatherServer } from './standIns/weatherServer';

const USUAL_EXPO_PORT = 8081;

const addressOnNetwork = () =>
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost';

function printMail({ recipient, subject, text = '' }: ReceivedMail) {
  console.log(`\nMail to ${recipient}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}\n`);
}

async function untilAnswering(url: string) {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(250);
}

runCommand(async () => {
  const port = process.env.PORT || '3000';
  const siteUrl = `http://localhost:${port}`;
  const host = addressOnNetwork();
  const expoPort = await requireFreePort(USUAL_EXPO_PORT).catch(() => freePort());
  const database = await prepareDevDatabase();

  let isSeeding = true;
  const mailServer = await startMailServer((mail) => isSeeding || printMail(mail));
  const server = await startServer({
    log: createLogger('warn'),
    migrationsFolder: 'backend/db/migrations',
    site: expoSite(expoPort),
    settings: readSettings({
      PORT: port,
      PUBLIC_URL: siteUrl,
      DATABASE_URL: database.url,
      JWT_SECRET: database.secret,
      SMTP_URL: mailServer.url,
      MAIL_FROM: 'Madang <madang@dev.example>',
      WEATHER_URL: (await startWeatherServer()).url,
      FILES_DIR: 'data/dev-files',
    }),
  });
  await addSampleData(server.context, mailServer);
  isSeeding = false;

  const expo = spawnExpo(['start', 'dev', '--port', String(expoPort)], {
    EXPO_PUBLIC_SERVER_URL: `http://${host}:${port}`,
    // Metro cannot serve a lazily loaded file that lies outside the project root, which here is `dev/`.
    EXPO_NO_METRO_LAZY: '1',
  });
  process.on('exit', () => expo.kill());
  const stopped = Promise.race([
    once(expo, 'exit'),
    new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop)),
  ]);

  void untilAnswering(`http://localhost:${expoPort}/status`).then(() =>
    console.log(`
Madang is running. Ctrl-C stops it.

  Web site   ${siteUrl}
  Phone      exp://${host}:${expoPort}  (in Expo Go, on the same network)

${describeLogins()}

Mail, with its sign-up codes, is printed here.
`),
  );

  await stopped;
  await server.close();
  process.exit(expo.exitCode ?? 0);
});
