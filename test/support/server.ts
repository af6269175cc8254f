import { Hono } from 'hono';
import { createLogger } from '@/backend/adapters/logger';
import { startServer } from '@/backend/server';
import { readSettings } from '@/backend/settings';
import { freePort } from '@/dev/ports';
import { createInstallation } from './installation';

/** The real backend in this process, on a database of its own, with a clock that a test can move. `parts` replace its own. */
export async function startTestServer(settings = {}, parts = {}) {
  const installation = await createInstallation();
  const instances = new Set();
  let aheadMs = 0;

  async function addInstance(extraSettings = {}, extraParts = {}) {
    const port = await freePort();
    const instance = await startServer({
      settings: readSettings({ ...installation.settingsFor(port), ...settings, ...extraSettings }),
      log: createLogger(process.env.TEST_LOG ? 'info' : 'silent'),
      migrationsFolder: 'backend/db/migrations',
      site: { routes: new Hono() },
      now: () => new Date(Date.now() + aheadMs),
      ...parts,
      ...extraParts,
    });
    instances.add(instance);
    return { url: `http://127.0.0.1:${port}`, context: instance.context, mail: installation.mail };
  }

  return {
    ...(await addInstance()),
    filesDir: installation.filesDir,
    /** Another server on the same database, which shares no memory with the first. */
    addInstance,
    advanceClock: (milliseconds) => void (aheadMs += milliseconds),
    resetClock: () => void (aheadMs = 0),
    async stop() {
      await Promise.all([...instances].map((instance) => instance.close()));
      await installation.remove();
    },
  };
}
