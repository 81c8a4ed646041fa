import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeBilling } from '../../../dev/platform/fakeBilling';
import {
  createTestPlatform,
  getCurrentRoute,
  renderScreen,
  setOnline,
  TestApi,
} from '../../../dev/testing';

const PREMIUM = { isPremium: true, premiumUntil: '2027-02-11T09:00:00Z' };
const TRANSACTION = {
  store: 'apple',
  transactionId: '7',
  productId: 'premium',
  receipt: 'jws',
};

function createGrantingApi() {
  const api = new TestApi();
  return api.on('post', '/billing/verify', () => {
    api.user = { ...api.user, ...PREMIUM };
    return api.user;
  });
}

function renderPaywall({
  billing = {},
  outcome = 'success',
  api = createGrantingApi(),
  user,
} = {}) {
  const platform = createTestPlatform({
    billing: { ...createFakeBilling(() => outcome), ...billing },
  });
  return renderScreen('Paywall', { api, platform, user });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('the paywall shows the price, the renewal terms and the required links', async () => {
  await renderPaywall();

  expect(await screen.findByText('4,99 € a month')).toBeVisible();
  expect(screen.getByText(/renews automatically/)).toBeVisible();
  for (const name of ['Terms', 'Privacy', 'How to cancel']) {
    expect(screen.getByRole('link', { name })).toBeVisible();
  }
});

test('a verified purchase is finished and closes the paywall', async () => {
  const { platform } = await renderPaywall();

  await pressButton('Get Premium');

  expect(await screen.findByText('Welcome to Premium!')).toBeVisible();
  expect(platform.billing.finishedTransactionIds).toHaveLength(1);
  expect(getCurrentRoute().name).toBe('Home');
});

test('a refused receipt leaves the user free and the transaction unfinished', async () => {
  const api = new TestApi().fail(
    'post',
    '/billing/verify',
    422,
    'receiptRejected',
  );
  const { platform } = await renderPaywall({ api, outcome: 'refused' });

  await pressButton('Get Premium');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /did not confirm this purchase/,
  );
  expect(platform.billing.finishedTransactionIds).toEqual([]);
});

test('a purchase that the server could not check is sent again on reconnection', async () => {
  const api = new TestApi().fail(
    'post',
    '/billing/verify',
    503,
    'storeUnavailable',
  );
  const context = await renderPaywall({ api });
  await pressButton('Get Premium');
  await screen.findByText(/It is not lost/);
  api.on('post', '/billing/verify', () => api.user);

  await setOnline(context, false);
  await setOnline(context, true);

  await waitFor(() =>
    expect(context.platform.billing.finishedTransactionIds).toHaveLength(1),
  );
});

test('a pending purchase says that it awaits approval', async () => {
  await renderPaywall({ outcome: 'pending' });

  await pressButton('Get Premium');

  expect(await screen.findByText(/awaiting approval/)).toBeVisible();
});

test('a cancelled purchase shows no error and calls no server', async () => {
  const { api } = await renderPaywall({ outcome: 'cancelled' });

  await pressButton('Get Premium');
  await act(async () => {});

  expect(screen.queryByRole('alert')).toBeNull();
  expect(api.getRequests('post', '/billing/verify')).toEqual([]);
});

test('a transaction approved outside the app grants Premium', async () => {
  const { platform } = await renderPaywall();

  act(() => platform.billing.emitTransaction(TRANSACTION));

  expect(
    await screen.findByText('Your current period runs until 11 February 2027.'),
  ).toBeVisible();
});

test('restoring verifies the store’s entitlement', async () => {
  const { api } = await renderPaywall({
    billing: { restore: async () => [TRANSACTION] },
  });

  await pressButton('Restore my purchase');

  expect(await screen.findByText('Premium is restored.')).toBeVisible();
  expect(api.getRequests('post', '/billing/verify')[0].body).toEqual({
    store: 'apple',
    receipt: 'jws',
  });
});

test('restoring another account’s subscription names the cause', async () => {
  const api = new TestApi().fail(
    'post',
    '/billing/verify',
    409,
    'receiptInUse',
  );
  await renderPaywall({ api, billing: { restore: async () => [TRANSACTION] } });

  await pressButton('Restore my purchase');

  expect(
    await screen.findByText(/belongs to another Jalon account/),
  ).toBeVisible();
});

test('restoring without a subscription says so', async () => {
  await renderPaywall();

  await pressButton('Restore my purchase');

  expect(await screen.findByText(/has no active subscription/)).toBeVisible();
});

test('an unavailable store offers no purchase', async () => {
  await renderPaywall({
    billing: { getStatus: async () => ({ isAvailable: false }) },
  });

  expect(await screen.findByText(/store is not available/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Get Premium' })).toBeNull();
});

test('offline, the paywall asks for a connection', async () => {
  await setOnline(await renderPaywall(), false);

  expect(screen.getByText(/needs a connection/)).toBeVisible();
});

test('Premium ends at its expiry without a connection', async () => {
  const context = await renderPaywall({ user: PREMIUM });
  await screen.findByRole('heading', { name: 'You are Premium' });
  await setOnline(context, false);
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;

  act(() => changeAppState('background'));
  context.platform.clock.setTime(PREMIUM.premiumUntil);
  act(() => changeAppState('active'));

  expect(
    await screen.findByRole('heading', { name: 'Jalon Premium' }),
  ).toBeVisible();
});
