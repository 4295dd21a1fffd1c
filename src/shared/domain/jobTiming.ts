import { calculateJobProgress } from './jobs';
import type { Job, JobStage, PortalJobStage } from './records';
import type { WorkingDays } from './workingDays';

export interface JobTiming {
  /** The finish of the current plan, which the customer sees too. */
  expectedFinish: string | null;
  /** The stage that is furthest past its planned end, and so holds up the job. */
  overdueStage: JobStage | undefined;
  overdueDayCount: number;
  /** Working days by which `expectedFinish`, moved by `overdueDayCount`, is past the job's `dueFinish`. */
  lateDayCount: number;
}

/** Working days since an incomplete stage's `plannedEnd`. A stage is not late on that date itself. */
export function countStageDaysLate(
  { state, plannedEnd }: PortalJobStage,
  today: string,
  workingDays: WorkingDays,
): number {
  return state !== 'complete' && plannedEnd ? workingDays.countDays(plannedEnd, today) : 0;
}

export function calculateJobTiming(
  job: Job,
  stages: readonly JobStage[],
  today: string,
  workingDays: WorkingDays,
): JobTiming {
  const { orderedStages, currentStage, expectedFinish } = calculateJobProgress(stages);
  let overdueStage: JobStage | undefined;
  let overdueDayCount = 0;
  for (const stage of orderedStages) {
    const dayCount = countStageDaysLate(stage, today, workingDays);
    // Work has moved past a stage that precedes a complete one, so reopening it does not hold up the job.
    if (stage.state === 'complete' || dayCount > overdueDayCount) {
      overdueStage = dayCount > 0 ? stage : undefined;
      overdueDayCount = dayCount;
    }
  }
  const lateDayCount =
    job.dueFinish && expectedFinish && currentStage
      ? workingDays.countDays(job.dueFinish, workingDays.addDays(expectedFinish, overdueDayCount))
      : overdueDayCount;
  return { expectedFinish, overdueStage, overdueDayCount, lateDayCount };
}
