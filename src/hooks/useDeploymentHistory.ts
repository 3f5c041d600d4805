import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { CloudflareClient } from '@/cloudflare/client';
import type { ComputeReference, DeploymentPage } from '@/cloudflare/compute';
import type { QueryStatus } from '@/query/queryStatus';
import { DEPLOYMENT_POLL_INTERVAL_MS, getComputeKey } from './useComputeQuery';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

/** `data` holds the deployments of all loaded pages, newest first. */
export type DeploymentHistory<Deployment> = QueryStatus<Deployment[]> & {
  hasNextPage: boolean;
  nextPageError: Error | null;
  loadNextPage: () => void;
};

function getHistoryKey(
  credentialId: string,
  reference: ComputeReference,
): QueryKey {
  return [...getComputeKey(credentialId, reference), 'deployments'];
}

/** Polls while the screen is focused and `isInProgress` holds for a loaded deployment. */
export function useDeploymentHistory<Deployment extends { id: string }>(
  reference: ComputeReference,
  fetchPage: (
    client: CloudflareClient,
    reference: ComputeReference,
    page: number,
    signal: AbortSignal,
  ) => Promise<DeploymentPage<Deployment>>,
  isInProgress: (deployment: Deployment) => boolean = () => false,
): DeploymentHistory<Deployment> {
  const { credential, client } = useSession();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: getHistoryKey(credential.id, reference),
    queryFn: ({ pageParam, signal }) =>
      fetchPage(client, reference, pageParam, signal),
    initialPageParam: 1,
    getNextPageParam: page => page.nextPage,
    refetchInterval: ({ state }) => {
      const pages = state.data?.pages ?? [];
      const isPolling =
        isFocused && pages.some(page => page.deployments.some(isInProgress));
      // A refetch repeats every loaded page, so this keeps the request rate constant.
      return isPolling && DEPLOYMENT_POLL_INTERVAL_MS * pages.length;
    },
  });

  const { data, error, isFetchNextPageError, isFetchingNextPage, hasNextPage } =
    query;
  const deployments = data?.pages.flatMap(page => page.deployments);
  return {
    // A new deployment shifts the pages, so the next page can repeat an entry.
    data: deployments && uniqBy(deployments, deployment => deployment.id),
    error: isFetchNextPageError ? null : error,
    dataUpdatedAt: query.dataUpdatedAt,
    refetch: query.refetch,
    hasNextPage,
    nextPageError: isFetchNextPageError && !isFetchingNextPage ? error : null,
    loadNextPage() {
      if (hasNextPage && !isFetchingNextPage) void query.fetchNextPage();
    },
  };
}

/** Drops all pages but the first when the caller unmounts, so that later refreshes fetch one page. */
export function useTrimHistoryOnUnmount({
  accountId,
  kind,
  name,
}: ComputeReference): void {
  const { queryCache } = useRuntime();
  const credentialId = useSession().credential.id;
  useEffect(() => {
    const queryKey = getHistoryKey(credentialId, { accountId, kind, name });
    return () => {
      void queryCache.updateData<InfiniteData<unknown>>(queryKey, data => ({
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      }));
    };
  }, [queryCache, credentialId, accountId, kind, name]);
}
