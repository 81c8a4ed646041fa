import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStorage } from '../keyValueStorage';
import type { SecureStorage } from '../secureStorage';

function getService(key: string): string {
  return `app.jalon.${key}`;
}

function getMarkerKey(key: string): string {
  return `device/keychain/${key}`;
}

/**
 * iOS keeps keychain items after an uninstall. Each item therefore has a marker
 * in `markerStorage`, and an item without one is discarded.
 */
export function createSecureStorage(
  markerStorage: KeyValueStorage,
): SecureStorage {
  async function removeItem(key: string): Promise<void> {
    await resetGenericPassword({ service: getService(key) });
    await markerStorage.removeItem(getMarkerKey(key));
  }

  return {
    removeItem,
    async getItem(key) {
      if (!(await markerStorage.getItem(getMarkerKey(key)))) {
        await removeItem(key);
        return null;
      }
      const credentials = await getGenericPassword({
        service: getService(key),
      });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: getService(key),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`the keychain refused to store key ${key}`);
      }
      await markerStorage.setItem(getMarkerKey(key), 'true');
    },
  };
}
