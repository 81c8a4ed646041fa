import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createCards,
  createSchedule,
  createStudyApi,
  deck,
} from '../../../dev/api/studyFixtures';
import {
  renderScreen,
  createTestPlatform,
  setOnline,
} from '../../../dev/testing';

const params = { deckId: deck.id };

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function rateCard(name) {
  await press('Show answer');
  await press(name);
}

test('a tap on the card shows its back and each rating’s interval', async () => {
  const api = createStudyApi(createCards(1), [createSchedule('card-0')]);
  await renderScreen('Flashcards', { params, api });

  fireEvent.press(await screen.findByText('Front 0'));

  expect(screen.getByRole('heading', { name: 'Back 0' })).toBeVisible();
  for (const name of [
    'Again, Soon',
    'Hard, 5 days',
    'Good, 10 days',
    'Easy, 13 days',
  ]) {
    expect(screen.getByRole('button', { name })).toBeVisible();
  }
});

test('a double press records one review', async () => {
  const { api } = await renderScreen('Flashcards', {
    params,
    api: createStudyApi(),
  });
  await press('Show answer');
  const good = screen.getByRole('button', { name: /^Good/ });

  fireEvent.press(good);
  fireEvent.press(good);

  await screen.findByText('Front 1');
  await waitFor(() =>
    expect(api.getRequests('post', '/card-reviews')).toHaveLength(1),
  );
});

test('undo brings the previous card back', async () => {
  await renderScreen('Flashcards', { params, api: createStudyApi() });
  await rateCard(/^Good/);
  await screen.findByText('2 of 2');

  await press('Undo the last rating');

  expect(await screen.findByText('Front 0')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2')).toBeVisible();
});

test('the summary offers to redo the missed card', async () => {
  await renderScreen('Flashcards', { params, api: createStudyApi() });
  await rateCard(/^Again/);
  await rateCard(/^Easy/);
  await rateCard(/^Good/);
  expect(
    await screen.findByText(/You remembered 1 card out of 2/),
  ).toBeVisible();

  await press('Redo the missed card');

  expect(await screen.findByText('1 of 1')).toBeVisible();
});

test('offline, another session continues from the predicted schedule', async () => {
  const api = createStudyApi(createCards(1));
  const context = await renderScreen('Flashcards', { params, api });
  await screen.findByText('Front 0');
  await setOnline(context, false);
  await rateCard('Good, 2 days');

  await press('Start another session');
  await press('Show answer');

  expect(screen.getByRole('button', { name: 'Good, 5 days' })).toBeVisible();
});

test('a rating that cannot be stored leaves the card in place', async () => {
  const { platform } = await renderScreen('Flashcards', {
    params,
    api: createStudyApi(),
  });
  await press('Show answer');
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { setItem } = platform.keyValueStorage;
  jest
    .spyOn(platform.keyValueStorage, 'setItem')
    .mockImplementation((key, value) =>
      key.includes('/queue/')
        ? Promise.reject(new Error('disk full'))
        : setItem(key, value),
    );

  await press(/^Good/);

  expect(
    await screen.findByText(/could not save this change/),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 of 2')).toBeVisible();
});

test('the due queue says so when nothing is due', async () => {
  await renderScreen('Flashcards', { params: {}, api: createStudyApi() });

  expect(
    await screen.findByRole('heading', { name: 'Nothing due' }),
  ).toBeVisible();
});

test('a deck that was never opened waits for the connection', async () => {
  const platform = createTestPlatform();
  platform.connectivity.setOnline(false);
  const context = await renderScreen('Flashcards', {
    params,
    api: createStudyApi(),
    platform,
  });
  await screen.findByRole('heading', { name: 'No connection' });

  await setOnline(context, true);

  expect(await screen.findByText('Front 0')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const api = createStudyApi().fail(
    'get',
    '/decks/{id}/cards',
    500,
    'internalError',
  );
  await renderScreen('Flashcards', { params, api });
  await screen.findByRole('button', { name: 'Try again' });
  api.on('get', '/decks/{id}/cards', { items: createCards(1) });

  await press('Try again');

  expect(await screen.findByText('Front 0')).toBeOnTheScreen();
});
