import { BufferedEmitter } from '../../src/shared/lib/BufferedEmitter';
import type { LocalNotification, Notifier } from '../../src/shared/ports';

export class FakeNotifier implements Notifier {
  notifications: LocalNotification[] = [];
  /** A request changes `undetermined` to `granted`. */
  permission: 'undetermined' | 'granted' | 'blocked' = 'granted';
  private readonly presses = new BufferedEmitter<string>();
  readonly onPress = this.presses.setListener;

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.hasPermission();
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.permission === 'granted') {
      this.notifications.push(notification);
    }
  }

  async clearNotifications(): Promise<void> {
    this.notifications = [];
  }

  pressNotification(notificationId: string): void {
    this.presses.emitValue(notificationId);
  }
}
