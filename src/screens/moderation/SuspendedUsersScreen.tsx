import type { ReactElement } from 'react';
import { RestrictedUserList } from '../../components/moderation/RestrictedUserList';
import {
  useReinstateUser,
  useSuspendedUsers,
} from '../../hooks/queries/useModeration';

export function SuspendedUsersScreen(): ReactElement {
  const users = useSuspendedUsers();
  const reinstatement = useReinstateUser();
  return (
    <RestrictedUserList
      restriction="suspended"
      users={users}
      removal={reinstatement}
    />
  );
}
