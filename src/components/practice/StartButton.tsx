import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartAttempt } from '../../hooks/practice/useStartAttempt';
import { useFreeAllowance } from '../../hooks/queries/usePracticeOverview';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { Button, Stack, Text } from '../ui';

/** Starts `request`, and first says what the free limit or the connection changes to it. */
export function StartButton({
  request,
}: {
  request: Schemas['AttemptRequest'];
}): ReactElement {
  const { t } = useTranslation('practice');
  const isOnline = useIsOnline();
  const allowance = useFreeAllowance();
  const { startAttempt, isStarting } = useStartAttempt();
  const isTimed = request.mode === 'timed';
  const remainingCount = allowance?.remainingQuestionCount ?? Infinity;
  const isDisabled = !isOnline && (isTimed || remainingCount > 0);
  const setSize = Math.min(request.questionCount, remainingCount || Infinity);

  function getHint(): string | undefined {
    if (isDisabled) {
      return t(
        isTimed ? 'picker.examNeedsConnection' : 'picker.setNeedsConnection',
      );
    }
    if (isTimed) {
      const questions = t('picker.examQuestions', {
        count: request.questionCount,
      });
      return allowance
        ? `${questions} ${t(allowance.remainingExamCount > 0 ? 'picker.examLeft' : 'picker.examUsed')}`
        : questions;
    }
    if (!allowance) {
      return undefined;
    }
    if (remainingCount === 0) {
      return t('picker.noneLeft');
    }
    return t(
      setSize < request.questionCount
        ? 'picker.shortened'
        : 'picker.questionsLeft',
      { count: remainingCount },
    );
  }

  const hint = getHint();
  return (
    <Stack gap={spacing.xs}>
      <Button
        label={
          isTimed
            ? t('picker.startExam')
            : t('picker.startSet', { count: setSize })
        }
        loading={isStarting}
        disabled={isDisabled}
        onPress={() => startAttempt(request)}
      />
      {hint && (
        <Text variant="caption" color="textSecondary" align="center">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
