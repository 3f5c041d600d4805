import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ComputeKind } from '@/cloudflare/compute';
import { isDeploymentInProgress } from '@/cloudflare/pagesDeployments';
import {
  listPagesProjects,
  type PagesSummary,
} from '@/cloudflare/pagesProjects';
import { listWorkers, type WorkerSummary } from '@/cloudflare/workers';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useSession } from './useSession';

export const COMPUTE_LIST_KEY = 'compute-list';

// The list costs one request per 10 projects, so it is polled less often than one deployment.
const LIST_POLL_INTERVAL_MS = 15_000;

export function getComputeListKey(
  credentialId: string,
  accountId: string,
  kind: ComputeKind,
): QueryKey {
  return [credentialId, COMPUTE_LIST_KEY, accountId, kind];
}

export function useWorkers(accountId: string): UseQueryResult<WorkerSummary[]> {
  const { credential, client } = useSession();
  return useQuery({
    queryKey: getComputeListKey(credential.id, accountId, 'worker'),
    queryFn: ({ signal }) => listWorkers(client, accountId, signal),
  });
}

export function usePagesProjects(
  accountId: string,
): UseQueryResult<PagesSummary[]> {
  const { credential, client } = useSession();
  const isVisible = useIsScreenVisible();
  return useQuery({
    queryKey: getComputeListKey(credential.id, accountId, 'pages'),
    queryFn: ({ signal }) => listPagesProjects(client, accountId, signal),
    refetchInterval: ({ state: { data: projects = [] } }) =>
      isVisible &&
      projects.some(project =>
        isDeploymentInProgress(project.latestDeployment),
      ) &&
      LIST_POLL_INTERVAL_MS,
  });
}
