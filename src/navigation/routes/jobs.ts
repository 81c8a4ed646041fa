import { TemporaryScreen } from '../TemporaryScreen';
import type { ScreenMap } from '../types';

export type JobsParamList = {
  OfferDetail: { offerId: string };
};

export type JobsTabParams =
  | { segment?: 'offers' | 'applications' | 'housing'; city?: string }
  | undefined;

export const JobsTab = TemporaryScreen;

export const jobsScreens: ScreenMap<JobsParamList> = {
  OfferDetail: { component: TemporaryScreen, path: 'offers/:offerId' },
};
