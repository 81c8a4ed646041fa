import { ApplicationDetailScreen } from '../../screens/jobs/ApplicationDetailScreen';
import { ApplicationPdfScreen } from '../../screens/jobs/ApplicationPdfScreen';
import { JobsScreen } from '../../screens/jobs/JobsScreen';
import { OfferDetailScreen } from '../../screens/jobs/OfferDetailScreen';
import type { ScreenMap } from '../types';

export type JobsParamList = {
  OfferDetail: { offerId: string };
  ApplicationDetail: { applicationId: string };
  ApplicationPdf: { path: string; applicantName: string };
};

/** `city` applies to the housing segment. */
export type JobsTabParams =
  | { segment?: 'offers' | 'applications' | 'housing'; city?: string }
  | undefined;

export const JobsTab = JobsScreen;

export const jobsScreens: ScreenMap<JobsParamList> = {
  OfferDetail: { component: OfferDetailScreen, path: 'offers/:offerId' },
  ApplicationDetail: {
    component: ApplicationDetailScreen,
    path: 'applications/:applicationId',
  },
  ApplicationPdf: { component: ApplicationPdfScreen },
};
