import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createListing } from '../../../dev/api/housingFixtures';
import {
  getCurrentRoute,
  renderScreen,
  setOnline,
  TestApi,
} from '../../../dev/testing';

function createSearchApi(items = [createListing()], totalCount = items.length) {
  return new TestApi().on('get', '/housing-listings', { items, totalCount });
}

function renderSearch(api, city = undefined) {
  return renderScreen('Jobs', { api, params: { segment: 'housing', city } });
}

function renderDetail(api) {
  return renderScreen('HousingDetail', {
    api,
    params: { listingId: 'listing-1' },
  });
}

function getLastQuery(api) {
  return api.getRequests('get', '/housing-listings').at(-1).query;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('the search starts in the city of the profile, with a count', async () => {
  const api = createSearchApi([createListing()], 14);
  await renderSearch(api);

  expect(await screen.findByText('14 listings')).toBeVisible();
  expect(getLastQuery(api)).toEqual({ city: 'Lyon' });
});

test('the count stops at 1,000+', async () => {
  await renderSearch(createSearchApi([createListing()], 1001));

  expect(await screen.findByText('1,000+ listings')).toBeVisible();
});

test('the city of the route replaces that of the profile', async () => {
  await renderSearch(createSearchApi(), 'Nantes');

  expect(
    await screen.findByRole('button', { name: 'City: Nantes' }),
  ).toBeVisible();
});

test('a maximum rent filters the search', async () => {
  const api = createSearchApi();
  await renderSearch(api);

  await pressButton('Rent');
  fireEvent.press(await screen.findByRole('radio', { name: '€650' }));

  await waitFor(() =>
    expect(getLastQuery(api)).toEqual({ city: 'Lyon', maxRent: 650 }),
  );
});

test('an empty result offers to clear the filters', async () => {
  const api = createSearchApi([]);
  await renderSearch(api);

  await pressButton('Clear the filters');

  await waitFor(() => expect(getLastQuery(api)).toEqual({}));
});

test('a failed search offers a retry', async () => {
  await renderSearch(
    new TestApi().fail('get', '/housing-listings', 403, 'forbidden'),
  );

  expect(
    await screen.findByRole('button', { name: /try again|retry/i }),
  ).toBeVisible();
});

test('a listing from the search opens offline', async () => {
  const context = await renderSearch(createSearchApi());
  await screen.findByText('Studio près du métro');
  await setOnline(context, false);

  fireEvent.press(screen.getByText('Studio près du métro'));

  expect(await screen.findByText('Studio calme sur cour.')).toBeVisible();
});

test('the detail names both classes, also an exempt one', async () => {
  await renderDetail(
    new TestApi().on('get', '/housing-listings/{id}', createListing()),
  );

  expect(await screen.findByLabelText('Energy class, Class C')).toBeVisible();
  expect(
    screen.getByLabelText('Climate class, Exempt from rating'),
  ).toBeVisible();
});

test('Write opens the conversation with the publisher', async () => {
  await renderDetail(
    new TestApi().on('get', '/housing-listings/{id}', createListing()),
  );

  await pressButton('Write');

  expect(getCurrentRoute()).toEqual({
    name: 'Conversation',
    params: { listingId: 'listing-1', participantId: 'publisher-1' },
  });
});

test('a listing that is gone says so and offers no Write button', async () => {
  await renderDetail(new TestApi());

  expect(
    await screen.findByText('This home is no longer on offer.'),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Write' })).toBeNull();
});
