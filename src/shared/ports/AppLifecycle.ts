/** Each `on…` method returns a function that removes the listener. */
export interface AppLifecycle {
  isInForeground(): boolean;
  onForeground(listener: () => void): () => void;
  /** Consumes Android's back action. Only the newest listener is called. */
  onBackPress(listener: () => void): () => void;
}
