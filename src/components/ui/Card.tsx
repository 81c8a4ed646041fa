import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyles, useTheme, type ColorName } from '../../theme';
import { Pressable } from './Pressable';

export interface CardProps extends ViewProps {
  onPress?: () => void;
  disabled?: boolean;
  selected?: boolean;
  /** Any colour but `surface` makes a flat, borderless panel. */
  color?: ColorName;
  padding?: number;
  gap?: number;
}

export function Card({
  onPress,
  disabled,
  selected = false,
  color = 'surface',
  padding = 16,
  gap,
  style,
  ...props
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const cardStyle = StyleSheet.flatten([
    styles.card,
    color === 'surface' && styles.raised,
    selected && styles.selected,
    disabled && styles.disabled,
    // The selected border is 1 wider; the content must not move.
    {
      backgroundColor: colors[color],
      gap,
      padding: Math.max(selected ? padding - 1 : padding, 0),
    },
    style,
  ]);
  return onPress ? (
    <Pressable
      {...props}
      disabled={disabled}
      onPress={() => onPress()}
      style={cardStyle}
    />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = createStyles(({ colors, radius, shadows }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  raised: { borderColor: colors.border, ...shadows.card },
  selected: { borderWidth: 2, borderColor: colors.primary },
  disabled: { opacity: 0.5 },
}));
