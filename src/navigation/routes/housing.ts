import { TemporaryScreen } from '../TemporaryScreen';
import type { ScreenMap } from '../types';

export type HousingParamList = {
  HousingDetail: { listingId: string };
  HousingForm: { listingId?: string } | undefined;
  Inbox: undefined;
  Conversation: { listingId: string; participantId: string };
};

export const housingScreens: ScreenMap<HousingParamList> = {
  HousingDetail: { component: TemporaryScreen, path: 'housing/:listingId' },
  HousingForm: { component: TemporaryScreen },
  Inbox: { component: TemporaryScreen, path: 'inbox' },
  Conversation: {
    component: TemporaryScreen,
    path: 'inbox/:listingId/:participantId',
  },
};
