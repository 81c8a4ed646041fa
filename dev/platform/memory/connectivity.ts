import type { Connectivity } from '../../../src/platform';
import { createEventChannel } from '../../../src/platform/eventChannel';

export interface ManualConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createManualConnectivity(): ManualConnectivity {
  const changes = createEventChannel<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(nextIsOnline) {
      if (nextIsOnline !== isOnline) {
        isOnline = nextIsOnline;
        changes.emit(isOnline);
      }
    },
  };
}
