import { IPv6 } from 'ipaddr.js';

// ipaddr.js reports invalid input by throwing internally, which is too slow for whole zones.
const IPV4_ADDRESS =
  /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)\.){3}(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)$/;
const ADDRESS_RANGE = /^([^/]+)(?:\/(\d+))?$/;

export function isIpv4Address(text: string): boolean {
  return IPV4_ADDRESS.test(text);
}

export function isIpv6Address(text: string): boolean {
  // IPv6.isValid accepts a zone index such as %eth0, which DNS cannot hold.
  return !text.includes('%') && IPv6.isValid(text);
}

/** Returns the RFC 5952 spelling of an IPv6 address, and any other `text` unchanged. */
export function normalizeIpv6Address(text: string): string {
  return isIpv6Address(text) ? IPv6.parse(text).toRFC5952String() : text;
}

function getAddressBytes(address: string): number[] | undefined {
  if (isIpv4Address(address)) return address.split('.').map(Number);
  return isIpv6Address(address) ? IPv6.parse(address).toByteArray() : undefined;
}

/**
 * Returns the IP version and the network bits of an address or CIDR range: `192.0.2.0/4` -> `4:1100`.
 * One range contains another when its result is a prefix of the other's. Undefined for any other `text`.
 */
export function getAddressBits(text: string): string | undefined {
  const [, address = '', prefixLength] = ADDRESS_RANGE.exec(text) ?? [];
  const bytes = getAddressBytes(address);
  if (!bytes) return undefined;
  const bits = bytes.map(byte => byte.toString(2).padStart(8, '0')).join('');
  const bitCount = Number(prefixLength ?? bits.length);
  if (bitCount > bits.length) return undefined;
  return `${bytes.length === 4 ? 4 : 6}:${bits.slice(0, bitCount)}`;
}
