import { infiniteQueryOptions, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import type { Page } from './types';

/** The server's limit on `limit`. */
export const MAX_PAGE_SIZE = 100;

export type PageRequest = { cursor: string | undefined; signal: AbortSignal };

type ResponsePage = Partial<Pick<Page<unknown>, 'nextCursor'>>;

/** Options for `useInfiniteQuery` over a keyset-paginated route. */
export function buildPagedQueryOptions<PageType extends ResponsePage>(
  queryKey: QueryKey,
  fetchPage: (request: PageRequest) => Promise<PageType>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: lastPage => lastPage.nextCursor,
  });
}

export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }> | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
