import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { ComputeReference } from '@/cloudflare/compute';
import {
  getPagesBuildLog,
  getPagesDeployment,
  isDeploymentInProgress,
  listPagesDeployments,
  type PagesDeployment,
} from '@/cloudflare/pagesDeployments';
import {
  getPagesProject,
  listPagesDomains,
  type PagesDomain,
  type PagesProject,
} from '@/cloudflare/pagesProjects';
import type { PagedQuery } from '@/query/pagedQuery';
import {
  DEPLOYMENT_POLL_INTERVAL_MS,
  SENSITIVE_QUERY,
  useComputeQuery,
} from './useComputeQuery';
import { useDeploymentHistory } from './useDeploymentHistory';
import { useIsScreenVisible } from './useIsScreenVisible';

function getPollInterval(
  isVisible: boolean,
  deployment: PagesDeployment | undefined,
): number | false {
  return (
    isVisible &&
    isDeploymentInProgress(deployment) &&
    DEPLOYMENT_POLL_INTERVAL_MS
  );
}

export function usePagesProject(
  project: ComputeReference,
): UseQueryResult<PagesProject> {
  const isVisible = useIsScreenVisible();
  return useComputeQuery(project, ['project'], getPagesProject, {
    refetchInterval: ({ state }) =>
      getPollInterval(isVisible, state.data?.latestDeployment),
  });
}

export function usePagesDomains(
  project: ComputeReference,
): UseQueryResult<PagesDomain[]> {
  return useComputeQuery(project, ['domains'], listPagesDomains);
}

export function usePagesDeployments(
  project: ComputeReference,
): PagedQuery<PagesDeployment> {
  return useDeploymentHistory<PagesDeployment>(
    project,
    listPagesDeployments,
    isDeploymentInProgress,
  );
}

export function usePagesDeployment(
  project: ComputeReference,
  deploymentId: string,
): UseQueryResult<PagesDeployment> {
  const isVisible = useIsScreenVisible();
  return useComputeQuery(
    project,
    ['deployment', deploymentId],
    (client, reference, signal) =>
      getPagesDeployment(client, reference, deploymentId, signal),
    { refetchInterval: ({ state }) => getPollInterval(isVisible, state.data) },
  );
}

export function usePagesBuildLog(
  project: ComputeReference,
  deployment: PagesDeployment,
): UseQueryResult<string[]> {
  const isVisible = useIsScreenVisible();
  return useComputeQuery(
    project,
    // With the status in the key, the last lines are fetched after polling has stopped.
    ['build-log', deployment.id, deployment.status],
    (client, reference, signal) =>
      getPagesBuildLog(client, reference, deployment.id, signal),
    {
      ...SENSITIVE_QUERY,
      placeholderData: keepPreviousData,
      refetchInterval: getPollInterval(isVisible, deployment),
    },
  );
}
