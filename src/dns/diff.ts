import { normalizeFieldValue } from './fieldKinds';
import { getRecordFields } from './recordTypes';
import { formatRecordValue } from './recordValues';
import type { DnsRecord, DnsRecordInput, RecordChange } from './types';

const RECORD_PROPERTIES = [
  'type',
  'name',
  'content',
  'priority',
  'data',
  'ttl',
  'proxied',
  'comment',
  'tags',
  'settings',
] as const;

export type RecordProperty = (typeof RECORD_PROPERTIES)[number];

function getComparableValue(
  record: DnsRecordInput,
  property: RecordProperty,
): string | number | boolean | undefined {
  switch (property) {
    case 'content': {
      if (record.data) return undefined;
      const field = getRecordFields(record.type).find(
        ({ path }) => path === 'content',
      );
      return field
        ? normalizeFieldValue(field.kind, record.content)
        : record.content;
    }
    case 'data':
      return record.data && formatRecordValue(record);
    case 'tags':
      return [...record.tags].sort().join('\n');
    case 'settings':
      return Object.keys(record.settings)
        .filter(key => record.settings[key])
        .sort()
        .join();
    default:
      return record[property];
  }
}

/** Lists the properties whose values differ by more than their spelling. */
export function getChangedProperties(
  before: DnsRecordInput,
  after: DnsRecordInput,
): RecordProperty[] {
  return RECORD_PROPERTIES.filter(
    property =>
      getComparableValue(before, property) !==
      getComparableValue(after, property),
  );
}

/** Returns the type, name and value as one key. Cloudflare allows one record per identity. */
export function getRecordIdentity(record: DnsRecordInput): string {
  return `${record.type} ${record.name} ${formatRecordValue(record)}`;
}

/** Returns the record that `change` starts from, or the record that it creates. */
export function getSubjectRecord(change: RecordChange): DnsRecordInput {
  return change.kind === 'create' ? change.after : change.before;
}

export function invertChange(change: RecordChange<DnsRecord>): RecordChange {
  switch (change.kind) {
    case 'create':
      return { kind: 'delete', before: change.after };
    case 'update':
      return { kind: 'update', before: change.after, after: change.before };
    case 'delete':
      return { kind: 'create', after: change.before };
  }
}

/** Returns `records` as they are after `changes`. Merging the same changes twice has no further effect. */
export function mergeChanges(
  records: DnsRecord[],
  changes: RecordChange<DnsRecord>[],
): DnsRecord[] {
  const recordsById = new Map(records.map(record => [record.id, record]));
  for (const { before, after } of changes) {
    if (before && before.id !== after?.id) recordsById.delete(before.id);
    if (after) recordsById.set(after.id, after);
  }
  return [...recordsById.values()];
}
