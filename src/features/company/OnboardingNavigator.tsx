import { type ReactNode, useState } from 'react';
import { type ScreenMap, StackNavigator } from '../../shared/navigation';
import { type SessionState, useSessionState } from '../../shared/session';
import { CompanyPickerScreen } from './screens/CompanyPickerScreen';
import { CompanySetupScreen } from './screens/CompanySetupScreen';

const SETUP_SCREENS: ScreenMap = { CompanySetup: CompanySetupScreen };
const PICKER_SCREENS: ScreenMap = { CompanyPicker: CompanyPickerScreen, ...SETUP_SCREENS };

function shouldShowPicker(state: SessionState): boolean {
  return state.status === 'signedIn' && !state.isNewCompany && state.session.memberships.length > 0;
}

/** The screens of a session that has no bound membership. */
export function OnboardingNavigator({ extraScreens }: { extraScreens: ScreenMap }): ReactNode {
  // Decided once: a token refresh clears `isNewCompany`, and must not replace a half-filled form.
  const [screens] = useState(shouldShowPicker(useSessionState()) ? PICKER_SCREENS : SETUP_SCREENS);
  return <StackNavigator screens={{ ...screens, ...extraScreens }} />;
}
