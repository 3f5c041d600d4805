import {
  getChangedProperties,
  getSubjectRecord,
  type RecordProperty,
} from './diff';
import { formatRecordName, getRelativeName } from './names';
import { formatRecordValue, formatTtl } from './recordValues';
import type { DnsRecordInput, RecordChange } from './types';

export type DiffLine = { kind: 'removed' | 'added'; text: string };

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

/** Returns a title such as `Deleted A record “www”`. */
export function describeChange(change: RecordChange, zoneName: string): string {
  const record = change.after ?? getSubjectRecord(change);
  return `${CHANGE_VERBS[change.kind]} ${record.type} record “${formatRecordName(record.name, zoneName)}”`;
}
