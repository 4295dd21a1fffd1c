import type { ReactNode } from 'react';
import { deletionScreens } from '../features/account';
import { authScreens, inviteScreens } from '../features/auth';
import { OnboardingNavigator } from '../features/company';
import { ErrorBoundary, MemberCrashScreen, useCrashReportMemberId } from '../features/crashReports';
import { CustomerJobProvider } from '../features/customerJob';
import { MessageNotifier } from '../features/messages';
import { FirstPullGate, SyncStatusFrame } from '../features/syncStatus';
import { NotificationPressHandler, PushSubscriber } from '../features/updates';
import { StackNavigator } from '../shared/navigation';
import { useSessionState } from '../shared/session';
import { InviteLinkHandler, useInviteLinks } from './inviteLinks';
import { MEMBER_SCREENS } from './memberScreens';
import { NavigationRoot } from './NavigationRoot';
import { SessionRestorer } from './SessionRestorer';
import { WorkspaceProvider } from './WorkspaceProvider';

const NEW_COMPANY_NAVIGATION_STATE = {
  routes: [{ name: 'Tabs' }, { name: 'Staff', params: { isOnboarding: true } }],
};

export function SessionRouter(): ReactNode {
  const state = useSessionState();
  const inviteLinks = useInviteLinks();
  useCrashReportMemberId();
  if (state.status === 'loading') {
    return <SessionRestorer />;
  }
  if (state.status === 'signedOut') {
    return (
      <NavigationRoot key="signedOut">
        <StackNavigator screens={authScreens} />
        <InviteLinkHandler links={inviteLinks} />
      </NavigationRoot>
    );
  }
  const { account, membership } = state.session;
  if (!membership) {
    return (
      <NavigationRoot key="onboarding">
        <OnboardingNavigator extraScreens={{ ...deletionScreens, ...inviteScreens }} />
        <InviteLinkHandler links={inviteLinks} />
      </NavigationRoot>
    );
  }
  return (
    <WorkspaceProvider key={membership.memberId} account={account} membership={membership}>
      <PushSubscriber />
      <ErrorBoundary fallback={MemberCrashScreen}>
        <CustomerJobProvider>
          <NavigationRoot initialState={state.isNewCompany ? NEW_COMPANY_NAVIGATION_STATE : undefined}>
            <FirstPullGate>
              <SyncStatusFrame>
                <StackNavigator screens={MEMBER_SCREENS} />
              </SyncStatusFrame>
              <NotificationPressHandler />
              <MessageNotifier />
              <InviteLinkHandler links={inviteLinks} />
            </FirstPullGate>
          </NavigationRoot>
        </CustomerJobProvider>
      </ErrorBoundary>
    </WorkspaceProvider>
  );
}
