import { formatInteger } from '@/lib/formatNumber';
import { acceptValue, rejectValue, type ParseResult } from '@/lib/parseResult';
import {
  isIpv4Address,
  isIpv6Address,
  normalizeIpv6Address,
} from './addresses';
import { parseHostname } from './names';
import { decodeTxt } from './txt';
import type { FieldValue } from './types';

const MAX_TXT_LENGTH = 2048;
const PARAMETER =
  /([a-z0-9-]+)(?:=(?:"((?:[^"\\]|\\.)*)"|([^\s"]*)))?(?:\s+|$)/giy;

function parseInteger(text: string, maximum: number): ParseResult<number> {
  return /^\d+$/.test(text) && Number(text) <= maximum
    ? acceptValue(Number(text))
    : rejectValue(`Enter a whole number from 0 to ${maximum}.`);
}

function parsePattern(
  text: string,
  pattern: RegExp,
  message: string,
): ParseResult<string> {
  return pattern.test(text) ? acceptValue(text) : rejectValue(message);
}

/** Removes surrounding quotes, including the typographic ones that keyboards and documents substitute. */
function removeQuotes(text: string): string {
  return decodeTxt(
    /^[“„].*[”“]$/s.test(text) ? text.replace(/[“”„]/g, '"') : text,
  );
}

function parseTxt(text: string): ParseResult<string> {
  const content = removeQuotes(text);
  if (content === '') return rejectValue('Enter the text of the record.');
  if (content === text && text.startsWith('"')) {
    return rejectValue(
      'A quotation mark is not closed. Close it, or remove the quotation marks.',
    );
  }
  if (/[\r\n]/.test(text) && /[\r\n]/.test(content)) {
    return rejectValue(
      'The text contains a line break. Join it into one line.',
    );
  }
  if (content.length > MAX_TXT_LENGTH) {
    return rejectValue(
      `The text can have at most ${formatInteger(MAX_TXT_LENGTH)} characters.`,
    );
  }
  return acceptValue(content);
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

function parseParameters(text: string): ParseResult<string> {
  const parameters = text.replace(/[“”„]/g, '"');
  return parameters.replace(PARAMETER, '') === ''
    ? acceptValue(parameters)
    : rejectValue(
        'Enter key="value" pairs with spaces between, such as alpn="h3,h2".',
      );
}

/** Spells every parameter as `key="value"`, with single spaces between them. */
function normalizeParameters(text: string): string {
  return text
    .replace(
      PARAMETER,
      (_match, key: string, quotedValue?: string, bareValue?: string) => {
        const value = quotedValue ?? bareValue;
        return value
          ? `${key.toLowerCase()}="${value}" `
          : `${key.toLowerCase()} `;
      },
    )
    .trim();
}

const FIELD_PARSERS = {
  ipv4: text =>
    isIpv4Address(text)
      ? acceptValue(text)
      : rejectValue('Enter an IPv4 address, such as 203.0.113.7.'),
  ipv6: text =>
    isIpv6Address(text)
      ? acceptValue(text)
      : rejectValue('Enter an IPv6 address, such as 2001:db8::1.'),
  hostname: parseHostname,
  /** A hostname, or `.` for "no service". */
  target: text => (text === '.' ? acceptValue(text) : parseHostname(text)),
  txt: parseTxt,
  uint8: text => parseInteger(text, 255),
  uint16: text => parseInteger(text, 65_535),
  keyword: text =>
    parsePattern(text, /^[a-z0-9]+$/i, 'Enter one word of letters and digits.'),
  /** Text that is one quoted string in a zone file. It may be empty. */
  quoted: text => acceptValue(removeQuotes(text)),
  uri: text =>
    parsePattern(
      removeQuotes(text),
      /^\S+$/,
      'Enter an address, such as https://example.net/.',
    ),
  /** The `key=value` list of HTTPS and SVCB records. It may be empty. */
  parameters: parseParameters,
  hex: text =>
    parsePattern(
      removeWhitespace(text),
      /^(?:[0-9a-f]{2})+$/i,
      'Enter pairs of hexadecimal digits (0–9, a–f).',
    ),
  base64: text =>
    parsePattern(
      removeWhitespace(text),
      /^[a-z0-9+/]+={0,2}$/i,
      'Enter the value in Base64.',
    ),
} satisfies Record<string, (text: string) => ParseResult<FieldValue>>;

export type FieldKind = keyof typeof FIELD_PARSERS;

export function isHostnameKind(kind: FieldKind): boolean {
  return kind === 'hostname' || kind === 'target';
}

/** Returns the one spelling under which equal values of `kind` compare equal. */
export function normalizeFieldValue(
  kind: FieldKind,
  value: FieldValue,
): FieldValue {
  if (typeof value === 'number') return value;
  switch (kind) {
    case 'ipv6':
      return normalizeIpv6Address(value);
    case 'hostname':
    case 'target':
      return value === '.' ? value : value.toLowerCase().replace(/\.$/, '');
    case 'keyword':
    case 'hex':
      return removeWhitespace(value).toLowerCase();
    case 'parameters':
      return normalizeParameters(value);
    case 'base64':
      return removeWhitespace(value);
    default:
      return value;
  }
}

/** Validates typed `text` and returns its normalized value. */
export function parseFieldValue(
  kind: FieldKind,
  text: string,
): ParseResult<FieldValue> {
  const result: ParseResult<FieldValue> = FIELD_PARSERS[kind](text.trim());
  return result.isValid
    ? acceptValue(normalizeFieldValue(kind, result.value))
    : result;
}
