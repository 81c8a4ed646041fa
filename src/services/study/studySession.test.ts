import { createCards, createSchedule } from '../../../dev/api/studyFixtures';
import {
  applyReview,
  createSession,
  selectStudyItems,
  summarizeSession,
} from './studySession';

const NOW_MS = Date.parse('2027-01-11T09:00:00Z');

function createItems(count, dueAtByIndex = {}) {
  return createCards(count).map((card, index) => ({
    card,
    schedule: dueAtByIndex[index]
      ? createSchedule(card.id, { dueAt: dueAtByIndex[index] })
      : null,
  }));
}

function rateCards(items, ratings) {
  return ratings.reduce((session, rating, index) => {
    const item = session.queue[session.index];
    const nextSchedule = createSchedule(item.card.id, { intervalDays: index });
    return applyReview(session, { id: '', item, rating, nextSchedule });
  }, createSession(items));
}

const getIds = items => items.map(item => item.card.id);

test('a session takes the cards due today, oldest first, before new ones', () => {
  const items = createItems(4, {
    1: '2027-01-11T22:59:00Z',
    2: '2027-01-11T23:00:00Z',
    3: '2027-01-02T09:00:00Z',
  });

  expect(getIds(selectStudyItems(items, NOW_MS))).toEqual([
    'card-3',
    'card-1',
    'card-0',
  ]);
});

test('a session takes 20 new cards beside the due ones', () => {
  const items = createItems(50, { 49: '2027-01-02T09:00:00Z' });

  expect(selectStudyItems(items, NOW_MS)).toHaveLength(21);
});

test('with nothing due or new, a session takes the cards that fall due next', () => {
  const items = createItems(2, {
    0: '2027-02-02T09:00:00Z',
    1: '2027-01-20T09:00:00Z',
  });

  expect(getIds(selectStudyItems(items, NOW_MS))).toEqual(['card-1', 'card-0']);
});

test('Again returns the card after eight others', () => {
  const session = rateCards(createItems(20), ['again']);

  expect(getIds(session.queue).lastIndexOf('card-0')).toBe(9);
});

test('the summary counts each card once, under its first rating', () => {
  const session = rateCards(createItems(2), ['again', 'easy', 'again', 'good']);

  expect(summarizeSession(session).countByRating).toEqual({
    again: 1,
    hard: 0,
    good: 0,
    easy: 1,
  });
});

test('a missed card leaves the session with its last schedule', () => {
  const session = rateCards(createItems(2), ['again', 'easy', 'again', 'good']);

  expect(summarizeSession(session).missedItems).toMatchObject([
    { card: { id: 'card-0' }, schedule: { intervalDays: 3 } },
  ]);
});
