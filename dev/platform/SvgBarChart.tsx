import { StyleSheet, Text, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { BarChartProps } from '../../src/platform';

const VALUE_LABEL_HEIGHT = 24;

/** Stands in for gifted-charts' `BarChart`, which does not render in a browser. */
export function SvgBarChart({
  bars,
  maxValue,
  width,
  height,
  barWidth,
  axisColor,
  labelStyle,
  valueLabelStyle,
}: BarChartProps) {
  return (
    <View style={[styles.chart, { width }]}>
      {bars.map((bar, index) => {
        const barHeight = (bar.value / maxValue) * height;
        return (
          <View key={index} style={styles.column}>
            <View
              style={[
                styles.plot,
                { height: height + VALUE_LABEL_HEIGHT, borderColor: axisColor },
              ]}
            >
              <Text style={valueLabelStyle}>{bar.valueLabel}</Text>
              <Svg width={barWidth} height={barHeight}>
                <Rect width="100%" height="100%" rx={6} fill={bar.color} />
              </Svg>
            </View>
            <Text numberOfLines={1} style={[styles.label, labelStyle]}>
              {bar.label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: 4 },
  plot: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    borderBottomWidth: 1,
  },
  label: { textAlign: 'center' },
});
