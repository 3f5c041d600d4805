import { toAsciiName, toDisplayName } from '@/lib/domainNames';
import { acceptValue, rejectValue, type ParseResult } from '@/lib/parseResult';
import { isIpv4Address, isIpv6Address } from './addresses';

const MAX_NAME_LENGTH = 253;
const MAX_LABEL_LENGTH = 63;
const NAME_SYNTAX = /^[a-z0-9_-]+(?:\.[a-z0-9_-]+)*$/;

export function isInZone(name: string, zoneName: string): boolean {
  return name === zoneName || name.endsWith(`.${zoneName}`);
}

function validateNameLength(name: string): ParseResult<string> {
  if (name.length > MAX_NAME_LENGTH) {
    return rejectValue(
      `The full name can have at most ${MAX_NAME_LENGTH} characters.`,
    );
  }
  if (name.split('.').some(label => label.length > MAX_LABEL_LENGTH)) {
    return rejectValue(
      `Each part between dots can have at most ${MAX_LABEL_LENGTH} characters.`,
    );
  }
  return acceptValue(name);
}

/** Expands a typed record name (`www`, `@`, `WWW.example.com.`) to its full name within `zoneName`. */
export function parseRecordName(
  text: string,
  zoneName: string,
): ParseResult<string> {
  const name = toAsciiName(text);
  const asciiZoneName = toAsciiName(zoneName);
  if (name === '')
    return rejectValue('Enter a name, or @ for the domain itself.');
  if (name === '@') return acceptValue(asciiZoneName);

  const isFullName = isInZone(name, asciiZoneName);
  if (!isFullName && name.includes('.') && text.trim().endsWith('.')) {
    return rejectValue(`This name is outside ${toDisplayName(asciiZoneName)}.`);
  }
  const fullName = isFullName ? name : `${name}.${asciiZoneName}`;
  if (!NAME_SYNTAX.test(fullName.replace(/^\*\./, ''))) {
    return rejectValue(
      'Use letters, digits, hyphens and underscores, with single dots between parts.',
    );
  }
  return validateNameLength(fullName);
}

/** Parses the hostname that a record points to. */
export function parseHostname(text: string): ParseResult<string> {
  const hostname = toAsciiName(text);
  if (isIpv4Address(hostname) || isIpv6Address(hostname)) {
    return rejectValue(
      'Enter only a hostname. For an IP address, use an A or AAAA record.',
    );
  }
  if (!NAME_SYNTAX.test(hostname)) {
    return rejectValue(
      'Enter only a hostname, such as app.example.net, without https:// or a path.',
    );
  }
  return validateNameLength(hostname);
}

/** Returns `name` without the zone suffix, in Unicode: `www`, or `@` for the apex. */
export function getRelativeName(name: string, zoneName: string): string {
  if (name === zoneName) return '@';
  return toDisplayName(
    isInZone(name, zoneName) ? name.slice(0, -zoneName.length - 1) : name,
  );
}

/** Returns the name that lists show: `www`, or the zone's name for the apex. */
export function formatRecordName(name: string, zoneName: string): string {
  return name === zoneName
    ? toDisplayName(name)
    : getRelativeName(name, zoneName);
}
