import type { TextStyle } from 'react-native';

export interface Bar {
  value: number;
  /** The text under the bar. */
  label: string;
  /** The text above the bar. */
  valueLabel: string;
  color: string;
}

/** Vertical bars spread evenly over `width`. The caller provides the accessible description. */
export interface BarChartProps {
  bars: Bar[];
  maxValue: number;
  width: number;
  /** The height of a bar at `maxValue`; the labels add to it. */
  height: number;
  barWidth: number;
  axisColor: string;
  labelStyle: TextStyle;
  valueLabelStyle: TextStyle;
}
