import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ComputeReference } from '@/cloudflare/compute';
import {
  getWorkerDomains,
  listWorkerRoutes,
  type WorkerDomains,
} from '@/cloudflare/workerAddresses';
import {
  listWorkerDeployments,
  type WorkerDeployment,
} from '@/cloudflare/workerDeployments';
import {
  getWorkerMetrics,
  type WorkerMetrics,
} from '@/cloudflare/workerMetrics';
import {
  getWorkerSettings,
  listWorkerSchedules,
  type WorkerSettings,
} from '@/cloudflare/workers';
import type { PagedQuery } from '@/query/pagedQuery';
import type { QueryStatus } from '@/query/queryStatus';
import { useWorkers } from './useComputeLists';
import { useComputeQuery } from './useComputeQuery';
import { useDeploymentHistory } from './useDeploymentHistory';
import { useSession } from './useSession';
import { useZones } from './useZones';

export const WORKER_ROUTES_KEY = 'worker-routes';

// A route lookup costs one request per zone, out of a rate limit that is shared with the user's deploys.
const MAX_ROUTE_LOOKUP_ZONES = 50;
const ROUTES_STALE_TIME_MS = 10 * 60_000;

export function useWorkerDeployments(
  worker: ComputeReference,
): PagedQuery<WorkerDeployment> {
  return useDeploymentHistory(worker, listWorkerDeployments);
}

export function useWorkerMetrics(
  worker: ComputeReference,
): UseQueryResult<WorkerMetrics> {
  return useComputeQuery(worker, ['metrics'], getWorkerMetrics);
}

export function useWorkerSettings(
  worker: ComputeReference,
): UseQueryResult<WorkerSettings> {
  return useComputeQuery(worker, ['settings'], getWorkerSettings);
}

export function useWorkerSchedules(
  worker: ComputeReference,
): UseQueryResult<string[]> {
  return useComputeQuery(worker, ['schedules'], listWorkerSchedules);
}

export function useWorkerDomains(
  worker: ComputeReference,
): UseQueryResult<WorkerDomains> {
  return useComputeQuery(worker, ['domains'], getWorkerDomains);
}

/**
 * Returns route patterns from the Worker list or, when that omits them, from each zone of the account.
 * `data` is null when the account has too many zones for that lookup.
 */
export function useWorkerRoutes({
  accountId,
  name,
}: ComputeReference): QueryStatus<string[] | null> {
  const { credential, client } = useSession();
  const workersQuery = useWorkers(accountId);
  const zonesQuery = useZones();
  const listedRoutes = workersQuery.data?.find(
    worker => worker.name === name,
  )?.routes;
  const zoneIds = (zonesQuery.data ?? [])
    .filter(zone => zone.accountId === accountId)
    .map(zone => zone.id);
  const hasTooManyZones = zoneIds.length > MAX_ROUTE_LOOKUP_ZONES;
  const isLookupNeeded = workersQuery.data !== undefined && !listedRoutes;

  const lookupQuery = useQuery({
    queryKey: [credential.id, WORKER_ROUTES_KEY, accountId],
    queryFn: ({ signal }) => listWorkerRoutes(client, zoneIds, signal),
    select: routes =>
      routes
        .filter(route => route.workerName === name)
        .map(route => route.pattern),
    staleTime: ROUTES_STALE_TIME_MS,
    enabled:
      isLookupNeeded && zonesQuery.data !== undefined && !hasTooManyZones,
  });

  if (!isLookupNeeded) return { ...workersQuery, data: listedRoutes };
  if (!zonesQuery.data) return { ...zonesQuery, data: undefined };
  return hasTooManyZones ? { ...zonesQuery, data: null } : lookupQuery;
}
