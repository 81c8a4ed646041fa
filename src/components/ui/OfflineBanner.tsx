import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface OfflineBannerProps {
  title?: string;
  message?: string;
  icon?: IconComponent;
  /** Defaults to the retry label. */
  actionLabel?: string;
  onRetry?: () => void;
}

/** Carries its own margins, for `ScreenBannerContext`. */
export function OfflineBanner({
  title,
  message,
  icon = WifiOff,
  actionLabel,
  onRetry,
}: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={icon} color="onPrimaryAccent" />
      <View accessible style={styles.texts}>
        <Text variant="label" color="onPrimary">
          {title ?? t('offline.title')}
        </Text>
        {message ? (
          <Text variant="caption" color="onPrimarySecondary">
            {message}
          </Text>
        ) : null}
      </View>
      {onRetry && (
        <Pressable onPress={() => onRetry()} style={styles.action}>
          <Text variant="label" color="onPrimaryAccent">
            {actionLabel ?? t('actions.retry')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  banner: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
