import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import {
  buildHistoryEntries,
  type HistoryEntry,
} from '@/dns-changes/historyEntries';
import { MEMORY_ONLY } from '@/query/queryCache';
import type { QueryStatus } from '@/query/queryStatus';
import type { HistoryBatch } from '@/stores/dnsHistoryStore';
import { useCachedZones } from './useCachedZones';
import { useStores } from './useRuntime';
import { useSession } from './useSession';

export type DnsHistory = {
  entries: HistoryEntry[];
  /** The operations that also changed a zone that is locked or no longer listed. `entries` omit those changes. */
  incompleteOperationIds: Set<string>;
};

export function useDnsHistory(): QueryStatus<DnsHistory> {
  const { credential } = useSession();
  const { batches, loadAllBatches } = useStore(useStores().dnsHistory);
  const { zones, credentialIds, isRestored } = useCachedZones();
  const { isSuccess, error, dataUpdatedAt, refetch } = useQuery({
    ...MEMORY_ONLY,
    queryKey: [credential.id, 'dns-history'],
    queryFn: () => loadAllBatches().then(() => null),
    staleTime: Infinity,
    networkMode: 'always',
  });

  const zoneIds = new Set(zones.map(zone => zone.id));
  const isUsable = ({ zone }: HistoryBatch): boolean =>
    zoneIds.has(zone.id) && credentialIds.includes(zone.credentialId);
  const allBatches = Object.values(batches);
  const history = {
    entries: buildHistoryEntries(allBatches.filter(isUsable)),
    incompleteOperationIds: new Set(
      allBatches
        .filter(batch => !isUsable(batch))
        .map(batch => batch.operation.id),
    ),
  };

  return {
    data: isSuccess && isRestored ? history : undefined,
    error,
    dataUpdatedAt,
    refetch,
  };
}
