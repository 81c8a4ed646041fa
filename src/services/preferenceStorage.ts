import type { KeyValueStorage } from '../platform';
import { usePreferencesStore, type Preferences } from '../store/preferences';

const PREFERENCES_KEY = 'device/preferences';

/** Loads the device's preferences and saves each change, until the returned function is called. */
export async function restorePreferences(
  storage: KeyValueStorage,
): Promise<() => void> {
  const stored: Partial<Preferences> = JSON.parse(
    (await storage.getItem(PREFERENCES_KEY)) ?? '{}',
  );
  usePreferencesStore.setState({
    ...usePreferencesStore.getInitialState(),
    ...stored,
  });
  return usePreferencesStore.subscribe(preferences => {
    storage
      .setItem(PREFERENCES_KEY, JSON.stringify(preferences))
      .catch(console.error);
  });
}
