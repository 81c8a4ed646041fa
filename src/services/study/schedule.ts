import { getParisDay } from '../../utils/format';
import type { Schemas } from '../apiTypes';

export type Rating = Schemas['CardRating'];
export type Schedule = Schemas['CardSchedule'];
export type ScheduleState = Omit<Schedule, 'cardId' | 'deckId'>;

export const RATINGS: readonly Rating[] = ['again', 'hard', 'good', 'easy'];

const INITIAL_STATE = { ease: 2.5, intervalDays: 0, lapses: 0 };
const FIRST_INTERVAL_DAYS = { again: 0, hard: 1, good: 2, easy: 4 };
const MIN_EASE_PERCENT = 130;
const EASY_BONUS_PERCENT = 15;
const MAX_INTERVAL_DAYS = 36_500;
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/**
 * Predicts the schedule that the server computes; `previous` is `null` for a new card.
 * Factors are integers so that both sides round halves identically.
 */
export function scheduleCardReview(
  previous: Omit<ScheduleState, 'dueAt'> | null,
  rating: Rating,
  reviewedAtMs: number,
): ScheduleState {
  const { ease, intervalDays, lapses } = previous ?? INITIAL_STATE;
  const easePercent = Math.max(Math.round(ease * 100), MIN_EASE_PERCENT);
  const factorBasisPoints = {
    again: 0,
    hard: 12_000,
    good: easePercent * 100,
    easy: easePercent * 130,
  }[rating];
  const nextIntervalDays =
    intervalDays === 0
      ? FIRST_INTERVAL_DAYS[rating]
      : Math.min(
          Math.round((intervalDays * factorBasisPoints) / 10_000),
          MAX_INTERVAL_DAYS,
        );
  return {
    ease: (easePercent + (rating === 'easy' ? EASY_BONUS_PERCENT : 0)) / 100,
    intervalDays: nextIntervalDays,
    lapses: lapses + (rating === 'again' ? 1 : 0),
    dueAt: new Date(reviewedAtMs + nextIntervalDays * DAY_MS).toISOString(),
  };
}

/** Returns the instant at which the Paris day of `instantMs` ends. */
export function getParisDayEnd(instantMs: number): number {
  const day = getParisDay(instantMs);
  const summerMidnightMs = Date.parse(day) + 22 * HOUR_MS;
  return getParisDay(summerMidnightMs) === day
    ? summerMidnightMs + HOUR_MS
    : summerMidnightMs;
}

export function isDueBefore(
  schedule: ScheduleState | null,
  limitMs: number,
): boolean {
  return schedule !== null && Date.parse(schedule.dueAt) < limitMs;
}

/** Returns the schedules that fall due before the Paris day of `nowMs` ends. */
export function filterDueToday(
  schedules: Iterable<Schedule>,
  nowMs: number,
): Schedule[] {
  const dayEndMs = getParisDayEnd(nowMs);
  return [...schedules].filter(schedule => isDueBefore(schedule, dayEndMs));
}

/** Returns the first day on which a card falls due, today at the earliest, and how many do. */
export function findNextReview(
  schedules: readonly Schedule[],
  nowMs: number,
): { dueAtMs: number; cardCount: number } | undefined {
  if (schedules.length === 0) {
    return undefined;
  }
  const earliestMs = schedules.reduce(
    (minimum, { dueAt }) => Math.min(minimum, Date.parse(dueAt)),
    Infinity,
  );
  const dueAtMs = Math.max(earliestMs, nowMs);
  return { dueAtMs, cardCount: filterDueToday(schedules, dueAtMs).length };
}
