import { ApiError, NetworkError } from '../api';
import type { CrashReporter } from '../ports';
import { StorageError } from '../storage/StorageError';

/** No signal, a server's refusal and a full disk are handled conditions, not defects of the app. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof NetworkError || error instanceof ApiError || error instanceof StorageError)) {
    crashReporter.recordError(error);
  }
}
