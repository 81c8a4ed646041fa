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
import { Text } from './Text';

export type ButtonVariant =
  'primary' | 'outline' | 'tonal' | 'destructive' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  small?: boolean;
  pill?: boolean;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Shown under the button while it is disabled. */
  disabledReason?: string;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  [background: ColorName, content: ColorName]
> = {
  primary: ['primary', 'onPrimary'],
  outline: ['surface', 'textPrimary'],
  tonal: ['surfaceMuted', 'textPrimary'],
  destructive: ['dangerSubtle', 'danger'],
  text: ['transparent', 'textPrimary'],
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  small = false,
  pill = false,
  icon,
  loading = false,
  disabled = false,
  disabledReason,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [background, content] = VARIANT_COLORS[variant];
  const isCompact = small || variant === 'text';

  return (
    <View style={style}>
      <Pressable
        aria-label={accessibleName}
        aria-busy={loading}
        disabled={disabled || loading}
        onPress={() => onPress()}
        style={[
          styles.button,
          isCompact && styles.compact,
          pill && styles.pill,
          variant === 'outline' && styles.outline,
          disabled && styles.disabled,
          { backgroundColor: colors[background] },
        ]}
      >
        {loading && (
          <ActivityIndicator aria-hidden size="small" color={colors[content]} />
        )}
        {!loading && icon && (
          <Icon icon={icon} color={content} size={isCompact ? 18 : 20} />
        )}
        <Text
          variant={isCompact ? 'label' : 'button'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Pressable>
      {disabled && disabledReason ? (
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.reason}
        >
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.small },
  pill: { borderRadius: radius.full },
  outline: { borderWidth: 1, borderColor: colors.textPrimary },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
  reason: { marginTop: spacing.xs },
}));
