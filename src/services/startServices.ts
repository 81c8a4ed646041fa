import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { startLanguageSync } from '../i18n';
import type { Platform } from '../platform';
import { setCurrentPlatform } from './currentPlatform';
import { httpClient, sessionRejections } from './httpClient';
import { liveUpdates } from './liveUpdates';
import { restorePreferences } from './preferenceStorage';
import { restoreServerClock, suspendServerClock } from './serverClock';
import {
  closeSession,
  expireSession,
  flushQueryCache,
  restoreSession,
  wipeLocalData,
} from './session';
import { resumeWriteQueues } from './writeQueue';

function resumeNetworkActivity(): void {
  if (onlineManager.isOnline()) {
    resumeWriteQueues();
    liveUpdates.connect();
  }
}

function watchConnectivity({ connectivity }: Platform): () => void {
  onlineManager.setEventListener(setOnline => {
    setOnline(connectivity.isOnline());
    return connectivity.subscribe(setOnline);
  });
  return onlineManager.subscribe(isOnline =>
    isOnline ? resumeNetworkActivity() : liveUpdates.disconnect(),
  );
}

function watchAppState(): () => void {
  let resumeServerClock: (() => void) | undefined;
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      resumeServerClock ??= suspendServerClock();
      focusManager.setFocused(false);
      liveUpdates.disconnect();
      flushQueryCache();
    } else if (state === 'active') {
      resumeServerClock?.();
      resumeServerClock = undefined;
      focusManager.setFocused(true);
      resumeNetworkActivity();
    }
  });
  return () => subscription.remove();
}

function watchSessionRejections(): () => void {
  return sessionRejections.subscribe(reason => {
    const ending =
      reason === 'accountClosed'
        ? wipeLocalData(reason)
        : expireSession(reason);
    ending.catch(console.error);
  });
}

const stopWatchers: (() => void)[] = [];

/** Binds the services to `platform` and restores everything that the first render needs. */
export async function startServices(platform: Platform): Promise<void> {
  await stopServices();
  setCurrentPlatform(platform);
  httpClient.defaults.baseURL = platform.apiUrl;
  stopWatchers.push(
    watchConnectivity(platform),
    watchAppState(),
    watchSessionRejections(),
  );
  const [stopSavingPreferences] = await Promise.all([
    restorePreferences(platform.keyValueStorage),
    restoreServerClock(platform.clock, platform.keyValueStorage),
    restoreSession(),
  ]);
  stopWatchers.push(
    stopSavingPreferences,
    startLanguageSync(platform.locale.getLanguageTags()[0] ?? 'fr'),
  );
}

/** Saves pending changes and releases every timer, socket and listener. */
export async function stopServices(): Promise<void> {
  stopWatchers.splice(0).forEach(stopWatcher => stopWatcher());
  await closeSession();
}
