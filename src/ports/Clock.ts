/** Wall-clock time, which the user can change. Durations use `performance.now()` instead. */
export interface Clock {
  getCurrentTimeMs(): number;
}
