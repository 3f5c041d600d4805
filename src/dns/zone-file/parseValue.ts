import { formatInteger } from '@/lib/formatNumber';
import { acceptValue, rejectValue, type ParseResult } from '@/lib/parseResult';
import { isIpv4Address } from '../addresses';
import { isHostnameKind, parseFieldValue, type FieldKind } from '../fieldKinds';
import { formatLocation, parseLocation } from '../location';
import { getRecordFields, getRecordType } from '../recordTypes';
import { buildRecordValue, type RecordValue } from '../recordValues';
import { countBytes, decodeTxt, unescapeText } from '../txt';
import type { FieldValue } from '../types';
import { expandName, isAmbiguousName, type NameContext } from './expandName';

// Cloudflare's own limit. It is above the editor's, so that every exported record can be restored.
const MAX_TXT_BYTES = 4096;

/** A field of these kinds is the last of its type, and takes all remaining tokens. */
const MULTI_TOKEN_KINDS: FieldKind[] = ['hex', 'base64', 'parameters'];

export type ValueContext = NameContext & { hasAbsoluteTargets: boolean };

export function isImportableType(type: string): boolean {
  return type === 'LOC' || getRecordType(type) !== undefined;
}

function parseTxtValue(tokens: string[]): ParseResult<RecordValue> {
  const text = tokens.join(' ');
  const isQuoted = /(?:^|[^\\])"/.test(text);
  // Hosts that export text without quotes mean its spaces literally.
  const content = isQuoted ? decodeTxt(text) : unescapeText(text);
  if (content === '') return rejectValue('The text is empty.');
  if (isQuoted && content === text)
    return rejectValue('Part of the text is outside its quotation marks.');
  if (countBytes(content) > MAX_TXT_BYTES)
    return rejectValue(
      `The text is longer than Cloudflare’s limit of ${formatInteger(MAX_TXT_BYTES)} bytes.`,
    );
  return acceptValue({ type: 'TXT', content });
}

function parseLocValue(tokens: string[]): ParseResult<RecordValue> {
  const data = parseLocation(tokens.join(' '));
  return data
    ? acceptValue({ type: 'LOC', content: formatLocation(data), data })
    : rejectValue(
        'The location isn’t valid. Write it like 52 22 23 N 4 53 32 E 2m.',
      );
}

function expandTarget(token: string, context: ValueContext): string {
  // With the origin appended, an IP address would pass as a hostname.
  const isComplete =
    isIpv4Address(token) ||
    (context.hasAbsoluteTargets && isAmbiguousName(token, context.zoneName));
  return isComplete ? token : expandName(token, context);
}

/** Describes how the record's target was read, if it has two possible meanings. */
export function describeAmbiguousTarget(
  type: string,
  tokens: string[],
  context: ValueContext,
): string | undefined {
  const token =
    tokens[
      getRecordFields(type).findIndex(field => isHostnameKind(field.kind))
    ];
  if (token === undefined || !isAmbiguousName(token, context.zoneName))
    return undefined;
  const meaning = context.hasAbsoluteTargets
    ? 'a full name.'
    : expandName(token, context);
  return `“${token}” has no final dot. It is read as ${meaning}`;
}

/** Parses the `tokens` that follow an importable `type`. */
export function parseValue(
  type: string,
  tokens: string[],
  context: ValueContext,
): ParseResult<RecordValue> {
  if (type === 'TXT') return parseTxtValue(tokens);
  if (type === 'LOC') return parseLocValue(tokens);

  const fields = getRecordFields(type);
  const requiredFields = fields.filter(field => field.kind !== 'parameters');
  if (tokens.length < requiredFields.length) {
    return rejectValue(
      `A value is missing. ${type} records need: ${requiredFields.map(field => field.label).join(', ')}.`,
    );
  }

  const remainingTokens = [...tokens];
  const values: FieldValue[] = [];
  for (const { kind, label } of fields) {
    const tokenCount = MULTI_TOKEN_KINDS.includes(kind)
      ? remainingTokens.length
      : 1;
    const text = remainingTokens.splice(0, tokenCount).join(' ');
    const result = parseFieldValue(
      kind,
      isHostnameKind(kind) ? expandTarget(text, context) : text,
    );
    if (!result.isValid)
      return rejectValue(`${label} “${text}” isn’t valid. ${result.message}`);
    values.push(result.value);
  }
  return remainingTokens.length === 0
    ? acceptValue(buildRecordValue(type, values))
    : rejectValue(
        `“${remainingTokens.join(' ')}” follows the value. Start a comment with a semicolon.`,
      );
}
