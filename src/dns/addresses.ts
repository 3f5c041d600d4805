import { IPv6 } from 'ipaddr.js';

// ipaddr.js reports invalid input by throwing internally, which is too slow for whole zones.
const IPV4_ADDRESS =
  /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)\.){3}(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)$/;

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
