import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({
  gap = spacing.xs,
  align = 'center',
  wrap = false,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Stack
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
