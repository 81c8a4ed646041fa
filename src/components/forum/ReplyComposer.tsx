import { useMutation } from '@tanstack/react-query';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDraft } from '../../hooks/useDraft';
import { translateMessage } from '../../i18n';
import { enqueueReply } from '../../services/forum/writes';
import { sizes } from '../../theme';
import { showErrorToast } from '../moderation/showErrorToast';
import { IconButton, Row, TextField } from '../ui';
import { replySchema } from './threadSchema';

interface ReplyComposerProps {
  threadId: string;
  onSent: () => void;
}

export function ReplyComposer({
  threadId,
  onSent,
}: ReplyComposerProps): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const draft = useDraft(`forum/reply/${threadId}`, '');
  const { data: body, error } = replySchema.safeParse(draft.value);
  const reply = useMutation({
    mutationFn: (text: string) => enqueueReply(threadId, text),
    onSuccess: () => {
      draft.clear();
      onSent();
    },
    onError: showErrorToast,
  });
  return (
    <Row align="flex-end">
      <TextField
        hideLabel
        multiline
        minLineCount={1}
        numberOfLines={draft.value ? undefined : 1}
        variant="pill"
        label={t('reply.label')}
        placeholder={t('reply.placeholder')}
        value={draft.value}
        onChangeText={draft.setValue}
        error={
          error && draft.value.trim()
            ? translateMessage(error.issues[0].message)
            : undefined
        }
        style={styles.field}
      />
      <IconButton
        icon={ArrowUp}
        variant="primary"
        size={sizes.field}
        label={t('common:actions.send')}
        disabled={!body}
        loading={reply.isPending}
        onPress={() => body && reply.mutate(body)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
