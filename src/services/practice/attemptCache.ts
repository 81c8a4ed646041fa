import type { QueryKey } from '@tanstack/react-query';
import type { Schemas } from '../apiTypes';
import { queryClient } from '../queryClient';

export type Attempt = Schemas['Attempt'];
export type Question = Schemas['AttemptQuestion'];
export type Answer = Schemas['AttemptAnswer'];

/** Answers by question id. */
export type AnswerMap = Record<string, Answer | undefined>;

const MAX_CACHED_ATTEMPT_COUNT = 10;

export const overviewKey = ['practice', 'overview'];

export function getAttemptKey(attemptId: string): QueryKey {
  return ['attempts', attemptId];
}

/** Keys the answers accepted since the attempt was fetched, so that an answer does not rewrite the stored questions. */
export function getAcceptedAnswersKey(attemptId: string): QueryKey {
  return ['attemptAnswers', attemptId];
}

/** Caches an attempt that a write returned, and evicts the oldest ones. */
export function storeAttempt(attempt: Attempt): void {
  const queryKey = getAttemptKey(attempt.id);
  queryClient.cancelQueries({ queryKey }, { revert: false });
  queryClient.setQueryData(queryKey, attempt);
  const evictedQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['attempts'], type: 'inactive' })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(MAX_CACHED_ATTEMPT_COUNT);
  for (const query of evictedQueries) {
    const attemptId = String(query.queryKey[1]);
    queryClient.removeQueries({ queryKey: getAttemptKey(attemptId) });
    queryClient.removeQueries({ queryKey: getAcceptedAnswersKey(attemptId) });
  }
}

export function storeAnswerReceipt(
  attemptId: string,
  { answer, usage }: Schemas['AttemptAnswerReceipt'],
): void {
  queryClient.setQueryData<AnswerMap>(
    getAcceptedAnswersKey(attemptId),
    answers => ({ ...answers, [answer.questionId]: answer }),
  );
  queryClient.setQueryData<Schemas['PracticeOverview']>(
    overviewKey,
    overview =>
      overview && usage && usage.date >= overview.usage.date
        ? { ...overview, usage }
        : undefined,
  );
}
