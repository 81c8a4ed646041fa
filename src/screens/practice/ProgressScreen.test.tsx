import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/testing';
import {
  createExam,
  createPracticeApi,
  createProgress,
  pressControl,
} from '../../../dev/testing/practice';

const lastExam = createExam({
  state: 'submitted',
  scaledScore: 745,
  scoreCorrect: 2,
});

function renderProgress(fields = {}) {
  const api = createPracticeApi()
    .on('get', '/progress', createProgress(fields))
    .on('get', '/attempts', { items: [lastExam] })
    .on('put', '/progress/target', undefined);
  return renderScreen('Progress', { api });
}

async function enterTarget(score: string) {
  await pressControl('button', /Set a target/);
  fireEvent.changeText(
    screen.getByLabelText('Target score, out of 990'),
    score,
  );
  await pressControl('button', 'Save');
}

test('a new user is invited to practise', async () => {
  await renderProgress();

  expect(
    await screen.findByRole('button', { name: 'Start practising' }),
  ).toBeVisible();
});

test('this week is compared with the previous one', async () => {
  await renderProgress({
    questionsAnswered: 200,
    days: [
      { date: '2027-01-10', answeredCount: 100, correctCount: 74 },
      { date: '2027-01-11', answeredCount: 100, correctCount: 78 },
    ],
  });

  expect(await screen.findByText('+4 points')).toBeVisible();
});

test('the weakest part is named', async () => {
  await renderProgress({
    questionsAnswered: 20,
    parts: [
      { part: '5', answeredCount: 10, correctCount: 9 },
      { part: '6', answeredCount: 0, correctCount: 0 },
      { part: '7', answeredCount: 10, correctCount: 6 },
    ],
  });

  expect(await screen.findByText('Part 7 needs work')).toBeVisible();
});

test('the target shows its distance from the last exam', async () => {
  await renderProgress({ targetScore: 785, lastExam });

  expect(
    await screen.findByText('40 points to go. Last mock exam: 745.'),
  ).toBeVisible();
});

test('a target is saved', async () => {
  const { api } = await renderProgress();

  await enterTarget('785');

  await waitFor(() =>
    expect(api.getRequests('put', '/progress/target')[0].body).toEqual({
      exam: 'TOEIC',
      score: 785,
    }),
  );
});

test('a target above 990 is refused beside its field', async () => {
  await renderProgress();

  await enterTarget('1000');

  expect(await screen.findByText(/10 and 990/)).toBeOnTheScreen();
});

test('the history lists finished exams', async () => {
  await renderScreen('ExamHistory', {
    params: { exam: 'TOEIC' },
    api: createPracticeApi().on('get', '/attempts', { items: [lastExam] }),
  });

  expect(await screen.findByText('745 (estimate)')).toBeVisible();
});

test('a failure to load offers a retry', async () => {
  await renderScreen('Progress', {
    api: createPracticeApi().fail('get', '/progress', 500, 'internalError'),
  });

  expect(
    await screen.findByRole('button', { name: /Try again|Retry/ }),
  ).toBeVisible();
});
