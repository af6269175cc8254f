import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { freePort } from '@/dev/ports';
import { until } from './client';
import { createInstallation } from './installation';

/** The production server, with the site of the production entry or of `dev/entry.tsx`, in a process of its own. */
export async function startBuiltServer(settings = {}, entry = 'production') {
  const installation = await createInstallation();
  const env = { ...installation.settingsFor(await freePort()), RATE_LIMIT_SCALE: '20', ...settings };
  const url = env.PUBLIC_URL;
  let child;

  async function start() {
    child = spawn(process.execPath, [`${entry === 'dev' ? 'dev/' : ''}dist/server/main.mjs`], {
      env,
      stdio: ['ignore', process.env.TEST_LOG ? 'inherit' : 'ignore', 'inherit'],
    });
    await until('the server to start', async () => (await fetch(`${url}/health`).catch(() => null))?.ok);
  }

  async function halt() {
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }

  await start();
  return { url, mail: installation.mail, settings: env, start, halt, stop: () => halt().then(installation.remove) };
}
