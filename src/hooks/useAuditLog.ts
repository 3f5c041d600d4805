import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import {
  listAuditEntries,
  type AuditEntry,
  type AuditPage,
  type AuditPageQuery,
} from '@/cloudflare/auditLogs';
import type { Zone } from '@/cloudflare/zones';
import { toPagedQuery, type PagedQuery } from '@/query/pagedQuery';
import { useSession } from './useSession';

function selectEntries({ pages }: InfiniteData<AuditPage>): AuditEntry[] {
  return pages.flatMap(page => page.entries);
}

/** A refetch requests every loaded page again, so a view of one entry passes `refetchOnMount: false`. */
export function useAuditLog(
  zone: Zone,
  { refetchOnMount = true } = {},
): PagedQuery<AuditEntry> {
  const { credential, client } = useSession();
  const query = useInfiniteQuery<
    AuditPage,
    Error,
    AuditEntry[],
    QueryKey,
    AuditPageQuery | null
  >({
    queryKey: [credential.id, 'audit-log', zone.id],
    queryFn: ({ pageParam, signal }) =>
      listAuditEntries(client, zone, pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: page => page.nextQuery,
    select: selectEntries,
    refetchOnMount,
  });
  return toPagedQuery(query);
}
