/** Keeps the screen on while the app is visible. Both methods are idempotent. */
export interface WakeLock {
  acquire(): Promise<void>;
  release(): Promise<void>;
}
