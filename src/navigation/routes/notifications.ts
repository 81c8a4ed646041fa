import { TemporaryScreen } from '../TemporaryScreen';
import type { ScreenMap } from '../types';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsScreens: ScreenMap<NotificationsParamList> = {
  Notifications: { component: TemporaryScreen, path: 'notifications' },
};
