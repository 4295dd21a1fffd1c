import type { ScreenMap } from '../../shared/navigation';
import { InviteStaffScreen } from './screens/InviteStaffScreen';
import { ReassignWorkScreen } from './screens/ReassignWorkScreen';
import { StaffScreen } from './screens/StaffScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Staff: { isOnboarding?: boolean } | undefined;
      InviteStaff: undefined;
      ReassignWork: { memberId: string };
    }
  }
}

export const staffScreens: ScreenMap = {
  Staff: StaffScreen,
  InviteStaff: InviteStaffScreen,
  ReassignWork: ReassignWorkScreen,
};
