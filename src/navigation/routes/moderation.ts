import { AuditLogScreen } from '../../screens/moderation/AuditLogScreen';
import { BlockedTermsScreen } from '../../screens/moderation/BlockedTermsScreen';
import { BlockedUsersScreen } from '../../screens/moderation/BlockedUsersScreen';
import { ModerationQueueScreen } from '../../screens/moderation/ModerationQueueScreen';
import { SuspendedUsersScreen } from '../../screens/moderation/SuspendedUsersScreen';
import type { ScreenMap } from '../types';

export type ModerationParamList = {
  ModerationQueue: undefined;
  AuditLog: undefined;
  BlockedTerms: undefined;
  SuspendedUsers: undefined;
  BlockedUsers: undefined;
};

export const moderationScreens: ScreenMap<ModerationParamList> = {
  ModerationQueue: { component: ModerationQueueScreen },
  AuditLog: { component: AuditLogScreen },
  BlockedTerms: { component: BlockedTermsScreen },
  SuspendedUsers: { component: SuspendedUsersScreen },
  BlockedUsers: { component: BlockedUsersScreen },
};
