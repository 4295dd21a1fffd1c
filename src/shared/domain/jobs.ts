import type { Schemas } from '../api';
import { sortBy } from '../lib/collections';
import type { RecordReader } from '../sync/RecordTables';
import type { Job, PortalJob, PortalJobStage } from './records';

export type JobStatus = Schemas['JobStatus'];
export type StageState = Schemas['StageState'];

export interface JobProgress<Stage extends PortalJobStage = PortalJobStage> {
  orderedStages: Stage[];
  /** The first incomplete stage. Undefined once every stage is complete. */
  currentStage: Stage | undefined;
  percentComplete: number;
  /** The latest actual or planned end of any stage. Null while the last stage has neither. */
  expectedFinish: string | null;
}

/** The "My jobs" rule for staff. */
export function isOwnJob(job: Job, memberId: string): boolean {
  return job.supervisorId === memberId || job.soldBy === memberId;
}

/** The fields of a job that every role has: staff store it as `job`, and customers as `portalJob`. */
export function getJob(records: RecordReader, jobId: string): PortalJob | undefined {
  return records.getRecord('job', jobId) ?? records.getRecord('portalJob', jobId);
}

/** Every job in a customer's replica is their own. */
export function listOwnJobs(records: RecordReader, memberId: string): PortalJob[] {
  return [
    ...records.listRecords('portalJob'),
    ...records.listRecords('job').filter(job => isOwnJob(job, memberId)),
  ];
}

export function hasMaintenanceEnded(maintenanceEndsOn: string | null, today: string): boolean {
  return maintenanceEndsOn !== null && today > maintenanceEndsOn;
}

export function deriveJobStatus(
  stageStates: readonly StageState[],
  maintenanceEndsOn: string | null,
  today: string,
): JobStatus {
  if (maintenanceEndsOn !== null) {
    return hasMaintenanceEnded(maintenanceEndsOn, today) ? 'closed' : 'maintenance';
  }
  if (stageStates.every(state => state === 'not_started')) {
    return 'pre_construction';
  }
  return stageStates.every(state => state === 'complete') ? 'handover' : 'construction';
}

/** Returns `stage` after a tick or a note on `workDate`. A stage that has started keeps its state. */
export function startStage<Stage extends PortalJobStage>(stage: Stage, workDate: string): Stage {
  if (stage.state === 'complete' && stage.actualEnd === null) {
    // It was complete when its job was added, so its dates are unknown.
    return stage;
  }
  return {
    ...stage,
    state: stage.state === 'not_started' ? 'in_progress' : stage.state,
    // Phones sync in any order, so the earliest work can be applied last.
    actualStart: stage.actualStart && stage.actualStart < workDate ? stage.actualStart : workDate,
  };
}

function calculateExpectedFinish(orderedStages: readonly PortalJobStage[]): string | null {
  const endDates = orderedStages.map(stage => stage.actualEnd ?? stage.plannedEnd);
  const lastStageEnd = endDates.at(-1);
  if (!lastStageEnd) {
    return null;
  }
  return endDates.reduce<string>((latest, date) => (date && date > latest ? date : latest), lastStageEnd);
}

export function calculateJobProgress<Stage extends PortalJobStage>(
  stages: readonly Stage[],
): JobProgress<Stage> {
  const orderedStages = sortBy(stages, stage => stage.order);
  const incompleteStages = orderedStages.filter(stage => stage.state !== 'complete');
  const completeCount = stages.length - incompleteStages.length;
  return {
    orderedStages,
    currentStage: incompleteStages[0],
    percentComplete: stages.length > 0 ? Math.floor((100 * completeCount) / stages.length) : 0,
    expectedFinish: calculateExpectedFinish(orderedStages),
  };
}
