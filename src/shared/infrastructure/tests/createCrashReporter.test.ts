import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import { createCrashReporter } from '../createCrashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const CRASHLYTICS = { app: { name: '[DEFAULT]' } };
const STACK_FRAME = '    at parseNote (address at index.android.bundle:1:2048)';
const originalHandler = ErrorUtils.getGlobalHandler();
const crashlyticsHandler = jest.fn();

function buildError(message: string) {
  return Object.assign(new SyntaxError(message), { stack: `SyntaxError: ${message}\n${STACK_FRAME}` });
}

function getRecordedError() {
  const { message, stack } = jest.mocked(recordError).mock.calls[0]![1];
  return { message, stack };
}

beforeEach(() => {
  jest.clearAllMocks();
  (getApps as jest.Mock).mockReturnValue([CRASHLYTICS.app]);
  (getCrashlytics as jest.Mock).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return CRASHLYTICS;
  });
});

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

test("never starts Crashlytics in a build without Google's configuration", () => {
  jest.mocked(getApps).mockReturnValue([]);

  createCrashReporter().recordError(new Error('failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test.each([
  ['member-1', 'member-1'],
  [null, ''],
])('member id %j sets the user id %j', (memberId, expected) => {
  createCrashReporter().setMemberId(memberId);

  expect(setUserId).toHaveBeenCalledWith(CRASHLYTICS, expected);
});

test.each(['Unexpected token in "Bearer secret-token"', 'Meet Priya\n  at 14 Wattlebird Rise', ''])(
  'records only the type and frames of an error with the message %j',
  message => {
    createCrashReporter().recordError(buildError(message));

    expect(getRecordedError()).toEqual({ message: 'SyntaxError', stack: `SyntaxError\n${STACK_FRAME}` });
  },
);

test('records only the type of a thrown value that is not an error', () => {
  createCrashReporter().recordError('Priya Nair');

  expect(getRecordedError().message).toBe('a value of type=string was thrown');
});

test('passes an uncaught error to Crashlytics without its message', () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(buildError('Priya Nair'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('SyntaxError'), true);
});
