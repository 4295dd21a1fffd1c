import { calculateJobProgress } from './jobs';
import type { Job, JobStage, PortalJobStage } from './records';
import type { WorkingDays } from './workingDays';

export interface JobTiming {
  /** The finish of the current plan, which the customer sees too. */
  expectedFinish: string | null;
  /** The stage that is furthest past its planned end, and so holds up the job. */
  overdueStage: JobStage | undefined;
  overdueDayCount: number;
  /** The finish if `overdueStage` were completed today. For an unfinished job, it is today or later. */
  projectedFinish: string | null;
  /** Working days from the job's `dueFinish` to `projectedFinish`. */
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
 * The stages that can hold up the job. As in the planner, work has moved past a stage only once a later
 * one is complete and the one after that has started.
 */
export function listRemainingStages(orderedStages: readonly JobStage[]): JobStage[] {
  const states = orderedStages.map(stage => stage.state);
  const startedStates = states.includes('not_started')
    ? states.slice(0, states.indexOf('not_started'))
    : states;
  const passedCount = startedStates.slice(0, -1).lastIndexOf('complete') + 1;
  return orderedStages
    .slice(passedCount)
    .filter(stage => stage.state !== 'complete' && stage.durationDays > 0);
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
  const timing = { expectedFinish, overdueStage, overdueDayCount };
  if (!expectedFinish || !currentStage) {
    return { ...timing, projectedFinish: expectedFinish, lateDayCount: overdueDayCount };
  }

  // If the next stage is complete, the rest of the plan already follows its actual end.
  const nextEnd = overdueStage && orderedStages[orderedStages.indexOf(overdueStage) + 1]?.actualEnd;
  const slipDayCount = Math.min(overdueDayCount, nextEnd ? workingDays.countDays(nextEnd, today) : Infinity);
  const slippedFinish = workingDays.addDays(expectedFinish, slipDayCount);
  const projectedFinish = slippedFinish > today ? slippedFinish : today;
  const lateDayCount = job.dueFinish
    ? workingDays.countDays(job.dueFinish, projectedFinish)
    : overdueDayCount;
  return { ...timing, projectedFinish, lateDayCount };
}
