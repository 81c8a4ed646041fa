import type { ReactElement, Ref } from 'react';
import type { FlatList } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Page } from '../../services/apiTypes';
import { QueryBoundary } from '../QueryBoundary';
import { PagedList, SkeletonList } from '../ui';

interface PagedQueryListProps<Item> {
  list: PagedQuery<Page<Item>>;
  renderItem(item: Item): ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the items, and stays mounted in every state. */
  header?: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

/** A list of cards with its loading, offline, error and empty states. */
export function PagedQueryList<Item extends { id: string }>({
  list,
  renderItem,
  emptyState,
  header,
  ref,
}: PagedQueryListProps<Item>): ReactElement {
  return (
    <PagedList
      ref={ref}
      data={list.items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      pagination={list.query}
      onRefresh={list.query.refetch}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryBoundary
          compact={header !== undefined}
          query={list.query}
          skeleton={<SkeletonList variant="cards" />}
        >
          {emptyState}
        </QueryBoundary>
      }
    />
  );
}
