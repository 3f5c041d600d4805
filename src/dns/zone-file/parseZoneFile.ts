import { toAsciiName } from '@/lib/domainNames';
import { acceptValue, rejectValue, type ParseResult } from '@/lib/parseResult';
import { parseFullName } from '../names';
import { isProxiableType } from '../recordTypes';
import { countBytes } from '../txt';
import { AUTO_TTL } from '../types';
import { parseAttributes } from './attributes';
import { expandName, isAmbiguousName } from './expandName';
import {
  getSkipReason,
  parseDuration,
  parseHeader,
  startsWithClass,
  startsWithOwner,
  type RecordHeader,
} from './parseHeader';
import {
  describeAmbiguousTarget,
  parseValue,
  type ValueContext,
} from './parseValue';
import { splitEntries, type Entry } from './splitEntries';
import type { ParsedZoneFile, RecordLine } from './types';

export const MAX_ZONE_FILE_BYTES = 5 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE =
  'A zone file can be at most 5 MB. Split this one and import each part.';

type ParserState = ValueContext & {
  /** The indentation that all entries share, as in text copied from a document. */
  baseIndentWidth: number;
  /** The most recent owner, which an entry without one inherits. */
  owner: ParseResult<string>;
  /** Set by `$TTL`. */
  defaultTtl?: number;
  /** The most recent explicit TTL, which applies while there is no `$TTL`. */
  previousTtl?: number;
};

type EntryResult =
  | { kind: 'directive' }
  | { kind: 'error' | 'skipped'; message: string }
  | { kind: 'record'; recordLine: RecordLine; ambiguity: string | undefined };

function rejectEntry(message: string): EntryResult {
  return { kind: 'error', message };
}

function applyDirective(
  [directive = '', ...values]: string[],
  state: ParserState,
): EntryResult {
  const value = values.join(' ');
  switch (directive.toUpperCase()) {
    case '$ORIGIN':
      // An invalid origin is kept, so that the names below it fail instead of moving to the previous one.
      state.origin = isAmbiguousName(value, state.zoneName)
        ? `${value}.`
        : expandName(value, state);
      return values.length === 1
        ? { kind: 'directive' }
        : rejectEntry('$ORIGIN needs one domain name.');
    case '$TTL':
      state.defaultTtl = parseDuration(value);
      return state.defaultTtl === undefined
        ? rejectEntry('$TTL needs seconds, or a time such as 1h.')
        : { kind: 'directive' };
    case '$INCLUDE':
      return rejectEntry(
        '$INCLUDE isn’t supported. Import the other file separately.',
      );
    case '$GENERATE':
      return rejectEntry(
        '$GENERATE isn’t supported. Write each record on its own line.',
      );
    default:
      return rejectEntry(`${directive} isn’t a known directive.`);
  }
}

function parseOwner(tokens: string[], state: ParserState): ParseResult<string> {
  const [token = ''] = tokens;
  if (startsWithClass(tokens))
    return rejectValue(
      `“${token}” could be a name or a class. Start the line with the record’s full name.`,
    );
  const name = expandName(token, state);
  const result = parseFullName(name, state.zoneName);
  return result.isValid
    ? result
    : rejectValue(`“${name.slice(0, -1)}” can’t be used. ${result.message}`);
}

function buildRecordLine(
  entry: Entry,
  { type, valueTokens, ...header }: RecordHeader,
  state: ParserState,
): ParseResult<RecordLine> {
  if (!state.owner.isValid) return state.owner;
  const value = parseValue(type, valueTokens, state);
  if (!value.isValid) return value;
  const attributes = parseAttributes(entry.comment);
  if (!attributes.isValid) return attributes;

  // Without quotes, `v=DMARC1; p=none` would lose everything after its first semicolon.
  const isTextTruncated =
    type === 'TXT' &&
    !valueTokens[0]?.startsWith('"') &&
    /^\w+=/.test(attributes.value.comment);
  if (isTextTruncated)
    return rejectValue(
      'The text contains a semicolon, so it needs quotation marks around it.',
    );

  const ttl = header.ttl ?? state.defaultTtl ?? state.previousTtl;
  const proxied = attributes.value.proxied === true && isProxiableType(type);
  return acceptValue({
    source: entry.source,
    record: {
      ...value.value,
      ...attributes.value,
      name: state.owner.value,
      ttl: proxied ? AUTO_TTL : (ttl ?? AUTO_TTL),
      proxied,
    },
    hasTtl: ttl !== undefined,
    hasProxyStatus: attributes.value.proxied !== undefined,
  });
}

function parseEntry(entry: Entry, state: ParserState): EntryResult {
  const { tokens, error } = entry;
  const [firstToken = ''] = tokens;
  if (/^(?:#|\/\/)/.test(firstToken))
    return { kind: 'skipped', message: 'This line is read as a comment.' };
  if (firstToken.startsWith('$')) {
    const result = applyDirective(tokens, state);
    return error ? rejectEntry(error) : result;
  }

  const hasOwner =
    entry.indentWidth <= state.baseIndentWidth || startsWithOwner(tokens);
  if (hasOwner) state.owner = parseOwner(tokens, state);
  if (error) return rejectEntry(error);

  const header = parseHeader(hasOwner ? tokens.slice(1) : tokens);
  if (!header.isValid) return rejectEntry(header.message);
  const { type, ttl, valueTokens } = header.value;
  state.previousTtl = ttl ?? state.previousTtl;

  const skipReason = getSkipReason(
    type,
    state.owner.isValid && state.owner.value === state.zoneName,
  );
  if (skipReason) return { kind: 'skipped', message: skipReason };

  const recordLine = buildRecordLine(entry, header.value, state);
  if (!recordLine.isValid) return rejectEntry(recordLine.message);
  return {
    kind: 'record',
    recordLine: recordLine.value,
    ambiguity: describeAmbiguousTarget(type, valueTokens, state),
  };
}

function getBaseIndentWidth(entries: Entry[]): number {
  // In a fragment that names no owner at all, the indentation stands for the omitted owner.
  if (!entries.some(entry => startsWithOwner(entry.tokens))) return 0;
  return entries.reduce(
    (width, entry) => Math.min(width, entry.indentWidth),
    Infinity,
  );
}

/**
 * Parses a BIND zone file. Every entry but a valid directive yields a record, an error or a skip note.
 * With `hasAbsoluteTargets`, a target such as `mx.example.net` is a full name even without its trailing dot.
 */
export function parseZoneFile(
  text: string,
  zoneName: string,
  { hasAbsoluteTargets = false } = {},
): ParsedZoneFile {
  const file: ParsedZoneFile = {
    records: [],
    recordLines: [],
    errors: [],
    skipped: [],
    ambiguousTargets: [],
  };
  if (countBytes(text) > MAX_ZONE_FILE_BYTES)
    return {
      ...file,
      errors: [{ lineNumber: 1, text: '', message: FILE_TOO_LARGE_MESSAGE }],
    };

  const entries = splitEntries(text);
  const asciiZoneName = toAsciiName(zoneName);
  const state: ParserState = {
    zoneName: asciiZoneName,
    origin: `${asciiZoneName}.`,
    hasAbsoluteTargets,
    baseIndentWidth: getBaseIndentWidth(entries),
    owner: rejectValue(
      'This record has no name. Start the line with one, or with @.',
    ),
  };

  for (const entry of entries) {
    const result = parseEntry(entry, state);
    if (result.kind === 'error')
      file.errors.push({ ...entry.source, message: result.message });
    if (result.kind === 'skipped')
      file.skipped.push({ ...entry.source, message: result.message });
    if (result.kind === 'record') {
      file.records.push(result.recordLine.record);
      file.recordLines.push(result.recordLine);
      if (result.ambiguity)
        file.ambiguousTargets.push({
          ...entry.source,
          message: result.ambiguity,
        });
    }
  }
  return file;
}
