import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { RequestOptions } from '../../api/client';
import type { Page } from '../../types/queries';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, options: RequestOptions) => Promise<Page<Item>>;
  meta?: QueryMeta;
  enabled?: boolean;
  /** Keeps the rows of the previous `queryKey` on screen while a search loads. */
  keepsPreviousData?: boolean;
}

/** Loads a list page by page. `data` has the items of all loaded pages. */
export function usePagedQuery<Item>({
  fetchPage,
  keepsPreviousData,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    select: flattenPages<Item>,
  });
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
