import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform';
import {
  getAccuracy,
  type DayAccuracy,
} from '../../services/practice/accuracy';
import { useTheme } from '../../theme';
import { useFormat } from '../../utils/format';
import { Row, Text } from '../ui';
import { ChartFrame } from './ChartFrame';

const PLOT_HEIGHT = 104;
const AXIS_WIDTH = 48;
const EDGE_SPACING = 10;
const AXIS_STEP = 20;

export function AccuracyLine({
  points,
}: {
  points: DayAccuracy[];
}): ReactElement {
  const { LineChart } = usePlatform();
  const { colors, typography } = useTheme();
  const { formatDate, formatPercent } = useFormat();
  const percents = points.map(point => getAccuracy(point) * 100);
  const axisMinimum = Math.min(
    Math.floor(Math.min(...percents) / AXIS_STEP) * AXIS_STEP,
    100 - 2 * AXIS_STEP,
  );
  const dates = points.map(({ date }) => formatDate(date, 'dayMonthShort'));
  const lastIndex = points.length - 1;
  return (
    <ChartFrame
      height={PLOT_HEIGHT}
      label={dates
        .map(
          (date, index) => `${date}: ${formatPercent(percents[index] / 100)}`,
        )
        .join(', ')}
    >
      {width => {
        const plotWidth = width - AXIS_WIDTH - 2 * EDGE_SPACING;
        return (
          <View style={styles.chart}>
            <LineChart
              areaChart
              disableScroll
              data={percents.map((percent, index) => ({
                value: percent - axisMinimum,
                hideDataPoint: index < lastIndex,
              }))}
              width={width - AXIS_WIDTH}
              height={PLOT_HEIGHT}
              maxValue={100 - axisMinimum}
              noOfSections={2}
              initialSpacing={
                lastIndex === 0 ? EDGE_SPACING + plotWidth / 2 : EDGE_SPACING
              }
              spacing={lastIndex === 0 ? EDGE_SPACING : plotWidth / lastIndex}
              endSpacing={0}
              thickness={2.5}
              color={colors.primary}
              dataPointsColor={colors.primary}
              dataPointsRadius={5}
              startFillColor={colors.accent}
              endFillColor={colors.accent}
              startOpacity={0.45}
              endOpacity={0}
              rulesType="solid"
              rulesColor={colors.border}
              xAxisColor={colors.border}
              xAxisLabelsHeight={0}
              yAxisThickness={0}
              yAxisLabelWidth={AXIS_WIDTH}
              yAxisLabelTexts={[axisMinimum, (axisMinimum + 100) / 2, 100].map(
                percent => formatPercent(percent / 100),
              )}
              yAxisTextStyle={{
                ...typography.micro,
                color: colors.textSecondary,
              }}
            />
            <Row
              justify={lastIndex === 0 ? 'center' : 'space-between'}
              style={styles.dates}
            >
              {[...new Set([dates[0], dates[lastIndex]])].map(date => (
                <Text key={date} variant="micro" color="textSecondary">
                  {date}
                </Text>
              ))}
            </Row>
          </View>
        );
      }}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: 'hidden', paddingTop: 4 },
  dates: { marginLeft: AXIS_WIDTH },
});
