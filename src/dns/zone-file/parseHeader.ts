import { acceptValue, rejectValue, type ParseResult } from '@/lib/parseResult';
import { isImportableType } from './parseValue';

const TTL_SYNTAX = /^(?:\d+[smhdw])*\d+[smhdw]?$/i;
const CLASS_SYNTAX = /^(?:IN|CH|HS|CS)$/i;
const UNIT_SECONDS: Record<string, number> = {
  m: 60,
  h: 3600,
  d: 86_400,
  w: 604_800,
};

const SIGNATURE_TYPES = [
  'RRSIG',
  'NSEC',
  'NSEC3',
  'NSEC3PARAM',
  'CDS',
  'CDNSKEY',
  'ZONEMD',
];
const REPLACEMENT_TYPES = new Map([
  ['ALIAS', 'CNAME'],
  ['ANAME', 'CNAME'],
  ['SPF', 'TXT'],
]);

export type RecordHeader = {
  ttl?: number;
  type: string;
  valueTokens: string[];
};

/** Parses `300` or `1h30m` into seconds. Returns undefined for any other `token`. */
export function parseDuration(token: string): number | undefined {
  if (!TTL_SYNTAX.test(token)) return undefined;
  const parts: string[] = token.toLowerCase().match(/\d+\D?/g) ?? [];
  return parts.reduce(
    (seconds, part) =>
      seconds + parseInt(part, 10) * (UNIT_SECONDS[part.slice(-1)] ?? 1),
    0,
  );
}

/** Returns why a valid record is not imported, or undefined when it is. */
export function getSkipReason(
  type: string,
  isApex: boolean,
): string | undefined {
  if (type === 'SOA') return 'Cloudflare provides the SOA record.';
  if (type === 'NS' && isApex)
    return 'Cloudflare assigns the domain’s nameservers.';
  return SIGNATURE_TYPES.includes(type)
    ? 'Cloudflare creates its own DNSSEC records.'
    : undefined;
}

function isKnownType(token: string): boolean {
  const type = token.toUpperCase();
  return isImportableType(type) || getSkipReason(type, false) !== undefined;
}

function isTtlOrClass(token: string): boolean {
  return TTL_SYNTAX.test(token) || CLASS_SYNTAX.test(token);
}

/** Tests whether the first of `tokens` can only be an owner name, whatever the line's indentation. */
export function startsWithOwner([
  firstToken = '',
  ...otherTokens
]: string[]): boolean {
  return (
    !isTtlOrClass(firstToken) &&
    !isKnownType(firstToken) &&
    otherTokens.some(isKnownType)
  );
}

/** Tests for `IN A ...`, where `IN` is a name by RFC 1035 but probably a class that lost its indentation. */
export function startsWithClass([
  firstToken = '',
  ...otherTokens
]: string[]): boolean {
  return (
    firstToken.toUpperCase() === 'IN' &&
    !otherTokens.slice(0, 2).some(token => CLASS_SYNTAX.test(token))
  );
}

function describeUnknownType(token: string, nextTokens: string[]): string {
  const type = token.toUpperCase();
  const replacementType = REPLACEMENT_TYPES.get(type);
  if (replacementType)
    return `Cloudflare has no ${type} records. Use a ${replacementType} record instead.`;
  return /^-?\d/.test(token) && nextTokens.some(isKnownType)
    ? `“${token}” isn’t a valid TTL. Write seconds, or a time such as 1h.`
    : `“${token}” isn’t a record type that Cloudflare supports.`;
}

/** Parses the `tokens` after the owner: an optional TTL and class in either order, then the type. */
export function parseHeader(tokens: string[]): ParseResult<RecordHeader> {
  const typeIndex = tokens.findIndex(token => !isTtlOrClass(token));
  const typeToken = tokens[typeIndex];
  if (typeToken === undefined)
    return rejectValue('This line has no record type.');
  const valueTokens = tokens.slice(typeIndex + 1);
  if (!isKnownType(typeToken))
    return rejectValue(describeUnknownType(typeToken, valueTokens));

  let ttl: number | undefined;
  for (const token of tokens.slice(0, typeIndex)) {
    if (token.toUpperCase() === 'IN') continue;
    if (CLASS_SYNTAX.test(token))
      return rejectValue(
        `Cloudflare supports only the class IN, not ${token}.`,
      );
    if (ttl !== undefined)
      return rejectValue('This line has more than one TTL.');
    ttl = parseDuration(token);
  }
  return acceptValue({ ttl, type: typeToken.toUpperCase(), valueTokens });
}
