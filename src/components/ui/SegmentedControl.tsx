import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Icon } from './Icon';
import type { Option } from './option';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessible name of the group. */
  label?: string;
  /** `underline` suits tabs inside a card. */
  variant?: 'filled' | 'underline';
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  label,
  variant = 'filled',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isFilled = variant === 'filled';
  const selectedColor = isFilled ? 'onPrimary' : 'textPrimary';
  const selectedStyle = isFilled
    ? styles.filledSegment
    : styles.underlinedSegment;
  return (
    <View role="tablist" aria-label={label} style={styles[variant]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textSecondary';
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length > 2 && styles.contentSized,
              isSelected && selectedStyle,
            ]}
          >
            {option.icon && <Icon icon={option.icon} size={18} color={color} />}
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  filled: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  underline: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 6,
  },
  contentSized: { flexBasis: 'auto' },
  filledSegment: {
    borderRadius: radius.small,
    backgroundColor: colors.primary,
  },
  underlinedSegment: {
    marginBottom: -1,
    paddingTop: 1,
    borderBottomWidth: 2,
    borderColor: colors.primary,
  },
  label: { flexShrink: 1 },
}));
