import type {
  DailyReminder,
  ReminderPermission,
  Reminders,
} from '../../../src/platform';

export interface MemoryReminders extends Reminders {
  permission: ReminderPermission;
  /** The user's answer to the permission prompt. */
  promptResult: ReminderPermission;
  scheduledReminder: DailyReminder | null;
}

export function createMemoryReminders(): MemoryReminders {
  const reminders: MemoryReminders = {
    permission: 'undetermined',
    promptResult: 'granted',
    scheduledReminder: null,
    getPermission: async () => reminders.permission,
    async requestPermission() {
      if (reminders.permission === 'undetermined') {
        reminders.permission = reminders.promptResult;
      }
      return reminders.permission;
    },
    async scheduleDaily(reminder) {
      reminders.scheduledReminder = reminder;
    },
    async cancel() {
      reminders.scheduledReminder = null;
    },
  };
  return reminders;
}
