/** Android's all-files access. */
export interface StoragePermission {
  isGranted(): Promise<boolean>;

  /** Resolves when the system page opens. `AppLifecycle` reports the user's return. */
  openSettings(): Promise<void>;
}
