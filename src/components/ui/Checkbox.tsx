import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Field } from './Field';
import { Pressable } from './Pressable';
import { RadioMark } from './RadioMark';
import { Text } from './Text';

export interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
  disabled?: boolean;
}

export function Checkbox({
  label,
  checked,
  onChange,
  error,
  disabled,
}: CheckboxProps): ReactElement {
  return (
    <Field error={error}>
      <Pressable
        role="checkbox"
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={[styles.row, disabled && styles.disabled]}
      >
        <RadioMark square selected={checked} />
        <Text variant="bodySecondary" style={styles.label}>
          {label}
        </Text>
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1 },
  disabled: { opacity: 0.4 },
});
