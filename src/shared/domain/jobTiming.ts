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

/**
 * The stages that can hold up the job. Work has moved past a stage that precedes a complete one, unless
 * that one was completed ahead of a stage that has not started.
 */
function listRemainingStages(orderedStages: readonly JobStage[]): readonly JobStage[] {
  const states = orderedStages.map(stage => stage.state);
  const startedCount = states.includes('not_started') ? states.indexOf('not_started') : states.length;
  return orderedStages.slice(states.slice(0, startedCount).lastIndexOf('complete') + 1);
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
  for (const stage of listRemainingStages(orderedStages)) {
    const dayCount = countStageDaysLate(stage, today, workingDays);
    if (dayCount > overdueDayCount) {
      overdueStage = stage;
      overdueDayCount = dayCount;
    }
  }
  const lateDayCount =
    job.dueFinish && expectedFinish && currentStage
      ? workingDays.countDays(job.dueFinish, workingDays.addDays(expectedFinish, overdueDayCount))
      : overdueDayCount;
  return { expectedFinish, overdueStage, overdueDayCount, lateDayCount };
}
