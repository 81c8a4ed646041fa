export interface Listeners<Event> {
  /** Registers `listener` and returns the function that removes it. */
  add(listener: (event: Event) => void): () => void;
  emit(event: Event): void;
}

/** Creates a listener set in which one listener's error does not stop the others. */
export function createListeners<Event = void>(): Listeners<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      for (const listener of listeners) {
        try {
          listener(event);
        } catch (error) {
          console.error(error);
        }
      }
    },
  };
}
