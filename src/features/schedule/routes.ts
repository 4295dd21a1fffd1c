import type { ScreenMap } from '../../shared/navigation';
import { BuildScheduleScreen } from './screens/BuildScheduleScreen';
import { NonWorkingDaysScreen } from './screens/NonWorkingDaysScreen';
import { ScheduleChartScreen } from './screens/ScheduleChartScreen';
import { ShutdownFormScreen } from './screens/ShutdownFormScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      BuildSchedule: { jobId: string };
      NonWorkingDays: undefined;
      ScheduleChart: undefined;
      ShutdownForm: { shutdownId?: string; rejectionId?: string };
    }
  }
}

export const scheduleScreens: ScreenMap = {
  BuildSchedule: BuildScheduleScreen,
  NonWorkingDays: NonWorkingDaysScreen,
  ScheduleChart: ScheduleChartScreen,
  ShutdownForm: ShutdownFormScreen,
};
