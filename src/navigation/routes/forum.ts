import { TemporaryScreen } from '../TemporaryScreen';
import type { ScreenMap } from '../types';

export type ForumParamList = {
  Forum: { subjectId?: string } | undefined;
  Thread: { threadId: string };
};

export const forumScreens: ScreenMap<ForumParamList> = {
  Forum: { component: TemporaryScreen, path: 'forum' },
  Thread: { component: TemporaryScreen, path: 'threads/:threadId' },
};
