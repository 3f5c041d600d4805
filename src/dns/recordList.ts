import { compareStrings, groupBy } from '@/lib/collections';
import { toDisplayName } from '@/lib/domainNames';
import { normalizeIpv6Address } from './addresses';
import { formatRecordValue } from './recordValues';
import type { DnsRecord } from './types';

const LEADING_TYPES = ['A', 'AAAA', 'CNAME', 'MX', 'TXT'];

/** `searchText` is computed once per list, so that a keystroke costs one substring test per record. */
export type SearchableRecord = { record: DnsRecord; searchText: string };

export type RecordGroup = { type: string; entries: SearchableRecord[] };

export function toSearchableRecord(record: DnsRecord): SearchableRecord {
  const text = `${record.name}\n${formatRecordValue(record)}\n${record.comment}`;
  const unicodeText = text.includes('xn--')
    ? `\n${toDisplayName(record.name)}\n${toDisplayName(record.content)}`
    : '';
  return { record, searchText: (text + unicodeText).toLowerCase() };
}

/** Gives typed search text the spelling that `searchText` uses. A pasted host loses its scheme, port and final dot. */
export function normalizeSearchText(text: string): string {
  return normalizeIpv6Address(
    text
      .trim()
      .normalize('NFC')
      .toLowerCase()
      .replace(/^https?:\/\/([^/]+)\/?$/, '$1')
      .replace(/^\[([0-9a-f:]+)\](?::\d+)?$/, '$1')
      .replace(/^(\d+(?:\.\d+){3})(?::\d+|[./])$/, '$1')
      .replace(/(\.[^.]*\D)\.$/, '$1'),
  );
}

function getTypeRank(type: string): number {
  const index = LEADING_TYPES.indexOf(type);
  return index === -1 ? LEADING_TYPES.length : index;
}

/** Groups `records` by type, common types first. Within a group the apex leads, then names in order. */
export function groupRecords(
  records: DnsRecord[],
  zoneName: string,
): RecordGroup[] {
  const sortedRecords = [...records].sort(
    (left, right) =>
      Number(right.name === zoneName) - Number(left.name === zoneName) ||
      compareStrings(left.name, right.name) ||
      (left.priority ?? 0) - (right.priority ?? 0) ||
      compareStrings(left.content, right.content),
  );
  return Array.from(
    groupBy(sortedRecords, record => record.type),
    ([type, group]) => ({
      type,
      entries: group.map(toSearchableRecord),
    }),
  ).sort(
    (left, right) =>
      getTypeRank(left.type) - getTypeRank(right.type) ||
      compareStrings(left.type, right.type),
  );
}

export function filterRecordGroups(
  groups: RecordGroup[],
  text: string,
): RecordGroup[] {
  const normalizedText = normalizeSearchText(text);
  if (normalizedText === '') return groups;
  return groups
    .map(({ type, entries }) => ({
      type,
      entries: entries.filter(entry =>
        entry.searchText.includes(normalizedText),
      ),
    }))
    .filter(group => group.entries.length > 0);
}

export function countRecords(
  groups: { entries: SearchableRecord[] }[],
): number {
  return groups.reduce((sum, { entries }) => sum + entries.length, 0);
}
