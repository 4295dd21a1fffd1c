/** Crashes are reported without a call. A report holds no data about the member except their id. */
export interface CrashReporter {
  /** Null once nobody is signed in. */
  setMemberId(memberId: string | null): void;
  /** Reports a non-fatal error. */
  recordError(error: unknown): void;
}
