import vectors from '../../../server/internal/study/testdata/schedule_vectors.json';
import { createSchedule } from '../../../dev/api/studyFixtures';
import {
  findNextReview,
  getParisDayEnd,
  RATINGS,
  scheduleCardReview,
} from './schedule';

test.each(vectors)('$name', ({ previous, rating, reviewedAt, expected }) => {
  expect(scheduleCardReview(previous, rating, Date.parse(reviewedAt))).toEqual(
    expected,
  );
});

test('no rating lowers the ease or leaves it below 1.3', () => {
  let seed = 2027;
  const drawInteger = limit => (seed = (seed * 48_271) % 2_147_483_647) % limit;

  for (let run = 0; run < 50; run++) {
    let schedule = { ease: drawInteger(400) / 100, intervalDays: 0, lapses: 0 };
    for (let step = 0; step < 40; step++) {
      const next = scheduleCardReview(schedule, RATINGS[drawInteger(4)], 0);

      expect(next.ease).toBeGreaterThanOrEqual(Math.max(schedule.ease, 1.3));
      schedule = next;
    }
  }
});

test.each([
  ['a winter day', '2027-01-11T22:59:00Z', '2027-01-11T23:00:00Z'],
  ['the 23-hour day', '2027-03-27T23:30:00Z', '2027-03-28T22:00:00Z'],
  ['the 25-hour day', '2027-10-30T22:10:00Z', '2027-10-31T23:00:00Z'],
])('%s ends at Paris midnight', (_name, instant, expected) => {
  expect(getParisDayEnd(Date.parse(instant))).toBe(Date.parse(expected));
});

test('the next review counts the cards of its day only', () => {
  const schedules = [
    '2027-01-15T08:00Z',
    '2027-01-13T20:00Z',
    '2027-01-13T08:00Z',
  ].map(dueAt => createSchedule(dueAt, { dueAt }));

  expect(findNextReview(schedules, Date.parse('2027-01-11T09:00Z'))).toEqual({
    dueAtMs: Date.parse('2027-01-13T08:00Z'),
    cardCount: 2,
  });
});
