export interface LocalNotification {
  id: string;
  title: string;
  body: string;
}

/** The notifications that the phone shows for the app. */
export interface Notifier {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system allows it, and resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Shows nothing without permission. `title` and `body` are plain text. */
  showNotification(notification: LocalNotification): Promise<void>;
  clearNotifications(): Promise<void>;
  /**
   * Sets the one listener. The latest press made with no listener, such as the one that launched the app,
   * is delivered at once. Returns a function that removes the listener.
   */
  onPress(listener: (notificationId: string) => void): () => void;
}
