import { useEffect } from 'react';
import { useServices } from '../../../shared/ports';
import { useSessionState } from '../../../shared/session';

/** Labels crash reports with the id of the member who is signed in. */
export function useCrashReportMemberId(): void {
  const { crashReporter } = useServices();
  const state = useSessionState();
  const memberId = state.status === 'signedIn' ? state.session.membership?.memberId : undefined;
  useEffect(() => crashReporter.setMemberId(memberId ?? null), [crashReporter, memberId]);
}
