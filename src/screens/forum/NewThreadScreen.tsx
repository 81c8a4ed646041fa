import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadForm } from '../../components/forum/ThreadForm';
import type { ThreadValues } from '../../components/forum/threadSchema';
import { ScreenHeader, showToast } from '../../components/ui';
import { useCreateThread } from '../../hooks/queries/useThreads';
import type { ScreenProps } from '../../navigation/types';

export function NewThreadScreen({
  navigation,
  route,
}: ScreenProps<'NewThread'>): ReactElement {
  const { t } = useTranslation('forum');
  const { mutateAsync } = useCreateThread();

  async function createThread(values: ThreadValues): Promise<void> {
    const thread = await mutateAsync(values);
    if (!navigation.isFocused()) {
      return;
    }
    if (thread) {
      navigation.replace('Thread', { threadId: thread.id });
    } else {
      navigation.goBack();
      showToast(t('form.queued'));
    }
  }

  return (
    <ThreadForm
      header={
        <ScreenHeader
          onClose={navigation.goBack}
          largeTitle={t('form.newTitle')}
        />
      }
      draftKey="forum/thread/new"
      initialValues={{
        subjectId: route.params?.subjectId ?? '',
        title: '',
        body: '',
        imageUrls: [],
      }}
      submitLabel={t('form.submit')}
      onSubmit={createThread}
    />
  );
}
