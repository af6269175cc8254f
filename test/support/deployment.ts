import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { freePort } from '@/dev/ports';
import { createInstallation } from './installation';

/** Links the packages that `npm prune --omit=dev` would leave. */
async function linkProductionPackages(folder) {
  const { packages } = JSON.parse(await readFile('package-lock.json', 'utf8'));
  for (const [path, { dev }] of Object.entries(packages)) {
    if (dev || path.lastIndexOf('node_modules/') !== 0) continue;
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await symlink(resolve(path), join(folder, path));
  }
}

/** The build in another folder, without development packages. Each `start` is one more `npm start` there. */
export async function deployBuild() {
  const installation = await createInstallation();
  const folder = await mkdtemp(join(tmpdir(), 'madang-deployment-'));
  for (const path of ['package.json', 'dist']) await cp(path, join(folder, path), { recursive: true });
  await linkProductionPackages(folder);
  const started = [];

  async function start() {
    const settings = installation.settingsFor(await freePort());
    // Otherwise a linked package would find its neighbours in this checkout.
    const env = { ...settings, PATH: process.env.PATH, NODE_OPTIONS: '--preserve-symlinks' };
    const npm = spawn('npm', ['start', '--silent', '--no-update-notifier'], {
      cwd: folder,
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exitCode = once(npm, 'exit').then(([code]) => code);
    const server = {
      url: settings.PUBLIC_URL,
      mail: installation.mail,
      filesDir: installation.filesDir,
      npm,
      exitCode,
    };
    started.push(server);
    await Promise.race([once(createInterface(npm.stdout), 'line'), exitCode]);
    return server;
  }

  async function remove() {
    await Promise.all(started.map(({ npm, exitCode }) => npm.kill('SIGTERM') && exitCode));
    await Promise.all([installation.remove(), rm(folder, { recursive: true })]);
  }

  return { start, remove };
}
