import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { BufferedEmitter } from '../lib/BufferedEmitter';
import type { LocalNotification, Notifier } from '../ports';
import COLORS from '../ui/theme/colors.json';

const CHANNEL_ID = 'updates';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, Notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function displayNotification({ id, title, body }: LocalNotification): Promise<void> {
  // Creating a channel that exists keeps the user's settings for it.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('updates:title'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: COLORS.light.primary,
      // Without this action, a press does not open the app.
      pressAction: { id: 'default' },
    },
  });
}

/** Call it while the bundle loads: Android can deliver a press to a process that has rendered nothing. */
export function createNotifier(): Notifier {
  const presses = new BufferedEmitter<string>();
  let lastPressedId: string | undefined;

  // The press that launches the app is reported both as an event and as the initial notification.
  function emitPress(notificationId: string | undefined): void {
    if (notificationId && notificationId !== lastPressedId) {
      lastPressedId = notificationId;
      presses.emitValue(notificationId);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      emitPress(detail.notification?.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  void notifee.getInitialNotification().then(launch => emitPress(launch?.notification.id));

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    showNotification(notification) {
      // A job's messages share one id, and a press on the next one is not a duplicate.
      if (notification.id === lastPressedId) {
        lastPressedId = undefined;
      }
      return displayNotification(notification);
    },
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
    onPress: presses.setListener,
  };
}
