// Derives a job's planned dates from its inputs. The server runs the same rules; see docs/schedule.md.
import type { JobStage } from './records';
import { getPreviousDate, type WorkingDays } from './workingDays';

type StageField = 'durationDays' | 'actualStart' | 'actualEnd' | Extract<keyof JobStage, `pinned${string}`>;

/** `durationDays` is 0 for rework on a stage that was complete before the start date, which moves nothing. */
export interface StageInput extends Pick<JobStage, StageField> {
  delayDays: number;
  isComplete: boolean;
}

export interface JobInput {
  startDate: string | null;
  stages: readonly StageInput[];
  variationDays: number;
  originalFinish: string | null;
  originalDayCount: number | null;
  /** `startDate` was set, changed or cleared since the job was last planned. */
  isStartChanged?: boolean;
}

export interface StagePlan {
  start: string | null;
  end: string | null;
  /** The latest end of the earlier stages, or the day before the job's start date. */
  previousEnd: string | null;
  delayDays: number;
}

export interface JobPlan {
  stages: StagePlan[];
  /** Null while the last stage has no end. */
  expectedFinish: string | null;
  originalFinish: string | null;
  /** The working days from the start date to `originalFinish`, counted when that was planned. */
  originalDayCount: number | null;
  dueFinish: string | null;
}

function getLaterDate(first: string | null, second: string | null): string | null {
  return first && (!second || first > second) ? first : second;
}

/** Counts the days by which earlier stages have overrun a pin, beyond any overlap that it was set with. */
function countShiftDays(stage: StageInput, previousEnd: string | null, workingDays: WorkingDays): number {
  const dayBeforeStart = stage.pinnedStart && getPreviousDate(stage.pinnedStart);
  const allowedEnd = getLaterDate(dayBeforeStart, stage.pinnedPreviousEnd);
  return allowedEnd && previousEnd ? workingDays.countDays(allowedEnd, previousEnd) : 0;
}

/** A stage that was complete when its job was added has no `actualEnd`. */
export function isCompleteBefore(
  { isComplete, actualEnd }: Pick<StageInput, 'isComplete' | 'actualEnd'>,
  startDate: string | null,
): boolean {
  return actualEnd === null ? isComplete : startDate !== null && actualEnd < startDate;
}

/** Whether, before `stage` was completed, the next stage was complete and the one after it had started. */
function isCompletedOutOfOrder({ actualEnd }: StageInput, laterStages: readonly StageInput[]): boolean {
  const nextEnd = laterStages[0]?.actualEnd;
  const followingStart = laterStages[1]?.actualStart;
  if (!actualEnd || !nextEnd || !followingStart) {
    return false;
  }
  return nextEnd <= actualEnd && followingStart < actualEnd;
}

function planStage(
  stage: StageInput,
  startDate: string | null,
  previousEnd: string | null,
  workingDays: WorkingDays,
): StagePlan {
  const shiftDays = countShiftDays(stage, previousEnd, workingDays);
  const isDerived = startDate !== null && stage.durationDays > 0 && !isCompleteBefore(stage, startDate);

  let start: string | null = null;
  if (stage.pinnedStart) {
    start = workingDays.addDays(stage.pinnedStart, shiftDays);
  } else if (isDerived && previousEnd) {
    start = workingDays.addDays(previousEnd, 1);
  }

  let end: string | null = null;
  if (stage.pinnedEnd) {
    const addedDays = shiftDays + stage.delayDays - stage.pinnedDelayDays;
    end = getLaterDate(start, workingDays.addDays(stage.pinnedEnd, addedDays));
  } else if (isDerived && start) {
    end = workingDays.addDays(getPreviousDate(start), stage.durationDays + stage.delayDays);
  }
  return { start, end, previousEnd, delayDays: stage.delayDays };
}

function planStages(
  startDate: string | null,
  stages: readonly StageInput[],
  workingDays: WorkingDays,
): Pick<JobPlan, 'stages' | 'expectedFinish'> {
  const plans: StagePlan[] = [];
  let previousEnd = startDate && getPreviousDate(startDate);
  let finish = previousEnd;
  let end: string | null = null;
  for (const [index, stage] of stages.entries()) {
    const plan = planStage(stage, startDate, previousEnd, workingDays);
    plans.push(plan);
    end = stage.actualEnd ?? plan.end;
    finish = getLaterDate(finish, end);
    const isOverrun = plan.end === null || (end !== null && end > plan.end);
    const isOverrunIgnored =
      isOverrun && (stage.durationDays === 0 || isCompletedOutOfOrder(stage, stages.slice(index + 1)));
    previousEnd = getLaterDate(previousEnd, isOverrunIgnored ? plan.end : end);
  }
  return { stages: plans, expectedFinish: end && finish };
}

/** `originalDayCount` outlives a cleared start date, so clearing it first erases no lateness. */
function isStartCorrected({ isStartChanged = false, startDate, originalDayCount }: JobInput): boolean {
  return isStartChanged && startDate !== null && originalDayCount !== null;
}

/** A corrected start date is planned without the progress since then, so it erases no late completion. */
function planOriginalFinish(job: JobInput, workingDays: WorkingDays): string | null {
  const stages = job.stages.map(stage => {
    const isProgressKept = !isStartCorrected(job) || isCompleteBefore(stage, job.startDate);
    return { ...stage, ...(isProgressKept ? {} : { isComplete: false, actualEnd: null }), delayDays: 0 };
  });
  return planStages(job.startDate, stages, workingDays).expectedFinish;
}

export function planJob(job: JobInput, workingDays: WorkingDays): JobPlan {
  const stages = job.stages.map((stage, index) =>
    index === job.stages.length - 1 ? { ...stage, delayDays: stage.delayDays + job.variationDays } : stage,
  );

  let { originalFinish, originalDayCount } = job;
  if (originalFinish === null || isStartCorrected(job)) {
    originalFinish = planOriginalFinish(job, workingDays);
    originalDayCount = null;
  }

  let dueFinish = originalFinish;
  if (job.startDate && originalFinish) {
    const dayBeforeStart = getPreviousDate(job.startDate);
    originalDayCount ??= workingDays.countDays(dayBeforeStart, originalFinish);
    // The job keeps its working days, so a non-working date that is added later is not lateness.
    dueFinish = getLaterDate(originalFinish, workingDays.addDays(dayBeforeStart, originalDayCount));
  }
  return {
    ...planStages(job.startDate, stages, workingDays),
    originalFinish,
    originalDayCount,
    dueFinish: dueFinish && workingDays.addDays(dueFinish, job.variationDays),
  };
}
