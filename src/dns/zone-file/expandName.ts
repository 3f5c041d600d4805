import { toDisplayName } from '@/lib/domainNames';
import { isInZone } from '../names';
import { unescapeText } from '../txt';

export type NameContext = {
  /** Lower-case ASCII. */
  zoneName: string;
  /** The current `$ORIGIN`, with its trailing dot. */
  origin: string;
};

/** A name that ends with the zone's name is absolute even without a trailing dot, as in the editor. */
function isAbsoluteName(token: string, zoneName: string): boolean {
  const name = token.toLowerCase();
  return (
    name.endsWith('.') ||
    isInZone(name, zoneName) ||
    isInZone(name.normalize('NFC'), toDisplayName(zoneName))
  );
}

/** Tests for a name such as `mx.example.net`, which is relative by RFC 1035 but often meant as absolute. */
export function isAmbiguousName(token: string, zoneName: string): boolean {
  return (
    token.includes('.') &&
    !token.endsWith('@') &&
    !isAbsoluteName(token, zoneName)
  );
}

function unescapeName(token: string): string {
  // Cloudflare has no dots within a label, so that escape stays and fails validation.
  if (/\\(?:\.|046)/.test(token)) return token;
  // Route 53 escapes a wildcard in octal, which RFC 1035 would read as the digit 4.
  return unescapeText(token.replace(/^\\052(?=\.|$)/, '*'));
}

/** Returns the absolute name that `token` stands for, with a trailing dot. The result is not validated. */
export function expandName(
  token: string,
  { zoneName, origin }: NameContext,
): string {
  if (token === '@') return origin;
  // GoDaddy writes service names as `_sip._tcp.@`.
  const name = unescapeName(token).replace(/\.@$/, '');
  if (name.endsWith('.')) return name;
  return origin === '.' || isAbsoluteName(name, zoneName)
    ? `${name}.`
    : `${name}.${origin}`;
}
