import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadCard } from '../../components/forum/ThreadCard';
import { ThreadListFilters } from '../../components/forum/ThreadListFilters';
import { MAX_TITLE_LENGTH } from '../../components/forum/threadSchema';
import { QueryBoundary } from '../../components/QueryBoundary';
import { getSubjectAppearance } from '../../components/study/subjectAppearance';
import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../components/ui';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { useThreads, type ThreadFilters } from '../../hooks/queries/useThreads';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { ScreenProps } from '../../navigation/types';

export function ForumScreen({
  navigation,
  route,
}: ScreenProps<'Forum'>): ReactElement {
  const { t } = useTranslation('forum');
  const subjects = useSubjects().data ?? [];
  const [filters, setFilters] = useState<ThreadFilters>({
    sort: 'newest',
    subjectId: route.params?.subjectId,
  });
  const searchText = useDebouncedValue(
    Array.from(filters.query?.trim() ?? '')
      .slice(0, MAX_TITLE_LENGTH)
      .join(''),
  );
  const { query, items } = useThreads({
    ...filters,
    query: searchText || undefined,
  });
  useRefetchOnFocus(query);

  const openThread = useCallback(
    (threadId: string) => navigation.navigate('Thread', { threadId }),
    [navigation],
  );
  const openNewThread = () =>
    navigation.navigate('NewThread', { subjectId: filters.subjectId });

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t('list.title')}
          right={
            <Button
              small
              pill
              icon={PenLine}
              label={t('list.create')}
              onPress={openNewThread}
            />
          }
        />
      }
    >
      <ThreadListFilters
        subjects={subjects}
        value={filters}
        onChange={setFilters}
      />
      <QueryBoundary query={query} skeleton={<SkeletonList variant="cards" />}>
        <PagedList
          // Another filter starts at the top of its list.
          key={`${filters.sort}/${filters.subjectId}/${searchText}`}
          data={items}
          keyExtractor={thread => thread.id}
          renderItem={({ item }) => (
            <ThreadCard
              thread={item}
              tint={
                getSubjectAppearance(
                  subjects.find(subject => subject.id === item.subjectId),
                ).tint
              }
              onOpen={openThread}
            />
          )}
          pagination={query}
          onRefresh={query.refetch}
          ListEmptyComponent={
            <EmptyState
              icon={searchText ? SearchX : MessagesSquare}
              tint="tintForum"
              title={t(searchText ? 'list.noResultTitle' : 'list.emptyTitle')}
              message={t(
                searchText ? 'list.noResultMessage' : 'list.emptyMessage',
              )}
              actionLabel={t('list.emptyAction')}
              onAction={openNewThread}
            />
          }
        />
      </QueryBoundary>
    </Screen>
  );
}
