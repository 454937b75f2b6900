import { useMemo } from 'react';
import type { Page } from '../../contract/types';
import { toFailure, type Failure } from '../utils/http/failure';

export type PagedList<Item> = {
  /** Undefined until there is something to show. */
  items: Item[] | undefined;
  failure: Failure | undefined;
  hasMore: boolean;
  isFetching: boolean;
  loadMore: () => void;
  /** Starts again from the first page. */
  refresh: () => Promise<{ error?: unknown }>;
  retry: () => void;
};

type InfiniteQuery<Item> = {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: (options?: { refetchCachedPages: boolean }) => Promise<{ error?: unknown }>;
};

export function usePagedList<Item extends { id: string }>(
  query: InfiniteQuery<Item>,
): PagedList<Item> {
  const pages = query.currentData?.pages;
  // An event that is rescheduled between two pages can arrive in both.
  const items = useMemo(
    () =>
      pages && [
        ...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
      ],
    [pages],
  );

  return {
    items,
    failure: query.error && !query.isFetching ? toFailure(query.error) : undefined,
    hasMore: query.hasNextPage,
    isFetching: query.isFetching,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
    },
    refresh: () => query.refetch({ refetchCachedPages: false }),
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
