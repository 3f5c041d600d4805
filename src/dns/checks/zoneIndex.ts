import { groupBy } from '@/lib/collections';
import { getTargetName } from '../recordValues';
import { getSpfHostname, isSpfRecord, parseSpfTerms } from '../spf';
import type { DnsRecord } from '../types';
import type { ZoneRecords } from './types';

const REFERRING_TYPES = ['CNAME', 'MX', 'SRV', 'NS'];
const REFERRING_SPF_TERMS = ['include', 'redirect'];

/** The checked zone, with lookups that also cover the related zones. */
export type ZoneIndex = ZoneRecords & {
  getRecordsOfType: (type: string) => DnsRecord[];
  isApex: (name: string) => boolean;
  /** Tests whether the checked zone itself has a record of one of `types` at `name`. */
  hasRecord: (name: string, types: string[]) => boolean;
  /**
   * Returns one record of each type that `name` has, or undefined when that is unknown:
   * no indexed zone holds `name`, or a wildcard or delegation may answer.
   */
  findRecords: (name: string) => DnsRecord[] | undefined;
};

/** Returns `name` and all its ancestors, longest first. */
function getNameChain(name: string): string[] {
  const chain = [name];
  let dotIndex = name.indexOf('.');
  while (dotIndex !== -1) {
    chain.push(name.slice(dotIndex + 1));
    dotIndex = name.indexOf('.', dotIndex + 1);
  }
  return chain;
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

export function hasType(records: DnsRecord[], types: string[]): boolean {
  return records.some(record => types.includes(record.type));
}

/** The lookup returns one record of each type, so that its cost does not grow with the records of a name. */
function createNameLookup(records: DnsRecord[]): (name: string) => DnsRecord[] {
  const mapsByType = new Map<string, Map<string, DnsRecord>>();
  for (const record of records) {
    const recordsByName =
      mapsByType.get(record.type) ?? new Map<string, DnsRecord>();
    mapsByType.set(record.type, recordsByName.set(record.name, record));
  }
  const maps = [...mapsByType.values()];
  return name =>
    maps
      .map(recordsByName => recordsByName.get(name))
      .filter(record => record !== undefined);
}

export function createZoneIndex(
  zone: ZoneRecords,
  relatedZones: ZoneRecords[],
): ZoneIndex {
  const recordsByType = groupBy(zone.records, record => record.type);
  const zonesByName = new Map(
    [...relatedZones, zone].map(({ name, records }) => [
      name,
      {
        lookUpName: createNameLookup(records),
        delegatedNames: new Set(
          records
            .filter(record => record.type === 'NS' && record.name !== name)
            .map(record => record.name),
        ),
      },
    ]),
  );

  function findRecords(name: string): DnsRecord[] | undefined {
    const enclosingZone = findEnclosingZone(name, zonesByName);
    if (!enclosingZone) return undefined;
    const { lookUpName, delegatedNames } = enclosingZone;
    const chain = getNameChain(name);
    if (chain.some(ancestor => delegatedNames.has(ancestor))) return undefined;

    const records = lookUpName(name);
    if (records.length > 0) return records;
    const hasWildcard = chain
      .slice(1)
      .some(ancestor => lookUpName(`*.${ancestor}`).length > 0);
    return hasWildcard ? undefined : [];
  }

  return {
    ...zone,
    getRecordsOfType: type => recordsByType.get(type) ?? [],
    isApex: name => zonesByName.has(name),
    hasRecord: (name, types) =>
      hasType(zonesByName.get(zone.name)?.lookUpName(name) ?? [], types),
    findRecords,
  };
}
