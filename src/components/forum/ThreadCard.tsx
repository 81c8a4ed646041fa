import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { applyFrenchSpacing } from '../../i18n';
import type { Schemas } from '../../services/apiTypes';
import { spacing, type ColorName } from '../../theme';
import { useFormat } from '../../utils/format';
import { Badge, Card, Icon, Row, Text } from '../ui';
import { AuthorAvatar } from './AuthorLine';

interface ThreadCardProps {
  thread: Schemas['ThreadSummary'];
  tint: ColorName;
  onOpen: (threadId: string) => void;
}

export const ThreadCard = memo(function ThreadCardView({
  thread,
  tint,
  onOpen,
}: ThreadCardProps): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const { formatNumber, formatRelativeTime } = useFormat();
  const authorName = thread.authorName ?? t('common:deletedUser');
  const time = formatRelativeTime(thread.createdAt);
  const accessibleName = [
    thread.title,
    thread.subjectName,
    authorName,
    time,
    t('votes', { count: thread.upvotes }),
    t('replies', { count: thread.replyCount }),
    thread.acceptedPostId && t('solved'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      aria-label={accessibleName}
      gap={10}
      onPress={() => onOpen(thread.id)}
    >
      <Row>
        <Row flex={1} gap={6}>
          <Badge label={thread.subjectName} color={tint} />
          {thread.acceptedPostId && (
            <Badge
              tone="success"
              icon={CircleCheck}
              label={t('solved')}
              style={styles.fixed}
            />
          )}
        </Row>
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      </Row>
      <Text variant="button" numberOfLines={3}>
        {applyFrenchSpacing(thread.title)}
      </Text>
      <Row gap={spacing.sm}>
        <Row flex={1}>
          <AuthorAvatar name={thread.authorName} size={28} />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.name}
          >
            {authorName}
          </Text>
        </Row>
        <Row gap={spacing.xxs}>
          <Icon
            icon={ArrowBigUp}
            size={18}
            fill={thread.hasVoted ? 'accent' : undefined}
          />
          <Text variant="label">{formatNumber(thread.upvotes)}</Text>
        </Row>
        <Row gap={spacing.xxs}>
          <Icon icon={MessageCircle} size={16} />
          <Text variant="label">{formatNumber(thread.replyCount)}</Text>
        </Row>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  fixed: { flexShrink: 0 },
  name: { flex: 1 },
});
