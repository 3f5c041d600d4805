import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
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
import {
  DEPLOYMENT_POLL_INTERVAL_MS,
  SENSITIVE_QUERY,
  useComputeQuery,
} from './useComputeQuery';
import {
  useDeploymentHistory,
  type DeploymentHistory,
} from './useDeploymentHistory';

function getPollInterval(
  isFocused: boolean,
  deployment: PagesDeployment | undefined,
): number | false {
  return (
    isFocused &&
    isDeploymentInProgress(deployment) &&
    DEPLOYMENT_POLL_INTERVAL_MS
  );
}

export function usePagesProject(
  project: ComputeReference,
): UseQueryResult<PagesProject> {
  const isFocused = useIsFocused();
  return useComputeQuery(project, ['project'], getPagesProject, {
    refetchInterval: ({ state }) =>
      getPollInterval(isFocused, state.data?.latestDeployment),
  });
}

export function usePagesDomains(
  project: ComputeReference,
): UseQueryResult<PagesDomain[]> {
  return useComputeQuery(project, ['domains'], listPagesDomains);
}

export function usePagesDeployments(
  project: ComputeReference,
): DeploymentHistory<PagesDeployment> {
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
  const isFocused = useIsFocused();
  return useComputeQuery(
    project,
    ['deployment', deploymentId],
    (client, reference, signal) =>
      getPagesDeployment(client, reference, deploymentId, signal),
    { refetchInterval: ({ state }) => getPollInterval(isFocused, state.data) },
  );
}

export function usePagesBuildLog(
  project: ComputeReference,
  deployment: PagesDeployment,
): UseQueryResult<string[]> {
  const isFocused = useIsFocused();
  return useComputeQuery(
    project,
    // With the status in the key, the last lines are fetched after polling has stopped.
    ['build-log', deployment.id, deployment.status],
    (client, reference, signal) =>
      getPagesBuildLog(client, reference, deployment.id, signal),
    {
      ...SENSITIVE_QUERY,
      placeholderData: keepPreviousData,
      refetchInterval: getPollInterval(isFocused, deployment),
    },
  );
}
