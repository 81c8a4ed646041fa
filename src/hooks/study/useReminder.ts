import { useMutation, useQuery } from '@tanstack/react-query';
import { showSaveError } from '../../components/study/showSaveError';
import { i18n } from '../../i18n';
import type { ReminderPermission } from '../../platform';
import { getPlatform } from '../../services/currentPlatform';
import { queryClient } from '../../services/queryClient';
import { useUserStorage } from '../useCurrentUser';

const STORAGE_KEY = 'study/reminder';
const QUERY_KEY = ['reminder'];

export interface ReminderTime {
  hour: number;
  minute: number;
}

export interface ReminderPreference extends ReminderTime {
  isEnabled: boolean;
}

interface ReminderState {
  permission: ReminderPermission;
  preference: ReminderPreference;
}

const DEFAULT_PREFERENCE = { isEnabled: false, hour: 19, minute: 0 };

/** Schedules the daily notification in the current language. */
export function scheduleReminder({
  hour,
  minute,
}: ReminderTime): Promise<void> {
  return getPlatform().reminders.scheduleDaily({
    hour,
    minute,
    title: i18n.t('study:reminder.notificationTitle'),
    body: i18n.t('study:reminder.notificationBody'),
    channelName: i18n.t('study:reminder.label'),
  });
}

export function useReminder(): {
  /** `undefined` until it is read from the phone. */
  state: ReminderState | undefined;
  /** Asks for the permission when it turns the reminder on. */
  savePreference(preference: ReminderPreference): void;
} {
  const storage = useUserStorage();
  const { reminders } = getPlatform();
  const { data: state } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async (): Promise<ReminderState> => {
      const json = await storage.getItem(STORAGE_KEY);
      return {
        permission: await reminders.getPermission(),
        preference: json ? JSON.parse(json) : DEFAULT_PREFERENCE,
      };
    },
    // The permission can change in the system's settings.
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  });
  const { mutate } = useMutation({
    mutationFn: async (preference: ReminderPreference) => {
      const isEnabled =
        preference.isEnabled &&
        (await reminders.requestPermission()) === 'granted';
      await (isEnabled ? scheduleReminder(preference) : reminders.cancel());
      await storage.setItem(
        STORAGE_KEY,
        JSON.stringify({ ...preference, isEnabled }),
      );
    },
    onError: showSaveError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
  return { state, savePreference: mutate };
}
