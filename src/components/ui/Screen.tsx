import {
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing, useTheme } from '../../theme';
import { BottomFade } from './BottomFade';
import { GradientBackground } from './GradientBackground';
import {
  ScreenBannerContext,
  ScreenPaddingContext,
  TabBarInsetContext,
} from './screenContexts';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

export interface ScreenProps {
  children?: ReactNode;
  /** Fixed above the content, usually a `ScreenHeader`. */
  header?: ReactNode;
  /** Docked under the content and above the keyboard. */
  footer?: ReactNode;
  footerVariant?: 'plain' | 'bar' | 'panel';
  background?: 'gradient' | 'flat';
  /** Set to false around a `PagedList` or a fixed layout. */
  scroll?: boolean;
  padded?: boolean;
  gap?: number;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  footerVariant = 'plain',
  background = 'gradient',
  scroll = true,
  padded = true,
  gap = spacing.md,
  onRefresh,
  scrollRef,
  contentStyle,
}: ScreenProps): ReactElement {
  const { isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const bottomInset = useBottomInset(useContext(TabBarInsetContext));
  const refreshControl = useRefreshControl(onRefresh);
  const horizontal = padded ? spacing.screen : 0;
  const bottom = footer ? spacing.sm : bottomInset;
  const padding = useMemo(() => ({ horizontal, bottom }), [horizontal, bottom]);
  const layout = [
    styles.content,
    { gap, paddingHorizontal: horizontal, paddingBottom: bottom },
    contentStyle,
  ];

  return (
    <View style={[styles.fill, styles[background]]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {background === 'gradient' && <GradientBackground />}
      {/* Edge-to-edge Android does not resize the window, so it needs the padding as iOS does. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.fill,
          {
            paddingTop: Math.max(insets.top, spacing.xs) + spacing.xs,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {banner}
        {header ? <View style={styles.header}>{header}</View> : null}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              style={styles.fill}
              contentContainerStyle={layout}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
            >
              {children}
            </ScrollView>
          ) : (
            <ScreenPaddingContext value={padding}>
              <View style={[styles.fill, layout]}>{children}</View>
            </ScreenPaddingContext>
          )}
          {footer && footerVariant === 'plain' ? (
            <BottomFade
              height={bottom}
              color={background === 'flat' ? 'surfaceMuted' : 'background'}
            />
          ) : null}
        </View>
        {footer ? (
          <View
            style={[
              styles.footer,
              styles[footerVariant],
              { paddingBottom: bottomInset },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows }) => ({
  fill: { flex: 1 },
  gradient: { backgroundColor: colors.background },
  flat: { backgroundColor: colors.surfaceMuted },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xs,
  },
  content: { flexGrow: 1, paddingTop: spacing.xs },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  plain: {},
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
