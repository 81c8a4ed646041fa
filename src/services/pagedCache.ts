import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Page } from './apiTypes';
import { queryClient } from './queryClient';

/** Rewrites each cached page of a `usePagedQuery` list. It does nothing if the list is not cached. */
export function updateCachedPages<Item>(
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueryData<InfiniteData<Page<Item>>>(
    queryKey,
    list =>
      list && {
        ...list,
        pages: list.pages.map((page, pageIndex) => ({
          ...page,
          items: updateItems(page.items, pageIndex),
        })),
      },
    // A local change must not make a stale list look fresh.
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
}
