import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, useTheme, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** Clamps `ratio` to 0..1 (NaN gives 0) and returns it as a whole percentage. */
export function toPercentage(ratio: number): number {
  return Math.round(Math.min(Math.max(ratio || 0, 0), 1) * 100);
}

export function ProgressBar({
  value,
  label,
  color = 'primary',
  trackColor = 'border',
  height = 8,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = toPercentage(value);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[
        styles.rounded,
        { height, backgroundColor: colors[trackColor] },
        style,
      ]}
    >
      <View
        style={[
          styles.rounded,
          { height, width: `${percentage}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.full, overflow: 'hidden' },
});
