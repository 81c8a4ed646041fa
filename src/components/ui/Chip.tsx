import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  dashed?: boolean;
  disabled?: boolean;
  /** Defaults to `checkbox` for a selectable chip without `trailingIcon`, else `button`. */
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  trailingIcon,
  dashed = false,
  disabled = false,
  role = selected === undefined || trailingIcon ? 'button' : 'checkbox',
  'aria-label': accessibleName = label,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'textPrimary';
  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        dashed && styles.dashed,
        selected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: 56,
    maxWidth: 320,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  dashed: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
