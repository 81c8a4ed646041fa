import { useEffect } from 'react';
import { api } from '../../services/api';
import { isTransientError } from '../../services/apiError';
import { ANSWER_PATH, SUBMIT_PATH } from '../../services/practice/answers';
import {
  overviewKey,
  storeAnswerReceipt,
  storeAttempt,
} from '../../services/practice/attemptCache';
import { queryClient } from '../../services/queryClient';
import { timedAnswerQueue, writeQueue } from '../../services/writeQueue';
import { useAttempt } from '../queries/useAttempt';
import { usePracticeOverview } from '../queries/usePracticeOverview';
import { useCurrentUser } from '../useCurrentUser';
import { useIsOnline } from '../useIsOnline';

function subscribeToQueues(): () => void {
  const unsubscribes = [
    writeQueue.onSuccess('post', SUBMIT_PATH, storeAttempt),
    ...[writeQueue, timedAnswerQueue].map(queue =>
      queue.onSuccess('put', ANSWER_PATH, (receipt, { params }) =>
        storeAnswerReceipt(params.id, receipt),
      ),
    ),
  ];
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}

async function prefetchNextSet(): Promise<void> {
  try {
    // The server sizes the set from today's answers, so it must have them all.
    await writeQueue.flush();
    await api.post('/practice/prefetch');
    await queryClient.invalidateQueries({ queryKey: overviewKey });
  } catch (error) {
    // The next reconnection or set tries again.
    if (!isTransientError(error)) {
      console.warn(error);
    }
  }
}

/** Keeps the open set and the next one on the device. */
function useOfflineSets(): void {
  const { role, isPremium } = useCurrentUser();
  const isOnline = useIsOnline();
  const { data: overview } = usePracticeOverview(role !== 'recruiter');
  const isPrefetchDue = Boolean(
    isOnline && overview && !overview.prefetchedSet,
  );
  const usageDate = overview?.usage.date;
  const openSetId = overview?.openSet?.id;

  // A new day, another open set or Premium can each leave room for a set.
  useEffect(() => {
    if (isPrefetchDue) {
      prefetchNextSet();
    }
  }, [isPrefetchDue, usageDate, openSetId, isPremium]);
  useAttempt(openSetId);
  useAttempt(overview?.prefetchedSet?.id);
}

/** Runs the practice feature's listeners for the whole session. */
export function usePracticeSetup(): void {
  useEffect(subscribeToQueues, []);
  useOfflineSets();
}
