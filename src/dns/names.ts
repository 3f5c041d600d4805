import { toAsciiName, toDisplayName } from '@/lib/domainNames';
import { acceptValue, rejectValue, type ParseResult } from '@/lib/parseResult';
import { isIpv4Address, isIpv6Address } from './addresses';

const MAX_NAME_LENGTH = 253;
const MAX_LABEL_LENGTH = 63;
// Punycode conversion takes quadratic time, and throws on very long input.
const MAX_INPUT_LENGTH = 1000;
const NAME_TOO_LONG_MESSAGE = `The full name can have at most ${MAX_NAME_LENGTH} characters.`;
const NAME_SYNTAX = /^[a-z0-9_-]+(?:\.[a-z0-9_-]+)*$/;

export function isInZone(name: string, zoneName: string): boolean {
  return name === zoneName || name.endsWith(`.${zoneName}`);
}

function validateNameLength(name: string): ParseResult<string> {
  if (name.length > MAX_NAME_LENGTH) return rejectValue(NAME_TOO_LONG_MESSAGE);
  if (name.split('.').some(label => label.length > MAX_LABEL_LENGTH)) {
    return rejectValue(
      `Each part between dots can have at most ${MAX_LABEL_LENGTH} characters.`,
    );
  }
  return acceptValue(name);
}

/** Parses the full name of a record, which must lie within the ASCII `zoneName`. */
export function parseFullName(
  text: string,
  zoneName: string,
): ParseResult<string> {
  if (text.length > MAX_INPUT_LENGTH) return rejectValue(NAME_TOO_LONG_MESSAGE);
  const name = toAsciiName(text);
  if (!NAME_SYNTAX.test(name.replace(/^\*\./, ''))) {
    return rejectValue(
      'Use letters, digits, hyphens and underscores, with single dots between parts.',
    );
  }
  if (!isInZone(name, zoneName))
    return rejectValue(`This name is outside ${toDisplayName(zoneName)}.`);
  return validateNameLength(name);
}

/** Expands a typed record name (`www`, `@`, `WWW.example.com.`) to its full name within `zoneName`. */
export function parseRecordName(
  text: string,
  zoneName: string,
): ParseResult<string> {
  if (text.length > MAX_INPUT_LENGTH) return rejectValue(NAME_TOO_LONG_MESSAGE);
  const name = toAsciiName(text);
  const asciiZoneName = toAsciiName(zoneName);
  if (name === '')
    return rejectValue('Enter a name, or @ for the domain itself.');
  if (name === '@') return acceptValue(asciiZoneName);

  const isFullName =
    isInZone(name, asciiZoneName) ||
    (name.includes('.') && text.trim().endsWith('.'));
  return parseFullName(
    isFullName ? text : `${name}.${asciiZoneName}`,
    asciiZoneName,
  );
}

/** Parses the hostname that a record points to. */
export function parseHostname(text: string): ParseResult<string> {
  if (text.length > MAX_INPUT_LENGTH) return rejectValue(NAME_TOO_LONG_MESSAGE);
  const hostname = toAsciiName(text);
  if (hostname === '')
    return rejectValue('Enter a hostname, such as host.example.net.');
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
