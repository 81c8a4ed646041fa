import { PaywallScreen } from '../../screens/premium/PaywallScreen';
import type { ScreenMap } from '../types';

export type PremiumParamList = {
  Paywall: undefined;
};

export const premiumScreens: ScreenMap<PremiumParamList> = {
  Paywall: { component: PaywallScreen, path: 'premium' },
};
