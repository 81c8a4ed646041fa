import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../components/QueryBoundary';
import { showSaveError } from '../../components/study/showSaveError';
import {
  Button,
  confirm,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import {
  removeMistakeCard,
  useMistakeCards,
} from '../../hooks/queries/useMistakeCards';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';

function MistakeRow({ card }: { card: Schemas['Card'] }): ReactElement {
  const { t } = useTranslation(['study', 'common']);
  const [title, ...options] = card.front.split('\n');

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('mistakes.removeTitle'),
      message: t('mistakes.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      await removeMistakeCard(card).catch(showSaveError);
    }
  }

  return (
    <ListGroup>
      <ListRow
        title={title}
        subtitle={options.join('  ')}
        actions={
          <IconButton
            icon={Trash}
            variant="plain"
            label={t('mistakes.remove', { title })}
            onPress={confirmRemoval}
          />
        }
      />
    </ListGroup>
  );
}

export function MistakesScreen({
  navigation,
}: ScreenProps<'Mistakes'>): ReactElement {
  const { t } = useTranslation('study');
  const { query, cards } = useMistakeCards();
  const deckId = cards.at(0)?.deckId;
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t('mistakes.title')}
        />
      }
      footer={
        deckId && (
          <Button
            label={t('mistakes.study')}
            onPress={() => navigation.navigate('Flashcards', { deckId })}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        <PagedList
          data={cards}
          gap={spacing.xs}
          onRefresh={query.refetch}
          renderItem={({ item }) => <MistakeRow card={item} />}
          ListEmptyComponent={
            <EmptyState
              illustration="flashcards"
              title={t('mistakes.emptyTitle')}
              message={t('mistakes.emptyMessage')}
              actionLabel={t('mistakes.practise')}
              onAction={() => navigation.popTo('Tabs', { screen: 'Practice' })}
            />
          }
        />
      </QueryBoundary>
    </Screen>
  );
}
