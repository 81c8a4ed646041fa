import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirm, showToast } from '../../components/ui';
import type { AppNavigation } from '../../navigation/types';
import { api } from '../../services/api';
import { hasErrorCode } from '../../services/apiError';
import type { Schemas } from '../../services/apiTypes';
import { describeError } from '../../services/describeError';
import { ANSWER_PATH } from '../../services/practice/answers';
import {
  overviewKey,
  storeAttempt,
} from '../../services/practice/attemptCache';
import { queryClient } from '../../services/queryClient';
import { writeQueue } from '../../services/writeQueue';
import { useFreeAllowance } from '../queries/usePracticeOverview';
import { useIsOnline } from '../useIsOnline';

type AttemptRequest = Schemas['AttemptRequest'];

async function requestAttempt(
  body: AttemptRequest,
): Promise<Schemas['Attempt']> {
  const hasUnsentAnswers = writeQueue.getPending('put', ANSWER_PATH).length > 0;
  if (body.mode === 'practice' && hasUnsentAnswers) {
    // The free limit and the selection both depend on these answers.
    await writeQueue.flush();
  }
  return api.post('/attempts', { body });
}

/** Starts an attempt and opens it, or shows why it cannot start. `replace` suits a screen that shows another attempt. */
export function useStartAttempt(action: 'navigate' | 'replace' = 'navigate'): {
  startAttempt(request: AttemptRequest): void;
  isStarting: boolean;
} {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const allowance = useFreeAllowance();
  const isOnline = useIsOnline();

  function openAttempt(attemptId: string): void {
    if (action === 'replace') {
      navigation.replace('Attempt', { attemptId });
    } else {
      navigation.navigate('Attempt', { attemptId });
    }
  }

  async function offerSmallerSet(
    request: AttemptRequest,
    count: number,
  ): Promise<void> {
    const isAccepted = await confirm({
      title: t('picker.smallerSetTitle'),
      message: t('picker.smallerSetMessage', { count }),
      confirmLabel: t('picker.startSet', { count }),
      cancelLabel: t('common:actions.cancel'),
    });
    if (isAccepted) {
      mutation.mutate({ ...request, questionCount: count });
    }
  }

  function handleError(error: Error, request: AttemptRequest): void {
    const availableCount = hasErrorCode(error, 'bankTooSmall')
      ? Number(error.problem.parameters?.count)
      : 0;
    if (availableCount > 0) {
      offerSmallerSet(request, availableCount);
    } else if (hasErrorCode(error, 'dailyLimitReached')) {
      navigation.navigate('DailyLimit', { mode: request.mode });
    } else if (hasErrorCode(error, 'examInProgress')) {
      openAttempt(String(error.problem.parameters?.attemptId));
    } else {
      showToast(describeError(error, 'practice'), { tone: 'danger' });
    }
  }

  const mutation = useMutation({
    mutationFn: requestAttempt,
    onSuccess: attempt => {
      storeAttempt(attempt);
      queryClient.invalidateQueries({ queryKey: overviewKey });
      openAttempt(attempt.id);
    },
    onError: handleError,
  });

  function startAttempt(request: AttemptRequest): void {
    const isLimitReachedOffline =
      !isOnline &&
      request.mode === 'practice' &&
      allowance?.remainingQuestionCount === 0;
    if (isLimitReachedOffline) {
      navigation.navigate('DailyLimit', { mode: 'practice' });
    } else {
      mutation.mutate(request);
    }
  }

  return { startAttempt, isStarting: mutation.isPending };
}
