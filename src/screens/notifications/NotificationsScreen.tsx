import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { openNotificationTarget } from '../../components/notifications/openNotificationTarget';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  showToast,
} from '../../components/ui';
import { useHome } from '../../hooks/queries/useHome';
import {
  markNotificationRead,
  useNotifications,
  type Notification,
} from '../../hooks/queries/useNotifications';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../services/describeError';
import { spacing } from '../../theme';

function markRead(id: string, includeOlder: boolean): void {
  markNotificationRead(id, includeOlder).catch(error =>
    showToast(describeError(error), { tone: 'danger' }),
  );
}

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const { query, items } = useNotifications();
  const isRecruiter = useCurrentUser().role === 'recruiter';
  const unreadCount = useHome().data?.unreadNotificationCount ?? 0;
  const hasUnread =
    items.some(item => !item.isRead) || (query.hasNextPage && unreadCount > 0);

  function openNotification(notification: Notification): void {
    if (!notification.isRead) {
      markRead(notification.id, false);
    }
    openNotificationTarget(navigation, notification);
  }

  function openOffers(): void {
    if (isRecruiter) {
      navigation.navigate('RecruiterSpace');
    } else {
      navigation.popTo('Tabs', {
        screen: 'Jobs',
        params: { segment: 'offers' },
      });
    }
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          largeTitle={t('title')}
          right={
            hasUnread && (
              <IconButton
                icon={CheckCheck}
                label={t('markAllRead')}
                onPress={() => markRead(items[0].id, true)}
              />
            )
          }
        />
      }
    >
      <QueryBoundary query={query}>
        <PagedList
          gap={spacing.xs}
          data={items}
          keyExtractor={notification => notification.id}
          renderItem={({ item }) => (
            <NotificationRow
              notification={item}
              onPress={() => openNotification(item)}
            />
          )}
          pagination={query}
          onRefresh={query.refetch}
          ListEmptyComponent={
            <EmptyState
              icon={Bell}
              tint="tintPractice"
              title={t('emptyTitle')}
              message={t(
                isRecruiter ? 'recruiterEmptyMessage' : 'emptyMessage',
              )}
              actionLabel={t(
                isRecruiter ? 'recruiterEmptyAction' : 'emptyAction',
              )}
              onAction={openOffers}
            />
          }
        />
      </QueryBoundary>
    </Screen>
  );
}
