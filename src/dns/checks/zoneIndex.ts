import { groupBy } from '@/lib/collections';
import { getTargetName } from '../recordValues';
import { getSpfHostname, isSpfRecord, parseSpfTerms } from '../spf';
import type { DnsRecord } from '../types';
import type { ZoneRecords } from './types';

const REFERRING_TYPES = ['CNAME', 'MX', 'SRV', 'NS'];
const REFERRING_SPF_TERMS = ['include', 'redirect'];

/** The checked zone, with lookups that also cover the related zones. */
export type ZoneIndex = ZoneRecords & {
  recordsByName: Map<string, DnsRecord[]>;
  isApex: (name: string) => boolean;
  /**
   * Returns one record of each type that `name` has, or undefined when that is unknown:
   * no indexed zone holds `name`, or a wildcard or delegation may answer.
   */
  findRecords: (name: string) => DnsRecord[] | undefined;
};

/** Returns `name` and all its ancestors, longest first. */
function getNameChain(name: string): string[] {
  return name
    .split('.')
    .map((_label, index, labels) => labels.slice(index).join('.'));
}

/** Returns the most specific zone that contains `name`. */
export function findEnclosingZone<Zone>(
  name: string,
  zonesByName: Map<string, Zone>,
): Zone | undefined {
  const zoneName = getNameChain(name).find(candidate =>
    zonesByName.has(candidate),
  );
  return zoneName === undefined ? undefined : zonesByName.get(zoneName);
}

/** Returns the hostnames that must exist for `record` to work. */
export function getRequiredNames(record: DnsRecord): string[] {
  if (isSpfRecord(record)) {
    return parseSpfTerms(record.content)
      .filter(term => REFERRING_SPF_TERMS.includes(term.name))
      .flatMap(term => getSpfHostname(term) ?? []);
  }
  const targetName = REFERRING_TYPES.includes(record.type)
    ? getTargetName(record)
    : undefined;
  return targetName === undefined || targetName === '.' ? [] : [targetName];
}

export function hasType(
  records: DnsRecord[] | undefined,
  ...types: string[]
): boolean {
  return records?.some(record => types.includes(record.type)) ?? false;
}

/** Keeps one record of each type per name, so that a lookup costs the same however many records the name has. */
function indexNames({ name, records }: ZoneRecords): {
  recordsByName: Map<string, DnsRecord[]>;
  delegatedNames: Set<string>;
} {
  const recordsByName = new Map<string, DnsRecord[]>();
  const delegatedNames = new Set<string>();
  for (const record of records) {
    const nameRecords = recordsByName.get(record.name) ?? [];
    if (!hasType(nameRecords, record.type))
      recordsByName.set(record.name, [...nameRecords, record]);
    if (record.type === 'NS' && record.name !== name)
      delegatedNames.add(record.name);
  }
  return { recordsByName, delegatedNames };
}

export function createZoneIndex(
  zone: ZoneRecords,
  relatedZones: ZoneRecords[],
): ZoneIndex {
  const namesByZone = new Map(
    [...relatedZones, zone].map(heldZone => [
      heldZone.name,
      indexNames(heldZone),
    ]),
  );

  function findRecords(name: string): DnsRecord[] | undefined {
    const names = findEnclosingZone(name, namesByZone);
    if (!names) return undefined;
    const chain = getNameChain(name);
    if (chain.some(ancestor => names.delegatedNames.has(ancestor)))
      return undefined;

    const records = names.recordsByName.get(name);
    if (records) return records;
    const hasWildcard = chain
      .slice(1)
      .some(ancestor => names.recordsByName.has(`*.${ancestor}`));
    return hasWildcard ? undefined : [];
  }

  return {
    ...zone,
    recordsByName: groupBy(zone.records, record => record.name),
    isApex: name => namesByZone.has(name),
    findRecords,
  };
}
