import { fireEvent, screen } from '@testing-library/react-native';
import { createApplication, createOffer } from '../../../dev/api/jobFixtures';
import {
  getCurrentRoute,
  renderScreen,
  setOnline,
  TestApi,
} from '../../../dev/testing';

const cv = {
  id: 'cv-1',
  version: 1,
  title: 'CV Stage',
  templateId: 'modern',
  language: 'fr',
  identity: { fullName: 'Inès Marchal', email: 'ines@example.com' },
  sections: [{ type: 'education', items: [{ title: 'Master' }] }],
  updatedAt: '2027-01-04T09:00:00Z',
};

function createApi(offer = {}, cvs = [cv]) {
  return new TestApi()
    .on('get', '/offers/{id}', createOffer(offer))
    .on('get', '/cvs', { items: cvs });
}

function renderOffer(api) {
  return renderScreen('OfferDetail', { api, params: { offerId: 'offer-1' } });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function sendMessage(message) {
  await pressButton('Apply');
  fireEvent.changeText(await screen.findByLabelText('Message'), message);
  await pressButton('Send my application');
}

test('the offer shows its terms and the matching skills', async () => {
  await renderOffer(createApi({ matchedSkills: ['Excel'] }));

  expect(await screen.findByText('1 400 € brut par mois')).toBeVisible();
  expect(screen.getByText('Excel')).toBeVisible();
});

test('an application sends the first complete CV and the message', async () => {
  const api = createApi({}, [{ ...cv, id: 'cv-0', sections: [] }, cv]).on(
    'post',
    '/applications',
    createApplication(),
  );
  await renderOffer(api);

  await sendMessage('Bonjour');

  await screen.findAllByText('Application sent');
  expect(
    api.getRequests('post', '/applications').map(({ body }) => body),
  ).toEqual([{ offerId: 'offer-1', cvId: 'cv-1', message: 'Bonjour' }]);
});

test('an offer already applied to has no Apply button', async () => {
  await renderOffer(createApi({ applicationId: 'application-1' }));

  expect(await screen.findByText('Already applied')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
});

test('J4: a closed offer refuses with its reason and keeps the message', async () => {
  await renderOffer(
    createApi().fail('post', '/applications', 409, 'offerClosed'),
  );

  await sendMessage('Bonjour');

  expect(await screen.findByText(/This offer is closed/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Bonjour');
});

test('offline, applying says that it needs a connection', async () => {
  const context = await renderOffer(createApi());
  await pressButton('Apply');
  await screen.findByLabelText('Message');
  await setOnline(context, false);

  await pressButton('Send my application');

  expect(
    await screen.findByRole('alert', { name: /connection/ }),
  ).toBeVisible();
});

test('a message over 1,000 characters cannot be sent', async () => {
  await renderOffer(createApi());

  await sendMessage('a'.repeat(1001));

  expect(
    screen.getByRole('button', { name: 'Send my application' }),
  ).toBeDisabled();
});

test('an incomplete CV leads to its editor', async () => {
  await renderOffer(createApi({}, [{ ...cv, sections: [] }]));
  await pressButton('Apply');

  await pressButton('Edit the CV');

  expect(getCurrentRoute().name).toBe('CvEditor');
});

test('without a CV, the sheet leads to the CV tab', async () => {
  await renderOffer(createApi({}, []));
  await pressButton('Apply');

  await pressButton('Create my CV');

  expect(getCurrentRoute().name).toBe('Cv');
});

test('an offer that was taken down says so', async () => {
  await renderOffer(new TestApi());

  expect(
    await screen.findByRole('heading', { name: 'Offer unavailable' }),
  ).toBeVisible();
});
