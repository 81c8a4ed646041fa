import { countParisDays } from '../../utils/format';
import type { Schemas } from '../apiTypes';
import type { AnswerMap, Attempt } from './attemptCache';
import { EXAM_PARTS } from './exams';

export type PartAccuracy = Schemas['PartAccuracy'];
export type DayAccuracy = Schemas['DayAccuracy'];

const DAY_MS = 86_400_000;
const MAX_DAILY_CHART_DAY_COUNT = 21;
/** A longer interval between two answers of a set is a pause, and counts for this much. */
const MAX_QUESTION_SECONDS = 300;

export function getAccuracy({
  answeredCount,
  correctCount,
}: Omit<PartAccuracy, 'part'>): number {
  return answeredCount === 0 ? 0 : correctCount / answeredCount;
}

/** Returns the parts of a finished attempt in exam order. A blank counts as a wrong answer. */
export function computePartAccuracies(
  { exam, questions }: Attempt,
  answers: AnswerMap,
): PartAccuracy[] {
  return EXAM_PARTS[exam]
    .map(part => {
      const partQuestions = questions.filter(item => item.part === part);
      const correctCount = partQuestions.filter(
        ({ id, correctIndex }) => answers[id]?.chosenIndex === correctIndex,
      ).length;
      return { part, answeredCount: partQuestions.length, correctCount };
    })
    .filter(({ answeredCount }) => answeredCount > 0);
}

/** Returns the part with the lowest accuracy, unless there is nothing to compare or no mistake. */
export function findWeakestPart(parts: PartAccuracy[]): string | undefined {
  const [weakest, next] = parts
    .filter(({ answeredCount }) => answeredCount > 0)
    .sort(
      (a, b) =>
        getAccuracy(a) - getAccuracy(b) || b.answeredCount - a.answeredCount,
    );
  return next && getAccuracy(weakest) < 1 ? weakest.part : undefined;
}

export function getSecondsBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / 1000;
}

export function computeSecondsUsed(
  { mode, startedAt, submittedAt = startedAt }: Attempt,
  answers: AnswerMap,
): number {
  if (mode === 'timed') {
    return getSecondsBetween(startedAt, submittedAt);
  }
  const times = Object.values(answers)
    .map(answer => Date.parse(answer?.answeredAt ?? startedAt))
    .sort((a, b) => a - b);
  return times.reduce((total, time, index) => {
    const seconds = (time - (times[index - 1] ?? Date.parse(startedAt))) / 1000;
    return total + Math.min(Math.max(seconds, 0), MAX_QUESTION_SECONDS);
  }, 0);
}

/** Returns the Monday of the week of `day`, both as `YYYY-MM-DD`. */
export function getMonday(day: string): string {
  const daysSinceMonday = (new Date(day).getUTCDay() + 6) % 7;
  const monday = new Date(Date.parse(day) - daysSinceMonday * DAY_MS);
  return monday.toISOString().slice(0, 10);
}

/** Sums `days` by week. Each week is dated by its Monday. */
export function groupByWeek(days: DayAccuracy[]): DayAccuracy[] {
  const weeks = new Map<string, DayAccuracy>();
  for (const day of days) {
    const date = getMonday(day.date);
    const week = weeks.get(date);
    weeks.set(date, {
      date,
      answeredCount: (week?.answeredCount ?? 0) + day.answeredCount,
      correctCount: (week?.correctCount ?? 0) + day.correctCount,
    });
  }
  return [...weeks.values()];
}

/** Returns one point a day for a short history, and one a week for a longer one. */
export function getChartPoints(days: DayAccuracy[]): DayAccuracy[] {
  const dayCount = countParisDays(days[0].date, days[days.length - 1].date);
  return dayCount < MAX_DAILY_CHART_DAY_COUNT ? days : groupByWeek(days);
}
