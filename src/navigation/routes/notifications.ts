import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { ScreenMap } from '../types';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsScreens: ScreenMap<NotificationsParamList> = {
  Notifications: { component: NotificationsScreen, path: 'notifications' },
};
