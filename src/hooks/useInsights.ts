import {
  notifyManager,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import {
  getAccountSeverities,
  listZoneInsights,
  setInsightDismissed,
  sortInsights,
  type SecurityInsight,
  type ZoneSeverities,
} from '@/cloudflare/insights';
import {
  getHighestSeverity,
  isMediumOrHigher,
  type Severity,
} from '@/cloudflare/severity';
import type { Zone } from '@/cloudflare/zones';
import { getZonesKey } from '@/query/queryKeys';
import { useIsPro } from './usePro';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';
import { useUndoableWrite } from './useUndoableWrite';
import type { Write } from './useWrite';

// Cloudflare scans a zone at most once a day.
const INSIGHTS_STALE_TIME_MS = 15 * 60_000;

function getInsightsKey(credentialId: string, ...parts: string[]): QueryKey {
  return [credentialId, 'insights', ...parts];
}

function useZoneQueryOptions(
  zoneId: string,
): Omit<UseQueryOptions<SecurityInsight[]>, 'select'> {
  const { credential, client } = useSession();
  return {
    queryKey: getInsightsKey(credential.id, 'zone', zoneId),
    queryFn: ({ signal }) => listZoneInsights(client, zoneId, signal),
    staleTime: INSIGHTS_STALE_TIME_MS,
  };
}

function useAccountQueryOptions(
  accountId: string,
): Omit<UseQueryOptions<ZoneSeverities | null>, 'select'> {
  const { credential, client } = useSession();
  return {
    queryKey: getInsightsKey(credential.id, 'account', accountId),
    queryFn({ client: queryClient, signal }) {
      const zones = queryClient.getQueryData<Zone[]>(
        getZonesKey(credential.id),
      );
      return getAccountSeverities(client, accountId, zones ?? [], signal);
    },
    staleTime: INSIGHTS_STALE_TIME_MS,
  };
}

/** Returns a zone's open insights. Without Pro it fetches nothing. */
export function useInsights(zoneId: string): UseQueryResult<SecurityInsight[]> {
  return useQuery({ ...useZoneQueryOptions(zoneId), enabled: useIsPro() });
}

/** Returns the badge of a row. It costs a request of its own only if the account's insights are refused. */
export function useZoneSeverity(zone: Zone): Severity | undefined {
  const isPro = useIsPro();
  // Rows mount all the time during a scroll, so a mount must not repeat a failed request.
  const { data: accountSeverity } = useQuery({
    ...useAccountQueryOptions(zone.accountId),
    select: severities => severities && severities[zone.id],
    enabled: isPro,
    retryOnMount: false,
    staleTime: Infinity,
  });
  const isAccountRefused = accountSeverity === null;
  const { data: zoneSeverity } = useQuery({
    ...useZoneQueryOptions(zone.id),
    select: getHighestSeverity,
    enabled: isPro && isAccountRefused,
    retryOnMount: false,
  });

  if (!isPro) return undefined;
  return isAccountRefused ? zoneSeverity : accountSeverity;
}

/** Watches the cache directly: a query observer would keep the request of a row that has left the screen alive. */
function useCachedAtRiskZoneIds(): string[] {
  const { credential } = useSession();
  const queryClient = useQueryClient();

  const subscribeToInsights = (onChange: () => void): (() => void) =>
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'updated' && query.queryKey.includes('insights'))
        notifyManager.schedule(onChange);
    });

  // Snapshots are compared by identity, so the ids are joined into a string.
  const getJoinedZoneIds = (): string =>
    queryClient
      .getQueriesData<SecurityInsight[]>({
        queryKey: getInsightsKey(credential.id, 'zone'),
      })
      .filter(([, insights = []]) =>
        isMediumOrHigher(getHighestSeverity(insights)),
      )
      .map(([queryKey]) => queryKey.at(-1))
      .join(',');

  return useSyncExternalStore(subscribeToInsights, getJoinedZoneIds).split(',');
}

/**
 * Returns the ids of those `zones`, all of one account, that have an insight of medium severity or higher.
 * It sends no per-zone request: if the account's insights are refused, it uses what the rows have loaded.
 */
export function useAtRiskZoneIds(zones: Zone[]): Set<string> {
  const isPro = useIsPro();
  const accountId = zones[0]?.accountId ?? '';
  const { data: severities } = useQuery({
    ...useAccountQueryOptions(accountId),
    enabled: isPro && accountId !== '',
  });
  const cachedIds = useCachedAtRiskZoneIds();

  if (!isPro) return new Set();
  const isAtRisk = ({ id }: Zone): boolean =>
    severities === null
      ? cachedIds.includes(id)
      : isMediumOrHigher(severities?.[id]);
  return new Set(zones.filter(isAtRisk).map(zone => zone.id));
}

export function useDismissInsight(zone: Zone): Write<SecurityInsight> {
  const { credential, client } = useSession();
  const { queryCache } = useRuntime();
  const zoneKey = getInsightsKey(credential.id, 'zone', zone.id);
  const accountKey = getInsightsKey(credential.id, 'account', zone.accountId);

  async function saveDismissal(
    insight: SecurityInsight,
    isDismissed: boolean,
  ): Promise<void> {
    await setInsightDismissed(client, zone.id, insight.id, isDismissed);
    await queryCache.updateData<SecurityInsight[]>(zoneKey, insights => {
      const others = insights.filter(({ id }) => id !== insight.id);
      return isDismissed ? others : sortInsights([insight, ...others]);
    });
    const severity = getHighestSeverity(
      queryCache.queryClient.getQueryData(zoneKey) ?? [],
    );
    await queryCache.updateData<ZoneSeverities | null>(
      accountKey,
      severities => severities && { ...severities, [zone.id]: severity },
    );
  }

  return useUndoableWrite(
    getInsightsKey(credential.id),
    async (insight: SecurityInsight) => {
      await saveDismissal(insight, true);
      return {
        message: 'Issue dismissed',
        undo: () => saveDismissal(insight, false),
      };
    },
  );
}
