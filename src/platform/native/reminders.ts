import notifee, {
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Clock } from '../clock';
import type { KeyValueStorage } from '../keyValueStorage';
import type { ReminderPermission, Reminders } from '../reminders';

const REMINDER_ID = 'daily-reminder';
const PROMPT_SHOWN_KEY = 'device/notificationPromptShown';

function toPermission(status: AuthorizationStatus): ReminderPermission {
  switch (status) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

function getNextOccurrence(now: number, hour: number, minute: number): number {
  const date = new Date(now);
  date.setHours(hour, minute, 0, 0);
  if (date.getTime() <= now) {
    date.setDate(date.getDate() + 1);
  }
  return date.getTime();
}

export function createReminders(
  clock: Clock,
  storage: KeyValueStorage,
): Reminders {
  return {
    async getPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      const permission = toPermission(authorizationStatus);
      // Android reports a permission that was never requested as denied.
      const isPromptPending =
        permission === 'denied' &&
        Platform.OS === 'android' &&
        !(await storage.getItem(PROMPT_SHOWN_KEY));
      return isPromptPending ? 'undetermined' : permission;
    },
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      await storage.setItem(PROMPT_SHOWN_KEY, 'true');
      return toPermission(authorizationStatus);
    },
    async scheduleDaily({ hour, minute, title, body, channelName }) {
      await notifee.createChannel({ id: REMINDER_ID, name: channelName });
      // Without `alarmManager`, Android uses WorkManager and needs no exact-alarm permission.
      await notifee.createTriggerNotification(
        {
          id: REMINDER_ID,
          title,
          body,
          android: {
            channelId: REMINDER_ID,
            smallIcon: 'ic_notification',
            pressAction: { id: 'default' },
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: getNextOccurrence(clock.now(), hour, minute),
          repeatFrequency: RepeatFrequency.DAILY,
        },
      );
    },
    cancel: () => notifee.cancelNotification(REMINDER_ID),
  };
}
