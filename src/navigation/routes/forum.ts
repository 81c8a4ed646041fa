import { EditThreadScreen } from '../../screens/forum/EditThreadScreen';
import { ForumScreen } from '../../screens/forum/ForumScreen';
import { NewThreadScreen } from '../../screens/forum/NewThreadScreen';
import { ThreadScreen } from '../../screens/forum/ThreadScreen';
import type { ScreenMap } from '../types';

export type ForumParamList = {
  Forum: { subjectId?: string } | undefined;
  Thread: { threadId: string };
  NewThread: { subjectId?: string } | undefined;
  EditThread: { threadId: string };
};

export const forumScreens: ScreenMap<ForumParamList> = {
  Forum: { component: ForumScreen, path: 'forum' },
  Thread: { component: ThreadScreen, path: 'threads/:threadId' },
  NewThread: { component: NewThreadScreen },
  EditThread: { component: EditThreadScreen },
};
