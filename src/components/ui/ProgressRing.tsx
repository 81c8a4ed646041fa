import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';
import { toPercentage } from './ProgressBar';

interface ProgressRingProps {
  /** From 0 to 1. */
  value: number;
  /** The accessible name. */
  label: string;
  size?: number;
  strokeWidth?: number;
  color?: ColorName;
  trackColor?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  value,
  label,
  size = 108,
  strokeWidth = 5,
  color = 'primary',
  trackColor = 'border',
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const percentage = toPercentage(value);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {percentage > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[
                (circumference * percentage) / 100,
                circumference,
              ]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
