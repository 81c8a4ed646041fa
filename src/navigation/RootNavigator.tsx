import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { SyncBanner } from '../components/sync/SyncBanner';
import { ScreenBannerContext } from '../components/ui';
import { useFeatureSetup } from '../hooks/setup/useFeatureSetup';
import { CurrentUserProvider, useCurrentUser } from '../hooks/useCurrentUser';
import { usePlatform } from '../platform';
import { useSessionStore } from '../store/session';
import { useTheme } from '../theme';
import { AppStack } from './AppStack';
import { useDeepLinkCapture, useDeepLinkNavigation } from './deepLinks';
import { mainScreens } from './mainScreens';
import { navigationRef } from './navigationRef';
import { onboardingScreens, signInScreens } from './routes/auth';

interface RootNavigatorProps {
  /** The stack to show first, in place of the initial route. */
  initialState?: InitialState;
}

const syncBanner = <SyncBanner />;

function ThemedContainer({
  initialState,
  children,
}: RootNavigatorProps & { children: ReactNode }) {
  const { isDark, colors } = useTheme();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.background },
    };
  }, [isDark, colors]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <ScreenBannerContext value={syncBanner}>{children}</ScreenBannerContext>
    </NavigationContainer>
  );
}

/** Has no children, so that a re-render of its hooks costs nothing. */
function SessionEffects() {
  useFeatureSetup();
  useDeepLinkNavigation();
  return null;
}

function SignedInStack() {
  const { isProfileComplete } = useCurrentUser();
  const { passkeys } = usePlatform();
  if (!isProfileComplete) {
    return (
      <AppStack
        key="onboarding"
        screens={onboardingScreens}
        initialRouteName={
          passkeys.isSupported() ? 'PasskeyOffer' : 'ProfileSetup'
        }
      />
    );
  }
  return (
    <>
      <AppStack key="main" screens={mainScreens} initialRouteName="Tabs" />
      <SessionEffects />
    </>
  );
}

export function RootNavigator({ initialState }: RootNavigatorProps) {
  const session = useSessionStore(state => state.session);
  useDeepLinkCapture();
  return (
    <ThemedContainer initialState={initialState}>
      {session ? (
        <CurrentUserProvider key={session.token} session={session}>
          <SignedInStack />
        </CurrentUserProvider>
      ) : (
        <AppStack screens={signInScreens} initialRouteName="Welcome" />
      )}
    </ThemedContainer>
  );
}
