import { useMutation } from '@tanstack/react-query';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ConversationId } from '../../hooks/queries/useConversations';
import { sendMessage } from '../../hooks/queries/useMessages';
import { useDraft } from '../../hooks/useDraft';
import { describeError } from '../../services/describeError';
import { sizes } from '../../theme';
import { countCodePoints } from '../../utils/textSchema';
import { IconButton, Row, TextField } from '../ui';

const MAX_MESSAGE_LENGTH = 1000;

export function MessageComposer({
  listingId,
  participantId,
}: ConversationId): ReactElement {
  const { t } = useTranslation(['housing', 'common']);
  const draft = useDraft(`message/${listingId}/${participantId}`, '');
  // A second press can arrive before the pending state renders.
  const isSending = useRef(false);
  const body = draft.value.trim();
  const isTooLong = countCodePoints(body) > MAX_MESSAGE_LENGTH;
  const sending = useMutation({
    mutationFn: () => sendMessage({ listingId, participantId }, body),
    onSuccess: draft.clear,
    onSettled: () => {
      isSending.current = false;
    },
  });

  function submitMessage(): void {
    if (!isSending.current) {
      isSending.current = true;
      sending.mutate();
    }
  }

  const sendError = sending.error ? describeError(sending.error) : undefined;
  return (
    <Row align="flex-end">
      <TextField
        hideLabel
        multiline
        minLineCount={1}
        numberOfLines={draft.value ? undefined : 1}
        variant="pill"
        label={t('conversation.message')}
        placeholder={t('conversation.message')}
        value={draft.value}
        onChangeText={draft.setValue}
        error={
          isTooLong
            ? t('common:validation.tooLong', { max: MAX_MESSAGE_LENGTH })
            : sendError
        }
        style={styles.field}
      />
      <IconButton
        variant="primary"
        size={sizes.field}
        icon={ArrowUp}
        label={t('common:actions.send')}
        disabled={body === '' || isTooLong}
        onPress={submitMessage}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
