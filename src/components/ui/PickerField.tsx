import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { useInputStyles } from './inputStyles';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface PickerFieldProps extends Omit<
  FieldProps,
  'children' | 'counter'
> {
  label: string;
  placeholder?: string;
  icon?: IconComponent;
  disabled?: boolean;
}

/** The closed state of a field whose value is chosen in a sheet. */
export function PickerField({
  valueLabel,
  onPress,
  placeholder,
  icon,
  disabled,
  ...fieldProps
}: PickerFieldProps & {
  valueLabel?: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const text = valueLabel ?? placeholder ?? t('form.select');
  return (
    <Field {...fieldProps}>
      <Pressable
        aria-label={`${fieldProps.label}, ${text}`}
        disabled={disabled}
        onPress={onPress}
        style={[
          styles.box,
          fieldProps.error ? styles.invalid : null,
          disabled && styles.disabled,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Text
          variant="bodySecondary"
          color={valueLabel ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {text}
        </Text>
        <Icon icon={ChevronDown} size={18} color="textSecondary" />
      </Pressable>
    </Field>
  );
}
