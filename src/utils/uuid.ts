/**
 * Returns a version 4 UUID for a client-generated id or an idempotency key.
 * Hermes has no `crypto`, so the value is unique but not secret.
 */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder =>
    (placeholder === 'x'
      ? Math.floor(Math.random() * 16)
      : 8 + Math.floor(Math.random() * 4)
    ).toString(16),
  );
}
