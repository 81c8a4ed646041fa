export interface Clock {
  /** Returns the device time in milliseconds since the Unix epoch. */
  now(): number;
}
