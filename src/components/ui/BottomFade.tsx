import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';

interface BottomFadeProps {
  height: number;
  color?: ColorName;
  /** The fraction of `height`, from the top, at which `color` is opaque. */
  opaqueOffset?: number;
}

/** Fades scrolling content into `color` at the bottom of its parent. Touches pass through it. */
export function BottomFade({
  height,
  color = 'background',
  opaqueOffset = 1,
}: BottomFadeProps): ReactElement {
  const stopColor = useTheme().colors[color];
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[styles.fade, { height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={stopColor} stopOpacity={0} />
            <Stop offset={opaqueOffset} stopColor={stopColor} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
});
