import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto several lines instead of scrolling to the screen's edges. */
  wrap?: boolean;
}

export function ChipRow({
  children,
  wrap = false,
}: ChipRowProps): ReactElement {
  if (wrap) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  content: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
});
