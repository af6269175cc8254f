import { BlockList, isIP } from 'node:net';
import Bowser from 'bowser';
import type { DeviceName } from '@/types/account';

// The phone app calls through its system's HTTP library, which names itself.
const APP_SYSTEMS = [
  { library: 'okhttp', system: 'Android' },
  { library: 'CFNetwork', system: 'iOS' },
];

const KNOWN_BROWSERS = Object.values(Bowser.BROWSER_MAP);

/** Only ever well-known names: the header is the caller's own text, and this is shown to whoever approves them. */
export function nameDevice(userAgent: string): DeviceName {
  const app = APP_SYSTEMS.find(({ library }) => userAgent.includes(library));
  if (app) return { browser: 'Madang', system: app.system };
  if (!userAgent) return { browser: null, system: null };
  const { browser, os } = Bowser.parse(userAgent);
  return { browser: KNOWN_BROWSERS.find((name) => name === browser.name) ?? null, system: os.name ?? null };
}

const PRIVATE_IPV4 = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./;
const withoutIpv6Prefix = (ip: string) => ip.replace(/^::ffff:(?=\d+\.)/, '');

/** An office shares one public IPv4 address, a private /24 or an IPv6 /64. */
export function isSameNetwork(firstIp: string, secondIp: string) {
  const [first, second] = [withoutIpv6Prefix(firstIp), withoutIpv6Prefix(secondIp)];
  if (!isIP(first) || isIP(first) !== isIP(second)) return false;

  const family = isIP(first) === 6 ? 'ipv6' : 'ipv4';
  const ipv4Prefix = PRIVATE_IPV4.test(first) ? 24 : 32;
  const network = new BlockList();
  network.addSubnet(first, family === 'ipv6' ? 64 : ipv4Prefix, family);
  return network.check(second, family);
}
