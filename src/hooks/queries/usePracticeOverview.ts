import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { ANSWER_PATH } from '../../services/practice/answers';
import { overviewKey } from '../../services/practice/attemptCache';
import { getServerNow } from '../../services/serverClock';
import { getParisDay } from '../../utils/format';
import { useCurrentUser } from '../useCurrentUser';
import { usePendingWrites } from '../usePendingWrites';

export function usePracticeOverview(
  enabled = true,
): UseQueryResult<Schemas['PracticeOverview']> {
  return useQuery({
    queryKey: overviewKey,
    queryFn: ({ signal }) => api.get('/practice/overview', { signal }),
    enabled,
  });
}

export interface FreeAllowance {
  remainingQuestionCount: number;
  remainingExamCount: number;
}

/** Returns what is left of today's free limits, also offline. It is `null` for Premium and before the first fetch. */
export function useFreeAllowance(): FreeAllowance | null {
  const { isPremium } = useCurrentUser();
  const usage = usePracticeOverview().data?.usage;
  const pendingAnswers = usePendingWrites('put', ANSWER_PATH);
  if (isPremium || !usage) {
    return null;
  }
  const today = getParisDay(getServerNow());
  const { questionsAnswered = 0, examsStarted = 0 } =
    usage.date >= today ? usage : {};
  const unsentCount = pendingAnswers.filter(
    ({ body, createdAt }) =>
      getParisDay(body.answeredAt ?? createdAt) === today,
  ).length;
  return {
    remainingQuestionCount: Math.max(
      usage.questionLimit - questionsAnswered - unsentCount,
      0,
    ),
    remainingExamCount: Math.max(usage.examLimit - examsStarted, 0),
  };
}
