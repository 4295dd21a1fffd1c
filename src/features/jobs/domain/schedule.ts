import { countDaysBetween } from '../../../shared/domain/dates';
import type { PortalJobStage } from '../../../shared/domain/records';

/** Calendar days since an incomplete stage's `plannedEnd`. A stage is not late on that date itself. */
export function countStageDaysLate({ state, plannedEnd }: PortalJobStage, today: string): number {
  return state !== 'complete' && plannedEnd && plannedEnd < today ? countDaysBetween(plannedEnd, today) : 0;
}

export function countJobDaysLate(stages: readonly PortalJobStage[], today: string): number {
  return Math.max(0, ...stages.map(stage => countStageDaysLate(stage, today)));
}
