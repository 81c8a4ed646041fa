import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from '../components/ui';
import type { AppParamList, ScreenMap } from './types';

const Stack = createNativeStackNavigator<AppParamList>();

interface AppStackProps {
  screens: Partial<ScreenMap<AppParamList>>;
  initialRouteName: keyof AppParamList;
}

function renderScreenLayout({ children }: { children: ReactElement }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

/** A native stack of `screens`, which draw their own headers. */
export function AppStack({ screens, initialRouteName }: AppStackProps) {
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
    >
      {Object.entries(screens).map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof AppParamList}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
