import { createStyles } from '../../theme';

export const MULTILINE_LINE_HEIGHT = 22;

/** The box shared by text inputs and picker fields. */
export const useInputStyles = createStyles(
  ({ colors, fonts, radius, sizes, spacing }) => ({
    box: {
      minHeight: sizes.field,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: spacing.md,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      backgroundColor: colors.surface,
    },
    subtle: { borderColor: colors.border },
    pill: { borderRadius: sizes.field / 2 },
    focused: {
      borderWidth: 2,
      paddingHorizontal: spacing.md - 1,
      borderColor: colors.primary,
    },
    invalid: {
      borderWidth: 2,
      paddingHorizontal: spacing.md - 1,
      borderColor: colors.danger,
    },
    disabled: { opacity: 0.5 },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
      fontFamily: fonts.medium,
      fontSize: 16,
      color: colors.textPrimary,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multiline: {
      maxHeight: 240,
      lineHeight: MULTILINE_LINE_HEIGHT,
      textAlignVertical: 'top',
    },
    value: { flex: 1, fontSize: 16 },
  }),
);
