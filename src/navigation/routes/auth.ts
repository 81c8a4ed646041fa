import { CodeScreen } from '../../screens/auth/CodeScreen';
import { EmailScreen } from '../../screens/auth/EmailScreen';
import { PasskeyOfferScreen } from '../../screens/auth/PasskeyOfferScreen';
import { ProfileSetupScreen } from '../../screens/auth/ProfileSetupScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import type { AppParamList, ScreenMap } from '../types';
import { settingsScreens } from './settings';

export const signInScreens: Partial<ScreenMap<AppParamList>> = {
  Welcome: { component: WelcomeScreen },
  Email: { component: EmailScreen },
  Code: { component: CodeScreen },
  Legal: settingsScreens.Legal,
};

export const onboardingScreens: Partial<ScreenMap<AppParamList>> = {
  PasskeyOffer: { component: PasskeyOfferScreen },
  ProfileSetup: { component: ProfileSetupScreen },
  Legal: settingsScreens.Legal,
};
