import { BlockList, isIP } from 'node:net';
import type { Caller, ServiceContext } from '../context';
import { keyedHash } from './tokens';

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

/** What a network's limits are counted by: an IPv4 address, or the IPv6 /64 in which one machine can take any address. */
export function networkOf({ ip }: Caller) {
  const address = withoutIpv6Prefix(ip);
  if (isIP(address) !== 6) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups.slice(0, 4).join(':');
}

const visitKey = (context: ServiceContext, caller: Caller, userId: string) =>
  keyedHash(context, 'network', userId, networkOf(caller));

/** Call it outside any transaction, once the caller has proved to be this user. */
export const rememberNetwork = (context: ServiceContext, caller: Caller, userId: string) =>
  context.limiter.remember(visitKey(context, caller, userId));

export const isKnownNetwork = (context: ServiceContext, caller: Caller, userId: string) =>
  context.limiter.remembers(visitKey(context, caller, userId));
