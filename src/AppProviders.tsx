import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogHost, ErrorBoundary, ToastHost } from './components/ui';
import { PlatformProvider, type Platform } from './platform';
import { queryClient } from './services/queryClient';

interface AppProvidersProps {
  platform: Platform;
  children: ReactNode;
}

export function AppProviders({ platform, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <PlatformProvider platform={platform}>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary>{children}</ErrorBoundary>
          <DialogHost />
          <ToastHost />
        </QueryClientProvider>
      </PlatformProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
