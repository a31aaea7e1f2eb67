export interface AppLifecycle {
  isForeground(): boolean;

  /** Calls `listener` when the user leaves or returns to the app. Returns its removal function. */
  addListener(listener: (isForeground: boolean) => void): () => void;
}
