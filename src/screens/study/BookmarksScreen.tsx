import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../components/QueryBoundary';
import { NoteList } from '../../components/study/NoteList';
import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import { useBookmarks } from '../../hooks/queries/useBookmarks';
import type { ScreenProps } from '../../navigation/types';

export function BookmarksScreen({
  navigation,
}: ScreenProps<'Bookmarks'>): ReactElement {
  const { t } = useTranslation('study');
  const { query, notes } = useBookmarks();
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t('bookmarks.title')}
        />
      }
    >
      {notes.length > 0 ? (
        <NoteList data={notes} onRefresh={query.refetch} />
      ) : (
        <QueryBoundary query={query}>
          <EmptyState
            icon={Bookmark}
            title={t('bookmarks.emptyTitle')}
            message={t('bookmarks.emptyMessage')}
            actionLabel={t('bookmarks.browse')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Study' })}
          />
        </QueryBoundary>
      )}
    </Screen>
  );
}
