import { afterAll, afterEach } from 'vitest';
import { startTestServer } from './server';

/** One server for all tests of a file. */
export async function suiteServer(settings = {}, parts = {}) {
  const server = await startTestServer(settings, parts);
  afterEach(server.resetClock);
  afterAll(server.stop);
  return server;
}
