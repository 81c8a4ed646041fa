import type { Platform } from '../platform';

let currentPlatform: Platform | undefined;

export function setCurrentPlatform(platform: Platform): void {
  currentPlatform = platform;
}

/** Returns the `Platform` that `App` received, for services. Components call `usePlatform`. */
export function getPlatform(): Platform {
  if (!currentPlatform) {
    throw new Error('getPlatform was called before startServices');
  }
  return currentPlatform;
}
