import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

const BAR_HEIGHTS = [
  8, 16, 24, 14, 12, 8, 20, 26, 26, 12, 8, 14, 22, 14, 20, 8, 16, 24, 10, 18,
  10, 26, 14, 22, 8, 26, 24, 12, 20, 14, 8, 22, 12, 8,
];

/** A fixed drawing, filled up to `fraction`. */
export function Waveform({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.waveform}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height, backgroundColor: colors.textPrimary },
            index >= fraction * BAR_HEIGHTS.length && styles.remaining,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  bar: { width: 3, borderRadius: 2 },
  remaining: { opacity: 0.25 },
});
