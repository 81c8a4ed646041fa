import { useEffect, useMemo, useState } from 'react';
import {
  PanResponder,
  useWindowDimensions,
  type GestureResponderHandlers,
  type ViewStyle,
} from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { durations } from '../../theme';

const DISMISS_DISTANCE = 80;
// Reduced motion is handled in the styles, where the slide becomes a fade.
const TIMING = {
  duration: durations.sheet,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

interface SheetTransition {
  /** Stays true until the exit animation ends. */
  isMounted: boolean;
  backdropStyle: AnimatedStyle<ViewStyle>;
  sheetStyle: AnimatedStyle<ViewStyle>;
  dragHandlers: GestureResponderHandlers;
}

export function useSheetTransition(
  visible: boolean,
  onClose: () => void,
): SheetTransition {
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [isMounted, setIsMounted] = useState(visible);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    if (visible) {
      setIsMounted(true);
      progress.set(withTiming(1, TIMING));
    } else if (isMounted) {
      progress.set(withTiming(0, TIMING));
      const timer = setTimeout(() => setIsMounted(false), durations.sheet);
      return () => clearTimeout(timer);
    }
    return undefined;
  }, [visible, isMounted, progress]);

  const dragHandlers = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => dragOffset.set(Math.max(dy, 0)),
        onPanResponderEnd: (_, { dy }) => {
          dragOffset.set(withTiming(0, TIMING));
          if (dy > DISMISS_DISTANCE) {
            onClose();
          }
        },
      }).panHandlers,
    [dragOffset, onClose],
  );

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? progress.get() : 1,
    transform: [
      {
        translateY:
          dragOffset.get() +
          (isMotionReduced ? 0 : (1 - progress.get()) * height),
      },
    ],
  }));

  return {
    isMounted: visible || isMounted,
    backdropStyle,
    sheetStyle,
    dragHandlers,
  };
}
