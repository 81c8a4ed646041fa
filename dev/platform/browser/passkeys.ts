import type { Passkeys, WebAuthnJson } from '../../../src/platform';

async function serializeCredential(
  request: Promise<Credential | null>,
): Promise<WebAuthnJson | null> {
  try {
    const credential = await request;
    return credential && (credential as PublicKeyCredential).toJSON();
  } catch (error) {
    // WebAuthn reports a dismissed prompt as `NotAllowedError`.
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}

export const passkeys: Passkeys = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential: options =>
    serializeCredential(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(
          options as unknown as PublicKeyCredentialCreationOptionsJSON,
        ),
      }),
    ),
  getCredential: options =>
    serializeCredential(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(
          options as unknown as PublicKeyCredentialRequestOptionsJSON,
        ),
      }),
    ),
};
