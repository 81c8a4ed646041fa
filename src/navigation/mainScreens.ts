import { FailedWritesScreen } from '../screens/sync/FailedWritesScreen';
import { cvScreens } from './routes/cv';
import { editorScreens } from './routes/editor';
import { forumScreens } from './routes/forum';
import { housingScreens } from './routes/housing';
import { jobsScreens } from './routes/jobs';
import { moderationScreens } from './routes/moderation';
import { notificationsScreens } from './routes/notifications';
import { practiceScreens } from './routes/practice';
import { premiumScreens } from './routes/premium';
import { recruiterScreens } from './routes/recruiter';
import { settingsScreens } from './routes/settings';
import { studyScreens } from './routes/study';
import { TabNavigator } from './TabNavigator';
import type { MainParamList, ScreenMap } from './types';

export const mainScreens: ScreenMap<MainParamList> = {
  Tabs: { component: TabNavigator },
  FailedWrites: { component: FailedWritesScreen },
  ...cvScreens,
  ...editorScreens,
  ...forumScreens,
  ...housingScreens,
  ...jobsScreens,
  ...moderationScreens,
  ...notificationsScreens,
  ...practiceScreens,
  ...premiumScreens,
  ...recruiterScreens,
  ...settingsScreens,
  ...studyScreens,
};
