import type { ReactElement, Ref } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { createStyles, MAX_FONT_SCALE, useTheme } from '../../theme';

export type CodeInputRef = OtpInputRef;

interface CodeInputProps {
  /** The accessible name. */
  label: string;
  onChange?: (code: string) => void;
  onFilled?: (code: string) => void;
  invalid?: boolean;
  disabled?: boolean;
  /** Exposes `clear`, `focus` and `setValue`. */
  ref?: Ref<CodeInputRef>;
}

export function CodeInput({
  label,
  onChange,
  onFilled,
  invalid = false,
  disabled,
  ref,
}: CodeInputProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <OtpInput
      ref={ref}
      numberOfDigits={6}
      type="numeric"
      disabled={disabled}
      focusColor={invalid ? colors.danger : colors.primary}
      onTextChange={onChange}
      onFilled={onFilled}
      textInputProps={{ 'aria-label': label }}
      textProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
      theme={{
        containerStyle: styles.row,
        pinCodeContainerStyle: invalid
          ? { ...styles.cell, ...styles.invalid }
          : styles.cell,
        focusedPinCodeContainerStyle: styles.focused,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const useStyles = createStyles(({ colors, fonts, radius, spacing }) => ({
  row: { gap: spacing.xs },
  cell: {
    flex: 1,
    width: 'auto',
    height: 64,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderWidth: 2 },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  digit: { fontFamily: fonts.bold, fontSize: 28, color: colors.textPrimary },
}));
