import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomFade, Icon, Pressable, Text } from '../components/ui';
import { createStyles, durations, spacing } from '../theme';
import { tabIcons } from './tabIcons';
import type { TabParamList } from './types';

export const TAB_BAR_HEIGHT = 68;

/** Returns the distance between the tab bar and the bottom of the window. */
export function useTabBarOffset(): number {
  const { bottom } = useSafeAreaInsets();
  // Android's inset can hold buttons. The iOS one has a margin above the home indicator.
  const offset =
    Platform.OS === 'android' ? bottom + spacing.xxs : bottom - spacing.xs;
  return Math.max(offset, spacing.sm);
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const bottom = useTabBarOffset();

  function selectTab(index: number): void {
    const { key, name, params } = state.routes[index];
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(name, params);
    }
  }

  return (
    <>
      <BottomFade height={bottom + TAB_BAR_HEIGHT} opaqueOffset={0.6} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
              style={styles.tab}
            >
              {isSelected ? (
                <Animated.View
                  entering={FadeIn.duration(durations.tab)}
                  style={styles.selectedCircle}
                >
                  <Icon
                    icon={tabIcons[name]}
                    size={24}
                    color="onPrimaryAccent"
                  />
                </Animated.View>
              ) : (
                <>
                  <Icon icon={tabIcons[name]} size={22} color="textSecondary" />
                  <Text variant="micro" color="textSecondary" numberOfLines={1}>
                    {t(`tabs.${name}`)}
                  </Text>
                </>
              )}
            </Pressable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radius, shadows }) => ({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  selectedCircle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
