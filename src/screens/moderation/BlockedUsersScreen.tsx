import type { ReactElement } from 'react';
import { RestrictedUserList } from '../../components/moderation/RestrictedUserList';
import { useBlockedUsers, useUnblockUser } from '../../hooks/queries/useBlocks';

export function BlockedUsersScreen(): ReactElement {
  const users = useBlockedUsers();
  const unblocking = useUnblockUser();
  return (
    <RestrictedUserList
      restriction="blocked"
      users={users}
      removal={unblocking}
    />
  );
}
