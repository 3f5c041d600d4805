import { isInZone, parseHostname } from '@/dns/names';
import { toDisplayName } from '@/lib/domainNames';
import { acceptValue, rejectValue, type ParseResult } from '@/lib/parseResult';
import type { PurgeKind } from './purge';

const MAX_TAG_LENGTH = 1024;
const MAX_PREFIX_DEPTH = 31;
const MAX_QUOTED_LENGTH = 80;

// A comma is valid within a URL, so it separates two only before whitespace, a scheme or the end.
const URL_SEPARATOR = /\s+|,(?=\s|https?:\/\/|$)/i;
const NAME_SEPARATOR = /[\s,]+/;
// Captures the scheme, the hostname, and everything after the hostname.
const URL_PARTS = /^(?:([a-z]+):\/\/|\/\/)?([^/?#:]*)(.*)$/i;

/** A rejection's message continues a sentence that starts with the entry. */
type EntryParser = (text: string, zoneName: string) => ParseResult<string>;

export type PurgeList = {
  /** Normalized, unique, and in their original order. */
  entries: string[];
  duplicateCount: number;
  /** One sentence for each invalid entry. */
  errors: string[];
};

function parseZoneUrl(text: string, zoneName: string): ParseResult<URL> {
  const [, scheme = 'https', host = '', suffix = ''] =
    URL_PARTS.exec(text) ?? [];
  const displayName = toDisplayName(zoneName);
  if (host === '')
    return rejectValue(`needs a host in front, such as ${displayName}.`);
  if (text.includes('*'))
    return rejectValue('has a wildcard. List each host, or purge by prefix.');

  // The URL class of React Native does not convert a Unicode hostname to Punycode.
  const hostname = parseHostname(host);
  if (!hostname.isValid || !/^https?$/i.test(scheme))
    return rejectValue('is not a web address.');
  if (!isInZone(hostname.value, zoneName))
    return rejectValue(`is outside ${displayName}.`);

  const url = `${scheme}://${hostname.value}${suffix}`;
  return URL.canParse(url)
    ? acceptValue(new URL(url))
    : rejectValue('has an invalid port.');
}

function parseFile(text: string, zoneName: string): ParseResult<string> {
  const url = parseZoneUrl(text, zoneName);
  if (!url.isValid) return url;
  const { origin, pathname, search } = url.value;
  return acceptValue(origin + pathname + search);
}

function parseHost(text: string, zoneName: string): ParseResult<string> {
  const url = parseZoneUrl(text, zoneName);
  if (!url.isValid) return url;
  const { hostname, pathname, search } = url.value;
  return pathname + search === '/'
    ? acceptValue(hostname)
    : rejectValue('has a path. Enter only the host, or purge it as a URL.');
}

function parsePrefix(text: string, zoneName: string): ParseResult<string> {
  const url = parseZoneUrl(text.replace(/\*$/, ''), zoneName);
  if (!url.isValid) return url;
  const { hostname, pathname, search } = url.value;
  if (search !== '')
    return rejectValue('has a query. Remove it, or purge it as a URL.');
  if (pathname.split('/').length - 1 > MAX_PREFIX_DEPTH)
    return rejectValue(`is more than ${MAX_PREFIX_DEPTH} folders deep.`);
  return acceptValue(hostname + pathname);
}

function parseTag(text: string): ParseResult<string> {
  // Cloudflare compares tags without regard to case.
  return text.length <= MAX_TAG_LENGTH
    ? acceptValue(text.toLowerCase())
    : rejectValue(`is longer than ${MAX_TAG_LENGTH} characters.`);
}

const LIST_FORMATS: Record<
  PurgeKind,
  { separator: RegExp; parseEntry: EntryParser }
> = {
  files: { separator: URL_SEPARATOR, parseEntry: parseFile },
  hosts: { separator: NAME_SEPARATOR, parseEntry: parseHost },
  tags: { separator: NAME_SEPARATOR, parseEntry: parseTag },
  prefixes: { separator: URL_SEPARATOR, parseEntry: parsePrefix },
};

function quoteEntry(text: string): string {
  return text.length > MAX_QUOTED_LENGTH
    ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${text}”`;
}

/** Parses a typed or pasted list into the entries of a purge request for `zoneName`. */
export function parsePurgeList(
  text: string,
  kind: PurgeKind,
  zoneName: string,
): PurgeList {
  const { separator, parseEntry } = LIST_FORMATS[kind];
  const values: string[] = [];
  const errors: string[] = [];
  for (const entryText of text.split(separator).filter(Boolean)) {
    const result = parseEntry(entryText, zoneName);
    if (result.isValid) values.push(result.value);
    else errors.push(`${quoteEntry(entryText)} ${result.message}`);
  }
  const entries = [...new Set(values)];
  return { entries, duplicateCount: values.length - entries.length, errors };
}
