import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { CvParamList } from './routes/cv';
import type { EditorParamList } from './routes/editor';
import type { ForumParamList } from './routes/forum';
import type { HousingParamList } from './routes/housing';
import type { JobsParamList, JobsTabParams } from './routes/jobs';
import type { ModerationParamList } from './routes/moderation';
import type { NotificationsParamList } from './routes/notifications';
import type { PracticeParamList, PracticeTabParams } from './routes/practice';
import type { PremiumParamList } from './routes/premium';
import type { RecruiterParamList } from './routes/recruiter';
import type { SettingsParamList } from './routes/settings';
import type { StudyParamList } from './routes/study';

export type TabParamList = {
  Home: undefined;
  Study: undefined;
  Practice: PracticeTabParams;
  Cv: undefined;
  Jobs: JobsTabParams;
};

export type AuthParamList = {
  Welcome: undefined;
  Email: undefined;
  Code: { email: string };
  PasskeyOffer: undefined;
  ProfileSetup: undefined;
};

export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  FailedWrites: undefined;
} & CvParamList &
  EditorParamList &
  ForumParamList &
  HousingParamList &
  JobsParamList &
  ModerationParamList &
  NotificationsParamList &
  PracticeParamList &
  PremiumParamList &
  RecruiterParamList &
  SettingsParamList &
  StudyParamList;

export type AppParamList = AuthParamList & MainParamList;

export type ScreenProps<Name extends keyof AppParamList> =
  NativeStackScreenProps<AppParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<AppParamList>
  >;

export type AppNavigation = ScreenProps<keyof AppParamList>['navigation'];

export interface ScreenDefinition<Name extends keyof AppParamList> {
  component: ComponentType<ScreenProps<Name>>;
  options?: NativeStackNavigationOptions;
  /** The deep link after `jalon://`, such as `offers/:offerId`. */
  path?: string;
}

export type ScreenMap<ParamList> = {
  [Name in keyof ParamList & keyof AppParamList]: ScreenDefinition<Name>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
