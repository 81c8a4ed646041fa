import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryBoundary } from '../../components/QueryBoundary';
import { StudySessionView } from '../../components/study/StudySessionView';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { loadStudyItems } from '../../services/study/loadStudyItems';
import { radius } from '../../theme';

export function FlashcardsScreen({
  navigation,
  route,
}: ScreenProps<'Flashcards'>): ReactElement {
  const { t } = useTranslation(['study', 'common']);
  const { deckId, subjectId } = route.params ?? {};
  const query = useQuery({
    queryKey: ['studySession', route.key, deckId, subjectId],
    queryFn: () => loadStudyItems({ deckId, subjectId }),
    // A running session keeps its cards, whatever is synchronised meanwhile.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    refetchOnReconnect: true,
    meta: { persist: false },
  });

  if (query.data?.length) {
    return (
      <StudySessionView
        key={query.dataUpdatedAt}
        items={query.data}
        onStartAnother={
          deckId
            ? () => navigation.replace('Flashcards', { deckId })
            : undefined
        }
      />
    );
  }
  return (
    <Screen header={<ScreenHeader onClose={navigation.goBack} />}>
      <QueryBoundary
        query={query}
        skeleton={
          <View role="progressbar" aria-label={t('common:states.loading')}>
            <Skeleton height={480} radius={radius.sheet} />
          </View>
        }
      >
        <EmptyState
          illustration="flashcards"
          title={t(deckId ? 'emptyTitle' : 'flashcards.nothingDueTitle')}
          message={t(
            deckId
              ? 'flashcards.emptyDeckMessage'
              : 'flashcards.nothingDueMessage',
          )}
          actionLabel={t('backToSubjects')}
          onAction={() => navigation.popTo('Tabs', { screen: 'Study' })}
        />
      </QueryBoundary>
    </Screen>
  );
}
