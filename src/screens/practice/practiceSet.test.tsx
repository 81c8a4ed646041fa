import { screen, waitFor } from '@testing-library/react-native';
import {
  closeApp,
  createApiError,
  getCurrentRoute,
  setOnline,
} from '../../../dev/testing';
import {
  answerAndAdvance,
  createAnswer,
  createOverview,
  createPracticeApi,
  createQuestions,
  createSet,
  pressControl,
  renderAttempt,
} from '../../../dev/testing/practice';
import { ANSWER_PATH } from '../../services/practice/answers';
import { flushQueryCache } from '../../services/session';
import { writeQueue } from '../../services/writeQueue';

async function queueFiveAnswers() {
  const set = createSet({ questions: createQuestions(6) });
  const context = await renderAttempt(set);
  await screen.findByText('Stem 1');
  await setOnline(context, false);
  for (let index = 0; index < 5; index++) {
    await answerAndAdvance();
  }
  return { set, context };
}

test('a wrong option shows the correct one and the explanation before the server answers', async () => {
  const api = createPracticeApi().on(
    'put',
    ANSWER_PATH,
    () => new Promise<never>(() => {}),
  );
  await renderAttempt(createSet(), { api });

  await pressControl('radio', 'A, at');

  expect(await screen.findByText('Not quite: it was B')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'B, by, Correct' })).toBeVisible();
  expect(screen.getByText('Explanation 1')).toBeVisible();
});

test('a set resumes at its first unanswered question', async () => {
  await renderAttempt(createSet({ answers: [createAnswer('question-1', 1)] }));

  expect(await screen.findByText('Stem 2')).toBeVisible();
});

test('a set finished offline shows its result', async () => {
  const context = await renderAttempt(createSet());
  await answerAndAdvance();
  await setOnline(context, false);

  await answerAndAdvance();

  expect(await screen.findByText('2 / 2')).toBeVisible();
});

test('offline, an answer past the cached remainder opens the limit screen', async () => {
  const context = await renderAttempt(createSet(), {
    api: createPracticeApi(createSet(), createOverview(29)),
  });
  await screen.findByText('Stem 1');
  await setOnline(context, false);
  await answerAndAdvance();

  await pressControl('radio', 'B, by');

  expect(getCurrentRoute().name).toBe('DailyLimit');
});

test('S1: an answer whose response was lost is resent with the same key', async () => {
  const api = createPracticeApi().fail('put', ANSWER_PATH, 0, 'unreachable');
  await renderAttempt(createSet(), { api });

  await pressControl('radio', 'B, by');

  await waitFor(
    () => expect(api.getRequests('put', ANSWER_PATH).length).toBeGreaterThan(1),
    { timeout: 10_000 },
  );
  const [first, second] = api.getRequests('put', ANSWER_PATH);
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
});

test('S2: of five queued answers, a refused second one does not block the others', async () => {
  const { context } = await queueFiveAnswers();
  context.api.on('put', ANSWER_PATH, ({ params }) => {
    if (params.questionId === 'question-2') {
      throw createApiError(422, 'validationFailed');
    }
    return { answer: createAnswer(params.questionId, 1) };
  });

  await setOnline(context, true);

  await waitFor(() => expect(writeQueue.getState().pending).toEqual([]));
  expect(context.api.getRequests('put', ANSWER_PATH)).toHaveLength(5);
  expect(screen.getByText('1 change was not saved')).toBeVisible();
});

test('S3: five answers queued before a 401 are sent for the same user only', async () => {
  const { set, context } = await queueFiveAnswers();
  const {
    platform,
    api: { user },
  } = context;
  context.api.fail('put', ANSWER_PATH, 401, 'unauthenticated');
  await setOnline(context, true);
  await waitFor(() => expect(getCurrentRoute().name).toBe('Welcome'));
  closeApp();

  const other = await renderAttempt(set, { platform, user: { id: 'other' } });
  await screen.findByText('Stem 1');
  closeApp();
  const same = await renderAttempt(set, { platform, user });

  await waitFor(() =>
    expect(same.api.getRequests('put', ANSWER_PATH)).toHaveLength(5),
  );
  expect(other.api.getRequests('put', ANSWER_PATH)).toEqual([]);
});

test('S5: a set of 5 MB resumes offline after a restart, with no stored value above 1 MB', async () => {
  const set = createSet({
    questions: createQuestions(5000, { transcript: 'a'.repeat(1000) }),
  });
  const context = await renderAttempt(set);
  await answerAndAdvance();
  await flushQueryCache();
  await setOnline(context, false);
  closeApp();

  await renderAttempt(set, context);

  expect(await screen.findByText('Stem 2')).toBeVisible();
  const storage = context.platform.keyValueStorage;
  const values = Object.values(
    await storage.getMany(await storage.getAllKeys()),
  );
  expect(Math.max(...values.map(value => value!.length))).toBeLessThan(
    1_000_000,
  );
});

test('a question can be reported from its feedback', async () => {
  await renderAttempt(createSet());
  await pressControl('radio', 'A, at');

  await pressControl('button', 'Report this question');

  expect(await screen.findByRole('heading', { name: /Report/ })).toBeVisible();
});

test('a set that fails to load offers a retry', async () => {
  await renderAttempt(createSet(), {
    api: createPracticeApi().fail(
      'get',
      '/attempts/{id}',
      500,
      'internalError',
    ),
  });

  expect(
    await screen.findByRole('button', { name: /Try again|Retry/ }),
  ).toBeVisible();
});

test('a set released before its first answer says so', async () => {
  await renderAttempt(createSet({ state: 'submitted', questions: [] }));

  expect(
    await screen.findByRole('heading', { name: 'Set replaced' }),
  ).toBeVisible();
});
