import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStyles, durations } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: IconComponent;
  /** Draws the toggle alone; `label` remains its accessible name. */
  hideLabel?: boolean;
  disabled?: boolean;
}

/** A labelled row that toggles when pressed anywhere. */
export function Switch({
  label,
  value,
  onChange,
  description,
  icon,
  hideLabel = false,
  disabled,
}: SwitchProps): ReactElement {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : durations.tab;
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      {icon && <Icon icon={icon} />}
      {!hideLabel && (
        <View style={styles.texts}>
          <Text variant="bodyStrong">{label}</Text>
          {description ? (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </View>
      )}
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            value && styles.activeThumb,
            THUMB_TRANSITION,
            { transitionDuration },
          ]}
        />
      </View>
    </Pressable>
  );
}

const THUMB_TRANSITION = {
  transitionProperty: 'transform',
  transitionTimingFunction: 'ease-out',
} as const;

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.xs },
  disabled: { opacity: 0.4 },
  track: {
    width: 48,
    height: 28,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    backgroundColor: colors.paper,
    transform: [{ translateX: 0 }],
  },
  activeThumb: {
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: 20 }],
  },
}));
