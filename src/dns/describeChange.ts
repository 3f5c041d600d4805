import { toDisplayName } from '@/lib/domainNames';
import { formatCount } from '@/lib/formatNumber';
import {
  getChangedProperties,
  getSubjectRecord,
  type RecordProperty,
} from './diff';
import { formatRecordName, getRelativeName } from './names';
import { formatRecordValue, formatTtl } from './recordValues';
import type { DnsRecordInput, RecordChange } from './types';

export type DiffLine = { kind: 'removed' | 'added'; text: string };

type DiffSegment = {
  kind: DiffLine['kind'] | 'unchanged';
  text: string;
};

const MAX_CONTEXT_LENGTH = 48;

const CHANGE_VERBS = { create: 'Added', update: 'Updated', delete: 'Deleted' };

function formatAttribute(
  record: DnsRecordInput,
  property: RecordProperty,
): string[] {
  switch (property) {
    case 'ttl':
      return [`TTL ${formatTtl(record.ttl)}`];
    case 'proxied':
      return [record.proxied ? 'proxied' : 'DNS only'];
    case 'comment':
      return [record.comment ? `“${record.comment}”` : 'no comment'];
    case 'tags':
      return [record.tags.join(', ') || 'no tags'];
    case 'settings':
      return [
        Object.keys(record.settings)
          .filter(key => record.settings[key])
          .join(', ') || 'default settings',
      ];
    default:
      return [];
  }
}

/** Returns a line for each version: its name, type and value, then the attributes that differ. */
export function getDiffLines(
  { before, after }: { before?: DnsRecordInput; after?: DnsRecordInput },
  zoneName: string,
): DiffLine[] {
  const changedProperties =
    before && after ? getChangedProperties(before, after) : [];

  function buildLine(
    kind: DiffLine['kind'],
    record: DnsRecordInput | undefined,
  ): DiffLine[] {
    if (!record) return [];
    const summary = `${getRelativeName(record.name, zoneName)} ${record.type} ${formatRecordValue(record)}`;
    const attributes = changedProperties.flatMap(property =>
      formatAttribute(record, property),
    );
    return [{ kind, text: [summary, ...attributes].join(' · ') }];
  }

  return [...buildLine('removed', before), ...buildLine('added', after)];
}

function countCommonWords(left: string[], right: string[]): number {
  const index = left.findIndex((word, wordIndex) => word !== right[wordIndex]);
  return index === -1 ? left.length : index;
}

function formatContext(words: string[]): string {
  const text = words.join(' ');
  if (text.length <= MAX_CONTEXT_LENGTH) return text;
  return `${text.slice(0, MAX_CONTEXT_LENGTH / 2)}…${text.slice(-MAX_CONTEXT_LENGTH / 2)}`;
}

function diffWords(oldWords: string[], newWords: string[]): DiffSegment[] {
  const startCount = countCommonWords(oldWords, newWords);
  const endCount = countCommonWords(
    oldWords.slice(startCount).reverse(),
    newWords.slice(startCount).reverse(),
  );
  const getDifference = (words: string[]): string =>
    words.slice(startCount, words.length - endCount).join(' ');
  const segments: DiffSegment[] = [
    { kind: 'unchanged', text: formatContext(newWords.slice(0, startCount)) },
    { kind: 'removed', text: getDifference(oldWords) },
    { kind: 'added', text: getDifference(newWords) },
    {
      kind: 'unchanged',
      text: formatContext(newWords.slice(newWords.length - endCount)),
    },
  ];
  return segments.filter(segment => segment.text !== '');
}

/** Returns a line for the value and for each changed attribute. Only the words that differ are marked. */
export function getInlineDiff(
  { before, after }: RecordChange,
  zoneName: string,
): DiffSegment[][] {
  const changedProperties =
    before && after ? getChangedProperties(before, after) : [];

  function getValueWords(record: DnsRecordInput | undefined): string[] {
    if (!record) return [];
    return [
      ...(changedProperties.includes('name')
        ? [getRelativeName(record.name, zoneName)]
        : []),
      ...(changedProperties.includes('type') ? [record.type] : []),
      ...formatRecordValue(record).split(' '),
    ];
  }

  const valueLine = diffWords(getValueWords(before), getValueWords(after));
  if (!before || !after) return [valueLine];
  const attributeLines = changedProperties.map(property =>
    diffWords(
      formatAttribute(before, property),
      formatAttribute(after, property),
    ),
  );
  return [valueLine, ...attributeLines.filter(line => line.length > 0)];
}

/** Returns a title such as `Deleted A record “www”`. */
export function describeChange(change: RecordChange, zoneName: string): string {
  const record = change.after ?? getSubjectRecord(change);
  return `${CHANGE_VERBS[change.kind]} ${record.type} record “${formatRecordName(record.name, zoneName)}”`;
}

/** Returns `5 records in 3 domains`, or `5 records in example.com`. `zoneNames` may repeat. */
export function describeScope(
  recordCount: number,
  zoneNames: string[],
): string {
  const [firstName, ...otherNames] = new Set(zoneNames);
  const zones =
    firstName && otherNames.length === 0
      ? toDisplayName(firstName)
      : formatCount(otherNames.length + 1, 'domain');
  return `${formatCount(recordCount, 'record')} in ${zones}`;
}
