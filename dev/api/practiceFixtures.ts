import type { Schemas } from '../../src/services/apiTypes';
import { TestApi } from './TestApi';

type Attempt = Schemas['Attempt'];
type Question = Schemas['AttemptQuestion'];

const STARTED_AT = '2027-01-11T09:00:00Z';

/** Creates Part 5 questions whose option B is correct. */
export function createQuestions(
  count: number,
  fields: Partial<Question> = {},
): Question[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `question-${index + 1}`,
    part: '5',
    stem: `Stem ${index + 1}`,
    options: ['at', 'by', 'on', 'to'],
    correctIndex: 1,
    explanation: `Explanation ${index + 1}`,
    ...fields,
  }));
}

export function createSet(fields: Partial<Attempt> = {}): Attempt {
  const { questions = createQuestions(2), answers = [] } = fields;
  return {
    id: 'set',
    exam: 'TOEIC',
    mode: 'practice',
    state: 'inProgress',
    part: '5',
    isMistakesSet: false,
    startedAt: STARTED_AT,
    total: questions.length,
    answeredCount: answers.length,
    questions,
    answers,
    ...fields,
  };
}

/** Creates an exam that has 30 minutes left on the test clock. */
export function createExam(fields: Partial<Attempt> = {}): Attempt {
  return createSet({
    id: 'exam',
    mode: 'timed',
    part: undefined,
    endsAt: '2027-01-11T09:30:00Z',
    questions: createQuestions(3, {
      correctIndex: undefined,
      explanation: undefined,
    }),
    ...fields,
  });
}

export function createAnswer(
  questionId: string,
  chosenIndex?: number,
): Schemas['AttemptAnswer'] {
  return { questionId, chosenIndex, isFlagged: false, answeredAt: STARTED_AT };
}

export function createOverview(
  questionsAnswered = 0,
  fields: Partial<Schemas['PracticeOverview']> = {},
): Schemas['PracticeOverview'] {
  const limits = { questionLimit: 30, examLimit: 1 };
  return {
    usage: {
      date: '2027-01-11',
      questionsAnswered,
      examsStarted: 0,
      ...limits,
    },
    ...fields,
  };
}

export function createProgress(
  fields: Partial<Schemas['PracticeProgress']> = {},
): Schemas['PracticeProgress'] {
  return {
    exam: 'TOEIC',
    questionsAnswered: 0,
    examCount: 0,
    mistakeCount: 0,
    parts: [],
    days: [],
    ...fields,
  };
}

/** Creates an API that serves `attempt` and accepts its answers. */
export function createPracticeApi(
  attempt: Attempt = createSet(),
  overview = createOverview(),
): TestApi {
  return new TestApi()
    .on('get', '/practice/overview', overview)
    .on('post', '/practice/prefetch', overview)
    .on('get', '/progress', createProgress())
    .on('post', '/attempts', attempt)
    .on('get', '/attempts/{id}', attempt)
    .on('put', '/attempts/{id}/answers/{questionId}', ({ params, body }) => ({
      answer: { ...createAnswer(params.questionId), ...body },
    }));
}
