import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useChangeQuestionStatus,
  type QuestionFilters,
} from '../../hooks/queries/useEditorQuestions';
import type { Schemas } from '../../services/apiTypes';
import { describeError } from '../../services/describeError';
import { Button, confirm, Notice, Row, showToast } from '../ui';

interface StatusActionsProps {
  selection: string[] | 'all';
  selectedCount: number;
  filters: QuestionFilters;
  onDone(): void;
}

export function StatusActions({
  selection,
  selectedCount,
  filters,
  onDone,
}: StatusActionsProps): ReactElement {
  const { t } = useTranslation('editor');
  const change = useChangeQuestionStatus();

  async function changeStatus(
    status: Schemas['QuestionStatus'],
  ): Promise<void> {
    const isConfirmed =
      selection !== 'all' ||
      (await confirm({
        title: t(`status.${status}.confirm`, { count: selectedCount }),
        message: t(`status.${status}.effect`),
        confirmLabel: t(`status.${status}.action`),
      }));
    if (!isConfirmed) {
      return;
    }
    change.mutate(
      { status, selection, filters },
      {
        onSuccess: ({ changedQuestionCount, awaitingAudioQuestionCount }) => {
          const count = changedQuestionCount - awaitingAudioQuestionCount;
          const sentences = [t(`status.${status}.done`, { count })];
          if (awaitingAudioQuestionCount > 0) {
            sentences.push(
              t('status.awaitingAudio', { count: awaitingAudioQuestionCount }),
            );
          }
          showToast(sentences.join(' '), { tone: 'success' });
          onDone();
        },
      },
    );
  }

  return (
    <>
      {change.error && (
        <Notice tone="danger" message={describeError(change.error, 'editor')} />
      )}
      <Row>
        {(['draft', 'published'] as const).map(status => (
          <Button
            key={status}
            small
            variant={status === 'draft' ? 'tonal' : 'primary'}
            icon={status === 'draft' ? EyeOff : Check}
            label={t(`status.${status}.action`)}
            disabled={selectedCount === 0}
            loading={change.isPending && change.variables.status === status}
            onPress={() => change.isPending || changeStatus(status)}
            style={styles.button}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
