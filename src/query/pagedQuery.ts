import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { QueryStatus } from './queryStatus';

/** `data` holds the items of all loaded pages. The failure of a further page is in `nextPageError`, not in `error`. */
export type PagedQuery<Item> = QueryStatus<Item[]> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  nextPageError: Error | null;
  loadNextPage: () => Promise<void>;
};

export function toPagedQuery<Item>({
  data,
  error,
  dataUpdatedAt,
  refetch,
  hasNextPage,
  isRefetching,
  isFetchingNextPage,
  isFetchNextPageError,
  fetchNextPage,
}: UseInfiniteQueryResult<Item[]>): PagedQuery<Item> {
  return {
    data,
    error: isFetchNextPageError ? null : error,
    dataUpdatedAt,
    refetch,
    hasNextPage,
    isFetchingNextPage,
    nextPageError: isFetchNextPageError ? error : null,
    async loadNextPage() {
      if (!hasNextPage) return;
      // A query runs one fetch at a time. Cancelling a refetch would leave its outdated pages marked as fresh.
      if (isRefetching) await refetch({ cancelRefetch: false });
      await fetchNextPage({ cancelRefetch: false });
    },
  };
}
