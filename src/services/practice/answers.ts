import type { Schemas } from '../apiTypes';
import { getServerTimestamp } from '../serverClock';
import { timedAnswerQueue, writeQueue } from '../writeQueue';
import type { Answer, AnswerMap, Attempt, Question } from './attemptCache';

export const ANSWER_PATH = '/attempts/{id}/answers/{questionId}';
export const SUBMIT_PATH = '/attempts/{id}/submit';

/** Queues an answer, and resolves once it is stored on the device. */
export async function enqueueAnswer(
  attempt: Attempt,
  question: Question,
  input: Omit<Schemas['AttemptAnswerInput'], 'answeredAt'>,
): Promise<void> {
  const isTimed = attempt.mode === 'timed';
  await (isTimed ? timedAnswerQueue : writeQueue).enqueue({
    kind: 'answer',
    method: 'put',
    path: ANSWER_PATH,
    params: { id: attempt.id, questionId: question.id },
    body: { ...input, answeredAt: getServerTimestamp() },
    coalesceKey: isTimed ? `${attempt.id}/${question.id}` : undefined,
    summary: question.stem,
  });
}

export async function enqueueSetSubmission(attemptId: string): Promise<void> {
  await writeQueue.enqueue({
    kind: 'answer',
    method: 'post',
    path: SUBMIT_PATH,
    params: { id: attemptId },
    invalidates: [['practice'], ['home']],
  });
}

/**
 * Overlays the accepted and the unsent answers on those of `attempt`, as the
 * server will: the first answer stands in a set, and the last in an exam.
 */
export function mergeAnswers(
  attempt: Attempt,
  accepted: AnswerMap,
  unsent: Answer[],
): AnswerMap {
  const answers: AnswerMap = Object.fromEntries(
    attempt.answers.map(answer => [answer.questionId, answer]),
  );
  const isTimed = attempt.mode === 'timed';
  if (isTimed && attempt.state !== 'inProgress') {
    return answers;
  }
  for (const answer of Object.values(accepted) as Answer[]) {
    const fetchedAt = answers[answer.questionId]?.answeredAt;
    if (!fetchedAt || Date.parse(fetchedAt) <= Date.parse(answer.answeredAt)) {
      answers[answer.questionId] = answer;
    }
  }
  for (const answer of unsent) {
    if (isTimed || !answers[answer.questionId]) {
      answers[answer.questionId] = answer;
    }
  }
  return answers;
}

export function countAnswered(answers: AnswerMap): number {
  return Object.values(answers).filter(
    answer => answer?.chosenIndex !== undefined,
  ).length;
}

/** Returns the index of the first unanswered question, or of the last question. */
export function findResumeIndex(
  questions: Question[],
  answers: AnswerMap,
): number {
  const index = questions.findIndex(
    ({ id }) => answers[id]?.chosenIndex === undefined,
  );
  return index === -1 ? questions.length - 1 : index;
}
