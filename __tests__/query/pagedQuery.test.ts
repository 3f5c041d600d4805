import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { toPagedQuery } from '@/query/pagedQuery';

/** Loads the first page of a list that has one element of `items` per page. */
async function loadFirstPage(items: (string | Error)[]) {
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['items'],
    async queryFn({ pageParam }) {
      const item = items[pageParam];
      if (item instanceof Error) throw item;
      return item;
    },
    initialPageParam: 0,
    getNextPageParam: (_lastPage, pages) =>
      pages.length < items.length ? pages.length : null,
    select: data => data.pages,
  });
  // An observer without a subscriber does not update its result.
  observer.subscribe(() => {});
  await observer.refetch();
  return () => toPagedQuery(observer.getCurrentResult());
}

it('completes a running refetch before it loads the next page', async () => {
  const items = ['outdated', 'second'];
  const getQuery = await loadFirstPage(items);
  items[0] = 'refetched';
  void getQuery().refetch();

  await getQuery().loadNextPage();

  expect(getQuery().data).toEqual(['refetched', 'second']);
});

it('reports a failed next page apart from the loaded ones', async () => {
  const pageError = new Error('Page 2 failed');
  const getQuery = await loadFirstPage(['first', pageError]);

  await getQuery().loadNextPage();

  expect(getQuery()).toMatchObject({
    data: ['first'],
    error: null,
    nextPageError: pageError,
  });
});
