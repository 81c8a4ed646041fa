import { getParisDay, getWeekdayIndex } from './parisDay';

test.each([
  ['2027-03-28T21:30:00Z', '2027-03-28'],
  ['2027-03-28T22:30:00Z', '2027-03-29'],
  ['2027-10-31T22:50:00Z', '2027-10-31'],
  ['2027-10-31T23:00:00Z', '2027-11-01'],
])('%s falls on the Paris day %s', (instant, expectedDay) => {
  expect(getParisDay(new Date(instant))).toBe(expectedDay);
});

test('Sunday is the last day of the week', () => {
  expect(getWeekdayIndex('2027-01-17')).toBe(6);
});
