import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdatePost } from '../../hooks/queries/usePosts';
import { useDraft } from '../../hooks/useDraft';
import { translateMessage } from '../../i18n';
import type { Schemas } from '../../services/apiTypes';
import { describeError } from '../../services/describeError';
import { BottomSheet, Button, Notice, TextField } from '../ui';
import { MAX_BODY_LENGTH, replySchema } from './threadSchema';

interface EditPostSheetProps {
  post: Schemas['Post'];
  visible: boolean;
  onClose: () => void;
}

export function EditPostSheet({
  post,
  visible,
  onClose,
}: EditPostSheetProps): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const draft = useDraft(`forum/post/${post.id}`, post.body);
  const update = useUpdatePost(post.id);
  const { data: body, error } = replySchema.safeParse(draft.value);

  function savePost(text: string): void {
    update.mutate(text, {
      onSuccess: () => {
        draft.clear();
        onClose();
      },
    });
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t('post.editTitle')}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={update.isPending}
          disabled={!body}
          onPress={() => body && savePost(body)}
        />
      }
    >
      <TextField
        multiline
        label={t('form.body')}
        maxLength={MAX_BODY_LENGTH}
        value={draft.value}
        onChangeText={draft.setValue}
        error={error && translateMessage(error.issues[0].message)}
      />
      {update.error && (
        <Notice tone="danger" message={describeError(update.error)} />
      )}
    </BottomSheet>
  );
}
