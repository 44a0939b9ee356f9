export interface Clock {
  /** Unix time, on the same time base as `LocationFix.timestampMs`. */
  getTimeMs(): number;
}
