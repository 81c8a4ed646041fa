import { TemporaryScreen } from '../TemporaryScreen';
import type { ScreenMap } from '../types';

export type SettingsParamList = {
  Settings: undefined;
  EditProfile: undefined;
  Help: { topic: 'ad' } | undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export const settingsScreens: ScreenMap<SettingsParamList> = {
  Settings: { component: TemporaryScreen, path: 'settings' },
  EditProfile: { component: TemporaryScreen },
  Help: { component: TemporaryScreen },
  Legal: { component: TemporaryScreen },
};
