import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';
import { createEventChannel } from '../eventChannel';

export function createConnectivity(): Connectivity {
  const changes = createEventChannel<boolean>();
  let isOnline = true;

  // The default reachability probe calls a third party. Failed API requests are retried instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null && isConnected !== isOnline) {
      isOnline = isConnected;
      changes.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
