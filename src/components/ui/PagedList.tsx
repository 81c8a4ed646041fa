import { useContext, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { spacing, useTheme } from '../../theme';
import { Notice } from './Notice';
import { ScreenPaddingContext } from './screenContexts';
import { useRefreshControl } from './useRefreshControl';

/** The part of a TanStack infinite query result that drives paging. */
interface Pagination {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

export interface PagedListProps<Item> extends Omit<
  FlatListProps<Item>,
  'onRefresh' | 'refreshing'
> {
  pagination?: Pagination;
  onRefresh?: () => unknown;
  gap?: number;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualised list. Render it as the last child of a `Screen` with `scroll={false}`. */
export function PagedList<Item>({
  pagination,
  onRefresh,
  gap = spacing.sm,
  ListFooterComponent,
  style,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { horizontal, bottom } = useContext(ScreenPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);

  function loadNextPage(): void {
    if (
      pagination?.hasNextPage &&
      !pagination.isFetchingNextPage &&
      !pagination.isFetchNextPageError
    ) {
      pagination.fetchNextPage();
    }
  }

  function renderFooter(): PagedListProps<Item>['ListFooterComponent'] {
    if (pagination?.isFetchingNextPage) {
      return (
        <ActivityIndicator
          aria-label={t('states.loading')}
          color={colors.textSecondary}
          style={styles.spinner}
        />
      );
    }
    if (pagination?.isFetchNextPageError) {
      return (
        <Notice
          tone="danger"
          message={t('states.nextPageError')}
          actionLabel={t('actions.retry')}
          onAction={pagination.fetchNextPage}
        />
      );
    }
    return ListFooterComponent;
  }

  return (
    <View
      style={[
        styles.list,
        { marginHorizontal: -horizontal, marginBottom: -bottom },
        style,
      ]}
    >
      <FlatList
        keyboardShouldPersistTaps="handled"
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        ListFooterComponent={renderFooter()}
        {...props}
        contentContainerStyle={[
          styles.content,
          { gap, paddingHorizontal: horizontal },
          props.inverted ? { paddingTop: bottom } : { paddingBottom: bottom },
          contentContainerStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
  spinner: { padding: spacing.md },
});
