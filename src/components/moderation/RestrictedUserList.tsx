import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Schemas } from '../../services/apiTypes';
import { useFormat } from '../../utils/format';
import { QueryBoundary } from '../QueryBoundary';
import {
  Avatar,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  showToast,
} from '../ui';
import { showErrorToast } from './showErrorToast';

interface RestrictedUserListProps {
  restriction: 'blocked' | 'suspended';
  users: PagedQuery<Schemas['RestrictedUserPage']>;
  /** Ends the restriction of the user with the given ID. */
  removal: UseMutationResult<unknown, Error, string>;
}

/** The screen layout that blocked and suspended users share. */
export function RestrictedUserList({
  restriction,
  users: { query, items },
  removal,
}: RestrictedUserListProps): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { formatDate } = useFormat();

  function removeRestriction({ id, name }: Schemas['RestrictedUser']): void {
    removal
      .mutateAsync(id)
      .then(
        () =>
          showToast(t(`${restriction}.done`, { name }), { tone: 'success' }),
        showErrorToast,
      );
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t(`${restriction}.title`)}
        />
      }
    >
      <QueryBoundary query={query}>
        <PagedList
          data={items}
          keyExtractor={user => user.id}
          pagination={query}
          onRefresh={query.refetch}
          ListEmptyComponent={
            <EmptyState
              icon={UserCheck}
              tint="tintCv"
              title={t(`${restriction}.emptyTitle`)}
              message={t(`${restriction}.emptyMessage`)}
            />
          }
          renderItem={({ item: user }) => (
            <ListGroup>
              <ListRow
                title={user.name}
                subtitle={t(`${restriction}.since`, {
                  date: formatDate(
                    user.since,
                    restriction === 'suspended' ? 'dateTime' : 'numeric',
                  ),
                })}
                left={<Avatar name={user.name} />}
                actions={
                  <Button
                    small
                    variant="tonal"
                    label={t(`${restriction}.action`)}
                    aria-label={t(`${restriction}.actionFor`, {
                      name: user.name,
                    })}
                    loading={removal.isPending && removal.variables === user.id}
                    onPress={() => removeRestriction(user)}
                  />
                }
              />
            </ListGroup>
          )}
        />
      </QueryBoundary>
    </Screen>
  );
}
