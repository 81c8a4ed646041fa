import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';

import type { Passkeys, WebAuthnJson } from '../passkeys';

async function awaitCredential(
  request: Promise<object>,
): Promise<WebAuthnJson | null> {
  try {
    return (await request) as WebAuthnJson;
  } catch (rejection) {
    // The library rejects with a plain object.
    const { error, message } = rejection as PasskeyError;
    if (error === 'UserCancelled') {
      return null;
    }
    throw new Error(`passkey request failed with ${error}: ${message}`);
  }
}

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    awaitCredential(Passkey.create(options as unknown as PasskeyCreateRequest)),
  getCredential: options =>
    awaitCredential(Passkey.get(options as unknown as PasskeyGetRequest)),
};
