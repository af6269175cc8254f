import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { freePort } from '@/dev/ports';
import { cutConnectionsTo } from '@/dev/postgres';
import { until } from '../support/client';
import { createInstallation } from '../support/installation';

/** One process of the production build, started again whenever it ends, as a supervisor would. */
function supervise(env) {
  const state = { crashes: 0, isUp: false };
  let child;
  let isStopping = false;

  function start() {
    child = spawn(process.execPath, ['dist/server/main.mjs'], { env, stdio: ['ignore', 'pipe', 'pipe'] });
    child.stdout.on('data', (lines) => (state.isUp ||= !child.killed && lines.includes('Madang is listening')));
    child.stderr.on('data', (lines) => state.isUp && process.stderr.write(lines));
    child.on('exit', () => {
      // One that loses its database while it is still starting is right to give up.
      if (state.isUp) state.crashes++;
      state.isUp = false;
      if (!isStopping) start();
    });
  }

  function kill() {
    state.isUp = false;
    child.kill('SIGKILL');
    return once(child, 'exit');
  }

  start();
  return {
    state,
    url: env.PUBLIC_URL,
    kill,
    stop() {
      isStopping = true;
      return kill();
    },
  };
}

/** Two server processes on one database. */
export async function startCluster() {
  const installation = await createInstallation();
  const ports = [await freePort(), await freePort()];
  const servers = ports.map((port) => supervise({ ...installation.settingsFor(port), RATE_LIMIT_SCALE: '1000' }));
  const untilUp = () => until('both servers', () => servers.every(({ state }) => state.isUp));
  await untilUp();

  return {
    url: servers[0].url,
    mail: installation.mail,
    servers,
    untilUp,
    cutDatabaseConnections: () => cutConnectionsTo(installation.database),
    stop: () => Promise.all(servers.map((server) => server.stop())).then(installation.remove),
  };
}
