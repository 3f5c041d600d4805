import {
  isIpv4Address,
  isIpv6Address,
  normalizeIpv6Address,
} from '@/dns/addresses';

export type EventSearch = { clientIp?: string; rayId?: string };

// The labels on Cloudflare's block page and in its response headers, which get copied with the value.
const LABEL_PREFIX = /^(?:(?:cloudflare\s)?ray\sid|cf-ray|(?:your\s)?ip):?\s*/;
// The cf-ray header appends the data centre, as in "-ams".
const RAY_ID = /^([0-9a-f]{16})(?:-[a-z]{3})?$/;
const IPV4_WITH_PORT = /^([\d.]+):\d+$/;
const BRACKETED_IPV6 = /^\[(.+)\](?::\d+)?$/;

/** Returns undefined when `text` is not blank and is neither a complete IP address nor a Ray ID. */
export function parseEventSearch(text: string): EventSearch | undefined {
  if (text.trim() === '') return {};
  const value = text.trim().toLowerCase().replace(LABEL_PREFIX, '');

  const rayId = RAY_ID.exec(value)?.[1];
  if (rayId) return { rayId };

  const address = value
    .replace(IPV4_WITH_PORT, '$1')
    .replace(BRACKETED_IPV6, '$1');
  return isIpv4Address(address) || isIpv6Address(address)
    ? { clientIp: normalizeIpv6Address(address) }
    : undefined;
}
