import { createTestPlatform } from '../../dev/platform';
import {
  getServerTimestamp,
  recordServerTime,
  restoreServerClock,
  suspendServerClock,
} from './serverClock';

async function startWithServerTime(timestamp) {
  const { clock, keyValueStorage } = createTestPlatform();
  await restoreServerClock(clock, keyValueStorage);
  recordServerTime(Date.parse(timestamp));
  return { clock, keyValueStorage };
}

beforeEach(() => jest.useFakeTimers());

test('a change of the device clock does not move the server time', async () => {
  const { clock } = await startWithServerTime('2027-01-11T10:00:00Z');

  clock.setTime('2020-01-01T00:00:00Z');
  jest.advanceTimersByTime(5000);

  expect(getServerTimestamp()).toBe('2027-01-11T10:00:05.000Z');
});

test('the offset from the device clock survives a restart', async () => {
  const { clock, keyValueStorage } = await startWithServerTime(
    '2027-01-11T10:00:00Z',
  );

  clock.advanceTime(60_000);
  await restoreServerClock(clock, keyValueStorage);

  expect(getServerTimestamp()).toBe('2027-01-11T10:01:00.000Z');
});

test('the time that the phone slept is counted', async () => {
  const { clock } = await startWithServerTime('2027-01-11T10:00:00Z');

  const resumeServerClock = suspendServerClock();
  clock.advanceTime(600_000);
  resumeServerClock();

  expect(getServerTimestamp()).toBe('2027-01-11T10:10:00.000Z');
});

test('setting the device clock back in the background gains no time', async () => {
  const { clock } = await startWithServerTime('2027-01-11T10:00:00Z');

  const resumeServerClock = suspendServerClock();
  clock.advanceTime(-600_000);
  resumeServerClock();

  expect(getServerTimestamp()).toBe('2027-01-11T10:00:00.000Z');
});
