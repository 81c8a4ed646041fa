import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { NARROW_NO_BREAK_SPACE } from '../../i18n/frenchSpacing';

/** A numbered blank, `(1) ___`, or an insertion point, `— [1] —`. */
const PASSAGE_MARKER = /\(\d\) _|— \[\d\] —/g;

function keepMarkersOnOneLine(text: string): string {
  return text.replace(PASSAGE_MARKER, marker =>
    marker.replace(/ /g, NARROW_NO_BREAK_SPACE),
  );
}

/** Draws each run of underscores as a solid line; Metropolis leaves gaps between them. */
export function renderBlanks(text: string): ReactNode[] {
  return keepMarkersOnOneLine(text)
    .split(/(_{3,})/)
    .map((span, index) =>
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
