import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { applyFrenchSpacing } from '../../i18n';
import type { Schemas } from '../../services/apiTypes';
import { spacing } from '../../theme';
import { Badge, Card, IconButton, Row, Text, type IconComponent } from '../ui';
import { AuthorLine } from './AuthorLine';
import { VoteButton } from './VoteButton';

interface PostCardProps {
  post: Schemas['Post'];
  isAccepted: boolean;
  menuIcon: IconComponent;
  onOpenMenu: (post: Schemas['Post']) => void;
}

export const PostCard = memo(function PostCardView({
  post,
  isAccepted,
  menuIcon,
  onOpenMenu,
}: PostCardProps): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  return (
    <Card gap={spacing.xs}>
      {isAccepted && (
        <Badge tone="success" icon={CircleCheck} label={t('post.accepted')} />
      )}
      {post.state !== 'visible' && (
        <Badge
          tone={post.state === 'hidden' ? 'accent' : 'danger'}
          icon={EyeOff}
          label={t(`post.${post.state}`)}
        />
      )}
      <Row gap={spacing.xxs}>
        <AuthorLine
          authorName={post.authorName}
          createdAt={post.createdAt}
          editedAt={post.editedAt}
        />
        <VoteButton target={post} />
        <IconButton
          icon={menuIcon}
          variant="plain"
          color="textSecondary"
          label={t('post.actions', {
            name: post.authorName ?? t('common:deletedUser'),
          })}
          onPress={() => onOpenMenu(post)}
          style={styles.menu}
        />
      </Row>
      <Text selectable>{applyFrenchSpacing(post.body)}</Text>
    </Card>
  );
});

/** A reply that is still in the write queue. */
export function PendingPostCard({ body }: { body: string }): ReactElement {
  const { t } = useTranslation('forum');
  return (
    <Card gap={spacing.xs}>
      <Badge icon={Clock} label={t('post.pending')} />
      <Text color="textSecondary">{applyFrenchSpacing(body)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ menu: { marginRight: -spacing.xs } });
