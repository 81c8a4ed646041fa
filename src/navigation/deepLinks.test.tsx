import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createUser,
  getCurrentRoute,
  renderApp,
  TestApi,
} from '../../dev/testing';

function launchWithUrl(url, options) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
  return renderApp(options);
}

test.each([
  ['jalon://offers/42', { name: 'OfferDetail', params: { offerId: '42' } }],
  ['jalon://jobs/housing', { name: 'Jobs', params: { segment: 'housing' } }],
  ['jalon://unknown', { name: 'Home' }],
])('%s opens %j', async (url, expectedRoute) => {
  await launchWithUrl(url);

  await waitFor(() => expect(getCurrentRoute()).toEqual(expectedRoute));
});

test('a link received while signed out opens after sign-in', async () => {
  const api = new TestApi()
    .on('post', '/auth/passkey/challenge', { challengeId: '1', options: {} })
    .on('post', '/auth/passkey/verify', { token: 'token', user: createUser() });
  await launchWithUrl('jalon://threads/7', { api, user: null });

  fireEvent.press(
    screen.getByRole('button', { name: 'Continue with a passkey' }),
  );

  await waitFor(() => expect(getCurrentRoute().name).toBe('Thread'));
});
