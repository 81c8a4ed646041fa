import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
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
  Screen,
  ScreenHeader,
  SearchField,
  SegmentedControl,
} from '../../components/ui';
import {
  useEditorNotes,
  usePublicDecks,
} from '../../hooks/queries/useEditorContent';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';

type Props = ScreenProps<'EditorSubject'>;

function NoteList({ navigation, route }: Props) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatRelativeTime } = useFormat();
  const { subjectId } = route.params;
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const { query, items } = useEditorNotes(subjectId, searchQuery);
  return (
    <>
      <SearchField
        label={t('common:actions.search')}
        placeholder={t('note.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryBoundary query={query}>
        <PagedList
          data={items}
          gap={spacing.xs}
          pagination={query}
          onRefresh={query.refetch}
          keyExtractor={note => note.id}
          renderItem={({ item }) => (
            <ListGroup>
              <ListRow
                icon={FileText}
                tint={item.kind === 'sheet' ? 'accentSubtle' : 'tintStudy'}
                title={item.title}
                subtitle={`${t(`note.kinds.${item.kind}`)} · ${formatRelativeTime(item.updatedAt)}`}
                onPress={() =>
                  navigation.navigate('EditorNoteForm', {
                    subjectId,
                    noteId: item.id,
                  })
                }
              />
            </ListGroup>
          )}
          ListEmptyComponent={
            <ListEmptyState
              kind="notes"
              isFiltered={searchQuery !== ''}
              onClearFilters={() => setSearchText('')}
            />
          }
        />
      </QueryBoundary>
    </>
  );
}

function DeckList({ navigation, route }: Props) {
  const { t } = useTranslation('editor');
  const query = usePublicDecks();
  return (
    <QueryBoundary query={query}>
      <PagedList
        data={query.data?.filter(
          deck => deck.subjectId === route.params.subjectId,
        )}
        gap={spacing.xs}
        onRefresh={query.refetch}
        keyExtractor={deck => deck.id}
        renderItem={({ item }) => (
          <ListGroup>
            <ListRow
              icon={Layers}
              tint="tintPractice"
              title={item.title}
              subtitle={t('counts.card', { count: item.cardCount })}
              onPress={() =>
                navigation.navigate('EditorDeck', { deckId: item.id })
              }
            />
          </ListGroup>
        )}
        ListEmptyComponent={<ListEmptyState kind="decks" />}
      />
    </QueryBoundary>
  );
}

export function SubjectContentScreen(props: Props) {
  const { t } = useTranslation('editor');
  const { navigation, route } = props;
  const { subjectId } = route.params;
  const subject = useSubjects().data?.find(({ id }) => id === subjectId);
  const [tab, setTab] = useState<'note' | 'deck'>('note');
  return (
    <Screen
      scroll={false}
      gap={spacing.sm}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          title={subject?.name ?? t('subject.label')}
          right={
            subject && (
              <IconButton
                icon={PenLine}
                label={t('subject.edit')}
                onPress={() =>
                  navigation.navigate('EditorSubjectForm', { subject })
                }
              />
            )
          }
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t(`${tab}.new`)}
          onPress={() =>
            navigation.navigate(
              tab === 'note' ? 'EditorNoteForm' : 'EditorDeckForm',
              { subjectId },
            )
          }
        />
      }
    >
      <SegmentedControl<'note' | 'deck'>
        value={tab}
        onChange={setTab}
        options={[
          { value: 'note', label: t('subject.notesTab') },
          { value: 'deck', label: t('subject.decksTab') },
        ]}
      />
      {tab === 'note' ? <NoteList {...props} /> : <DeckList {...props} />}
    </Screen>
  );
}
