import { QueryClient } from '@tanstack/react-query';
import { isTransientError } from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** `false` keeps the query out of the device's storage, as for a search. */
      persist?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // Cached content must stay available offline. `queryPersistence` evicts old entries at startup.
      gcTime: Infinity,
      retry: (failureCount, error) =>
        failureCount < 1 && isTransientError(error),
    },
    // An online-only write fails at once when offline. The write queue handles the deferred ones.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
