import { createStyles } from '../../theme';

export const useMarkdownStyles = createStyles(
  ({ colors, fonts, radius, spacing }) => ({
    blocks: { gap: spacing.md },
    heading: { marginTop: spacing.xs, marginBottom: -spacing.xs },
    strong: { fontFamily: fonts.bold },
    // Metropolis ships without italics.
    emphasis: { fontFamily: fonts.semiBold },
    struck: { textDecorationLine: 'line-through' },
    link: { color: colors.info, textDecorationLine: 'underline' },
    inlineCode: { backgroundColor: colors.surfaceMuted },
    callout: {
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.accentSubtle,
    },
    list: { gap: spacing.xxs },
    listItem: { flexDirection: 'row', gap: spacing.xs },
    listContent: { flex: 1, gap: spacing.xxs },
    fence: {
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceMuted,
    },
    // The system font has the Greek letters, operators, superscripts and subscripts that Metropolis lacks.
    formula: {
      fontFamily: 'System',
      fontSize: 17,
      lineHeight: 24,
      fontWeight: '500',
      textAlign: 'center',
    },
    table: {
      overflow: 'hidden',
      borderRadius: radius.small,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    headerRow: { flexDirection: 'row', backgroundColor: colors.surfaceMuted },
    bodyRow: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    cell: { flexBasis: 0, paddingHorizontal: spacing.xs, paddingVertical: 10 },
  }),
);
