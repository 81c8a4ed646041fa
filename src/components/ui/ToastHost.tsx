import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useId, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, durations, spacing } from '../../theme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { hideToast, registerToastHost, useToastStore } from './toast';

const TONE_ICONS = { success: CircleCheck, danger: CircleAlert, info: Info };
const SHORT_TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 7000;
const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: durations.tab,
};

/** Draws the toast at the top of the window, clear of the keyboard and the docked buttons. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const hostId = useId();
  const toast = useToastStore(state =>
    state.hostIds[state.hostIds.length - 1] === hostId ? state.toast : null,
  );

  useEffect(() => registerToastHost(hostId), [hostId]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      hideToast,
      toast.onAction || toast.tone === 'danger'
        ? LONG_TIMEOUT_MS
        : SHORT_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, tone = 'success', actionLabel, onAction } = toast;
  return (
    <Animated.View
      style={[
        styles.toast,
        !onAction && styles.passive,
        FADE_IN,
        { top: Math.max(top, spacing.xs) + 60 },
      ]}
    >
      <Icon icon={TONE_ICONS[tone]} color="onPrimaryAccent" />
      <Text
        role="alert"
        variant="label"
        color="onPrimary"
        style={styles.message}
      >
        {message}
      </Text>
      {onAction && (
        <Pressable
          style={styles.action}
          onPress={() => {
            hideToast();
            onAction();
          }}
        >
          <Text variant="label" weight="bold" color="onPrimaryAccent">
            {actionLabel}
          </Text>
        </Pressable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, sizes }) => ({
  toast: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
}));
