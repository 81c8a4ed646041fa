import type { InitialState } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '../../src/AppProviders';
import { navigationRef } from '../../src/navigation/navigationRef';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { tabIcons } from '../../src/navigation/tabIcons';
import type { AppParamList, TabParamList } from '../../src/navigation/types';
import {
  startTestServices,
  type TestContext,
  type TestOptions,
} from './services';

type RouteParams = AppParamList & TabParamList;

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

async function renderNavigator(
  options?: TestOptions,
  initialState?: InitialState,
): Promise<TestContext> {
  const context = await startTestServices(options);
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <AppProviders platform={context.platform}>
        <RootNavigator initialState={initialState} />
      </AppProviders>
    </SafeAreaProvider>,
  );
  await act(async () => {});
  return context;
}

/** Renders the app in English: at Home, or at Welcome with `user: null`. */
export function renderApp(options?: TestOptions): Promise<TestContext> {
  return renderNavigator(options);
}

/** Renders the app with a tab or a stack screen open. A stack screen has the first screen behind it. */
export function renderScreen<Name extends keyof RouteParams>(
  name: Name,
  { params, ...options }: TestOptions & { params?: RouteParams[Name] } = {},
): Promise<TestContext> {
  const route = { name, params };
  const routes =
    name in tabIcons
      ? [{ name: 'Tabs', params: { screen: name, params } }]
      : [{ name: options.user === null ? 'Welcome' : 'Tabs' }, route];
  return renderNavigator(options, { index: routes.length - 1, routes });
}

/** Closes the app. Pass the same `api` and `platform` to the next render to restart it. */
export function closeApp(): void {
  screen.unmount();
}

export function getCurrentRoute(): { name?: string; params?: object } {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}

export async function setOnline(
  { platform }: TestContext,
  isOnline: boolean,
): Promise<void> {
  await act(async () => platform.connectivity.setOnline(isOnline));
}
