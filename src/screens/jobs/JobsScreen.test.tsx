import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createApplication, createOffer } from '../../../dev/api/jobFixtures';
import {
  getCurrentRoute,
  renderScreen,
  setOnline,
  TestApi,
} from '../../../dev/testing';

const summary = {
  ...createOffer(),
  publishedAt: '2027-01-06T09:00:00Z',
  hasApplied: false,
};
const savedSearch = {
  id: 'search-1',
  query: 'audit',
  city: 'Nantes',
  hasAlerts: true,
};

function createApi(page = { items: [summary], totalCount: 1 }) {
  return new TestApi()
    .on('get', '/offers', page)
    .on('get', '/cities', { items: ['Nantes'] })
    .on('get', '/saved-searches', { items: [] });
}

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function waitForSearch(api, expected) {
  return waitFor(() =>
    expect(api.getRequests('get', '/offers').at(-1).query).toMatchObject(
      expected,
    ),
  );
}

test('an offer card opens its offer', async () => {
  await renderScreen('Jobs', { api: createApi() });

  await pressControl(/Analyste financier junior/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'OfferDetail',
    params: { offerId: 'offer-1' },
  });
});

test('the count stops at 1,000+', async () => {
  await renderScreen('Jobs', {
    api: createApi({ items: [summary], totalCount: 1001 }),
  });

  expect(await screen.findByText('1,000+ offers')).toBeVisible();
});

test('the keyword, city and contract type reach the search', async () => {
  const api = createApi();
  await renderScreen('Jobs', { api });

  fireEvent.changeText(
    await screen.findByLabelText('Job, keyword or company'),
    ' audit ',
  );
  await pressControl('Internship', 'checkbox');
  await pressControl('City: All of France');
  await pressControl('Nantes', 'radio');

  await waitForSearch(api, {
    query: 'audit',
    city: 'Nantes',
    contractType: 'internship',
  });
});

test('a search without a match offers to clear the filters', async () => {
  await renderScreen('Jobs', { api: createApi({ items: [], totalCount: 0 }) });
  await pressControl('Internship', 'checkbox');

  await pressControl('Clear filters');

  expect(
    screen.getByRole('checkbox', { name: 'Internship' }),
  ).not.toBeChecked();
});

test('a failed search can be retried', async () => {
  const api = createApi().fail('get', '/offers', 400, 'invalidRequest');
  await renderScreen('Jobs', { api });
  await screen.findByRole('button', { name: 'Try again' });
  api.on('get', '/offers', { items: [summary], totalCount: 1 });

  await pressControl('Try again');

  expect(await screen.findByText('1 offer')).toBeVisible();
});

test('offline, a new filter does not show the previous results', async () => {
  const context = await renderScreen('Jobs', { api: createApi() });
  await screen.findByText('1 offer');
  await setOnline(context, false);

  await pressControl('Internship', 'checkbox');

  expect(
    await screen.findByRole('heading', { name: 'No connection' }),
  ).toBeVisible();
  expect(screen.queryByText('1 offer')).toBeNull();
});

test('saving a search marks it as saved', async () => {
  const api = createApi();
  api.on('post', '/saved-searches', ({ body }) => {
    api.on('get', '/saved-searches', { items: [{ ...savedSearch, ...body }] });
    return savedSearch;
  });
  await renderScreen('Jobs', { api });

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Saved' })).toBeVisible();
});

test('a saved search runs again from the sheet', async () => {
  const api = createApi().on('get', '/saved-searches', {
    items: [savedSearch],
  });
  await renderScreen('Jobs', { api });

  await pressControl('Saved searches');
  await pressControl(/^audit/);

  await waitForSearch(api, { query: 'audit', city: 'Nantes' });
});

test('an empty applications list leads to the offers', async () => {
  const api = createApi().on('get', '/applications', { items: [] });
  await renderScreen('Jobs', { api, params: { segment: 'applications' } });

  await pressControl('Browse offers');

  expect(await screen.findByText('1 offer')).toBeVisible();
});

test('each application names its status', async () => {
  const api = createApi().on('get', '/applications', {
    items: [createApplication({ status: 'rejected' })],
  });

  await renderScreen('Jobs', { api, params: { segment: 'applications' } });

  expect(await screen.findByLabelText('Not selected')).toBeVisible();
  expect(screen.getByText('Sent 06/01')).toBeVisible();
});

test('an application is withdrawn after a confirmation', async () => {
  const api = new TestApi().on(
    'get',
    '/applications/{id}',
    createApplication(),
  );
  api.on('post', '/applications/{id}/withdraw', () => {
    const withdrawn = createApplication({ status: 'withdrawn' });
    api.on('get', '/applications/{id}', withdrawn);
    return withdrawn;
  });
  await renderScreen('ApplicationDetail', {
    api,
    params: { applicationId: 'application-1' },
  });

  await pressControl('Withdraw my application');
  await pressControl('Withdraw');

  expect(
    await screen.findByText('You withdrew your application on 6 January.'),
  ).toBeVisible();
});
