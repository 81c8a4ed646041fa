import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadForm } from '../../components/forum/ThreadForm';
import type { ThreadValues } from '../../components/forum/threadSchema';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen, ScreenHeader } from '../../components/ui';
import { useThread, useUpdateThread } from '../../hooks/queries/useThreads';
import type { ScreenProps } from '../../navigation/types';

export function EditThreadScreen({
  navigation,
  route,
}: ScreenProps<'EditThread'>): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const { threadId } = route.params;
  const query = useThread(threadId);
  const { mutateAsync } = useUpdateThread(threadId);
  const header = (
    <ScreenHeader
      onClose={navigation.goBack}
      largeTitle={t('form.editTitle')}
    />
  );

  async function saveThread(values: ThreadValues): Promise<void> {
    await mutateAsync(values);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryBoundary query={query}>{null}</QueryBoundary>
      </Screen>
    );
  }
  const { subjectId, title, body, imageUrls } = query.data;
  return (
    <ThreadForm
      header={header}
      draftKey={`forum/thread/${threadId}`}
      initialValues={{ subjectId, title, body, imageUrls }}
      submitLabel={t('common:actions.save')}
      onSubmit={saveThread}
    />
  );
}
