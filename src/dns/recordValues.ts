import { formatDuration } from '@/lib/formatTime';
import { isHostnameKind, normalizeFieldValue } from './fieldKinds';
import { formatLocation } from './location';
import { getRecordFields, type RecordField } from './recordTypes';
import { quoteText } from './txt';
import { AUTO_TTL, type DnsRecordInput, type FieldValue } from './types';

export type RecordValue = Pick<
  DnsRecordInput,
  'type' | 'content' | 'priority' | 'data'
>;

function getDataKey(field: RecordField): string {
  return field.path.slice('data.'.length);
}

export function getFieldValue(
  record: RecordValue,
  field: RecordField,
): FieldValue {
  if (field.path === 'content' || field.path === 'priority')
    return record[field.path] ?? '';
  return record.data?.[getDataKey(field)] ?? '';
}

export function formatFieldValue(
  record: RecordValue,
  field: RecordField,
): string {
  const text = String(
    normalizeFieldValue(field.kind, getFieldValue(record, field)),
  );
  return field.kind === 'quoted' || field.kind === 'uri'
    ? quoteText(text)
    : text;
}

/** Returns the normalized hostname that `record` points to, if its type has one. It is `.` for "no service". */
export function getTargetName(record: RecordValue): string | undefined {
  const field = getRecordFields(record.type).find(({ kind }) =>
    isHostnameKind(kind),
  );
  return field && formatFieldValue(record, field);
}

/** Returns the whole normalized value on one line, such as `10 mx1.example.net`. */
export function formatRecordValue(record: RecordValue): string {
  if (record.type === 'LOC' && record.data) return formatLocation(record.data);
  const fields = getRecordFields(record.type);
  if (fields.length === 0) return record.content;
  return fields
    .map(field => formatFieldValue(record, field))
    .filter(text => text !== '')
    .join(' ');
}

/** Builds `content`, `priority` and `data` from `values`, which follow the order of the type's fields. */
export function buildRecordValue(
  type: string,
  values: FieldValue[],
): RecordValue {
  const record: RecordValue = { type, content: '' };
  getRecordFields(type).forEach((field, index) => {
    const value = values[index] ?? '';
    if (field.path === 'content') record.content = String(value);
    else if (field.path === 'priority') record.priority = Number(value);
    else record.data = { ...record.data, [getDataKey(field)]: value };
  });
  if (record.data) record.content = formatRecordValue(record);
  return record;
}

export function formatTtl(ttl: number): string {
  return ttl === AUTO_TTL ? 'Auto' : formatDuration(ttl);
}
