import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { durations } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: durations.press,
  transitionTimingFunction: 'ease-out',
} as const;
const PRESSED_FADE = { opacity: 0.8 };

/** The base of every control: a button that shrinks and fades while pressed. */
export function Pressable({
  style,
  role = 'button',
  ...props
}: PressableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scale = isPressed && !isMotionReduced ? 0.98 : 1;
  return (
    <AnimatedPressable
      {...props}
      role={role}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        TRANSITION,
        { transform: [{ scale }] },
        isPressed && PRESSED_FADE,
      ]}
    />
  );
}
