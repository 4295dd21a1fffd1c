import notifee, { AuthorizationStatus, EventType, type NotificationSettings } from '@notifee/react-native';
import i18next from 'i18next';
import { Platform } from 'react-native';
import updateStrings from '../../../features/updates/strings.en.json';
import { createNotifier } from '../createNotifier';

// Only the native module is replaced, so Notifee still validates the channel and each notification.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    displayNotification: async () => {},
    getNotificationSettings: async () => ({ authorizationStatus: 0 }),
  };
  return jest.requireActual('@notifee/react-native');
});

const mockNotifee = {
  createChannel: jest.spyOn(notifee, 'createChannel'),
  displayNotification: jest.spyOn(notifee, 'displayNotification'),
  getInitialNotification: jest.spyOn(notifee, 'getInitialNotification'),
  onBackgroundEvent: jest.spyOn(notifee, 'onBackgroundEvent'),
  onForegroundEvent: jest.spyOn(notifee, 'onForegroundEvent'),
  requestPermission: jest.spyOn(notifee, 'requestPermission'),
};
const NOTIFICATION = { id: 'event-1', title: 'New request: Gap <b> 5 mm', body: 'Doors & trim' };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };
const INITIAL_NOTIFICATION = { notification: NOTIFICATION, pressAction: { id: 'default' } };

function getForegroundHandler() {
  return mockNotifee.onForegroundEvent.mock.calls[0]![0];
}

function getBackgroundHandler() {
  return mockNotifee.onBackgroundEvent.mock.calls[0]![0];
}

async function waitForInitialNotification() {
  await mockNotifee.getInitialNotification.mock.results[0]!.value;
}

function collectPresses(notifier = createNotifier()) {
  const pressedIds: string[] = [];
  notifier.onPress(id => pressedIds.push(id));
  return pressedIds;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockNotifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.NOT_DETERMINED, false],
])('a request that ends in status %d resolves to %s', async (authorizationStatus, expected) => {
  mockNotifee.requestPermission.mockResolvedValue({ authorizationStatus } as NotificationSettings);

  expect(await createNotifier().requestPermission()).toBe(expected);
});

test('reads the permission without a prompt', async () => {
  await createNotifier().hasPermission();

  expect(mockNotifee.requestPermission).not.toHaveBeenCalled();
});

test('shows a notification in the channel that it creates', async () => {
  await i18next.init({ lng: 'en', resources: { en: { updates: updateStrings } } });

  await createNotifier().showNotification(NOTIFICATION);

  expect(mockNotifee.createChannel.mock.lastCall).toMatchObject([{ id: 'updates', name: 'Updates' }]);
  expect(mockNotifee.displayNotification.mock.lastCall).toMatchObject([
    { id: 'event-1', android: { channelId: 'updates' } },
  ]);
});

test.each([
  ['android', { title: 'New request: Gap &lt;b> 5 mm', body: 'Doors &amp; trim' }],
  ['ios', { title: 'New request: Gap <b> 5 mm', body: 'Doors & trim' }],
] as const)('markup stays text on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNotifier().showNotification(NOTIFICATION);

  expect(mockNotifee.displayNotification.mock.lastCall).toMatchObject([expected]);
});

test('delivers a press in the foreground', () => {
  const pressedIds = collectPresses();

  getForegroundHandler()(PRESS_EVENT);

  expect(pressedIds).toEqual(['event-1']);
});

test('ignores a dismissal', () => {
  const pressedIds = collectPresses();

  getForegroundHandler()({ ...PRESS_EVENT, type: EventType.DISMISSED });

  expect(pressedIds).toEqual([]);
});

test('keeps a background press until there is a listener', async () => {
  const notifier = createNotifier();

  await getBackgroundHandler()(PRESS_EVENT);

  expect(collectPresses(notifier)).toEqual(['event-1']);
});

test('does not deliver a kept press to a second listener', async () => {
  const notifier = createNotifier();
  await getBackgroundHandler()(PRESS_EVENT);
  collectPresses(notifier);

  expect(collectPresses(notifier)).toEqual([]);
});

test('delivers the press that launched the app', async () => {
  mockNotifee.getInitialNotification.mockResolvedValue(INITIAL_NOTIFICATION);
  const notifier = createNotifier();

  await waitForInitialNotification();

  expect(collectPresses(notifier)).toEqual(['event-1']);
});

test('delivers the launching press once when it is also reported as an event', async () => {
  mockNotifee.getInitialNotification.mockResolvedValue(INITIAL_NOTIFICATION);
  const pressedIds = collectPresses();
  await waitForInitialNotification();

  getForegroundHandler()(PRESS_EVENT);

  expect(pressedIds).toEqual(['event-1']);
});

test('delivers a press on a later notification with the same id', async () => {
  const notifier = createNotifier();
  const pressedIds = collectPresses(notifier);
  getForegroundHandler()(PRESS_EVENT);
  await notifier.showNotification(NOTIFICATION);

  getForegroundHandler()(PRESS_EVENT);

  expect(pressedIds).toEqual(['event-1', 'event-1']);
});
