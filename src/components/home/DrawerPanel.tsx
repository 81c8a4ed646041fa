import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, durations, spacing } from '../../theme';
import { GradientBackground } from '../ui';

const DRAWER_WIDTH = 312;

// With reduced motion, the slide becomes a fade of the same duration.
const TIMING = {
  duration: durations.sheet,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

interface DrawerPanelProps {
  visible: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A modal panel that slides in from the left edge. */
export function DrawerPanel({ visible, onClose, children }: DrawerPanelProps) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isMounted, setIsMounted] = useState(visible);
  const progress = useSharedValue(0);

  useEffect(() => {
    if (visible === isMounted) {
      progress.set(withTiming(visible ? 1 : 0, TIMING));
      return undefined;
    }
    if (visible) {
      setIsMounted(true);
      return undefined;
    }
    progress.set(withTiming(0, TIMING));
    const timer = setTimeout(() => setIsMounted(false), durations.sheet);
    return () => clearTimeout(timer);
  }, [visible, isMounted, progress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? progress.get() : 1,
    transform: [
      { translateX: isMotionReduced ? 0 : (progress.get() - 1) * DRAWER_WIDTH },
    ],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('drawer.title')}
      visible={isMounted}
      onRequestClose={onClose}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
      >
        <Pressable
          role="button"
          aria-label={t('drawer.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, panelStyle]}
      >
        <View style={styles.gradient}>
          <GradientBackground />
        </View>
        <ScrollView
          contentContainerStyle={[
            styles.content,
            {
              paddingTop: insets.top + spacing.lg,
              paddingBottom: insets.bottom + spacing.xs,
            },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  backdrop: { backgroundColor: colors.overlay },
  panel: {
    flex: 1,
    width: DRAWER_WIDTH,
    maxWidth: '86%',
    overflow: 'hidden',
    borderTopRightRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  gradient: { position: 'absolute', width: '100%', height: 280 },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
