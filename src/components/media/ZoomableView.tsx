import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

const MAX_SCALE = 4;

interface ZoomableViewProps {
  width: number;
  height: number;
  /** The parent must disable its own scrolling while `isZoomed` is true. */
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

interface TouchSample {
  touchCount: number;
  x: number;
  y: number;
  distance: number;
}

/** Returns the midpoint of the first two touches, and the distance between them. */
function sampleTouches({ nativeEvent }: GestureResponderEvent): TouchSample {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    touchCount: nativeEvent.touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    distance: Math.hypot(
      first.pageX - second.pageX,
      first.pageY - second.pageY,
    ),
  };
}

/** Limits `offset` so that content of `size`, enlarged by `scale`, still covers its frame. */
function clampOffset(offset: number, size: number, scale: number): number {
  const maxOffset = (size * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms on a pinch. `ScrollView`'s own zoom exists on iOS only. */
export function ZoomableView(props: ZoomableViewProps): ReactElement {
  return Platform.OS === 'ios' ? (
    <ScrollView maximumZoomScale={MAX_SCALE} style={{ width: props.width }}>
      {props.children}
    </ScrollView>
  ) : (
    <PinchView {...props} />
  );
}

function PinchView({
  width,
  height,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactElement {
  const zoom = useRef({ scale: 1, x: 0, y: 0 });
  const displayedZoom = useSharedValue({ scale: 1, x: 0, y: 0 });
  const lastSample = useRef<TouchSample>(undefined);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = displayedZoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function startTouch(event: GestureResponderEvent): void {
    lastSample.current = sampleTouches(event);
    if (lastSample.current.touchCount > 1) {
      onZoomChange(true);
    }
  }

  function updateZoom(event: GestureResponderEvent): void {
    const previous = lastSample.current;
    const sample = sampleTouches(event);
    lastSample.current = sample;
    if (previous?.touchCount !== sample.touchCount) {
      return;
    }
    const ratio =
      previous.distance > 0 ? sample.distance / previous.distance : 1;
    const scale = clamp(zoom.current.scale * ratio, 1, MAX_SCALE);
    zoom.current = {
      scale,
      x: clampOffset(zoom.current.x + sample.x - previous.x, width, scale),
      y: clampOffset(zoom.current.y + sample.y - previous.y, height, scale),
    };
    displayedZoom.set({ ...zoom.current });
  }

  function endGesture(): void {
    onZoomChange(zoom.current.scale > 1);
  }

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderStart={startTouch}
      onResponderMove={updateZoom}
      onResponderRelease={endGesture}
      onResponderTerminate={endGesture}
      style={[styles.frame, { width, height }]}
    >
      <Animated.View style={zoomStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
