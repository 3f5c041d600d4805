import { groupBy } from '@/lib/collections';
import { getRecordIdentity } from '../diff';
import { isProxiableType } from '../recordTypes';
import { getTargetName } from '../recordValues';
import type { DnsRecord, DnsRecordInput } from '../types';
import type { RecordLine } from './types';

type KeyGetter = (record: DnsRecordInput) => string | undefined;

/** Two records with the same key serve the same purpose, so that one is a new version of the other. */
export function getPurposeKey(record: DnsRecordInput): string | undefined {
  const { type, name, content } = record;
  if (isProxiableType(type) || type === 'PTR' || type === 'LOC')
    return `${type} ${name}`;
  // The version tag tells SPF, DMARC and DKIM from the unrelated texts that share a name.
  const purpose =
    type === 'TXT'
      ? /^v=\w+/i.exec(content)?.[0].toLowerCase()
      : getTargetName(record);
  return purpose === undefined || type === 'NAPTR'
    ? undefined
    : `${type} ${name} ${purpose}`;
}

function getAddressKey({ type, name }: DnsRecordInput): string | undefined {
  return isProxiableType(type) ? name : undefined;
}

/**
 * Finds the existing record that each line describes: the identical one, else the only one with the same purpose.
 * With `replacesZone`, the remaining records would be deleted, so they are paired too and keep their attributes.
 */
export function matchRecords(
  lines: RecordLine[],
  records: DnsRecord[],
  replacesZone: boolean,
): Map<RecordLine, DnsRecord> {
  const matches = new Map<RecordLine, DnsRecord>();

  function pairByKey(
    candidates: DnsRecord[],
    getKey: KeyGetter,
    { requiresUniqueKey = false } = {},
  ): void {
    const matchedRecords = new Set(matches.values());
    const recordsByKey = groupBy(
      candidates.filter(record => !matchedRecords.has(record)),
      getKey,
    );
    const linesByKey = groupBy(
      lines.filter(line => !matches.has(line)),
      line => getKey(line.record),
    );
    linesByKey.delete(undefined);

    for (const [key, keyLines] of linesByKey) {
      const keyRecords = recordsByKey.get(key) ?? [];
      if (requiresUniqueKey && (keyLines.length > 1 || keyRecords.length > 1))
        continue;
      keyLines.forEach((line, index) => {
        const record = keyRecords[index];
        if (record) matches.set(line, record);
      });
    }
  }

  const writableRecords = records.filter(record => !record.isReadOnly);
  pairByKey(records, getRecordIdentity);
  pairByKey(writableRecords, getPurposeKey, {
    requiresUniqueKey: !replacesZone,
  });
  if (replacesZone) pairByKey(writableRecords, getAddressKey);
  return matches;
}
