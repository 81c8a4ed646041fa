import { TemporaryScreen } from '../TemporaryScreen';
import type { ScreenMap } from '../types';

export type ModerationParamList = {
  ModerationQueue: undefined;
};

export const moderationScreens: ScreenMap<ModerationParamList> = {
  ModerationQueue: { component: TemporaryScreen },
};
