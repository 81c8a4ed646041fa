import { TemporaryScreen } from '../TemporaryScreen';
import type { ScreenMap } from '../types';

export type PremiumParamList = {
  Paywall: undefined;
};

export const premiumScreens: ScreenMap<PremiumParamList> = {
  Paywall: { component: TemporaryScreen, path: 'premium' },
};
