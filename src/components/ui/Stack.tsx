import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';

export interface StackProps extends ViewProps {
  gap?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

/** A column with a gap between its children. */
export function Stack({
  gap = spacing.sm,
  flex,
  align,
  justify,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]}
    />
  );
}
