import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isPost,
  toggleVote,
  type Contribution,
} from '../../services/forum/writes';
import { createStyles } from '../../theme';
import { useFormat } from '../../utils/format';
import { showErrorToast } from '../moderation/showErrorToast';
import { Icon, Pressable, Text } from '../ui';

export function VoteButton({
  target,
}: {
  target: Contribution;
}): ReactElement | null {
  const { t } = useTranslation(['forum', 'common']);
  const styles = useStyles();
  const { formatNumber } = useFormat();
  if (target.state !== 'visible') {
    return null;
  }
  const color = target.hasVoted ? 'onAccent' : 'textPrimary';
  const votes = t('votes', { count: target.upvotes });
  const name = target.authorName ?? t('common:deletedUser');
  return (
    <Pressable
      role="checkbox"
      aria-checked={target.hasVoted}
      aria-label={
        isPost(target)
          ? t('vote.post', { name, votes })
          : t('vote.thread', { votes })
      }
      onPress={() => toggleVote(target).catch(showErrorToast)}
      style={[
        styles.button,
        !isPost(target) && styles.raised,
        target.hasVoted && styles.voted,
      ]}
    >
      <Icon
        icon={ArrowBigUp}
        color={color}
        fill={target.hasVoted ? color : undefined}
      />
      <Text variant="label" color={color}>
        {formatNumber(target.upvotes)}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceMuted,
  },
  raised: { borderColor: colors.border, backgroundColor: colors.surface },
  voted: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
