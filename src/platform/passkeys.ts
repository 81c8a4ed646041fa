/** WebAuthn options or a credential in their JSON form, with base64url binary fields. */
export type WebAuthnJson = Record<string, unknown>;

/** Both operations take the object under the server's `publicKey`, and return `null` on cancellation. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}
