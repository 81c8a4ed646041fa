import { screen } from '@testing-library/react-native';
import { getCurrentRoute, renderScreen, setOnline } from '../../../dev/testing';
import {
  createOverview,
  createPracticeApi,
  createProgress,
  createSet,
  pressControl,
} from '../../../dev/testing/practice';

test('the chosen topic and size start a set', async () => {
  const { api } = await renderScreen('Practice', { api: createPracticeApi() });
  await pressControl('tab', 'CFA · Finance');
  await pressControl('radio', /Economics/);
  await pressControl('radio', '10');

  await pressControl('button', 'Start 10 questions');

  expect(await screen.findByText('Stem 1')).toBeVisible();
  expect(api.getRequests('post', '/attempts')[0].body).toEqual({
    exam: 'CFA',
    mode: 'practice',
    part: 'economics',
    questionCount: 10,
  });
});

test('the picker says first that a free set is cut', async () => {
  await renderScreen('Practice', {
    api: createPracticeApi(createSet(), createOverview(24)),
  });

  expect(
    await screen.findByText(
      'Shorter set: you have 6 free questions left today.',
    ),
  ).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Start 6 questions' }),
  ).toBeVisible();
});

test('yesterday’s cached usage does not limit today', async () => {
  const usage = { ...createOverview(30).usage, date: '2027-01-10' };
  await renderScreen('Practice', {
    api: createPracticeApi(createSet(), { usage }),
  });

  expect(
    await screen.findByText('You have 30 free questions left today.'),
  ).toBeVisible();
});

test('a second free exam opens the limit screen', async () => {
  await renderScreen('Practice', {
    api: createPracticeApi().fail(
      'post',
      '/attempts',
      429,
      'dailyLimitReached',
    ),
  });
  await pressControl('radio', /Mock exam/);

  await pressControl('button', 'Start the mock exam');

  expect(
    await screen.findByText(/You have taken your free mock exam/),
  ).toBeVisible();
});

test('a bank too small for an exam gives a message', async () => {
  await renderScreen('Practice', {
    api: createPracticeApi().fail('post', '/attempts', 409, 'examUnavailable'),
  });
  await pressControl('radio', /Mock exam/);

  await pressControl('button', 'Start the mock exam');

  expect(
    await screen.findByText(
      'There are not enough questions for this mock exam yet.',
    ),
  ).toBeOnTheScreen();
});

test('a part with few questions offers a shorter set', async () => {
  const api = createPracticeApi().fail(
    'post',
    '/attempts',
    409,
    'bankTooSmall',
    { parameters: { count: 6 } },
  );
  await renderScreen('Practice', { api });
  await pressControl('button', 'Start 20 questions');

  await pressControl('button', 'Start 6 questions');

  expect(api.getRequests('post', '/attempts')[1].body.questionCount).toBe(6);
});

test('offline, an exam cannot start and the picker says why', async () => {
  const context = await renderScreen('Practice', { api: createPracticeApi() });
  await pressControl('radio', /Mock exam/);

  await setOnline(context, false);

  expect(
    screen.getByRole('button', { name: 'Start the mock exam' }),
  ).toBeDisabled();
  expect(screen.getByText('A mock exam needs a connection.')).toBeVisible();
});

test('offline, the prefetched set opens', async () => {
  const api = createPracticeApi(
    createSet(),
    createOverview(0, { prefetchedSet: createSet() }),
  );
  const context = await renderScreen('Practice', { api });
  await screen.findByText('Set ready offline');
  await setOnline(context, false);

  await pressControl('button', /Set ready offline/);

  expect(getCurrentRoute()).toEqual({
    name: 'Attempt',
    params: { attemptId: 'set' },
  });
});

test('mistakes can be redone', async () => {
  const api = createPracticeApi().on(
    'get',
    '/progress',
    createProgress({ mistakeCount: 4 }),
  );
  await renderScreen('Practice', { api });

  await pressControl('button', /Redo my mistakes/);

  expect(api.getRequests('post', '/attempts')[0].body.isMistakesSet).toBe(true);
});
