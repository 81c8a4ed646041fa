import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyles, useTheme, type ColorName } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'tonal' | 'primary' | 'plain';
  color?: ColorName;
  fill?: ColorName;
  size?: number;
  /** Shows the unread dot; `label` must say it too. */
  hasDot?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = variant === 'primary' ? 'onPrimary' : 'textPrimary',
  fill,
  size = 44,
  hasDot = false,
  loading = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Pressable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} fill={fill} />
      )}
      {hasDot && <View style={styles.dot} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tonal: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.primary },
  plain: {},
  disabled: { opacity: 0.35 },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 11,
    height: 11,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.unreadDot,
  },
}));
