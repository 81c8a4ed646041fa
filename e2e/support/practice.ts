import type { components } from '../../src/services/generated/schema';
import type { Account, Accounts } from './accounts';

type Schemas = components['schemas'];
export type Attempt = Schemas['Attempt'];

export const FULL_EXAM = { exam: 'TOEIC', mode: 'timed', questionCount: 200 };
export const SHORT_EXAM = { ...FULL_EXAM, questionCount: 50 };

export function startSet(
  { api }: Account,
  part: string,
  questionCount: number,
): Promise<Attempt> {
  const exam = /^\d$/.test(part) ? 'TOEIC' : 'CFA';
  return api.post('/attempts', { exam, mode: 'practice', part, questionCount });
}

export function getWrongIndex({
  correctIndex = 0,
}: Schemas['AttemptQuestion']): number {
  return (correctIndex + 1) % 4;
}

/** Answers and submits a set, with its first `correctCount` answers correct. */
export async function completeSet(
  { api }: Account,
  set: Attempt,
  correctCount: number,
): Promise<void> {
  for (const [index, question] of set.questions.entries()) {
    const chosenIndex =
      index < correctCount ? question.correctIndex : getWrongIndex(question);
    await api.put(`/attempts/${set.id}/answers/${question.id}`, {
      chosenIndex,
    });
  }
  await api.post(`/attempts/${set.id}/submit`);
}

/**
 * Starts the student's first full exam and answers 80 listening and 70 reading
 * questions correctly. Every first exam has the same questions, so the review
 * of another account gives the solutions.
 */
export async function answerExamFor745(
  accounts: Accounts,
  { api }: Account,
): Promise<Attempt> {
  const other = await accounts.signUp();
  const otherExam: Attempt = await other.api.post('/attempts', FULL_EXAM);
  const review: Attempt = await other.api.post(
    `/attempts/${otherExam.id}/submit`,
  );
  const solutions = new Map(review.questions.map(item => [item.id, item]));
  const exam: Attempt = await api.post('/attempts', FULL_EXAM);
  for (const [index, { id }] of exam.questions.entries()) {
    const solution = solutions.get(id)!;
    const isCorrect = index % 10 < (index < 100 ? 8 : 7);
    await api.put(`/attempts/${exam.id}/answers/${id}`, {
      chosenIndex: isCorrect ? solution.correctIndex : getWrongIndex(solution),
    });
  }
  return exam;
}
