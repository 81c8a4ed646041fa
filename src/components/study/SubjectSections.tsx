import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decks } from '../../hooks/queries/useDecks';
import { applyFrenchSpacing } from '../../i18n';
import type { AppNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { QueryBoundary } from '../QueryBoundary';
import { EmptyState, ListGroup } from '../ui';
import { DueRow } from './DueRow';
import { NoteRow } from './NoteRow';

function SectionRows({ rows }: { rows: ReactElement[] }): ReactElement {
  const { t } = useTranslation('study');
  return rows.length > 0 ? (
    <ListGroup>{rows}</ListGroup>
  ) : (
    <EmptyState
      compact
      icon={BookOpen}
      title={t('emptyTitle')}
      message={t('emptyMessage')}
    />
  );
}

interface NoteSectionProps {
  query: UseQueryResult<Schemas['NoteSummary'][]>;
  kind: Schemas['NoteKind'];
}

export function NoteSection({ query, kind }: NoteSectionProps): ReactElement {
  return (
    <QueryBoundary compact query={query}>
      {notes => (
        <SectionRows
          rows={notes
            .filter(note => note.kind === kind)
            .map(note => (
              <NoteRow key={note.id} note={note} />
            ))}
        />
      )}
    </QueryBoundary>
  );
}

export function DeckSection({
  query,
  decks,
}: Pick<Decks, 'query' | 'decks'>): ReactElement {
  const { t } = useTranslation('study');
  const navigation = useNavigation<AppNavigation>();
  const rows = decks.map(
    ({ id, title, cardCount, reviewedCount, dueCount }) => {
      const counts = [t('counts.cards', { count: cardCount })];
      if (reviewedCount > 0 && reviewedCount < cardCount) {
        counts.push(t('counts.newCards', { count: cardCount - reviewedCount }));
      }
      return (
        <DueRow
          key={id}
          icon={Layers}
          tint="tintPractice"
          title={applyFrenchSpacing(title)}
          subtitle={counts.join(' · ')}
          dueCount={dueCount}
          onPress={() => navigation.navigate('Flashcards', { deckId: id })}
        />
      );
    },
  );
  return (
    <QueryBoundary compact query={query}>
      <SectionRows rows={rows} />
    </QueryBoundary>
  );
}
