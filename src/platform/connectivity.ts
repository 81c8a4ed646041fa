import type { Unsubscribe } from './unsubscribe';

export interface Connectivity {
  /** Returns the last known state, which is `true` until the system reports one. */
  isOnline(): boolean;
  /** Calls `listener` on each change of state. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
