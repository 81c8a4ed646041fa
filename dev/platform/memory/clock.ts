import type { Clock } from '../../../src/platform';

export interface ManualClock extends Clock {
  setTime(time: string | number): void;
  advanceTime(milliseconds: number): void;
}

/** Creates a clock that moves only when the test moves it. */
export function createManualClock(initialTime: string): ManualClock {
  let currentTime = Date.parse(initialTime);
  return {
    now: () => currentTime,
    setTime(time) {
      currentTime = new Date(time).getTime();
    },
    advanceTime(milliseconds) {
      currentTime += milliseconds;
    },
  };
}
