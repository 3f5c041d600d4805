import { useQuery } from '@tanstack/react-query';
import { mergeAccounts, type Account } from '@/cloudflare/accounts';
import type { Zone } from '@/cloudflare/zones';
import { MEMORY_ONLY } from '@/query/queryCache';
import { getAccountsKey, getZonesKey } from '@/query/queryKeys';
import { useRuntime } from './useRuntime';

type SavedAccount = Account & { zoneCount: number | undefined };

/** Returns the cached accounts of any saved credential. It sends no request, so it never asks for biometrics. */
export function useSavedAccounts(credentialId: string): SavedAccount[] {
  const { queryClient, restoreQueries } = useRuntime().queryCache;

  function readAccounts(): SavedAccount[] {
    const zones = queryClient.getQueryData<Zone[]>(getZonesKey(credentialId));
    const accounts = mergeAccounts(
      queryClient.getQueryData(getAccountsKey(credentialId)) ?? [],
      zones ?? [],
    );
    return accounts.map(account => ({
      ...account,
      zoneCount: zones?.filter(zone => zone.accountId === account.id).length,
    }));
  }

  return useQuery({
    ...MEMORY_ONLY,
    queryKey: [credentialId, 'saved-accounts'],
    async queryFn() {
      await Promise.all([
        restoreQueries(getZonesKey(credentialId)),
        restoreQueries(getAccountsKey(credentialId)),
      ]);
      return readAccounts();
    },
    initialData: readAccounts,
    staleTime: 0,
  }).data;
}
