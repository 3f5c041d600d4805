import { useQuery } from '@tanstack/react-query';
import {
  listStorage,
  type StorageItem,
  type StorageKind,
  type StorageListing,
} from '@/cloudflare/storage';
import { listStorageUsage, mergeUsage } from '@/cloudflare/storageUsage';
import { getAccessibleData } from '@/query/accessibleData';
import type { QueryStatus } from '@/query/queryStatus';
import { useSession } from './useSession';

export const STORAGE_LIST_KEY = 'storage-list';
export const STORAGE_USAGE_KEY = 'storage-usage';

const STORAGE_STALE_TIME_MS = 5 * 60_000;

export type StorageGroup = {
  kind: StorageKind;
  listQuery: QueryStatus<StorageListing>;
  /** The listed items with the sizes known so far. Undefined while the list is unavailable. */
  items: StorageItem[] | undefined;
  isLoadingSizes: boolean;
  sizeError: Error | null;
};

/** Lists one kind of storage, then its sizes. Storage requires Pro, so callers mount behind that check. */
export function useStorageGroup(
  accountId: string,
  kind: StorageKind,
): StorageGroup {
  const { credential, client } = useSession();
  const listQuery = useQuery({
    queryKey: [credential.id, STORAGE_LIST_KEY, accountId, kind],
    queryFn: ({ signal }) => listStorage(client, accountId, kind, signal),
    staleTime: STORAGE_STALE_TIME_MS,
  });
  const listedItems = getAccessibleData(listQuery)?.items;
  const needsSizes =
    listedItems?.some(item => item.sizeBytes === undefined) ?? false;
  const {
    data: usages,
    isLoading,
    error,
  } = useQuery({
    queryKey: [credential.id, STORAGE_USAGE_KEY, accountId, kind],
    queryFn: ({ signal }) => listStorageUsage(client, accountId, kind, signal),
    staleTime: STORAGE_STALE_TIME_MS,
    enabled: needsSizes,
  });

  return {
    kind,
    listQuery,
    items: listedItems && mergeUsage(listedItems, usages ?? []),
    isLoadingSizes: isLoading,
    sizeError: needsSizes ? error : null,
  };
}
