import type { Clock, KeyValueStorage } from '../platform';

// React Native provides this global, and its type definitions omit it.
declare const performance: { now(): number };

const OFFSET_KEY = 'device/clockOffsetMs';

/** Differences below this are network latency, so the clock ignores them. */
const TOLERANCE_MS = 1000;

let storage: KeyValueStorage | undefined;
let deviceClock: Clock = Date;
let storedOffsetMs = 0;
let anchor = createAnchor(deviceClock.now());

function createAnchor(serverTimeMs: number): {
  serverTimeMs: number;
  monotonicTimeMs: number;
} {
  return { serverTimeMs, monotonicTimeMs: performance.now() };
}

/**
 * Returns the server's current time in Unix milliseconds. It advances on the
 * monotonic clock, so a change of the device's clock does not move it.
 */
export function getServerNow(): number {
  return Math.round(
    anchor.serverTimeMs + performance.now() - anchor.monotonicTimeMs,
  );
}

/** Returns `getServerNow()` as an RFC 3339 timestamp, to stamp a write. */
export function getServerTimestamp(): string {
  return new Date(getServerNow()).toISOString();
}

/** Starts the clock from the offset that the previous run stored. */
export async function restoreServerClock(
  clock: Clock,
  deviceStorage: KeyValueStorage,
): Promise<void> {
  deviceClock = clock;
  storage = deviceStorage;
  storedOffsetMs = Number(await storage.getItem(OFFSET_KEY)) || 0;
  anchor = createAnchor(deviceClock.now() + storedOffsetMs);
}

/** Aligns the clock with the `X-Server-Time` header of a response. */
export function recordServerTime(serverTimeMs: number): void {
  if (Math.abs(serverTimeMs - getServerNow()) > TOLERANCE_MS) {
    anchor = createAnchor(serverTimeMs);
  }
  const offsetMs = serverTimeMs - deviceClock.now();
  if (Math.abs(offsetMs - storedOffsetMs) > TOLERANCE_MS) {
    storedOffsetMs = offsetMs;
    storage?.setItem(OFFSET_KEY, String(offsetMs)).catch(console.error);
  }
}

/**
 * The monotonic clock stops while a phone sleeps. Call this when the app
 * leaves the foreground, and call the returned function when it comes back:
 * it adds the elapsed wall time that the monotonic clock missed. The clock
 * never moves backwards this way, and the next response corrects it.
 */
export function suspendServerClock(): () => void {
  const suspendedServerTimeMs = getServerNow();
  const suspendedWallTimeMs = deviceClock.now();
  return () => {
    const estimateMs =
      suspendedServerTimeMs + deviceClock.now() - suspendedWallTimeMs;
    anchor = createAnchor(Math.max(estimateMs, getServerNow()));
  };
}
