import { BufferedEmitter } from '../../src/shared/lib/BufferedEmitter';
import type { Notifier } from '../../src/shared/ports';

const presses = new BufferedEmitter<string>();
const shownNotifications: Notification[] = [];

export const browserNotifier: Notifier = {
  hasPermission: async () => Notification.permission === 'granted',
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',

  async showNotification({ id, title, body }) {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      presses.emitValue(id);
    };
    shownNotifications.push(notification);
  },

  clearNotifications: async () => shownNotifications.splice(0).forEach(notification => notification.close()),
  onPress: presses.setListener,
};
