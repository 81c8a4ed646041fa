import { waitFor } from '@testing-library/react-native';
import { createApiError, createUser } from '../../../dev/api';
import {
  createCards,
  createSchedule,
  createStudyApi,
  deck,
  subject,
} from '../../../dev/api/studyFixtures';
import { startTestServices } from '../../../dev/testing/services';
import { useSessionStore } from '../../store/session';
import { queryClient } from '../queryClient';
import { signIn, closeSession } from '../session';
import { writeQueue } from '../writeQueue';
import { downloadSubject, removeSubjectDownload } from './downloads';
import { loadStudyItems } from './loadStudyItems';
import { recordReview, undoReview } from './reviews';
import { getCurrentSchedules, schedulesQuery } from './scheduleCache';

/** Opens a deck of due cards with interval 4, then loses the connection. */
async function openDeckOffline(cards = createCards(5)) {
  const schedules = cards.map(card => createSchedule(card.id));
  const context = await startTestServices({
    api: createStudyApi(cards, schedules),
  });
  const items = await loadStudyItems({ deckId: deck.id });
  context.platform.connectivity.setOnline(false);
  return { ...context, items };
}

async function rateAllGood(items) {
  for (const item of items) {
    await recordReview(item, 'good');
  }
}

const getInterval = cardId => getCurrentSchedules().get(cardId)?.intervalDays;
const refetchSchedules = () =>
  queryClient.fetchQuery({ ...schedulesQuery, staleTime: 0 });

test('a predicted schedule survives a restart offline', async () => {
  const context = await openDeckOffline();
  await recordReview(context.items[0], 'good');

  await startTestServices(context);

  expect(getInterval('card-0')).toBe(10);
  expect(await loadStudyItems({})).toHaveLength(4);
});

test('the server’s schedule replaces the prediction once the review is sent', async () => {
  const { api, platform, items } = await openDeckOffline();
  await recordReview(items[0], 'good');
  api.on('get', '/card-schedules', {
    items: [createSchedule('card-0', { intervalDays: 13 })],
  });
  platform.connectivity.setOnline(true);

  await writeQueue.flush();
  await refetchSchedules();

  expect(getInterval('card-0')).toBe(13);
});

test('a prediction outlives a fetch that was under way when the card was rated', async () => {
  const { api, platform, items } = await openDeckOffline();
  platform.connectivity.setOnline(true);
  await recordReview(items[0], 'again');
  await writeQueue.flush();
  api.on('get', '/card-schedules', async () => {
    await recordReview(items[0], 'good');
    return { items: [createSchedule('card-0', { intervalDays: 0 })] };
  });

  await refetchSchedules();

  expect(getInterval('card-0')).toBe(10);
});

test('undo queues the deletion of the review and restores the schedule', async () => {
  const { api, platform, items } = await openDeckOffline();
  const review = await recordReview(items[0], 'good');

  await undoReview(review);
  platform.connectivity.setOnline(true);
  await writeQueue.flush();

  expect(getInterval('card-0')).toBe(4);
  expect(api.getRequests('delete', '/card-reviews/{id}')).toMatchObject([
    { params: { id: api.getRequests('post', '/card-reviews')[0].body.id } },
  ]);
});

test('S1: a review whose response was lost is resent with the same key and id', async () => {
  const { api, platform, items } = await openDeckOffline();
  await recordReview(items[0], 'good');
  api.fail('post', '/card-reviews', 0, 'unreachable');
  platform.connectivity.setOnline(true);
  await expect(writeQueue.flush()).rejects.toThrow();
  api.on('post', '/card-reviews', createSchedule('card-0'));

  await writeQueue.flush();

  const [first, second] = api.getRequests('post', '/card-reviews');
  expect(second).toEqual(first);
  expect(getInterval('card-0')).toBe(10);
});

test('S2: of five queued reviews, a refused one fails alone', async () => {
  const { api, platform, items } = await openDeckOffline();
  await rateAllGood(items);
  const savedCardIds = [];
  api.on('post', '/card-reviews', ({ body }) => {
    if (body.cardId === 'card-1') {
      throw createApiError(422, 'validationFailed');
    }
    savedCardIds.push(body.cardId);
    return createSchedule(body.cardId);
  });

  platform.connectivity.setOnline(true);
  await writeQueue.flush();
  await refetchSchedules();

  expect(savedCardIds).toEqual(['card-0', 'card-2', 'card-3', 'card-4']);
  expect(writeQueue.getState().failed).toMatchObject([{ summary: 'Front 1' }]);
  expect(getInterval('card-1')).toBe(4);
});

test('S3: after a 401, five queued reviews sync for the same user and for no other', async () => {
  const { api, platform, items } = await openDeckOffline();
  await rateAllGood(items);
  api.fail('post', '/card-reviews', 401, 'unauthenticated');
  platform.connectivity.setOnline(true);
  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
  const savedTokens = [];
  api.on('post', '/card-reviews', ({ body, token }) => {
    savedTokens.push(token);
    return createSchedule(body.cardId);
  });

  await signIn('other-token', createUser({ id: 'other-user' }));
  await writeQueue.flush();
  expect(getCurrentSchedules().size).toBe(0);
  await closeSession();
  await signIn('new-token', api.user);
  await writeQueue.flush();

  expect(savedTokens).toEqual(Array(5).fill('new-token'));
});

test('S4: a corrected card shows its new text and keeps the unsent review', async () => {
  const { api, platform, items } = await openDeckOffline(createCards(1));
  await recordReview(items[0], 'good');
  api.on('get', '/decks/{id}/cards', {
    items: [{ ...items[0].card, front: 'Corrected' }],
  });
  api.fail('post', '/card-reviews', 503, 'internalError');
  platform.connectivity.setOnline(true);

  await queryClient.invalidateQueries();

  expect(await loadStudyItems({ deckId: deck.id })).toMatchObject([
    { card: { front: 'Corrected' }, schedule: { intervalDays: 10 } },
  ]);
});

test('S5: 5,000 cards of 1 KB are readable after a restart, from values below 1 MB', async () => {
  const cards = createCards(5000).map(card => ({
    ...card,
    back: 'é'.repeat(500),
  }));
  const context = await openDeckOffline(cards);

  await startTestServices(context);

  const { keyValueStorage } = context.platform;
  const values = Object.values(
    await keyValueStorage.getMany(await keyValueStorage.getAllKeys()),
  );
  expect(
    Math.max(...values.map(value => Buffer.byteLength(value))),
  ).toBeLessThan(1_000_000);
  expect(await loadStudyItems({ deckId: deck.id })).toHaveLength(5000);
});

test('a session starts from the cache when the server does not answer', async () => {
  const { api, platform } = await openDeckOffline();
  api.on('get', '/decks/{id}/cards', () => new Promise(() => {}));
  platform.connectivity.setOnline(true);
  await queryClient.invalidateQueries();

  expect(await loadStudyItems({ deckId: deck.id })).toHaveLength(5);
});

test('removing a download frees its cards', async () => {
  const { platform } = await startTestServices({ api: createStudyApi() });
  await downloadSubject(subject.id);
  platform.connectivity.setOnline(false);

  await removeSubjectDownload(subject.id);

  await expect(loadStudyItems({ deckId: deck.id })).rejects.toMatchObject({
    code: 'offline',
  });
});
