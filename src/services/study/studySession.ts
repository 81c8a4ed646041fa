import type { Schemas } from '../apiTypes';
import {
  getParisDayEnd,
  isDueBefore,
  type Rating,
  type Schedule,
} from './schedule';

export const NEW_CARD_LIMIT = 20;

/** How many other cards come before a card rated Again returns. */
const REQUEUE_DISTANCE = 8;

export interface StudyItem {
  card: Schemas['Card'];
  /** `null` for a card that was never reviewed. */
  schedule: Schedule | null;
}

export interface Review {
  id: string;
  item: StudyItem;
  rating: Rating;
  nextSchedule: Schedule;
}

export interface StudySession {
  /** The cards in showing order. A card rated Again appears once more. */
  queue: readonly StudyItem[];
  index: number;
  cardCount: number;
  completedCount: number;
  /** The last review and the state before it, which an undo restores. */
  last?: { review: Review; session: StudySession };
}

export interface SessionSummary {
  /** Each card counts once, under its first rating. */
  countByRating: Record<Rating, number>;
  /** The cards first rated Again, with their current schedules. */
  missedItems: StudyItem[];
}

/**
 * Returns the cards due today, oldest first, then up to 20 new ones. When there
 * is neither, it returns the 20 cards that fall due next.
 */
export function selectStudyItems(
  items: readonly StudyItem[],
  nowMs: number,
): StudyItem[] {
  const dayEndMs = getParisDayEnd(nowMs);
  const reviewedItems = items
    .flatMap(item =>
      item.schedule ? { item, dueAtMs: Date.parse(item.schedule.dueAt) } : [],
    )
    .sort((first, second) => first.dueAtMs - second.dueAtMs)
    .map(({ item }) => item);
  const selection = [
    ...reviewedItems.filter(item => isDueBefore(item.schedule, dayEndMs)),
    ...items.filter(item => !item.schedule).slice(0, NEW_CARD_LIMIT),
  ];
  return selection.length > 0
    ? selection
    : reviewedItems.slice(0, NEW_CARD_LIMIT);
}

export function createSession(queue: readonly StudyItem[]): StudySession {
  return { queue, index: 0, cardCount: queue.length, completedCount: 0 };
}

export function applyReview(
  session: StudySession,
  review: Review,
): StudySession {
  const next = {
    ...session,
    index: session.index + 1,
    last: { review, session },
  };
  if (review.rating !== 'again') {
    return { ...next, completedCount: session.completedCount + 1 };
  }
  const queue = [...session.queue];
  queue.splice(next.index + REQUEUE_DISTANCE, 0, {
    card: review.item.card,
    schedule: review.nextSchedule,
  });
  return { ...next, queue };
}

export function summarizeSession(session: StudySession): SessionSummary {
  const resultByCardId = new Map<string, { rating: Rating; item: StudyItem }>();
  // From the last review to the first: the last gives the schedule, the first the rating.
  for (let step = session.last; step; step = step.session.last) {
    const { item, rating, nextSchedule } = step.review;
    resultByCardId.set(item.card.id, {
      rating,
      item: resultByCardId.get(item.card.id)?.item ?? {
        card: item.card,
        schedule: nextSchedule,
      },
    });
  }
  const countByRating = { again: 0, hard: 0, good: 0, easy: 0 };
  const missedItems: StudyItem[] = [];
  for (const { rating, item } of resultByCardId.values()) {
    countByRating[rating] += 1;
    if (rating === 'again') {
      missedItems.push(item);
    }
  }
  return { countByRating, missedItems: missedItems.reverse() };
}
