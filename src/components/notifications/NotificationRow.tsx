import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notification } from '../../hooks/queries/useNotifications';
import { createStyles, spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { Card, IconTile, Row, Stack, Text } from '../ui';
import { getHeadline, KIND_TILES } from './describeNotification';

interface NotificationRowProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatRelativeTime } = useFormat();
  const styles = useStyles();
  const { title, isRead } = notification;
  const headline = getHeadline(notification, t);
  const reason =
    notification.reason && t('reason', { reason: notification.reason });
  const time = formatRelativeTime(notification.createdAt);

  return (
    <Card
      aria-label={[!isRead && t('unread'), headline, title, reason, time]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <Row gap={spacing.sm} align="flex-start">
        <IconTile {...KIND_TILES[notification.kind]} />
        <Stack flex={1} gap={2}>
          <Text variant="bodyStrong" weight={isRead ? 'medium' : 'bold'}>
            {headline}
          </Text>
          {title !== '' && (
            <Text
              variant="caption"
              color={isRead ? 'textSecondary' : 'textPrimary'}
              numberOfLines={2}
            >
              {title}
            </Text>
          )}
          {reason !== '' && (
            <Text variant="caption" color="textSecondary">
              {reason}
            </Text>
          )}
          <Text variant="micro" color="textSecondary" style={styles.time}>
            {time}
          </Text>
        </Stack>
        {!isRead && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  time: { marginTop: 2 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: radius.full,
    backgroundColor: colors.warning,
  },
}));
