import type { Connectivity } from '../../../src/platform';

export const connectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    window.addEventListener('online', () => listener(true), options);
    window.addEventListener('offline', () => listener(false), options);
    return () => subscription.abort();
  },
};
