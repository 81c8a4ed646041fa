import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, useTheme } from '../../theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { MULTILINE_LINE_HEIGHT, useInputStyles } from './inputStyles';

export interface TextFieldProps
  extends
    Omit<TextInputProps, 'style' | 'children' | 'maxLength'>,
    Omit<FieldProps, 'children' | 'counter'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  icon?: IconComponent;
  right?: ReactNode;
  /** Shows a counter of code points. Longer text is flagged, never truncated. */
  maxLength?: number;
  /** The initial height of a multiline field, in lines. */
  minLineCount?: number;
  variant?: 'default' | 'subtle' | 'pill';
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  optional,
  hint,
  error,
  icon,
  right,
  maxLength,
  minLineCount = 4,
  variant = 'default',
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark, spacing } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    maxLength === undefined
      ? undefined
      : { count: Array.from(inputProps.value ?? '').length, max: maxLength };
  const multilineHeight = minLineCount * MULTILINE_LINE_HEIGHT + 2 * spacing.sm;

  return (
    <Field
      label={hideLabel ? undefined : label}
      optional={optional}
      hint={hint}
      error={error}
      counter={counter}
      style={style}
    >
      <View
        style={[
          styles.box,
          variant !== 'default' && styles[variant],
          isFocused && styles.focused,
          error ? styles.invalid : null,
          inputProps.editable === false && styles.disabled,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && [
              styles.multiline,
              { minHeight: multilineHeight },
            ],
          ]}
        />
        {right}
      </View>
    </Field>
  );
}
