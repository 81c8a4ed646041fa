import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createListing } from '../../../dev/api/housingFixtures';
import { renderScreen, TestApi } from '../../../dev/testing';

const user = { id: 'publisher-1', role: 'recruiter' };

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function renderOwnListings(items, api = new TestApi()) {
  await renderScreen('RecruiterSpace', {
    user,
    api: api.on('get', '/me/housing-listings', { items }),
  });
  fireEvent.press(await screen.findByText('My listings'));
}

async function renderEditForm() {
  const api = new TestApi()
    .on('get', '/housing-listings/{id}', createListing())
    .on('put', '/housing-listings/{id}', createListing({ state: 'pending' }));
  await renderScreen('HousingForm', {
    user,
    api,
    params: { listingId: 'listing-1' },
  });
  await screen.findByLabelText('Title');
  return api;
}

test('a recruiter without listings is invited to post one', async () => {
  await renderOwnListings([]);

  expect(
    await screen.findByRole('button', { name: 'Post a listing' }),
  ).toBeVisible();
});

test('a rejected listing shows the reason', async () => {
  await renderOwnListings([
    createListing({ state: 'rejected', rejectionReason: 'Photos floues' }),
  ]);

  expect(await screen.findByText('Photos floues')).toBeVisible();
});

test('a listing closes after a confirmation', async () => {
  const api = new TestApi().on(
    'post',
    '/housing-listings/{id}/close',
    createListing({ state: 'closed' }),
  );
  await renderOwnListings([createListing()], api);

  await pressButton('Close');
  await pressButton('Close the listing');

  expect(await screen.findByText('Listing closed')).toBeVisible();
  expect(api.getRequests('post', '/housing-listings/{id}/close')).toHaveLength(
    1,
  );
});

test('an empty form flags each required field', async () => {
  await renderScreen('HousingForm', { user });

  await pressButton('Submit for review');

  expect(await screen.findAllByText(/required/i)).toHaveLength(5);
});

test('editing a published listing warns that it leaves search', async () => {
  await renderEditForm();

  expect(screen.getByText(/leaves search until/)).toBeVisible();
});

test('typed amounts are sent as numbers, and an exempt class is omitted', async () => {
  const api = await renderEditForm();

  fireEvent.changeText(screen.getByLabelText('Rent (€)'), '1 050');
  fireEvent.changeText(screen.getByLabelText('Deposit (€)'), '');
  await pressButton('Submit for review');

  await screen.findByText('Listing submitted for review');
  const [{ body }] = api.getRequests('put', '/housing-listings/{id}');
  expect(body).toMatchObject({ rentEuros: 1050, depositEuros: 0 });
  expect(body).not.toHaveProperty('climateClass');
});

test.each([
  ['540', /Charges must be lower/],
  ['45,50', 'Enter a whole number.'],
])('charges of %s are refused', async (charges, expectedMessage) => {
  await renderEditForm();

  fireEvent.changeText(screen.getByLabelText('Charges (€)'), charges);
  await pressButton('Submit for review');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a failed save is shown and keeps the input', async () => {
  const api = await renderEditForm();
  api.fail('put', '/housing-listings/{id}', 500, 'internalError');

  fireEvent.changeText(screen.getByLabelText('Title'), 'Grand studio');
  await pressButton('Submit for review');

  await waitFor(() => expect(screen.getByRole('alert')).toBeVisible());
  expect(screen.getByDisplayValue('Grand studio')).toBeVisible();
});
