import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getTiming,
  type Timing,
  type TimingField,
} from '@/cloudflare/performance';
import { getIncident, type Incident } from '@/cloudflare/serverErrors';
import {
  getTraffic,
  type Traffic,
  type TrafficRange,
} from '@/cloudflare/traffic';
import { MEMORY_ONLY } from '@/query/queryCache';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useSession } from './useSession';

// Cloudflare allows a user 300 GraphQL queries per 5 minutes.
const TRAFFIC_STALE_TIME_MS = 60_000;
const TIMING_STALE_TIME_MS = 5 * 60_000;
const INCIDENT_REFETCH_INTERVAL_MS = 60_000;

/** The free tier has only the 24 h range. */
export function getAllowedRange(
  range: TrafficRange,
  isPro: boolean,
): TrafficRange {
  return isPro ? range : '24h';
}

export function useTraffic(
  zoneId: string,
  range: TrafficRange,
): UseQueryResult<Traffic> {
  const { credential, client } = useSession();
  return useQuery({
    queryKey: [credential.id, 'traffic', zoneId, range],
    queryFn: ({ signal }) =>
      getTraffic(client, zoneId, range, Date.now(), signal),
    staleTime: TRAFFIC_STALE_TIME_MS,
  });
}

export function useTiming(
  zoneId: string,
  range: TrafficRange,
  field: TimingField,
): UseQueryResult<Timing> {
  const { credential, client } = useSession();
  return useQuery({
    queryKey: [credential.id, 'timing', zoneId, range, field],
    queryFn: ({ signal }) =>
      getTiming(client, zoneId, { field, range, now: Date.now() }, signal),
    staleTime: TIMING_STALE_TIME_MS,
  });
}

export function useIncident(zoneId: string): UseQueryResult<Incident | null> {
  const { credential, client } = useSession();
  const isVisible = useIsScreenVisible();
  return useQuery({
    // A persisted incident would reappear at the next launch, long after it ended.
    ...MEMORY_ONLY,
    queryKey: [credential.id, 'incident', zoneId],
    queryFn: ({ signal }) => getIncident(client, zoneId, Date.now(), signal),
    refetchInterval: isVisible && INCIDENT_REFETCH_INTERVAL_MS,
  });
}
