import { useEffect, useState } from 'react';
import {
  type Membership,
  useSessionManager,
  useSessionState,
  type WorkspaceSummary,
} from '../../../shared/session';
import { useErrorToast } from '../../../shared/ui';

/** The account's memberships, each with the number of unsent changes that it had when the screen opened. */
export function useMemberships(): (Membership & { unsentCount: number })[] {
  const { workspaces } = useSessionManager();
  const state = useSessionState();
  const showError = useErrorToast();
  const [summaries, setSummaries] = useState<WorkspaceSummary[]>([]);

  useEffect(() => {
    workspaces.summarizeWorkspaces().then(setSummaries, showError);
  }, [workspaces, showError]);

  const memberships = state.status === 'signedIn' ? state.session.memberships : [];
  return memberships.map(membership => ({
    ...membership,
    unsentCount:
      summaries.find(summary => summary.membership.memberId === membership.memberId)?.unsentCount ?? 0,
  }));
}
