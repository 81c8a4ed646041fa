import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

/** Draws each run of underscores as a solid line; Metropolis leaves gaps between them. */
export function renderBlanks(text: string): ReactNode[] {
  return text.split(/(_{3,})/).map((span, index) =>
    index % 2 === 0 ? (
      span
    ) : (
      <Text key={index} style={styles.blank}>
        {span}
      </Text>
    ),
  );
}

const styles = StyleSheet.create({ blank: { letterSpacing: -2 } });
