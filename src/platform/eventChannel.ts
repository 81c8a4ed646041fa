import type { Unsubscribe } from './unsubscribe';

export interface EventChannel<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  emit(event: Event): void;
}

/** Creates the listener list behind a capability's `subscribe`. */
export function createEventChannel<Event>(): EventChannel<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      [...listeners].forEach(listener => listener(event));
    },
  };
}
