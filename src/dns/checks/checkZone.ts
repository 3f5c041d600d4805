import type { DnsRecord } from '../types';
import { findMalformedDmarc, findMissingDmarc } from './dmarcChecks';
import { findExposedOrigins } from './originChecks';
import {
  findMissingSpf,
  findMultipleSpf,
  findPermissiveSpf,
} from './spfChecks';
import {
  findCnameLoops,
  findMissingTargets,
  findMxAliases,
} from './targetChecks';
import type { DnsFinding, ZoneRecords } from './types';
import {
  createZoneIndex,
  findEnclosingZone,
  getRequiredNames,
} from './zoneIndex';

/** Most urgent first. */
const CHECKS = [
  findCnameLoops,
  findMissingTargets,
  findMultipleSpf,
  findPermissiveSpf,
  findMalformedDmarc,
  findMissingSpf,
  findMissingDmarc,
  findMxAliases,
  findExposedOrigins,
];

function removeReadOnlyFix(finding: DnsFinding): DnsFinding {
  return finding.fix?.changes.some(change => change.before?.isReadOnly)
    ? { ...finding, fix: undefined }
    : finding;
}

/** Checks the `records` of a zone. Targets are followed within it and into `relatedZones`, and are otherwise assumed to work. */
export function checkZone(
  records: DnsRecord[],
  zoneName: string,
  relatedZones: ZoneRecords[] = [],
): DnsFinding[] {
  const zone = createZoneIndex({ name: zoneName, records }, relatedZones);
  return CHECKS.flatMap(runCheck => runCheck(zone)).map(removeReadOnlyFix);
}

/** Returns those of `zones` that contain a target of `records`. */
export function findTargetZones<Zone extends { name: string }>(
  records: DnsRecord[],
  zones: Zone[],
): Zone[] {
  const zonesByName = new Map(zones.map(zone => [zone.name, zone]));
  const targetZones = records
    .flatMap(getRequiredNames)
    .map(name => findEnclosingZone(name, zonesByName));
  return [...new Set(targetZones)].filter(zone => zone !== undefined);
}
