import { AboutScreen } from '../../screens/settings/AboutScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { DownloadsScreen } from '../../screens/settings/DownloadsScreen';
import { EditProfileScreen } from '../../screens/settings/EditProfileScreen';
import { HelpScreen } from '../../screens/settings/HelpScreen';
import { LegalScreen } from '../../screens/settings/LegalScreen';
import { NotificationSettingsScreen } from '../../screens/settings/NotificationSettingsScreen';
import { PasskeysScreen } from '../../screens/settings/PasskeysScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { ScreenMap } from '../types';

export type SettingsParamList = {
  Settings: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  Downloads: undefined;
  Passkeys: undefined;
  Help: { topic: 'ad' } | undefined;
  Legal: { document: 'terms' | 'privacy' };
  About: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens: ScreenMap<SettingsParamList> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  EditProfile: { component: EditProfileScreen },
  NotificationSettings: { component: NotificationSettingsScreen },
  Downloads: { component: DownloadsScreen },
  Passkeys: { component: PasskeysScreen },
  Help: { component: HelpScreen },
  Legal: { component: LegalScreen },
  About: { component: AboutScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
