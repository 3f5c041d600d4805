import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Zone } from '@/cloudflare/zones';
import { checkZone, findTargetZones } from '@/dns/checks/checkZone';
import type { DnsFinding } from '@/dns/checks/types';
import type { DnsRecord } from '@/dns/types';
import { getDnsRecordsOptions, useDnsRecords } from './useDnsRecords';
import { useSession } from './useSession';
import { useLockedZoneIds, useZones } from './useZones';

// Each related zone costs one request, and Overview opens often.
const MAX_RELATED_ZONES = 10;
const RELATED_ZONE_STALE_TIME_MS = 10 * 60_000;

function selectRecordLists(
  queries: UseQueryResult<DnsRecord[]>[],
): (DnsRecord[] | undefined)[] {
  return queries.map(query => query.data);
}

/**
 * Checks the zone's records, reading only those other zones of the credential that they point into.
 * The result is empty until `useDnsRecords` has data; that query holds the loading and error states.
 */
export function useDnsFindings(zone: Zone): DnsFinding[] {
  const session = useSession();
  const { data: records } = useDnsRecords(zone.id);
  const { data: zones } = useZones();
  const lockedZoneIds = useLockedZoneIds();

  const relatedZones = useMemo(
    () =>
      findTargetZones(records ?? [], zones ?? [])
        .filter(({ id }) => id !== zone.id && !lockedZoneIds.has(id))
        // Other nameservers answer for a pending or moved zone, so its records prove nothing.
        .filter(({ status }) => status === 'active' || status === 'paused')
        .slice(0, MAX_RELATED_ZONES),
    [records, zones, zone.id, lockedZoneIds],
  );
  const recordLists = useQueries({
    queries: relatedZones.map(({ id }) => ({
      ...getDnsRecordsOptions(session, id),
      staleTime: RELATED_ZONE_STALE_TIME_MS,
    })),
    combine: selectRecordLists,
  });

  // React Compiler does not memoize this by itself, and a large zone takes several frames to check.
  return useMemo(() => {
    const loadedZones = relatedZones.flatMap(({ name }, index) => {
      const relatedRecords = recordLists[index];
      return relatedRecords ? [{ name, records: relatedRecords }] : [];
    });
    return checkZone(records ?? [], zone.name, loadedZones);
  }, [records, zone.name, relatedZones, recordLists]);
}
