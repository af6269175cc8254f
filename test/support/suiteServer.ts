import { afterAll, afterEach } from 'vitest';
import { startTestServer } from './server';

/** One server for all tests of a file. */
export async function suiteServer(settings = {}) {
  const server = await startTestServer(settings);
  afterEach(server.resetClock);
  afterAll(server.stop);
  return server;
}
