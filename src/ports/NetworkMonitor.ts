export interface NetworkMonitor {
  /** Whether the device has a validated internet connection. Sends no request. */
  isOnline(): Promise<boolean>;
}
