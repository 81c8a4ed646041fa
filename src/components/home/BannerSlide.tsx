import Headphones from 'lucide-react-native/icons/headphones';
import Play from 'lucide-react-native/icons/play';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, useTheme, type ColorName } from '../../theme';
import {
  Card,
  Icon,
  Illustration,
  ProgressRing,
  Row,
  Stack,
  Text,
  type IconComponent,
} from '../ui';

export interface Slide {
  key: string;
  /** The slide has the primary colour without one. */
  tint?: ColorName;
  title: string;
  subtitle: string;
  actionLabel: string;
  actionIcon?: IconComponent;
  artwork: IconComponent | 'listening';
  /** From 0 to 1. */
  progress?: number;
  onPress(): void;
}

const RING_SIZE = 108;
const DISC_SIZE = 88;
const LARGE_TITLE_MIN_WIDTH = 330;

export function BannerSlide({ slide, width }: { slide: Slide; width: number }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { tint, title, subtitle, actionLabel, actionIcon, artwork, progress } =
    slide;
  const { fontScale } = useWindowDimensions();
  const isTitleCompact =
    title.length > 16 || width / fontScale < LARGE_TITLE_MIN_WIDTH;
  const emphasis = tint ? 'primary' : 'onPrimaryAccent';
  const onEmphasis = tint ? 'onPrimary' : 'primary';
  const discColor = tint || isDark ? 'illustrationPanel' : 'accent';

  return (
    <Card
      aria-label={`${title}, ${subtitle}, ${actionLabel}`}
      color={tint ?? 'primary'}
      padding={13}
      onPress={slide.onPress}
      style={[styles.card, { width }]}
    >
      <Stack flex={1} gap={12} justify="space-between" style={styles.texts}>
        <Stack gap={0}>
          <Text
            variant={isTitleCompact ? 'headline' : 'subtitle'}
            color={tint ? 'textPrimary' : 'onPrimary'}
            numberOfLines={2}
          >
            {title}
          </Text>
          <Text
            variant="caption"
            color={tint ? 'textPrimary' : 'onPrimarySecondary'}
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        </Stack>
        <Row
          gap={6}
          style={[styles.action, { backgroundColor: colors[emphasis] }]}
        >
          <Icon
            icon={actionIcon ?? Play}
            size={14}
            color={onEmphasis}
            fill={actionIcon ? undefined : onEmphasis}
          />
          <Text variant="label" weight="bold" color={onEmphasis}>
            {actionLabel}
          </Text>
        </Row>
      </Stack>
      <View aria-hidden>
        <ProgressRing
          label={subtitle}
          value={progress ?? 0}
          size={RING_SIZE}
          strokeWidth={5}
          color={emphasis}
          trackColor={tint ? 'surface' : 'primaryMuted'}
        >
          <View style={[styles.disc, { backgroundColor: colors[discColor] }]}>
            {artwork === 'listening' && !isDark ? (
              <Illustration name="listening" panel={false} width={DISC_SIZE} />
            ) : (
              <Icon
                icon={artwork === 'listening' ? Headphones : artwork}
                size={44}
                strokeWidth={1.6}
                color="onAccent"
              />
            )}
          </View>
        </ProgressRing>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  card: {
    minHeight: 136,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    borderRadius: radius.banner,
  },
  texts: { alignSelf: 'stretch', paddingLeft: 6, paddingVertical: 6 },
  action: {
    alignSelf: 'flex-start',
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.full,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
}));
