import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

import { createMemoryStorage } from '../../../dev/platform/memory/storage';
import { createReminders } from './reminders';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    getNotificationSettings: async () => ({ authorizationStatus: 0 }),
    requestPermission: async () => ({ authorizationStatus: 0 }),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
  },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0 },
  RepeatFrequency: { DAILY: 1 },
  TriggerType: { TIMESTAMP: 0 },
}));

const clock = { now: () => new Date(2027, 0, 11, 12, 0).getTime() };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['later today starts today', 19, new Date(2027, 0, 11, 19, 0)],
  ['earlier today starts tomorrow', 8, new Date(2027, 0, 12, 8, 0)],
  ['at the current time starts tomorrow', 12, new Date(2027, 0, 12, 12, 0)],
])('a reminder %s', async (_name, hour, expected) => {
  const reminders = createReminders(clock, createMemoryStorage());

  await reminders.scheduleDaily({
    hour,
    minute: 0,
    title: 'Cards',
    body: 'Review',
    channelName: 'Reminders',
  });

  expect(notifee.createTriggerNotification).toHaveBeenLastCalledWith(
    expect.anything(),
    {
      type: 0,
      timestamp: expected.getTime(),
      repeatFrequency: 1,
    },
  );
});

test('on Android, the permission is undetermined before the prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const reminders = createReminders(clock, createMemoryStorage());

  expect(await reminders.getPermission()).toBe('undetermined');
});

test('on Android, the permission is denied after a refused prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const reminders = createReminders(clock, createMemoryStorage());

  await reminders.requestPermission();

  expect(await reminders.getPermission()).toBe('denied');
});
