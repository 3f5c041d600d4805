import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CloudflareClient } from '@/cloudflare/client';
import { getComputeId, type ComputeReference } from '@/cloudflare/compute';
import { MEMORY_ONLY } from '@/query/queryCache';
import { useSession } from './useSession';

export const DEPLOYMENT_POLL_INTERVAL_MS = 5000;

/** For data that can hold variable values: it is never persisted, and leaves memory with its screen. */
export const SENSITIVE_QUERY = { ...MEMORY_ONLY, gcTime: 0 };

/** Returns the prefix of all query keys of one Worker or Pages project. */
export function getComputeKey(
  credentialId: string,
  reference: ComputeReference,
): QueryKey {
  return [
    credentialId,
    'compute',
    reference.accountId,
    getComputeId(reference),
  ];
}

/** Queries one resource of a Worker or Pages project. `resourceKey` is unique among its resources. */
export function useComputeQuery<Data>(
  reference: ComputeReference,
  resourceKey: QueryKey,
  fetchResource: (
    client: CloudflareClient,
    reference: ComputeReference,
    signal: AbortSignal,
  ) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const { credential, client } = useSession();
  return useQuery({
    ...options,
    queryKey: [...getComputeKey(credential.id, reference), ...resourceKey],
    queryFn: ({ signal }) => fetchResource(client, reference, signal),
  });
}
