import { AppState, type AppStateStatus, BackHandler } from 'react-native';
import { appLifecycle } from '../appLifecycle';

const subscription = { remove: jest.fn() };
const addAppStateListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
const addBackListener: jest.SpyInstance = jest
  .spyOn(BackHandler, 'addEventListener')
  .mockReturnValue(subscription);

function emitAppState(state: AppStateStatus) {
  addAppStateListener.mock.lastCall![1](state);
}

/** Returns whether the handler consumed the event. */
function emitBackPress(): boolean {
  return addBackListener.mock.lastCall[1]();
}

beforeEach(() => jest.clearAllMocks());

describe('onForeground', () => {
  test('calls the listener when the app becomes active', () => {
    const listener = jest.fn();
    appLifecycle.onForeground(listener);

    emitAppState('active');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each<AppStateStatus>(['inactive', 'background'])('ignores state %s', state => {
    const listener = jest.fn();
    appLifecycle.onForeground(listener);

    emitAppState(state);

    expect(listener).not.toHaveBeenCalled();
  });

  test('returns a function that removes the subscription', () => {
    const removeListener = appLifecycle.onForeground(jest.fn());

    removeListener();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('onBackPress', () => {
  test('calls the listener', () => {
    const listener = jest.fn();
    appLifecycle.onBackPress(listener);

    emitBackPress();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('consumes the event', () => {
    appLifecycle.onBackPress(jest.fn());

    expect(emitBackPress()).toBe(true);
  });

  test('returns a function that removes the subscription', () => {
    const removeListener = appLifecycle.onBackPress(jest.fn());

    removeListener();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
