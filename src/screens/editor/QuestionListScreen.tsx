import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListEmptyState } from '../../components/editor/ListEmptyState';
import { QuestionCard } from '../../components/editor/QuestionCard';
import { QuestionFilterBar } from '../../components/editor/QuestionFilterBar';
import { StatusActions } from '../../components/editor/StatusActions';
import { useSelection } from '../../components/editor/useSelection';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  Checkbox,
  IconButton,
  PagedList,
  Row,
  Screen,
  ScreenHeader,
  SearchField,
  SectionHeader,
  SkeletonList,
  Stack,
} from '../../components/ui';
import { useShareCsv } from '../../hooks/queries/useEditorFiles';
import {
  useQuestionItems,
  type QuestionFilters,
} from '../../hooks/queries/useEditorQuestions';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function QuestionListScreen({
  navigation,
}: ScreenProps<'EditorQuestions'>) {
  const { t } = useTranslation(['editor', 'common']);
  const [searchText, setSearchText] = useState('');
  const [scope, setScope] = useState<QuestionFilters>({});
  const filters = { ...scope, query: useDebouncedValue(searchText.trim()) };
  const { query, items, firstPage } = useQuestionItems(filters);
  const { selection, setSelection, toggleItem } = useSelection(
    items,
    JSON.stringify(filters),
  );
  const sharing = useShareCsv();
  const totalCount = firstPage?.totalCount ?? 0;
  const selectedCount =
    selection === 'all' ? totalCount : (selection?.length ?? 0);
  const openItem = useCallback(
    (questionId: string) =>
      navigation.navigate('EditorQuestionForm', { questionId }),
    [navigation],
  );

  function clearFilters(): void {
    setSearchText('');
    setScope({});
  }

  return (
    <Screen
      scroll={false}
      gap={spacing.xs}
      footerVariant="bar"
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t('questions.title')}
          right={
            <IconButton
              icon={Plus}
              variant="primary"
              label={t('question.new')}
              onPress={() =>
                navigation.navigate('EditorQuestionForm', {
                  part: scope.part,
                })
              }
            />
          }
        />
      }
      footer={
        selection && (
          <>
            <Checkbox
              label={t('questions.selectAll', { count: totalCount })}
              checked={selection === 'all'}
              disabled={query.isPlaceholderData}
              onChange={isChecked => setSelection(isChecked ? 'all' : [])}
            />
            <StatusActions
              selection={selection}
              selectedCount={selectedCount}
              filters={filters}
              onDone={() => setSelection(undefined)}
            />
          </>
        )
      }
    >
      <Row>
        <Stack flex={1}>
          <SearchField
            label={t('common:actions.search')}
            placeholder={t('questions.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Stack>
        <IconButton
          icon={Download}
          label={t('export.action')}
          loading={sharing.isPending}
          onPress={() =>
            sharing.mutate({
              source: 'export',
              kind: 'questions',
              ...filters,
            })
          }
        />
      </Row>
      <QuestionFilterBar filters={scope} onChange={setScope} />
      <QueryBoundary query={query} skeleton={<SkeletonList variant="cards" />}>
        {(totalCount > 0 || selection) && (
          <SectionHeader
            title={
              selection
                ? t('questions.selectedCount', { count: selectedCount })
                : t('questions.resultCount', { count: totalCount })
            }
            actionLabel={
              selection ? t('common:actions.cancel') : t('questions.select')
            }
            actionIcon={selection ? X : ListChecks}
            onAction={() => setSelection(selection ? undefined : [])}
          />
        )}
        <PagedList
          data={items}
          extraData={selection}
          pagination={query}
          onRefresh={query.refetch}
          keyExtractor={item => item.id}
          renderItem={({ item }) => (
            <QuestionCard
              item={item}
              isSelected={
                selection &&
                (selection === 'all' || selection.includes(item.id))
              }
              onPress={selection ? toggleItem : openItem}
            />
          )}
          ListEmptyComponent={
            <ListEmptyState
              kind="questions"
              isFiltered={Object.values(filters).some(Boolean)}
              onClearFilters={clearFilters}
            />
          }
        />
      </QueryBoundary>
    </Screen>
  );
}
