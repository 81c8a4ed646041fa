import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyFrenchSpacing } from '../../i18n';
import type { Schemas } from '../../services/apiTypes';
import { createStyles, spacing, type ColorName } from '../../theme';
import { useFormat } from '../../utils/format';
import { PhotoStrip } from '../media/PhotoStrip';
import {
  Badge,
  Button,
  Card,
  Icon,
  IconTile,
  Pressable,
  Row,
  Stack,
  Text,
  type IconComponent,
} from '../ui';
import { formatByline } from './formatByline';
import { QueueActions } from './QueueActions';
import { QueueCauseBadge } from './QueueCauseBadge';
import { QueueEvidence } from './QueueEvidence';

const COLLAPSED_LINE_COUNT = 4;

const TILES: Partial<
  Record<
    Schemas['ModerationTargetType'],
    { icon: IconComponent; color: ColorName }
  >
> = {
  offer: { icon: Briefcase, color: 'tintPractice' },
  housing: { icon: Building, color: 'tintJobs' },
  recruiterRequest: { icon: UserCheck, color: 'tintCv' },
};

interface QueueCardProps {
  item: Schemas['ModerationQueueItem'];
  onRefuse: () => void;
  onSuspend: () => void;
}

/** Pressing the title shows the whole text, the photos and the action on the author. */
export function QueueCard({
  item,
  onRefuse,
  onSuspend,
}: QueueCardProps): ReactElement {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const { formatRelativeTime } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const isPending = item.cause === 'pending';
  const showsContent = isExpanded || !isPending;
  const byline = formatByline(item.targetType, item.author?.name);
  const tile = TILES[item.targetType];

  return (
    <Card gap={10}>
      <Row wrap justify="space-between">
        <QueueCauseBadge item={item} />
        <Text variant="caption" color="textSecondary">
          {formatRelativeTime(item.queuedAt)}
        </Text>
      </Row>
      <Pressable
        aria-expanded={isExpanded}
        accessibilityHint={t(
          isExpanded ? 'queue.hideDetails' : 'queue.showDetails',
        )}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.heading}
      >
        {tile && <IconTile {...tile} />}
        <Stack flex={1} gap={2}>
          <Text
            variant={tile ? 'bodyStrong' : 'button'}
            numberOfLines={isExpanded ? undefined : 2}
          >
            {item.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {[showsContent && byline, applyFrenchSpacing(item.context)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stack>
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          color="textSecondary"
        />
      </Pressable>
      {showsContent && item.body !== '' && (
        <View style={styles.quote}>
          <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
            {t('queue.quote', { text: item.body })}
          </Text>
        </View>
      )}
      {showsContent && <PhotoStrip urls={item.imageUrls} />}
      <QueueEvidence item={item} />
      {item.isAuthorSuspended && (
        <Badge icon={UserX} label={t('queue.authorSuspended')} />
      )}
      {isExpanded && item.author && !item.isAuthorSuspended && (
        <Button
          variant="text"
          icon={UserX}
          label={t('suspension.action', { name: item.author.name })}
          onPress={onSuspend}
        />
      )}
      <QueueActions item={item} onRefuse={onRefuse} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  quote: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceMuted,
  },
}));
