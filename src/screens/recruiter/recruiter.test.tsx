import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createApplication, createOffer } from '../../../dev/api/jobFixtures';
import { closeApp, renderScreen, TestApi } from '../../../dev/testing';

const user = { role: 'recruiter' };
const request = {
  id: 'request-1',
  companyName: 'Maison Brumel',
  siret: '12345678200010',
  state: 'pending',
  rejectionReason: '',
  createdAt: '2027-01-06T09:00:00Z',
};

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

async function sendRequest(api) {
  await renderScreen('RecruiterSpace', {
    api: api.on('get', '/me/recruiter-request', {}),
  });
  await fillFields({
    'Company name': 'Maison Brumel',
    SIRET: '123 456 782 00010',
  });
  await pressButton('Send the request');
}

function renderOwnOffer(overrides, api = new TestApi()) {
  const offer = {
    ...createOffer(overrides),
    applicationCount: 0,
    newApplicationCount: 0,
  };
  return renderScreen('RecruiterSpace', {
    user,
    api: api.on('get', '/me/offers', { items: [offer] }),
  });
}

test('a sent request shows as being checked', async () => {
  await sendRequest(new TestApi().on('post', '/recruiter-requests', request));

  expect(
    await screen.findByText(/We are checking Maison Brumel/),
  ).toBeVisible();
});

test('a refused SIRET is shown beside its field', async () => {
  await sendRequest(
    new TestApi().fail('post', '/recruiter-requests', 422, 'invalidSiret'),
  );

  expect(await screen.findByText(/This SIRET is not valid/)).toBeVisible();
});

test('a rejected request shows the reason above the filled form', async () => {
  const rejected = {
    ...request,
    state: 'rejected',
    rejectionReason: 'Entreprise inconnue',
  };

  await renderScreen('RecruiterSpace', {
    api: new TestApi().on('get', '/me/recruiter-request', {
      request: rejected,
    }),
  });

  expect(await screen.findByText('Entreprise inconnue')).toBeVisible();
  expect(screen.getByLabelText('SIRET')).toHaveDisplayValue(
    /^123\s456\s782\s00010$/,
  );
});

test('a rejected offer shows the reason', async () => {
  await renderOwnOffer({
    state: 'rejected',
    rejectionReason: 'Rémunération absente',
  });

  expect(await screen.findByText('Rémunération absente')).toBeVisible();
});

test('an offer closes after a confirmation', async () => {
  const api = new TestApi().on('post', '/offers/{id}/close', undefined);
  await renderOwnOffer({}, api);

  await pressButton(/^Actions for/);
  await pressButton('Close the offer');
  await screen.findByText('Close this offer?');
  fireEvent.press(
    screen.getAllByRole('button', { name: 'Close the offer' }).at(-1),
  );

  await waitFor(() =>
    expect(api.getRequests('post', '/offers/{id}/close')).toHaveLength(1),
  );
});

test('a new offer takes the verified company although the cache predates the request', async () => {
  const api = new TestApi().on('get', '/me/recruiter-request', {});
  const context = await renderScreen('RecruiterSpace', { api });
  await screen.findByLabelText('SIRET');
  await closeApp();
  api.on('get', '/me/recruiter-request', { request });

  await renderScreen('OfferForm', context);

  expect(await screen.findByLabelText('Company')).toHaveDisplayValue(
    request.companyName,
  );
});

test('a new offer takes the verified company', async () => {
  const api = new TestApi()
    .on('get', '/me/recruiter-request', { request })
    .on('post', '/offers', createOffer({ state: 'pending' }));
  await renderScreen('OfferForm', { user, api });
  await fillFields({
    'Job title': 'Vendeur',
    Profession: 'Vente',
    City: 'Lille',
    Description: 'Conseil en boutique.',
  });

  await pressButton('Submit for review');

  await screen.findByText('Offer submitted for review');
  expect(api.getRequests('post', '/offers')[0].body).toMatchObject({
    title: 'Vendeur',
    companyName: 'Maison Brumel',
  });
});

test('an empty offer form names what is missing', async () => {
  await renderScreen('OfferForm', { user });

  await pressButton('Submit for review');

  expect(await screen.findByText('At least 10 characters.')).toBeVisible();
});

test('a copy of a closed offer is submitted as a new offer', async () => {
  const api = new TestApi()
    .on(
      'get',
      '/offers/{id}',
      createOffer({ state: 'closed', expiresOn: '2020-01-01' }),
    )
    .on('post', '/offers', createOffer({ state: 'pending' }));
  await renderScreen('OfferForm', {
    user,
    api,
    params: { offerId: 'offer-1', isCopy: true },
  });

  await pressButton('Submit for review');

  await waitFor(() =>
    expect(api.getRequests('post', '/offers')).toHaveLength(1),
  );
});

test('an offer without applicants says so', async () => {
  const api = new TestApi().on('get', '/offers/{id}/applications', {
    items: [],
  });

  await renderScreen('Applicants', {
    user,
    api,
    params: { offerId: 'offer-1' },
  });

  expect(
    await screen.findByRole('heading', { name: 'No applicants yet' }),
  ).toBeVisible();
});

test('a withdrawn application takes no decision', async () => {
  const api = new TestApi().on(
    'get',
    '/applications/{id}',
    createApplication({ status: 'withdrawn' }),
  );

  await renderScreen('Applicant', {
    user,
    api,
    params: { applicationId: 'application-1' },
  });

  expect(
    await screen.findByText('This application was withdrawn.'),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Shortlist' })).toBeNull();
});
