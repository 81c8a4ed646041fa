export type ReminderPermission = 'undetermined' | 'granted' | 'denied';

export interface DailyReminder {
  /** The hour in the device's time zone, 0 to 23. */
  hour: number;
  minute: number;
  title: string;
  body: string;
  /** The name of the notification channel in Android's settings. */
  channelName: string;
}

/** Schedules the app's one daily local notification. */
export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Replaces the scheduled reminder. */
  scheduleDaily(reminder: DailyReminder): Promise<void>;
  cancel(): Promise<void>;
}
