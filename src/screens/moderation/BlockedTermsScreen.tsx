import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { showErrorToast } from '../../components/moderation/showErrorToast';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  EmptyState,
  FormTextField,
  IconButton,
  ListGroup,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  showToast,
} from '../../components/ui';
import {
  useAddBlockedTerm,
  useBlockedTerms,
  useDeleteBlockedTerm,
} from '../../hooks/queries/useModeration';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { describeError } from '../../services/describeError';
import { spacing } from '../../theme';
import { createTextSchema } from '../../utils/textSchema';

const termSchema = z.object({ term: createTextSchema({ min: 2, max: 60 }) });

export function BlockedTermsScreen({
  navigation,
}: ScreenProps<'BlockedTerms'>): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const query = useBlockedTerms();
  const addition = useAddBlockedTerm();
  const deletion = useDeleteBlockedTerm();
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(termSchema),
    defaultValues: { term: '' },
  });

  const addTerm = handleSubmit(({ term }) =>
    addition.mutate(term, {
      onSuccess: () => {
        reset();
        showToast(t('terms.added', { term }), { tone: 'success' });
      },
      onError: error => setError('term', { message: describeError(error) }),
    }),
  );

  function deleteTerm({ id, term }: Schemas['BlockedTerm']): void {
    deletion.mutateAsync(id).then(
      () =>
        showToast(t('terms.removed', { term }), {
          actionLabel: t('common:actions.cancel'),
          onAction: () => addition.mutateAsync(term).catch(showErrorToast),
        }),
      showErrorToast,
    );
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t('terms.title')}
        />
      }
    >
      <FormTextField
        control={control}
        name="term"
        label={t('terms.label')}
        hint={t('terms.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => addTerm()}
        right={
          <IconButton
            icon={Plus}
            variant="tonal"
            label={t('common:actions.add')}
            loading={addition.isPending}
            onPress={addTerm}
            style={styles.edgeButton}
          />
        }
      />
      <QueryBoundary query={query}>
        {({ items }) => (
          <PagedList
            data={items}
            gap={spacing.xs}
            keyExtractor={item => item.id}
            onRefresh={query.refetch}
            ListEmptyComponent={
              <EmptyState
                icon={ShieldOff}
                tint="tintForum"
                title={t('terms.emptyTitle')}
                message={t('terms.emptyMessage')}
              />
            }
            renderItem={({ item }) => (
              <ListGroup>
                <ListRow
                  title={item.term}
                  actions={
                    <IconButton
                      icon={Trash}
                      variant="plain"
                      color="textSecondary"
                      label={t('terms.remove', { term: item.term })}
                      loading={
                        deletion.isPending && deletion.variables === item.id
                      }
                      onPress={() => deleteTerm(item)}
                      style={styles.edgeButton}
                    />
                  }
                />
              </ListGroup>
            )}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ edgeButton: { marginRight: -spacing.sm } });
