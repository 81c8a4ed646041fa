import { TemporaryScreen } from '../TemporaryScreen';
import type { ScreenMap } from '../types';

export type RecruiterParamList = {
  RecruiterSpace: undefined;
  Applicants: { offerId: string };
};

export const recruiterScreens: ScreenMap<RecruiterParamList> = {
  RecruiterSpace: { component: TemporaryScreen, path: 'recruiter' },
  Applicants: {
    component: TemporaryScreen,
    path: 'recruiter/offers/:offerId/applicants',
  },
};
