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
  linesByIdentity: Map<string, RecordLine>,
  records: DnsRecord[],
  replacesZone: boolean,
): { matches: Map<RecordLine, DnsRecord>; unmatchedRecords: DnsRecord[] } {
  const matches = new Map<RecordLine, DnsRecord>();
  const unmatchedRecords = new Set<DnsRecord>();
  for (const record of records) {
    const line = linesByIdentity.get(getRecordIdentity(record));
    if (line) matches.set(line, record);
    else unmatchedRecords.add(record);
  }

  function pairByKey(getKey: KeyGetter): void {
    const writableRecords = [...unmatchedRecords].filter(
      record => !record.isReadOnly,
    );
    const unmatchedLines = [...linesByIdentity.values()].filter(
      line => !matches.has(line),
    );
    const recordsByKey = groupBy(writableRecords, getKey);

    for (const [key, keyLines] of groupBy(unmatchedLines, line =>
      getKey(line.record),
    )) {
      const keyRecords = recordsByKey.get(key) ?? [];
      const isAmbiguous = keyLines.length > 1 || keyRecords.length > 1;
      if (key === undefined || (isAmbiguous && !replacesZone)) continue;
      for (const [index, line] of keyLines.entries()) {
        const record = keyRecords[index];
        if (!record) break;
        matches.set(line, record);
        unmatchedRecords.delete(record);
      }
    }
  }

  pairByKey(getPurposeKey);
  if (replacesZone) pairByKey(getAddressKey);
  return { matches, unmatchedRecords: [...unmatchedRecords] };
}
