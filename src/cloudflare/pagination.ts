import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import type { CloudflareClient, RestRequest, RestResponse } from './client';
import { CloudflareError } from './errors';

const MAX_LIST_ATTEMPTS = 3;

export type PageFetcher<Item> = (page: number) => Promise<RestResponse<Item[]>>;

/** Cloudflare may lower `pageSize` without an error, so a short page is the last only if `total_count` agrees. */
function hasNextPage(
  pages: RestResponse<unknown[]>[],
  pageSize: number,
): boolean {
  const lastPage = pages.at(-1);
  if (!lastPage || lastPage.result.length === 0) return false;
  const itemCount = sumBy(pages, page => page.result.length);
  return (
    lastPage.result.length >= pageSize ||
    itemCount < (lastPage.resultInfo.total_count ?? 0)
  );
}

async function fetchPages<Item>(
  fetchPage: PageFetcher<Item>,
  pageSize: number,
): Promise<RestResponse<Item[]>[]> {
  const firstPage = await fetchPage(1);
  const pageCount = firstPage.resultInfo.total_pages;
  if (typeof pageCount === 'number') {
    const laterPages = Array.from({ length: pageCount - 1 }, (_, index) =>
      fetchPage(index + 2),
    );
    return [firstPage, ...(await Promise.all(laterPages))];
  }

  const pages = [firstPage];
  while (hasNextPage(pages, pageSize))
    pages.push(await fetchPage(pages.length + 1));
  return pages;
}

/**
 * Fetches the first page, then the others in parallel. An item added or removed meanwhile shifts
 * the pages and can hide another item, so a list whose pages disagree is fetched again.
 */
export async function collectPages<Item extends { id: string }>(
  fetchPage: PageFetcher<Item>,
  pageSize: number,
): Promise<Item[]> {
  for (let attempt = 1; attempt <= MAX_LIST_ATTEMPTS; attempt += 1) {
    const pages = await fetchPages(fetchPage, pageSize);
    const items = pages.flatMap(page => page.result);
    const hasOneTotal =
      new Set(pages.map(page => page.resultInfo.total_count)).size === 1;
    if (
      pages.length === 1 ||
      (hasOneTotal && new Set(items.map(item => item.id)).size === items.length)
    )
      return items;
  }
  throw new CloudflareError('server', {
    message: 'This list kept changing while it loaded. Try again.',
  });
}

type ListRequest<Item> = Omit<RestRequest<Item>, 'schema'> & {
  itemSchema: z.ZodType<Item>;
  pageSize: number;
};

/** Lists an endpoint that takes `page` and `per_page` and returns an array. */
export function listAllPages<Item extends { id: string }>(
  client: CloudflareClient,
  { itemSchema, pageSize, query, ...request }: ListRequest<Item>,
): Promise<Item[]> {
  // An empty list can be null. A missing `result` stays an error, since that body may not be Cloudflare's.
  const schema = z
    .array(itemSchema)
    .nullable()
    .transform(items => items ?? []);
  return collectPages(
    page =>
      client.sendRequest({
        ...request,
        schema,
        query: { ...query, page, per_page: pageSize },
      }),
    pageSize,
  );
}
