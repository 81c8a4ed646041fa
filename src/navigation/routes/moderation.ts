import { TemporaryScreen } from '../TemporaryScreen';
import type { ScreenMap } from '../types';

export type ModerationParamList = {
  ModerationQueue: undefined;
  BlockedUsers: undefined;
};

export const moderationScreens: ScreenMap<ModerationParamList> = {
  ModerationQueue: { component: TemporaryScreen },
  BlockedUsers: { component: TemporaryScreen },
};
