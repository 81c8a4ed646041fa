import { queryOptions, type Query } from '@tanstack/react-query';
import { api } from '../api';
import { queryClient } from '../queryClient';
import { writeQueue } from '../writeQueue';
import { fetchAllPages } from './queries';
import type { Schedule } from './schedule';

/** Each prediction has its own cache entry, so a rating rewrites nothing else. */
const PREDICTION_KEY = 'predictedSchedules';

interface Prediction {
  cardId: string;
  /** `null` after the undo of a card's only review, or the removal of a private card. */
  schedule: Schedule | null;
}

function findPredictions(): Query[] {
  return queryClient.getQueryCache().findAll({ queryKey: [PREDICTION_KEY] });
}

/** Fetches the server's schedules, and drops the predictions of the reviews that it had already answered. */
async function fetchSchedules(): Promise<Schedule[]> {
  const hasUnsentWrites = writeQueue
    .getState()
    .pending.some(write => write.kind === 'review' || write.kind === 'card');
  const settled = (hasUnsentWrites ? [] : findPredictions()).map(query => ({
    query,
    updateCount: query.state.dataUpdateCount,
  }));
  const schedules = await fetchAllPages(cursor =>
    api.get('/card-schedules', { query: { cursor } }),
  );
  for (const { query, updateCount } of settled) {
    if (query.state.dataUpdateCount === updateCount) {
      queryClient.getQueryCache().remove(query);
    }
  }
  return schedules;
}

export const schedulesQuery = queryOptions({
  queryKey: ['cardSchedules'],
  queryFn: fetchSchedules,
});

export function setPredictedSchedule(prediction: Prediction): void {
  queryClient.setQueryData([PREDICTION_KEY, prediction.cardId], prediction);
}

/** Returns, by card id, the server's last known schedules under the phone's predictions. */
export function getCurrentSchedules(): Map<string, Schedule> {
  const serverSchedules = queryClient.getQueryData(schedulesQuery.queryKey);
  const schedules = new Map(
    serverSchedules?.map(schedule => [schedule.cardId, schedule]),
  );
  for (const query of findPredictions()) {
    const { cardId, schedule } = query.state.data as Prediction;
    if (schedule) {
      schedules.set(cardId, schedule);
    } else {
      schedules.delete(cardId);
    }
  }
  return schedules;
}
