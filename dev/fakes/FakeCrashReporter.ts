import type { CrashReporter } from '../../src/shared/ports';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];
  memberId: string | null = null;

  setMemberId(memberId: string | null): void {
    this.memberId = memberId;
  }

  recordError(error: unknown): void {
    this.errors.push(error);
  }
}
