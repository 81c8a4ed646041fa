import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../components/QueryBoundary';
import { DueCardsBanner } from '../../components/study/DueCardsBanner';
import { DueRow } from '../../components/study/DueRow';
import { ForumRow } from '../../components/study/ForumRow';
import { OfflineStudyCard } from '../../components/study/OfflineStudyCard';
import { getSubjectAppearance } from '../../components/study/subjectAppearance';
import {
  EmptyState,
  IconButton,
  ListGroup,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../components/ui';
import { countDueCards, useDecks } from '../../hooks/queries/useDecks';
import { isMistakesDeck } from '../../hooks/queries/useMistakeCards';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { TabScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';

export function SubjectsScreen({
  navigation,
}: TabScreenProps<'Study'>): ReactElement {
  const { t } = useTranslation('study');
  const isOnline = useIsOnline();
  const query = useSubjects();
  const { decks, isLoading, refetch: refetchDecks } = useDecks();
  const mistakesDeck = decks.find(isMistakesDeck);
  const refresh = (): Promise<unknown> =>
    Promise.all([query.refetch(), refetchDecks()]);
  const showsOfflineCard = !isOnline && countDueCards(decks) === 0;

  function renderSubject(subject: Schemas['Subject']): ReactElement {
    const { id, name, noteCount, deckCount } = subject;
    return (
      <DueRow
        key={id}
        {...getSubjectAppearance(subject)}
        title={name}
        subtitle={[
          t('counts.notes', { count: noteCount }),
          t('counts.decks', { count: deckCount }),
        ].join(' · ')}
        dueCount={countDueCards(decks.filter(deck => deck.subjectId === id))}
        onPress={() => navigation.navigate('Subject', { subjectId: id })}
      />
    );
  }

  function renderSubjects(subjects: Schemas['Subject'][]): ReactElement {
    if (subjects.length === 0 && !mistakesDeck) {
      return (
        <EmptyState
          illustration="flashcards"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          actionLabel={t('refresh')}
          actionLoading={query.isFetching}
          onAction={refresh}
        />
      );
    }
    return (
      <>
        {showsOfflineCard ? (
          <OfflineStudyCard />
        ) : (
          <DueCardsBanner
            decks={decks}
            onStart={() => navigation.navigate('Flashcards', {})}
          />
        )}
        {subjects.length > 0 && (
          <ListGroup>{subjects.map(renderSubject)}</ListGroup>
        )}
        <ListGroup>
          <DueRow
            icon={CircleX}
            tint="tintPractice"
            title={t('mistakes.name')}
            subtitle={
              mistakesDeck?.cardCount
                ? t('counts.cards', { count: mistakesDeck.cardCount })
                : t('mistakes.subtitle')
            }
            dueCount={mistakesDeck?.dueCount ?? 0}
            onPress={() => navigation.navigate('Mistakes')}
          />
          <ForumRow />
        </ListGroup>
      </>
    );
  }

  return (
    <Screen
      onRefresh={refresh}
      header={
        <ScreenHeader
          largeTitle={t('title')}
          right={
            <>
              <IconButton
                icon={Search}
                label={t('search.label')}
                onPress={() => navigation.navigate('NoteSearch')}
              />
              <IconButton
                icon={Bookmark}
                label={t('bookmarks.open')}
                onPress={() => navigation.navigate('Bookmarks')}
              />
            </>
          }
        />
      }
    >
      {isLoading ? (
        <SkeletonList />
      ) : (
        <QueryBoundary query={query}>{renderSubjects}</QueryBoundary>
      )}
    </Screen>
  );
}
