import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogHost, ErrorBoundary, ToastHost } from './components/ui';
import { PlatformProvider, type Platform } from './platform';
import { queryClient } from './services/queryClient';

interface AppProvidersProps {
  platform: Platform;
  children: ReactNode;
}

export function AppProviders({ platform, children }: AppProvidersProps) {
  return (
    <View style={styles.root}>
      <PlatformProvider platform={platform}>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary>{children}</ErrorBoundary>
          <DialogHost />
          <ToastHost />
        </QueryClientProvider>
      </PlatformProvider>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
