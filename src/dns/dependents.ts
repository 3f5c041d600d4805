import { groupBy } from '@/lib/collections';
import { toDisplayName } from '@/lib/domainNames';
import { formatInteger } from '@/lib/formatNumber';
import { formatDuration } from '@/lib/formatTime';
import { getChangedProperties, type RecordProperty } from './diff';
import { memoizeByRecords } from './memoizeByRecords';
import { formatRecordName } from './names';
import { getRecordTargets } from './recordTargets';
import { isProxiableType } from './recordTypes';
import { isSpfRecord } from './spf';
import { AUTO_TTL, type DnsRecord, type RecordChange } from './types';

const DEPENDENT_TYPES = ['CNAME', 'MX', 'SRV'];
const METADATA_PROPERTIES: RecordProperty[] = [
  'ttl',
  'comment',
  'tags',
  'settings',
];
// The TTL that Cloudflare serves for Auto.
const AUTO_TTL_SECONDS = 300;
const MAX_LISTED_NAMES = 3;

const getReferences = memoizeByRecords(records =>
  records
    .filter(
      record => DEPENDENT_TYPES.includes(record.type) || isSpfRecord(record),
    )
    .flatMap(record =>
      Array.from(new Set(getRecordTargets(record)), target => ({
        target,
        record,
      })),
    ),
);

/** Tests whether `change` deletes or renames a record, or changes what resolvers receive for it. */
function changesAnswer({ before, after }: RecordChange): boolean {
  if (!before) return false;
  return (
    !after ||
    getChangedProperties(before, after).some(
      property => !METADATA_PROPERTIES.includes(property),
    )
  );
}

/** Returns a function that lists the CNAME, MX, SRV and SPF records of `zones` that point to a changed name. */
export function createDependentFinder(
  zones: { records: DnsRecord[] | undefined }[],
): (change: RecordChange) => DnsRecord[] {
  const referencesByTarget = groupBy(
    zones.flatMap(({ records }) => (records ? getReferences(records) : [])),
    reference => reference.target,
  );
  return change => {
    const { before } = change;
    const references = before && referencesByTarget.get(before.name);
    if (!references || !changesAnswer(change)) return [];
    return references
      .map(({ record }) => record)
      .filter(({ id }) => id !== before.id);
  };
}

function formatNameList(names: string[]): string {
  const list = names.slice(0, MAX_LISTED_NAMES).join(', ');
  return names.length > MAX_LISTED_NAMES
    ? `${list} and ${formatInteger(names.length - MAX_LISTED_NAMES)} more`
    : list;
}

/** Returns text such as `www (CNAME), example.org (SPF)`. */
export function formatDependents(
  dependents: DnsRecord[],
  zoneName: string,
): string {
  return formatNameList(
    dependents.map(
      record =>
        `${formatRecordName(record.name, zoneName)} (${isSpfRecord(record) ? 'SPF' : record.type})`,
    ),
  );
}

/** Returns a warning when `record` is the address of a mail server. */
export function describeMailRoute(
  record: DnsRecord,
  dependents: DnsRecord[],
  zoneName: string,
): string | undefined {
  const mailDomains = new Set(
    dependents
      .filter(({ type }) => type === 'MX')
      .map(({ name }) => toDisplayName(name)),
  );
  if (mailDomains.size === 0 || !isProxiableType(record.type)) return undefined;
  return `Mail for ${formatNameList([...mailDomains])} goes through “${formatRecordName(record.name, zoneName)}”.`;
}

function getCacheSeconds(change: RecordChange): number {
  const { before, after } = change;
  if (!before || !changesAnswer(change)) return 0;
  // Resolvers hold Cloudflare's own addresses for a proxied name, and those stay the same.
  if (before.proxied && after?.proxied && before.name === after.name) return 0;
  return before.ttl === AUTO_TTL ? AUTO_TTL_SECONDS : before.ttl;
}

/** Says how long resolvers may keep what `changes` replace. Undefined when they keep nothing outdated. */
export function describeCacheTime(changes: RecordChange[]): string | undefined {
  const seconds = changes.reduce(
    (maximum, change) => Math.max(maximum, getCacheSeconds(change)),
    0,
  );
  return seconds > 0
    ? `The old value may stay cached for up to ${formatDuration(seconds)}.`
    : undefined;
}
