import {
  getActionFromState,
  getStateFromPath,
  type NavigationAction,
  type PathConfigMap,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { mainScreens } from './mainScreens';
import { navigationRef } from './navigationRef';
import type { MainParamList } from './types';

const URL_PREFIX = 'jalon://';

const linkConfig: { screens: PathConfigMap<MainParamList> } = {
  screens: {
    ...Object.fromEntries(
      Object.entries(mainScreens).flatMap(([name, { path }]) =>
        path ? [[name, path]] : [],
      ),
    ),
    Tabs: {
      screens: {
        Home: 'home',
        Study: 'study',
        Practice: 'practice',
        Cv: 'cvs',
        Jobs: 'jobs/:segment?',
      },
    },
  },
};

/** Returns the action that opens `url`, or `undefined` when it names no screen. */
export function getDeepLinkAction(url: string): NavigationAction | undefined {
  if (!url.startsWith(URL_PREFIX)) {
    return undefined;
  }
  const state = getStateFromPath(url.slice(URL_PREFIX.length), linkConfig);
  return state && getActionFromState(state, linkConfig);
}

/** Holds a link until the main stack exists, so that it survives sign-in. */
const usePendingLinkStore = create<{ url: string | null }>(() => ({
  url: null,
}));

export function useDeepLinkCapture(): void {
  useEffect(() => {
    Linking.getInitialURL().then(
      url => url && usePendingLinkStore.setState({ url }),
      console.error,
    );
    const subscription = Linking.addEventListener('url', ({ url }) =>
      usePendingLinkStore.setState({ url }),
    );
    return () => subscription?.remove();
  }, []);
}

export function useDeepLinkNavigation(): void {
  const url = usePendingLinkStore(state => state.url);
  useEffect(() => {
    if (url) {
      usePendingLinkStore.setState({ url: null });
      const action = getDeepLinkAction(url);
      if (action) {
        navigationRef.dispatch(action);
      }
    }
  }, [url]);
}
