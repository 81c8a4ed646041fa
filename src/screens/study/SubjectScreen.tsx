import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DueCardsBanner } from '../../components/study/DueCardsBanner';
import { ForumRow } from '../../components/study/ForumRow';
import { SubjectDownloadRow } from '../../components/study/SubjectDownloadRow';
import {
  DeckSection,
  NoteSection,
} from '../../components/study/SubjectSections';
import {
  HighlightedTitle,
  ListGroup,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/ui';
import { countDueCards, useDecks } from '../../hooks/queries/useDecks';
import { useSubjects } from '../../hooks/queries/useSubjects';
import type { ScreenProps } from '../../navigation/types';
import { createSubjectNotesQuery } from '../../services/study/queries';

const SECTIONS = ['note', 'sheet', 'deck'] as const;

export function SubjectScreen({
  navigation,
  route,
}: ScreenProps<'Subject'>): ReactElement {
  const { t } = useTranslation('study');
  const { subjectId } = route.params;
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('note');
  const subject = useSubjects().data?.find(({ id }) => id === subjectId);
  const notesQuery = useQuery(createSubjectNotesQuery(subjectId));
  const allDecks = useDecks();
  const decks = allDecks.decks.filter(deck => deck.subjectId === subjectId);

  return (
    <Screen
      header={<ScreenHeader onBack={navigation.goBack} />}
      onRefresh={() => Promise.all([notesQuery.refetch(), allDecks.refetch()])}
    >
      {subject && <HighlightedTitle text={subject.name} highlight="lastWord" />}
      {countDueCards(decks) > 0 && (
        <DueCardsBanner
          decks={decks}
          onStart={() => navigation.navigate('Flashcards', { subjectId })}
        />
      )}
      <SegmentedControl
        label={t('subject.sections')}
        options={SECTIONS.map(value => ({
          value,
          label: t(`subject.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      {section === 'deck' ? (
        <DeckSection query={allDecks.query} decks={decks} />
      ) : (
        <NoteSection query={notesQuery} kind={section} />
      )}
      {subject && (
        <ListGroup>
          <SubjectDownloadRow subject={subject} />
          <ForumRow subjectId={subjectId} />
        </ListGroup>
      )}
    </Screen>
  );
}
