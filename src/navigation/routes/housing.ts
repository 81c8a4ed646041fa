import { ConversationScreen } from '../../screens/housing/ConversationScreen';
import { HousingDetailScreen } from '../../screens/housing/HousingDetailScreen';
import { HousingFormScreen } from '../../screens/housing/HousingFormScreen';
import { InboxScreen } from '../../screens/housing/InboxScreen';
import type { ScreenMap } from '../types';

export type HousingParamList = {
  HousingDetail: { listingId: string };
  HousingForm: { listingId?: string } | undefined;
  Inbox: undefined;
  Conversation: { listingId: string; participantId: string };
};

export const housingScreens: ScreenMap<HousingParamList> = {
  HousingDetail: { component: HousingDetailScreen, path: 'housing/:listingId' },
  HousingForm: { component: HousingFormScreen },
  Inbox: { component: InboxScreen, path: 'inbox' },
  Conversation: {
    component: ConversationScreen,
    path: 'inbox/:listingId/:participantId',
  },
};
