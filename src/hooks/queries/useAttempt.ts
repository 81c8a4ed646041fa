import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../../services/api';
import {
  ANSWER_PATH,
  mergeAnswers,
  SUBMIT_PATH,
} from '../../services/practice/answers';
import {
  getAcceptedAnswersKey,
  getAttemptKey,
  storeAttempt,
  type AnswerMap,
  type Attempt,
} from '../../services/practice/attemptCache';
import { queryClient } from '../../services/queryClient';
import { timedAnswerQueue, writeQueue } from '../../services/writeQueue';
import { usePendingWrites } from '../usePendingWrites';

export function useAttempt(id: string | undefined): UseQueryResult<Attempt> {
  return useQuery({
    queryKey: getAttemptKey(id ?? ''),
    queryFn: id
      ? ({ signal }) => api.get('/attempts/{id}', { params: { id }, signal })
      : skipToken,
  });
}

/** Returns the answers of `attempt`, including those that the server has not received. */
export function useAttemptAnswers(attempt: Attempt): AnswerMap {
  const { data: accepted } = useQuery<AnswerMap>({
    queryKey: getAcceptedAnswersKey(attempt.id),
    queryFn: skipToken,
  });
  const queue = attempt.mode === 'timed' ? timedAnswerQueue : writeQueue;
  const pendingWrites = usePendingWrites('put', ANSWER_PATH, queue);
  return useMemo(() => {
    const unsent = pendingWrites
      .filter(({ params }) => params.id === attempt.id)
      .map(({ params, body, createdAt }) => ({
        questionId: params.questionId,
        chosenIndex: body.chosenIndex,
        isFlagged: body.isFlagged ?? false,
        answeredAt: body.answeredAt ?? createdAt,
      }));
    return mergeAnswers(attempt, accepted ?? {}, unsent);
  }, [attempt, accepted, pendingWrites]);
}

/** Reports whether `attempt` has ended, on the server or by a submission that is still queued. */
export function useIsAttemptFinished(attempt: Attempt): boolean {
  const submissions = usePendingWrites('post', SUBMIT_PATH);
  return (
    attempt.state !== 'inProgress' ||
    submissions.some(({ params }) => params.id === attempt.id)
  );
}

/** Sends the unsent answers of a timed exam, then submits it. */
export function useSubmitExam(
  id: string,
): UseMutationResult<Attempt, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await timedAnswerQueue.flush();
      return api.post(SUBMIT_PATH, { params: { id } });
    },
    onSuccess: attempt => {
      storeAttempt(attempt);
      queryClient.invalidateQueries({ queryKey: ['practice'] });
    },
  });
}
