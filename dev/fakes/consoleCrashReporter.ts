import type { CrashReporter } from '../../src/shared/ports';

/** Stands in for Crashlytics in debug builds and in the preview. */
export const consoleCrashReporter: CrashReporter = {
  setMemberId: () => {},
  recordError: error => console.error('Non-fatal error:', error),
};
