import { getAddressBits, isIpv6Address } from './addresses';
import { memoizeByRecords } from './memoizeByRecords';
import {
  normalizeSearchText,
  toSearchableRecord,
  type SearchableRecord,
} from './recordList';
import { getRecordTargets } from './recordTargets';
import { isSpfRecord, parseSpfTerms } from './spf';
import type { DnsRecord } from './types';

export type IndexedRecord = SearchableRecord & {
  /** See `getAddressBits`. */
  addressBits: string[];
  targets: string[];
};

export type IndexedZone<Zone> = { zone: Zone; entries: IndexedRecord[] };

function getAddressRanges(record: DnsRecord): string[] {
  if (record.type === 'A' || record.type === 'AAAA') return [record.content];
  if (!isSpfRecord(record)) return [];
  return parseSpfTerms(record.content)
    .filter(term => term.name === 'ip4' || term.name === 'ip6')
    .map(term => term.value + term.cidrSuffix);
}

const indexRecords = memoizeByRecords(records =>
  records.map((record): IndexedRecord => ({
    ...toSearchableRecord(record),
    addressBits: getAddressRanges(record).flatMap(
      range => getAddressBits(range) ?? [],
    ),
    targets: getRecordTargets(record),
  })),
);

/** Prepares the loaded `zones` for `searchZones`. Only a zone whose records changed is indexed again. */
export function indexZones<Zone extends { records: DnsRecord[] | undefined }>(
  zones: Zone[],
): IndexedZone<Zone>[] {
  return zones.flatMap(zone =>
    zone.records ? [{ zone, entries: indexRecords(zone.records) }] : [],
  );
}

/** Matches `address` within other text, but not as the start or the end of a longer address. */
function createAddressPattern(address: string): RegExp {
  const continuation = isIpv6Address(address) ? '[0-9a-f:]' : '[0-9]';
  return new RegExp(
    `(?<![0-9a-f])${address.replaceAll('.', '\\.')}(?!${continuation})`,
  );
}

function createMatcher(text: string): (entry: IndexedRecord) => boolean {
  const queryBits = getAddressBits(text);
  if (queryBits === undefined) return entry => entry.searchText.includes(text);

  const pattern = createAddressPattern(text);
  const overlapsQuery = (bits: string): boolean =>
    bits.startsWith(queryBits) || queryBits.startsWith(bits);
  return ({ addressBits, searchText }) =>
    addressBits.some(overlapsQuery) ||
    (searchText.includes(text) && pattern.test(searchText));
}

/** Finds records by part of a name, value or comment, by a whole IP address, or by a CIDR range. */
export function searchZones<Zone>(
  index: IndexedZone<Zone>[],
  text: string,
): IndexedZone<Zone>[] {
  const normalizedText = normalizeSearchText(text);
  if (normalizedText === '') return [];
  const matchesEntry = createMatcher(normalizedText);
  return index
    .map(({ zone, entries }) => ({
      zone,
      entries: entries.filter(matchesEntry),
    }))
    .filter(({ entries }) => entries.length > 0);
}
