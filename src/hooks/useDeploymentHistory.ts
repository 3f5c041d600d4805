import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useEffect } from 'react';
import type { CloudflareClient } from '@/cloudflare/client';
import type { ComputeReference, DeploymentPage } from '@/cloudflare/compute';
import { toPagedQuery, type PagedQuery } from '@/query/pagedQuery';
import { DEPLOYMENT_POLL_INTERVAL_MS, getComputeKey } from './useComputeQuery';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

function getHistoryKey(
  credentialId: string,
  reference: ComputeReference,
): QueryKey {
  return [...getComputeKey(credentialId, reference), 'deployments'];
}

/** A new deployment shifts the pages, so a page can repeat an entry of the previous one. */
function selectDeployments<Deployment extends { id: string }>({
  pages,
}: InfiniteData<DeploymentPage<Deployment>>): Deployment[] {
  return uniqBy(
    pages.flatMap(page => page.deployments),
    deployment => deployment.id,
  );
}

/** Lists deployments newest first. Polls while the screen is visible and `isInProgress` holds for a loaded deployment. */
export function useDeploymentHistory<Deployment extends { id: string }>(
  reference: ComputeReference,
  fetchPage: (
    client: CloudflareClient,
    reference: ComputeReference,
    page: number,
    signal: AbortSignal,
  ) => Promise<DeploymentPage<Deployment>>,
  isInProgress: (deployment: Deployment) => boolean = () => false,
): PagedQuery<Deployment> {
  const { credential, client } = useSession();
  const isVisible = useIsScreenVisible();
  const query = useInfiniteQuery({
    queryKey: getHistoryKey(credential.id, reference),
    queryFn: ({ pageParam, signal }) =>
      fetchPage(client, reference, pageParam, signal),
    initialPageParam: 1,
    getNextPageParam: page => page.nextPage,
    select: selectDeployments<Deployment>,
    refetchInterval: ({ state }) => {
      const pages = state.data?.pages ?? [];
      const isPolling =
        isVisible && pages.some(page => page.deployments.some(isInProgress));
      // A refetch repeats every loaded page, so this keeps the request rate constant.
      return isPolling && DEPLOYMENT_POLL_INTERVAL_MS * pages.length;
    },
  });

  return toPagedQuery(query);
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
