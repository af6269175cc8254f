import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** The port if it is free, or any free port when given 0. Rejects when it is taken. */
export async function freePort(port = 0) {
  const probe = createServer();
  await once(probe.listen(port), 'listening');
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}
