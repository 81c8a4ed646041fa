const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns an exponential delay with jitter for a `failureCount` of 1 or more. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return delayMs * (0.75 + Math.random() / 4);
}
