import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../components/QueryBoundary';
import { NoteList } from '../../components/study/NoteList';
import {
  EmptyState,
  Notice,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { searchCachedNotes } from '../../services/study/cachedNoteSearch';

const MAX_QUERY_LENGTH = 100;

function NoResults(): ReactElement {
  const { t } = useTranslation('study');
  return (
    <EmptyState
      compact
      icon={SearchX}
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
    />
  );
}

function OnlineResults({ terms }: { terms: string }): ReactElement {
  const { query, items } = usePagedQuery({
    queryKey: ['notes', 'search', terms],
    fetchPage: (cursor, signal) =>
      api.get('/notes', { query: { query: terms, cursor }, signal }),
    persist: false,
    keepPrevious: true,
  });
  return (
    <QueryBoundary query={query}>
      <NoteList
        data={items}
        pagination={query}
        ListEmptyComponent={NoResults}
      />
    </QueryBoundary>
  );
}

function OfflineResults({ terms }: { terms: string }): ReactElement {
  const { t } = useTranslation('study');
  const notes = useMemo(() => searchCachedNotes(terms), [terms]);
  return (
    <NoteList
      data={notes}
      ListHeaderComponent={<Notice message={t('search.offline')} />}
      ListEmptyComponent={NoResults}
    />
  );
}

export function NoteSearchScreen({
  navigation,
}: ScreenProps<'NoteSearch'>): ReactElement {
  const { t } = useTranslation('study');
  const [text, setText] = useState('');
  const terms = useDebouncedValue(text.trim());
  const Results = useIsOnline() ? OnlineResults : OfflineResults;
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader onBack={navigation.goBack}>
          <SearchField
            autoFocus
            label={t('search.label')}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </ScreenHeader>
      }
    >
      {terms ? (
        <Results terms={terms} />
      ) : (
        <EmptyState
          compact
          icon={Search}
          title={t('search.promptTitle')}
          message={t('search.promptMessage')}
        />
      )}
    </Screen>
  );
}
