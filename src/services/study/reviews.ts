import { createUuid } from '../../utils/uuid';
import type { Schemas } from '../apiTypes';
import { queryClient } from '../queryClient';
import { getServerNow } from '../serverClock';
import { flushQueryCache } from '../session';
import { writeQueue } from '../writeQueue';
import {
  getParisDayEnd,
  isDueBefore,
  scheduleCardReview,
  type Rating,
  type Schedule,
} from './schedule';
import { schedulesQuery, setPredictedSchedule } from './scheduleCache';
import type { Review, StudyItem } from './studySession';

function replaceSchedule(
  cardId: string,
  previous: Schedule | null,
  schedule: Schedule | null,
): Promise<void> {
  setPredictedSchedule({ cardId, schedule });
  const dayEndMs = getParisDayEnd(getServerNow());
  const dueCountChange =
    Number(isDueBefore(schedule, dayEndMs)) -
    Number(isDueBefore(previous, dayEndMs));
  if (dueCountChange !== 0) {
    queryClient.setQueryData<Schemas['Home']>(
      ['home'],
      home =>
        home && {
          ...home,
          dueCardCount: Math.max(home.dueCardCount + dueCountChange, 0),
        },
    );
  }
  return flushQueryCache();
}

/** Queues a review and stores the predicted schedule. Rejects when the review cannot be stored. */
export async function recordReview(
  item: StudyItem,
  rating: Rating,
): Promise<Review> {
  const { id: cardId, deckId, front } = item.card;
  const id = createUuid();
  const nowMs = getServerNow();
  await writeQueue.enqueue({
    kind: 'review',
    method: 'post',
    path: '/card-reviews',
    body: { id, cardId, rating, reviewedAt: new Date(nowMs).toISOString() },
    invalidates: [schedulesQuery.queryKey],
    summary: front,
  });
  const nextSchedule = {
    cardId,
    deckId,
    ...scheduleCardReview(item.schedule, rating, nowMs),
  };
  await replaceSchedule(cardId, item.schedule, nextSchedule);
  return { id, item, rating, nextSchedule };
}

/** Queues the deletion of a review and restores the schedule that preceded it. */
export async function undoReview({
  id,
  item,
  nextSchedule,
}: Review): Promise<void> {
  await writeQueue.enqueue({
    kind: 'review',
    method: 'delete',
    path: '/card-reviews/{id}',
    params: { id },
    invalidates: [schedulesQuery.queryKey],
    summary: item.card.front,
  });
  await replaceSchedule(item.card.id, nextSchedule, item.schedule);
}
