import { screen } from '@testing-library/react-native';
import { getCurrentRoute, setOnline } from '../../../dev/testing';
import {
  createAnswer,
  createExam,
  createPracticeApi,
  createQuestions,
  pressControl,
  renderAttempt,
} from '../../../dev/testing/practice';
import { ANSWER_PATH, SUBMIT_PATH } from '../../services/practice/answers';

const [sentence, text, unanswered] = createQuestions(3);
const finishedExam = createExam({
  state: 'submitted',
  submittedAt: '2027-01-11T09:12:00Z',
  questions: [sentence, { ...text, part: '7' }, { ...unanswered, part: '7' }],
  answers: [createAnswer('question-1', 1), createAnswer('question-2', 0)],
  listeningScore: 397,
  readingScore: 348,
  scaledScore: 745,
  cefrLevel: 'B1',
});

async function askToFinish() {
  await pressControl('button', 'Show all questions');
  await pressControl('button', 'Finish');
}

test('the grid shows answered, flagged and blank questions', async () => {
  await renderAttempt(createExam());
  await pressControl('radio', 'A, at');
  await pressControl('button', 'Flag for later');

  await pressControl('button', 'Show all questions');

  expect(
    screen.getByRole('button', { name: 'Question 1, Answered, Flagged' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Question 2, Blank' }),
  ).toBeOnTheScreen();
});

test('finishing asks first, and counts the blanks', async () => {
  const { api } = await renderAttempt(createExam());

  await askToFinish();

  expect(
    screen.getByText('3 questions are blank and will count as wrong.'),
  ).toBeOnTheScreen();
  expect(api.getRequests('post', SUBMIT_PATH)).toEqual([]);
});

test('an exam is not submitted while an answer is unsent', async () => {
  const api = createPracticeApi(createExam()).fail(
    'put',
    ANSWER_PATH,
    500,
    'internalError',
  );
  await renderAttempt(createExam(), { api });
  await pressControl('radio', 'A, at');
  await askToFinish();

  await pressControl('button', 'Submit');

  expect(await screen.findByText(/server/)).toBeOnTheScreen();
  expect(api.getRequests('post', SUBMIT_PATH)).toEqual([]);
});

test('the exam warns while answers are unsent', async () => {
  const context = await renderAttempt(createExam());
  await screen.findByText('Stem 1');
  await setOnline(context, false);

  await pressControl('radio', 'A, at');

  expect(
    await screen.findByText(/1 answer is not sent/, {}, { timeout: 10_000 }),
  ).toBeVisible();
});

test('past its end, an exam takes no answer until the server has expired it', async () => {
  await renderAttempt(createExam({ endsAt: '2027-01-11T08:59:00Z' }));

  expect(
    await screen.findByRole('heading', { name: 'Time is up' }),
  ).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('leaving a running exam asks first', async () => {
  await renderAttempt(createExam());
  await screen.findByText('Stem 1');

  await pressControl('button', 'Close');

  expect(await screen.findByText('Leave the exam?')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Attempt');
});

test('the result labels the estimate, and gives its level and the time used', async () => {
  await renderAttempt(finishedExam);

  expect(await screen.findByLabelText('745 out of 990')).toBeVisible();
  expect(screen.getByText('estimate')).toBeVisible();
  expect(screen.getByText('Level B1')).toBeVisible();
  expect(screen.getByText('12 min')).toBeVisible();
});

test('one tap starts a set on the weakest part', async () => {
  const { api } = await renderAttempt(finishedExam);

  await pressControl('button', 'Practise Part 7');

  expect(api.getRequests('post', '/attempts')[0].body).toEqual({
    exam: 'TOEIC',
    mode: 'practice',
    part: '7',
    questionCount: 20,
  });
});

test('the review explains a blank question', async () => {
  await renderAttempt(finishedExam);
  await pressControl('button', 'Review');
  await pressControl('button', 'Show all questions');

  await pressControl('button', 'Question 3, Blank');

  expect(
    await screen.findByText('No answer: it was B', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});
