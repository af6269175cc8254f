import { BlockList, isIP, isIPv4 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import { createMiddleware } from 'hono/factory';

declare module 'hono' {
  interface ContextVariableMap {
    clientAddress: string;
  }
}

const familyOf = (address: string) => (isIPv4(address) ? 'ipv4' : 'ipv6');

/** Finds the caller's address. Anyone can write X-Forwarded-For, so only what a trusted proxy added to it counts. */
export function findClientAddress(trustedProxies: string[]) {
  const proxies = new BlockList();
  for (const entry of trustedProxies) {
    const [address = '', prefix] = entry.split('/');
    if (prefix) proxies.addSubnet(address, Number(prefix), familyOf(address));
    else proxies.addAddress(address, familyOf(address));
  }

  return createMiddleware((c, next) => {
    let address = getConnInfo(c).remote.address ?? '';
    const hops = (c.req.header('x-forwarded-for') ?? '').split(',').map((hop) => hop.trim());
    for (const hop of hops.reverse()) {
      if (!isIP(hop) || !proxies.check(address, familyOf(address))) break;
      address = hop;
    }
    c.set('clientAddress', address);
    return next();
  });
}
