import { TemporaryScreen } from '../TemporaryScreen';
import type { ScreenMap } from '../types';

export type PracticeParamList = {
  Progress: undefined;
  Attempt: { attemptId: string };
  DailyLimit: undefined;
};

export type PracticeTabParams = undefined;

export const PracticeTab = TemporaryScreen;

export const practiceScreens: ScreenMap<PracticeParamList> = {
  Progress: { component: TemporaryScreen, path: 'progress' },
  Attempt: { component: TemporaryScreen, path: 'attempts/:attemptId' },
  DailyLimit: { component: TemporaryScreen },
};
