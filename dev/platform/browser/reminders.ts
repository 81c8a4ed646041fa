import type { ReminderPermission, Reminders } from '../../../src/platform';
import { REMINDER_KEY, REMINDER_PERMISSION_KEY } from './storageKeys';

function readPermission(): ReminderPermission {
  const permission = localStorage.getItem(REMINDER_PERMISSION_KEY);
  return (permission as ReminderPermission | null) ?? 'undetermined';
}

/** Records the schedule and shows no notification. The prompt grants unless `denied` is stored. */
export const reminders: Reminders = {
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() === 'undetermined') {
      localStorage.setItem(REMINDER_PERMISSION_KEY, 'granted');
    }
    return readPermission();
  },
  scheduleDaily: async reminder =>
    localStorage.setItem(REMINDER_KEY, JSON.stringify(reminder)),
  cancel: async () => localStorage.removeItem(REMINDER_KEY),
};
