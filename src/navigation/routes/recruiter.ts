import { ApplicantScreen } from '../../screens/recruiter/ApplicantScreen';
import { ApplicantsScreen } from '../../screens/recruiter/ApplicantsScreen';
import { OfferFormScreen } from '../../screens/recruiter/OfferFormScreen';
import { RecruiterSpaceScreen } from '../../screens/recruiter/RecruiterSpaceScreen';
import type { ScreenMap } from '../types';

export type RecruiterParamList = {
  RecruiterSpace: undefined;
  /** Edits the offer, or with `isCopy` starts a new one from it. */
  OfferForm: { offerId: string; isCopy?: boolean } | undefined;
  Applicants: { offerId: string };
  Applicant: { applicationId: string };
};

export const recruiterScreens: ScreenMap<RecruiterParamList> = {
  RecruiterSpace: { component: RecruiterSpaceScreen, path: 'recruiter' },
  OfferForm: { component: OfferFormScreen },
  Applicants: {
    component: ApplicantsScreen,
    path: 'recruiter/offers/:offerId/applicants',
  },
  Applicant: { component: ApplicantScreen },
};
