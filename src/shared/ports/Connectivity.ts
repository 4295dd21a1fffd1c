/** A hint for the banner and for retrying early. Sending never depends on it. */
export interface Connectivity {
  /** Returns a function that removes the listener. */
  onChange(listener: (isConnected: boolean) => void): () => void;
}
