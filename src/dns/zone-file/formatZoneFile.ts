import { compareStrings, groupBy } from '@/lib/collections';
import { isHostnameKind } from '../fieldKinds';
import { getRecordFields, type RecordField } from '../recordTypes';
import { formatFieldValue, formatRecordValue } from '../recordValues';
import { encodeTxt } from '../txt';
import type { DnsRecord } from '../types';
import { formatAttributes } from './attributes';

function formatField(record: DnsRecord, field: RecordField): string {
  const text = formatFieldValue(record, field);
  if (field.kind === 'txt') return encodeTxt(text);
  return isHostnameKind(field.kind) && text !== '.' ? `${text}.` : text;
}

function formatRecord(record: DnsRecord): string {
  const fields = getRecordFields(record.type);
  const value =
    fields.length === 0
      ? formatRecordValue(record)
      : fields
          .map(field => formatField(record, field))
          .join(' ')
          .trimEnd();
  const line = [`${record.name}.`, record.ttl, 'IN', record.type, value].join(
    '\t',
  );
  const attributes = formatAttributes(record);
  return attributes === '' ? line : `${line} ; ${attributes}`;
}

function getSectionTitle({ type, isReadOnly }: DnsRecord): string {
  return isReadOnly
    ? `${type} records managed by Cloudflare`
    : `${type} records`;
}

/** Returns a BIND zone file with Cloudflare's attribute comments. `fetchedAt` is when `records` were read. */
export function formatZoneFile(
  records: DnsRecord[],
  zoneName: string,
  fetchedAt = new Date(),
): string {
  const header = [
    `; DNS records of ${zoneName} as of ${fetchedAt.toISOString()}, exported by Zonelight.`,
    '; A TTL of 1 means Auto at Cloudflare. For another host, replace it and add SOA and NS records.',
    `$ORIGIN ${zoneName}.`,
  ];
  const sortedRecords = [...records].sort(
    (left, right) =>
      compareStrings(left.type, right.type) ||
      compareStrings(left.name, right.name),
  );
  const sections = Array.from(
    groupBy(sortedRecords, getSectionTitle),
    ([title, group]) => [`; ${title}`, ...group.map(formatRecord)],
  );
  return [header, ...sections].map(lines => `${lines.join('\n')}\n`).join('\n');
}
