import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  closeApp,
  createHome,
  createUser,
  getCurrentRoute,
  renderApp,
  setOnline,
  TestApi,
} from '../../../dev/testing';

function renderHome(home) {
  return renderApp({ api: new TestApi().on('get', '/home', createHome(home)) });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function chooseCfaGoal() {
  await pressButton(/Goal: TOEIC/);
  fireEvent.press(await screen.findByRole('radio', { name: /CFA/ }));
}

test('a new user sees a streak of 1 and the empty states', async () => {
  await renderApp();

  expect(await screen.findByLabelText('1 day in a row')).toBeVisible();
  expect(screen.getByText('Take a mock exam')).toBeVisible();
  expect(screen.getByText('No offers yet')).toBeVisible();
});

test('the continue card resumes the open attempt', async () => {
  await renderHome({
    openAttempt: {
      id: 'attempt-1',
      exam: 'TOEIC',
      part: '3',
      isTimed: false,
      answeredCount: 6,
      total: 20,
    },
  });

  await pressButton('Conversations, TOEIC, Part 3 · 6 of 20, Resume');

  expect(getCurrentRoute()).toEqual({
    name: 'Attempt',
    params: { attemptId: 'attempt-1' },
  });
});

test('the last TOEIC score is labelled as an estimate', async () => {
  await renderHome({
    lastScore: {
      attemptId: 'a',
      exam: 'TOEIC',
      scoreCorrect: 150,
      total: 200,
      scaledScore: 745,
    },
  });

  expect(
    await screen.findByRole('button', { name: /745.*TOEIC estimate/ }),
  ).toBeVisible();
});

test('an offer opens its detail', async () => {
  await renderHome({
    newestOffers: [
      {
        id: 'offer-1',
        title: 'Analyste',
        companyName: 'Orvelle',
        city: 'Lyon',
        contractType: 'internship',
      },
    ],
  });

  await pressButton(/Analyste/);

  expect(getCurrentRoute()).toEqual({
    name: 'OfferDetail',
    params: { offerId: 'offer-1' },
  });
});

test('a Premium user sees no Premium slide', async () => {
  await renderApp({ user: { isPremium: true } });
  await screen.findByLabelText('1 day in a row');

  expect(screen.queryByText('No limits, no ads')).toBeNull();
});

test('a failed load can be retried', async () => {
  const api = new TestApi().fail('get', '/home', 500, 'internalError');
  await renderApp({ api });
  await screen.findByText(/The server has a problem/);

  api.on('get', '/home', createHome());
  await pressButton('Try again');

  expect(await screen.findByLabelText('1 day in a row')).toBeVisible();
});

test('Home shows its cached content after an offline restart', async () => {
  const context = await renderHome({ user: createUser({ streakDays: 12 }) });
  await screen.findByLabelText('12 days in a row');
  await setOnline(context, false);

  closeApp();
  await renderApp(context);

  expect(screen.getByLabelText('12 days in a row')).toBeVisible();
  expect(screen.getByText('You are offline')).toBeVisible();
});

test('a goal changed offline shows at once and is counted in the banner', async () => {
  await setOnline(await renderApp(), false);

  await chooseCfaGoal();

  expect(await screen.findByText('Goal: CFA')).toBeVisible();
  expect(screen.getByText('1 profile change waiting to be sent')).toBeVisible();
});

test('a refused change is listed with its cause and can be deleted', async () => {
  await renderApp({
    api: new TestApi().fail('patch', '/me', 422, 'validationFailed'),
  });
  await chooseCfaGoal();

  await pressButton('View');
  expect(
    await screen.findByText('Some of the information is not valid.'),
  ).toBeVisible();
  await pressButton('Delete');

  expect(await screen.findByText('No change was refused.')).toBeVisible();
});

test('a live event refreshes the unread count', async () => {
  const { api, platform } = await renderApp();
  await screen.findByLabelText('1 day in a row');

  api.on('get', '/home', createHome({ unreadNotificationCount: 2 }));
  act(() => platform.sockets[0].handlers.onMessage('{"topic":"home"}'));

  expect(
    await screen.findByRole('button', { name: 'Notifications, 2 unread' }),
  ).toBeVisible();
});

test.each([
  ['student', 'Become a recruiter', 'RecruiterSpace'],
  ['recruiter', 'Recruiter space', 'RecruiterSpace'],
  ['editor', 'Editor console', 'EditorConsole'],
  ['editor', 'Moderation', 'ModerationQueue'],
])('the drawer for role %s has "%s"', async (role, label, expectedRoute) => {
  await renderApp({ user: { role } });
  await pressButton('Open the menu');

  await pressButton(label);

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test('signing out with an unsent write asks first', async () => {
  await setOnline(await renderApp(), false);
  await chooseCfaGoal();
  await screen.findByText('Goal: CFA');
  await pressButton('Open the menu');

  await pressButton('Sign out');

  expect(
    await screen.findByText('1 change has not been sent. It will be lost.'),
  ).toBeOnTheScreen();
  await pressButton('Cancel');
});

test('signing out returns to Welcome', async () => {
  await renderApp();
  await pressButton('Open the menu');

  await pressButton('Sign out');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Welcome'));
});
