/** The system Back button or gesture. */
export interface BackButton {
  /**
   * Handlers run newest first until one returns `true`; otherwise navigation handles the press.
   * Returns the handler's removal function.
   */
  addHandler(handler: () => boolean): () => void;
}
