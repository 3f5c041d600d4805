import { toDisplayName } from '@/lib/domainNames';
import { getRecordIdentity } from '../diff';
import { formatRecordName } from '../names';
import { formatRecordValue, getTargetName } from '../recordValues';
import type { DnsRecord } from '../types';
import { buildUpdate } from './fixes';
import type { DnsFinding, DnsFix } from './types';
import { getRequiredNames, hasType, type ZoneIndex } from './zoneIndex';

const TYPES_NEEDING_ADDRESS = ['MX', 'SRV', 'NS'];

/** Returns the CNAME record at the name that `record` points to. */
function findTargetAlias(
  zone: ZoneIndex,
  record: DnsRecord,
): DnsRecord | undefined {
  return zone
    .findRecords(getTargetName(record) ?? '')
    ?.find(({ type }) => type === 'CNAME');
}

function isTargetMissing(
  zone: ZoneIndex,
  type: string,
  targetName: string,
): boolean {
  const targetRecords = zone.findRecords(targetName);
  if (!targetRecords) return false;
  return TYPES_NEEDING_ADDRESS.includes(type)
    ? !hasType(targetRecords, ['A', 'AAAA', 'CNAME'])
    : targetRecords.length === 0;
}

export function findMissingTargets(zone: ZoneIndex): DnsFinding[] {
  return zone.records.flatMap((record): DnsFinding | [] => {
    const targetName = getRequiredNames(record).find(name =>
      isTargetMissing(zone, record.type, name),
    );
    if (targetName === undefined) return [];
    const missingPart = TYPES_NEEDING_ADDRESS.includes(record.type)
      ? 'address'
      : 'records';
    return {
      id: `missing_target:${record.id}`,
      kind: 'missing_target',
      severity: 'error',
      title: `Missing ${record.type === 'TXT' ? 'SPF' : record.type} target`,
      summary: `${formatRecordName(record.name, zone.name)} → ${toDisplayName(targetName)}`,
      explanation: `${toDisplayName(targetName)} belongs to one of your domains but has no ${missingPart}, so lookups fail. Correct the target, add it, or delete this record.`,
      records: [record],
    };
  });
}

function buildMxRetarget(
  zone: ZoneIndex,
  record: DnsRecord,
  alias: DnsRecord,
  mxIdentities: Set<string>,
): DnsFix | undefined {
  const content = formatRecordValue(alias);
  const isAlreadyListed = mxIdentities.has(
    getRecordIdentity({ ...record, content }),
  );
  // Following a proxied alias would publish the origin that it hides.
  if (
    alias.proxied ||
    isAlreadyListed ||
    findTargetAlias(zone, alias) ||
    isTargetMissing(zone, 'MX', content)
  )
    return undefined;
  return {
    description:
      'Point the MX record at the alias’s own target. Mail still reaches the same server.',
    changes: [buildUpdate(record, { content })],
  };
}

export function findMxAliases(zone: ZoneIndex): DnsFinding[] {
  const mxRecords = zone.getRecordsOfType('MX');
  const mxIdentities = new Set(mxRecords.map(getRecordIdentity));
  return mxRecords.flatMap((record): DnsFinding | [] => {
    const alias = findTargetAlias(zone, record);
    // Cloudflare answers with addresses for a flattened CNAME, and always flattens the apex.
    if (!alias || alias.settings.flatten_cname || zone.isApex(alias.name))
      return [];
    return {
      id: `mx_alias:${record.id}`,
      kind: 'mx_alias',
      severity: 'warning',
      title: 'MX points to an alias',
      summary: `${toDisplayName(alias.name)} is a CNAME`,
      explanation: `A mail server’s name must have an address of its own, but ${toDisplayName(alias.name)} is a CNAME. Some senders refuse to deliver to it.`,
      records: [record],
      fix: buildMxRetarget(zone, record, alias, mxIdentities),
    };
  });
}

/** Follows the chain from `start` until it ends or meets a visited record, and returns the records of a new cycle. */
function findCycle(
  zone: ZoneIndex,
  start: DnsRecord,
  visitedRecords: Set<DnsRecord>,
): DnsRecord[] {
  const chain: DnsRecord[] = [];
  let record: DnsRecord | undefined = start;
  while (record && !visitedRecords.has(record)) {
    visitedRecords.add(record);
    chain.push(record);
    record = findTargetAlias(zone, record);
  }
  return record && chain.includes(record)
    ? chain.slice(chain.indexOf(record))
    : [];
}

export function findCnameLoops(zone: ZoneIndex): DnsFinding[] {
  const aliases = new Set(zone.getRecordsOfType('CNAME'));
  const visitedRecords = new Set<DnsRecord>();
  return Array.from(aliases).flatMap((alias): DnsFinding | [] => {
    const records = findCycle(zone, alias, visitedRecords).filter(record =>
      aliases.has(record),
    );
    const [firstRecord] = records;
    if (!firstRecord) return [];
    return {
      id: `cname_loop:${firstRecord.id}`,
      kind: 'cname_loop',
      severity: 'error',
      title: 'CNAME loop',
      summary: `“${formatRecordName(firstRecord.name, zone.name)}” leads back to itself`,
      explanation:
        'These aliases form a circle and never reach an address, so the names don’t work. Point one of them at a real host.',
      records,
    };
  });
}
