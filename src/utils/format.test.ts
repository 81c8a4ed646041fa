import { countParisDays, formattersByLanguage, getParisDay } from './format';

const { fr, en } = formattersByLanguage;

test('French amounts use the no-break space that the font has', () => {
  expect(fr.formatEuros(1284)).toBe('1\u202F284\u202F€');
  expect(fr.formatPercent(0.784)).toBe('78\u202F%');
});

test('cents show as two digits', () => {
  expect(en.formatEuros(4.9)).toBe('€4.90');
});

test('the first of a month is an ordinal in French', () => {
  expect(fr.formatDate('2027-07-01')).toBe('1er juillet 2027');
});

test('the day changes at midnight in Paris', () => {
  expect(getParisDay('2027-01-10T23:00:00Z')).toBe('2027-01-11');
});

test('the 25-hour day counts as one day', () => {
  expect(countParisDays('2026-10-24T22:00:00Z', '2026-10-25T22:59:00Z')).toBe(
    0,
  );
});

test.each([
  ['2027-01-11T12:00:30Z', 'Just now'],
  ['2027-01-11T11:20:00Z', '40 min ago'],
  ['2027-01-11T10:00:00Z', '2 h ago'],
  ['2027-01-10T20:00:00Z', 'Yesterday'],
  ['2027-01-08T20:00:00Z', '3 days ago'],
  ['2027-01-02T10:00:00Z', '2 Jan'],
  ['2026-12-02T10:00:00Z', '02/12/2026'],
])('%s reads "%s" at noon UTC on 11 January 2027', (date, expected) => {
  expect(en.formatRelativeTime(date, '2027-01-11T12:00:00Z')).toBe(expected);
});

test.each([
  [45, '45\u202Fs'],
  [3590, '1\u202Fh'],
  [6720, '1\u202Fh\u202F52'],
])('a duration of %d seconds reads "%s"', (seconds, expected) => {
  expect(fr.formatDuration(seconds)).toBe(expected);
});

test.each([
  [-3, '0:00'],
  [702, '11:42'],
  [7170, '1:59:30'],
])('a clock at %d seconds reads "%s"', (seconds, expected) => {
  expect(fr.formatClock(seconds)).toBe(expected);
});

test('byte sizes use French units', () => {
  expect(fr.formatByteSize(5_240_000)).toBe('5,2\u202FMo');
});
