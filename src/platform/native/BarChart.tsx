import { Text } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';

import type { BarChartProps } from '../barChart';

const BAR_RADIUS = 6;
const VALUE_LABEL_HEIGHT = 24;

export function BarChart({
  bars,
  maxValue,
  width,
  height,
  barWidth,
  axisColor,
  labelStyle,
  valueLabelStyle,
}: BarChartProps) {
  const columnWidth = width / Math.max(bars.length, 1);
  const spacing = columnWidth - barWidth;

  return (
    <GiftedBarChart
      data={bars.map(bar => ({
        value: bar.value,
        label: bar.label,
        frontColor: bar.color,
        topLabelComponent: () => (
          <Text numberOfLines={1} style={valueLabelStyle}>
            {bar.valueLabel}
          </Text>
        ),
      }))}
      maxValue={maxValue}
      width={width}
      height={height}
      barWidth={barWidth}
      barBorderRadius={BAR_RADIUS}
      spacing={spacing}
      initialSpacing={spacing / 2}
      endSpacing={0}
      topLabelContainerStyle={{
        width: columnWidth,
        height: VALUE_LABEL_HEIGHT,
        top: -VALUE_LABEL_HEIGHT,
        left: -spacing / 2,
      }}
      yAxisExtraHeight={VALUE_LABEL_HEIGHT}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      xAxisColor={axisColor}
      xAxisLabelTextStyle={labelStyle}
      hideRules
      hideYAxisText
      disablePress
      disableScroll
    />
  );
}
