import FileUp from 'lucide-react-native/icons/file-up';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListEmptyState } from '../../components/editor/ListEmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  PagedList,
  Row,
  Screen,
  ScreenHeader,
  SearchField,
  Stack,
} from '../../components/ui';
import {
  useEditorCards,
  usePublicDecks,
} from '../../hooks/queries/useEditorContent';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function DeckCardsScreen({
  navigation,
  route,
}: ScreenProps<'EditorDeck'>) {
  const { t } = useTranslation(['editor', 'common']);
  const { deckId } = route.params;
  const deck = usePublicDecks().data?.find(({ id }) => id === deckId);
  const subjectId = deck?.subjectId;
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const { query, items } = useEditorCards(deckId, searchQuery);
  return (
    <Screen
      scroll={false}
      gap={spacing.sm}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          title={deck?.title ?? t('deck.label')}
          subtitle={deck && t('counts.card', { count: deck.cardCount })}
          right={
            subjectId && (
              <IconButton
                icon={PenLine}
                label={t('deck.edit')}
                onPress={() =>
                  navigation.navigate('EditorDeckForm', { subjectId, deck })
                }
              />
            )
          }
        />
      }
      footer={
        <Row gap={spacing.sm}>
          <Stack flex={1}>
            <Button
              icon={Plus}
              label={t('card.new')}
              onPress={() => navigation.navigate('EditorCardForm', { deckId })}
            />
          </Stack>
          <IconButton
            icon={FileUp}
            label={t('console.import')}
            onPress={() => navigation.navigate('EditorImport', { deckId })}
          />
        </Row>
      }
    >
      <SearchField
        label={t('common:actions.search')}
        placeholder={t('card.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryBoundary query={query}>
        <PagedList
          data={items}
          gap={spacing.xs}
          pagination={query}
          onRefresh={query.refetch}
          keyExtractor={card => card.id}
          renderItem={({ item }) => (
            <ListGroup>
              <ListRow
                title={item.front}
                subtitle={item.back}
                onPress={() =>
                  navigation.navigate('EditorCardForm', { deckId, card: item })
                }
              />
            </ListGroup>
          )}
          ListEmptyComponent={
            <ListEmptyState
              kind="cards"
              isFiltered={searchQuery !== ''}
              onClearFilters={() => setSearchText('')}
            />
          }
        />
      </QueryBoundary>
    </Screen>
  );
}
