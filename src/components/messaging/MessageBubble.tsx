import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message } from '../../hooks/queries/useMessages';
import { createStyles, spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { Icon, IconButton, Row, Stack, Text } from '../ui';

const DELIVERY_ICONS = { pending: Clock, sent: Check, read: CheckCheck };

function getDelivery(message: Message): keyof typeof DELIVERY_ICONS {
  if (message.isPending) {
    return 'pending';
  }
  return message.readAt ? 'read' : 'sent';
}

interface MessageBubbleProps {
  message: Message;
  isOwn: boolean;
  isFirstOfDay: boolean;
  onReport(messageId: string): void;
}

function MessageBubbleView({
  message,
  isOwn,
  isFirstOfDay,
  onReport,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('housing');
  const { formatDate } = useFormat();
  const styles = useStyles();
  const delivery = getDelivery(message);
  const primaryColor = isOwn ? 'onPrimary' : 'textPrimary';
  const secondaryColor = isOwn ? 'onPrimarySecondary' : 'textSecondary';
  const time = formatDate(message.createdAt, 'time');

  return (
    <Stack gap={spacing.xs}>
      {isFirstOfDay && (
        <Text
          variant="overline"
          color="textSecondary"
          align="center"
          style={styles.day}
        >
          {formatDate(message.createdAt, 'long')}
        </Text>
      )}
      <Row gap={0} align="flex-end" justify={isOwn ? 'flex-end' : 'flex-start'}>
        <View
          accessible
          style={[styles.bubble, isOwn ? styles.own : styles.received]}
        >
          <Text
            selectable
            color={message.isRemoved ? secondaryColor : primaryColor}
          >
            {message.isRemoved ? t('conversation.removed') : message.body}
          </Text>
          <Row gap={spacing.xxs} justify="flex-end">
            <Text variant="micro" color={secondaryColor}>
              {isOwn
                ? `${time} · ${t(`conversation.delivery.${delivery}`)}`
                : time}
            </Text>
            {isOwn && (
              <Icon
                icon={DELIVERY_ICONS[delivery]}
                size={13}
                color={secondaryColor}
              />
            )}
          </Row>
        </View>
        {!isOwn && !message.isRemoved && (
          <IconButton
            variant="plain"
            color="borderStrong"
            icon={Flag}
            label={t('conversation.report')}
            onPress={() => onReport(message.id)}
          />
        )}
      </Row>
    </Stack>
  );
}

export const MessageBubble = memo(MessageBubbleView);

const useStyles = createStyles(({ colors, radius }) => ({
  day: { paddingVertical: spacing.xs },
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  own: {
    borderBottomRightRadius: spacing.xxs,
    backgroundColor: colors.primary,
  },
  received: {
    borderBottomLeftRadius: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
