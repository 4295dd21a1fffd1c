import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../ports';

const STACK_FRAME_PATTERN = /^\s+at /;

const DISABLED_CRASH_REPORTER: CrashReporter = { setMemberId: () => {}, recordError: () => {} };

/** Keeps the error's type and stack frames. Its message is dropped, since it can quote typed text or a token. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`a value of type=${typeof error} was thrown`);
  }
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...stackLines.filter(line => STACK_FRAME_PATTERN.test(line))].join('\n');
  return redactedError;
}

/** Call it while the bundle loads. Crashlytics stores each report on the phone until it can be sent. */
export function createCrashReporter(): CrashReporter {
  // A build without Google's configuration file has no Firebase app, and `getCrashlytics` would throw.
  if (getApps().length === 0) {
    return DISABLED_CRASH_REPORTER;
  }
  // `getCrashlytics` installs the global handler that is wrapped here.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return {
    setMemberId: memberId => void setUserId(crashlytics, memberId ?? ''),
    recordError: error => recordError(crashlytics, redactError(error)),
  };
}
