import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the client's IPv4 address, or its IPv6 /64 prefix, which one subscriber controls whole.
 * Each trusted proxy appends one entry to `X-Forwarded-For`; earlier entries are client text.
 */
export function getClientNetwork(context: Context, trustedProxyCount: number): string {
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [getConnInfo(context).remote.address ?? '', ...forwardedAddresses.reverse()];
  const address = hops[Math.min(trustedProxyCount, hops.length - 1)]?.trim() ?? '';
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? parsed.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')
    : parsed.toString();
}
