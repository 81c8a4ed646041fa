import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

interface ChartFrameProps {
  /** The chart's data in words. */
  label: string;
  height: number;
  children: (width: number) => ReactElement;
}

/** Gives a chart its measured width and its accessible description. */
export function ChartFrame({
  label,
  height,
  children,
}: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ minHeight: height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
