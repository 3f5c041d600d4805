import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import {
  listAccounts,
  mergeAccounts,
  type Account,
} from '@/cloudflare/accounts';
import { getAccountsKey } from '@/query/queryKeys';
import type { QueryStatus } from '@/query/queryStatus';
import { useStores } from './useRuntime';
import { useSession } from './useSession';
import { useZones } from './useZones';

const ACCOUNTS_STALE_TIME_MS = 10 * 60_000;

/** Returns the account chosen in the switcher. `data` is null when the credential reveals no account. */
export function useActiveAccount(): QueryStatus<Account | null> {
  const { credential, client } = useSession();
  const activeAccountId = useStore(
    useStores().settings,
    state => state.activeAccountId,
  );
  const zonesQuery = useZones();
  const accountsQuery = useQuery({
    queryKey: getAccountsKey(credential.id),
    queryFn: ({ signal }) => listAccounts(client, signal),
    staleTime: ACCOUNTS_STALE_TIME_MS,
  });

  const zones = zonesQuery.data;
  const enteredAccounts = credential.accountId
    ? [{ id: credential.accountId, name: credential.label }]
    : [];
  const accounts = mergeAccounts(
    [...enteredAccounts, ...(accountsQuery.data ?? [])],
    zones ?? [],
  );
  const chosenAccount = accounts.find(({ id }) => id === activeAccountId);
  // The default is the owner of the first zone, which the free tier always covers.
  const defaultAccount = zonesQuery.isPending
    ? undefined
    : (accounts.find(({ id }) => id === zones?.[0]?.accountId) ?? accounts[0]);
  const hasNoAccount = zones && accountsQuery.data && accounts.length === 0;
  const data = hasNoAccount ? null : (chosenAccount ?? defaultAccount);

  return {
    data,
    error:
      data === undefined ? (accountsQuery.error ?? zonesQuery.error) : null,
    dataUpdatedAt: accountsQuery.dataUpdatedAt,
    refetch: () => Promise.all([accountsQuery.refetch(), zonesQuery.refetch()]),
  };
}
