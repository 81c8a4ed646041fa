import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useBottomInset } from './useBottomInset';
import { useSheetTransition } from './useSheetTransition';

export interface BottomSheetProps {
  visible: boolean;
  /** Called by the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  title?: string;
  subtitle?: string;
  children?: ReactNode;
  /** Docked under the scrolling content. */
  footer?: ReactNode;
  /** Drawn undimmed at the position of the screen's header, such as a countdown. */
  aboveOverlay?: ReactNode;
}

export function BottomSheet({
  visible,
  onClose,
  title,
  subtitle,
  children,
  footer,
  aboveOverlay,
}: BottomSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { isMounted, backdropStyle, sheetStyle, dragHandlers } =
    useSheetTransition(visible, onClose);

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

  if (!isMounted) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
      >
        <Pressable
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.layout,
          { paddingTop: Math.max(top, spacing.xs) + spacing.xs },
        ]}
      >
        <View style={styles.aboveOverlay}>{aboveOverlay}</View>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !visible && styles.closing,
            { paddingBottom: bottomInset },
            sheetStyle,
          ]}
        >
          <View {...dragHandlers} style={styles.header}>
            <View style={styles.handle} />
            <Row>
              <Stack flex={1} gap={2}>
                {title ? (
                  <Text role="heading" variant="subtitle" numberOfLines={2}>
                    {title}
                  </Text>
                ) : null}
                {subtitle ? (
                  <Text variant="caption" color="textSecondary">
                    {subtitle}
                  </Text>
                ) : null}
              </Stack>
              <IconButton
                icon={X}
                variant="tonal"
                label={t('actions.close')}
                onPress={onClose}
              />
            </Row>
          </View>
          <ScrollView
            style={styles.scroller}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  backdrop: { backgroundColor: colors.overlay },
  layout: {
    flex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  aboveOverlay: {
    alignItems: 'center',
    paddingBottom: spacing.sm,
    pointerEvents: 'none',
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  closing: { pointerEvents: 'none' },
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.full,
    opacity: 0.45,
    backgroundColor: colors.borderStrong,
  },
  scroller: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
  },
}));
