import { useEffect, useState } from 'react';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { AppProviders } from './AppProviders';
import { ErrorState, Screen } from './components/ui';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform';
import { startServices } from './services/startServices';

export function App({ platform }: { platform: Platform }) {
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );

  useEffect(() => {
    if (status === 'starting') {
      startServices(platform).then(
        () => setStatus('ready'),
        error => {
          console.error(error);
          setStatus('failed');
        },
      );
    }
  }, [platform, status]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {status === 'ready' ? (
        <AppProviders platform={platform}>
          <RootNavigator />
        </AppProviders>
      ) : (
        <Screen>
          {status === 'failed' && (
            <ErrorState onRetry={() => setStatus('starting')} />
          )}
        </Screen>
      )}
    </SafeAreaProvider>
  );
}
