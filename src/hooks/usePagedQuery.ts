import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '../services/apiTypes';

interface PagedQueryOptions<P> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<P>;
  enabled?: boolean;
  /** Pass `false` for results that are not worth storing on the device, such as a keyword search. */
  persist?: boolean;
  /** Shows the previous key's items while a new key loads. */
  keepPrevious?: boolean;
}

export interface PagedQuery<P extends Page<unknown>> {
  /** The underlying query, for `QueryBoundary` and `refetch`. */
  query: UseInfiniteQueryResult<InfiniteData<P>>;
  /** The items of all loaded pages. */
  items: P['items'];
  /** Carries the fields beside `items`, such as a result count. */
  firstPage: P | undefined;
  /** Loads the next page if there is one. Suits `onEndReached`. */
  loadMore(): void;
  isLoadingMore: boolean;
}

const UNPERSISTED_GC_TIME_MS = 5 * 60 * 1000;

/** Reads a `{items, nextCursor}` list page by page. */
export function usePagedQuery<P extends Page<unknown>>({
  queryKey,
  fetchPage,
  enabled,
  persist = true,
  keepPrevious = false,
}: PagedQueryOptions<P>): PagedQuery<P> {
  const query = useInfiniteQuery<
    P,
    Error,
    InfiniteData<P>,
    QueryKey,
    string | null
  >({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor || undefined,
    enabled,
    meta: { persist },
    gcTime: persist ? Infinity : UNPERSISTED_GC_TIME_MS,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );
  return {
    query,
    items,
    firstPage: pages?.[0],
    loadMore: () => {
      if (query.hasNextPage && !query.isPlaceholderData) {
        query.fetchNextPage({ cancelRefetch: false });
      }
    },
    isLoadingMore: query.isFetchingNextPage,
  };
}
