import type { ScreenMap } from '../../shared/navigation';
import { InviteStaffScreen } from './screens/InviteStaffScreen';
import { StaffScreen } from './screens/StaffScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Staff: { isOnboarding?: boolean } | undefined;
      InviteStaff: undefined;
    }
  }
}

export const staffScreens: ScreenMap = { Staff: StaffScreen, InviteStaff: InviteStaffScreen };
