/** Each method returns a function that removes the listener. */
export interface AppLifecycle {
  onForeground(listener: () => void): () => void;
  /** Consumes Android's back action. Only the newest listener is called. */
  onBackPress(listener: () => void): () => void;
}
