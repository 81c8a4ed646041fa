import { AttemptReviewScreen } from '../../screens/practice/AttemptReviewScreen';
import { AttemptScreen } from '../../screens/practice/AttemptScreen';
import { DailyLimitScreen } from '../../screens/practice/DailyLimitScreen';
import { ExamHistoryScreen } from '../../screens/practice/ExamHistoryScreen';
import { PracticeScreen } from '../../screens/practice/PracticeScreen';
import { ProgressScreen } from '../../screens/practice/ProgressScreen';
import type { Schemas } from '../../services/apiTypes';
import type { ScreenMap } from '../types';

export type PracticeParamList = {
  Progress: { exam: Schemas['Exam'] } | undefined;
  ExamHistory: { exam: Schemas['Exam'] };
  Attempt: { attemptId: string };
  AttemptReview: { attemptId: string };
  DailyLimit: { mode: Schemas['AttemptMode'] } | undefined;
};

export type PracticeTabParams = undefined;

export const PracticeTab = PracticeScreen;

export const practiceScreens: ScreenMap<PracticeParamList> = {
  Progress: { component: ProgressScreen, path: 'progress' },
  ExamHistory: { component: ExamHistoryScreen },
  Attempt: { component: AttemptScreen, path: 'attempts/:attemptId' },
  AttemptReview: { component: AttemptReviewScreen },
  DailyLimit: { component: DailyLimitScreen },
};
