import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ports that the system hands out by itself, one of which any connection could take before we listen on it.
const OWN_PORTS = { from: 11_000, to: 32_000 };

/** The port, if it is free. Rejects when it is taken. */
export async function requireFreePort(port: number) {
  const probe = createServer();
  await once(probe.listen(port), 'listening');
  await once(probe.close(), 'close');
  return port;
}

/** A port to listen on later. Its UDP twin is held until this process ends, so no other call anywhere chooses it. */
export async function freePort(): Promise<number> {
  const port = randomInt(OWN_PORTS.from, OWN_PORTS.to);
  const reservation = createSocket('udp4').unref();
  try {
    await once(reservation.bind(port, '127.0.0.1'), 'listening');
    return await requireFreePort(port);
  } catch (error) {
    reservation.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return freePort();
  }
}
