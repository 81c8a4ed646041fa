import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AppNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { Avatar, Badge, Card, Row, Stack, Text } from '../ui';

function InboxRowView({
  entry,
}: {
  entry: Schemas['InboxEntry'];
}): ReactElement {
  const { t } = useTranslation(['housing', 'common']);
  const { formatRelativeTime, formatNumber } = useFormat();
  const navigation = useNavigation<AppNavigation>();
  const { conversation, lastMessage, unreadCount } = entry;
  const { listing, participantId } = conversation;
  const name = conversation.participantName ?? t('common:deletedUser');
  const text = lastMessage.isRemoved
    ? t('conversation.removed')
    : lastMessage.body.replace(/\s+/g, ' ');
  const preview =
    lastMessage.fromId === participantId
      ? text
      : t('inbox.ownPreview', { text });
  const time = formatRelativeTime(lastMessage.createdAt);
  const isUnread = unreadCount > 0;

  return (
    <Card
      aria-label={[
        name,
        isUnread && t('inbox.unreadCount', { count: unreadCount }),
        listing.title,
        preview,
        time,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate('Conversation', {
          listingId: listing.id,
          participantId,
        })
      }
    >
      <Row gap={spacing.sm}>
        <Avatar name={name} size={44} />
        <Stack flex={1} gap={2}>
          <Row>
            <Text
              variant="bodyStrong"
              numberOfLines={1}
              style={styles.flexible}
            >
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
          </Row>
          <Text variant="caption" color="accentText" numberOfLines={1}>
            {listing.title}
          </Text>
          <Row>
            <Text
              variant="caption"
              weight={isUnread ? 'bold' : undefined}
              color={isUnread ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              style={styles.flexible}
            >
              {preview}
            </Text>
            {isUnread && (
              <Badge tone="highlight" label={formatNumber(unreadCount)} />
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

export const InboxRow = memo(InboxRowView);

const styles = StyleSheet.create({ flexible: { flex: 1 } });
