import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createTestPlatform,
  createUser,
  getCurrentRoute,
  renderApp,
  renderScreen,
  TestApi,
} from '../../../dev/testing';

const EMAIL = 'ines@jalon.test';
const CHALLENGE = { challengeId: 'challenge-1', options: {} };

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function expectRoute(name) {
  return waitFor(() => expect(getCurrentRoute().name).toBe(name));
}

async function submitEmail(api, email) {
  await renderScreen('Email', { api, user: null });
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  await pressButton('Send my code');
}

async function submitCode(api) {
  await renderScreen('Code', { api, user: null, params: { email: EMAIL } });
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '482917');
}

test('a malformed address is refused beside the field', async () => {
  await submitEmail(new TestApi(), 'ines@jalon');

  expect(
    await screen.findByText('This e-mail address is not valid.'),
  ).toBeVisible();
});

test('the code is requested for the trimmed address', async () => {
  const api = new TestApi().on('post', '/auth/code/request', undefined);

  await submitEmail(api, ` ${EMAIL} `);

  await expectRoute('Code');
  expect(api.getRequests('post', '/auth/code/request')).toMatchObject([
    { body: { email: EMAIL, language: 'en' } },
  ]);
});

test('an unreachable server keeps the typed address', async () => {
  const api = new TestApi().fail(
    'post',
    '/auth/code/request',
    0,
    'unreachable',
  );

  await submitEmail(api, EMAIL);

  expect(await screen.findByText(/server cannot be reached/)).toBeVisible();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
});

test.each([
  [
    401,
    'wrongCode',
    { parameters: { remainingAttemptCount: 4 } },
    /You have 4 attempts left/,
  ],
  [429, 'tooManyWrongCodes', { retryAfterSeconds: 841 }, /Wait 15 min/],
  [403, 'accountClosed', {}, 'This account is closed.'],
])(
  'a code answered with %i %s shows its message',
  async (status, code, problem, expectedText) => {
    await submitCode(
      new TestApi().fail('post', '/auth/code/verify', status, code, problem),
    );

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

test('a code that did not reach the server is sent again by Try again', async () => {
  const api = new TestApi().fail('post', '/auth/code/verify', 0, 'unreachable');
  await submitCode(api);
  await screen.findByText(/server cannot be reached/);

  api.on('post', '/auth/code/verify', { token: 'token', user: api.user });
  await pressButton('Try again');

  await expectRoute('Home');
});

test('a first sign-in leads to the passkey offer', async () => {
  const api = new TestApi();
  api.user = createUser({ isProfileComplete: false });

  await submitCode(
    api.on('post', '/auth/code/verify', { token: 'token', user: api.user }),
  );

  await expectRoute('PasskeyOffer');
});

test('a passkey signs in', async () => {
  const api = new TestApi()
    .on('post', '/auth/passkey/challenge', CHALLENGE)
    .on('post', '/auth/passkey/verify', { token: 'token', user: createUser() });
  await renderApp({ api, user: null });

  await pressButton('Continue with a passkey');

  await expectRoute('Home');
});

test('closing the passkey sheet points to the e-mail code', async () => {
  const platform = createTestPlatform();
  platform.passkeys.getCredential = async () => null;
  const api = new TestApi().on('post', '/auth/passkey/challenge', CHALLENGE);
  await renderApp({ api, platform, user: null });

  await pressButton('Continue with a passkey');

  expect(await screen.findByText(/No passkey yet/)).toBeVisible();
});

test('a 401 returns to Welcome with an explanation', async () => {
  await renderApp({
    api: new TestApi().fail('get', '/home', 401, 'unauthenticated'),
  });

  expect(await screen.findByText(/Your session has expired/)).toBeVisible();
});

describe('Profile setup', () => {
  async function fillProfile() {
    const context = await renderApp({
      user: { isProfileComplete: false, displayName: '', city: '' },
    });
    await pressButton('Later');
    fireEvent.changeText(await screen.findByLabelText('Your name'), ' Léo ');
    fireEvent.press(screen.getByRole('radio', { name: 'Prep class' }));
    return context;
  }

  test('requires the terms', async () => {
    await fillProfile();

    await pressButton('Let’s go');

    expect(
      await screen.findByText('Accept the terms to continue.'),
    ).toBeVisible();
  });

  test('saves the answers and leads to Home', async () => {
    const { api } = await fillProfile();
    fireEvent.press(screen.getByRole('checkbox'));

    await pressButton('Let’s go');

    await expectRoute('Home');
    expect(api.getRequests('patch', '/me')).toMatchObject([
      {
        body: {
          displayName: 'Léo',
          studyLevel: 'prepClass',
          targetExam: 'TOEIC',
          acceptTerms: true,
        },
      },
    ]);
  });
});
